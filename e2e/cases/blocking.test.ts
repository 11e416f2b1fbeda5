import {
  createEmployer,
  createSeeker,
  expect,
  openSetting,
  publishJob,
  selectMenuAction,
  startChatInApp,
  submitReportForm,
  test,
} from '../harness';

const LONG_PRESS_DURATION_MS = 1000;

test('a blocked company leaves the feed until it is unblocked', async ({
  startServer,
  openApp,
}) => {
  const server = await startServer();
  const job = await publishJob(await createEmployer(server));
  const page = await openApp(await createSeeker(server));
  const jobCard = page.getByRole('button').filter({ hasText: job.title });
  await jobCard.click();

  await selectMenuAction(page, 'Block this company');
  await page.getByRole('button', { name: 'Block', exact: true }).click();

  await expect(page.getByRole('tab', { name: 'Profile' })).toBeVisible();
  await expect(jobCard).toBeHidden();

  await openSetting(page, 'Blocked');
  await page.getByRole('button', { name: `Unblock ${job.company.name}` }).click();
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('tab').first().click();

  await expect(jobCard).toBeVisible();
});

test('a block after a job’s report leaves that job', async ({ server, openApp }) => {
  const job = await publishJob(await createEmployer(server));
  const page = await openApp(await createSeeker(server));
  await page.goto(`/j/${job.id}`);
  await selectMenuAction(page, 'Report this job');
  await submitReportForm(page);

  await page.getByRole('button', { name: 'Block this company' }).click();
  await page.getByRole('button', { name: 'Block', exact: true }).click();

  await expect(page.getByRole('tab', { name: 'Profile' })).toBeVisible();
});

test('a block after a report stops the chat until it is undone', async ({ server, openApp }) => {
  const text = 'Do të të shkruaj çdo orë.';
  const [employer, seeker] = await Promise.all([createEmployer(server), createSeeker(server)]);
  const job = await publishJob(employer);
  const [seekerPage, employerPage] = await Promise.all([openApp(seeker), openApp(employer)]);
  await startChatInApp(seekerPage, job.id, text);
  await employerPage.getByRole('tab', { name: 'Inbox' }).click();
  await employerPage.getByText(text).click();
  await employerPage.getByPlaceholder('Write a message').waitFor();

  await employerPage
    .getByText(text)
    .filter({ visible: true })
    .click({ delay: LONG_PRESS_DURATION_MS });
  await employerPage.getByRole('button', { name: 'Report this message' }).click();
  await employerPage.getByRole('radio', { name: 'It harasses or threatens' }).click();
  await employerPage.getByRole('button', { name: 'Send report' }).click();
  await employerPage.getByRole('button', { name: 'Block this person' }).click();
  await employerPage.getByRole('button', { name: 'Block', exact: true }).click();

  await expect(seekerPage.getByText('You can’t reply to this conversation.')).toBeVisible();

  await employerPage.getByRole('button', { name: 'Unblock' }).click();

  await expect(seekerPage.getByPlaceholder('Write a message')).toBeVisible();
});

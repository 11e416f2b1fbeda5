import {
  createJobFixture,
  expect,
  getCard,
  getVisibleText,
  openChatPages,
  openSetting,
  selectMenuAction,
  submitReportForm,
  test,
} from '../harness';

const LONG_PRESS_DURATION_MS = 1000;

test('a blocked company leaves the feed until it is unblocked', async ({
  startServer,
  openApp,
}) => {
  const server = await startServer();
  const { seeker, job } = await createJobFixture(server);
  const page = await openApp(seeker);
  const jobCard = getCard(page, job.title);
  await jobCard.click();

  await selectMenuAction(page, 'Block this company');
  await page.getByRole('button', { name: 'Block', exact: true }).click();

  await expect(page.getByText('No jobs match yet')).toBeVisible();
  await expect(jobCard).toBeHidden();

  await openSetting(page, 'Blocked');
  await page.getByRole('button', { name: `Unblock ${job.company.name}` }).click();
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('tab').first().click();

  await expect(jobCard).toBeVisible();
});

test('a block after a job’s report returns to the tabs', async ({ server, openApp }) => {
  const { seeker, job } = await createJobFixture(server);
  const page = await openApp(seeker, { path: `/j/${job.id}` });
  await selectMenuAction(page, 'Report this job');
  await submitReportForm(page);

  await page.getByRole('button', { name: 'Block this company' }).click();
  await page.getByRole('button', { name: 'Block', exact: true }).click();

  await expect(page.getByRole('tab', { name: 'Profile' })).toBeVisible();
});

test('a block after a report stops the chat until it is undone', async ({ server, openApp }) => {
  const text = 'Do të të shkruaj çdo orë.';
  const { seekerPage, employerPage } = await openChatPages(openApp, server, text);

  await getVisibleText(employerPage, text).click({ delay: LONG_PRESS_DURATION_MS });
  await employerPage.getByRole('button', { name: 'Report this message' }).click();
  await submitReportForm(employerPage, 'It harasses or threatens');
  await employerPage.getByRole('button', { name: 'Block this person' }).click();
  await employerPage.getByRole('button', { name: 'Block', exact: true }).click();

  await expect(seekerPage.getByText('You can’t reply to this conversation.')).toBeVisible();

  await employerPage.getByRole('button', { name: 'Unblock' }).click();

  await expect(seekerPage.getByPlaceholder('Write a message')).toBeVisible();
});

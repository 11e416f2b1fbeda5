import {
  applyToJob,
  createEmployer,
  createJobFixture,
  createUser,
  expect,
  getCard,
  getVisibleText,
  publishJob,
  selectOption,
  test,
} from '../harness';

test('acceptance check 7: an applied job shows its status in place of Apply', async ({
  startServer,
  openApp,
}) => {
  const server = await startServer();
  const { seeker, job } = await createJobFixture(server);
  const page = await openApp(seeker);
  const jobCard = getCard(page, job.title);

  await jobCard.click();
  await page.getByRole('button', { name: 'Apply' }).click();
  await page.getByRole('button', { name: 'Send application' }).click();
  await expect(page.getByRole('heading', { name: 'Application sent' })).toBeVisible();
  await page.getByRole('button', { name: 'Keep looking' }).click();

  await expect(jobCard).toContainText('Applied');
  await jobCard.click();
  await expect(page.getByRole('button', { name: 'Your application: Applied' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Apply' })).toBeHidden();
});

test('acceptance check 7: applying again from a second device shows the existing status', async ({
  server,
  openApp,
}) => {
  const { seeker, job } = await createJobFixture(server);
  const page = await openApp(seeker, { path: `/j/${job.id}` });
  const sendButton = page.getByRole('button', { name: 'Send application' });
  await page.getByRole('button', { name: 'Apply' }).click();
  await sendButton.waitFor();
  // While it is offline, this device cannot learn of the first application.
  await page.context().setOffline(true);
  await applyToJob(seeker, job.id);

  await sendButton.click();
  await page.context().setOffline(false);

  await expect(page.getByRole('heading', { name: 'You’ve already applied' })).toBeVisible();
  await expect(getVisibleText(page, 'Applied')).toBeVisible();
});

test('acceptance check 8: Apply without a name opens the CV editor', async ({
  server,
  openApp,
}) => {
  const job = await publishJob(await createEmployer(server));
  const page = await openApp(await createUser(server, 'seeker'), { path: `/j/${job.id}` });

  await page.getByRole('button', { name: 'Apply' }).click();

  await expect(page.getByText('Add your name and city to apply.')).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'Full name' })).toBeEmpty();
});

test('saving the missing CV continues to the application', async ({ server, openApp }) => {
  const job = await publishJob(await createEmployer(server));
  const page = await openApp(await createUser(server, 'seeker'), { path: `/j/${job.id}` });
  await page.getByRole('button', { name: 'Apply' }).click();
  await page.getByRole('textbox', { name: 'Full name' }).fill('Arbër Kola');
  await selectOption(page, 'City', 'Durres');

  await page.getByRole('button', { name: 'Save and continue' }).click();

  await expect(page.getByRole('button', { name: 'Send application' })).toBeVisible();
  await expect(page.getByText('Arbër Kola')).toBeVisible();
});

import { createEmployer, createSeeker, createUser, expect, publishJob, test } from '../harness';

test('acceptance check 7: an applied job shows its status in place of Apply', async ({
  startServer,
  openApp,
}) => {
  const server = await startServer();
  const job = await publishJob(await createEmployer(server));
  const page = await openApp(await createSeeker(server));
  const jobCard = page.getByRole('button').filter({ hasText: job.title });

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

test('acceptance check 8: Apply without a CV opens the CV editor and then returns', async ({
  server,
  openApp,
}) => {
  const job = await publishJob(await createEmployer(server));
  const page = await openApp(await createUser(server, 'seeker'));
  await page.goto(`/j/${job.id}`);

  await page.getByRole('button', { name: 'Apply' }).click();

  await expect(page.getByText('Add your name and city to apply.')).toBeVisible();
  await page.getByRole('textbox', { name: 'Full name' }).fill('Arbër Kola');
  await page.getByRole('button', { name: 'City: Choose' }).click();
  await page.getByRole('radio', { name: 'Durres' }).click();
  await page.getByRole('button', { name: 'Save and continue' }).click();
  await expect(page.getByRole('button', { name: 'Send application' })).toBeVisible();
  await expect(page.getByText('Arbër Kola')).toBeVisible();
});

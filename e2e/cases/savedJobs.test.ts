import { createEmployer, createSeeker, expect, publishJob, test } from '../harness';

test('acceptance check 12: a saved job that closes is greyed and marked Closed', async ({
  startServer,
  openApp,
}) => {
  const server = await startServer();
  const employer = await createEmployer(server);
  const job = await publishJob(employer);
  const page = await openApp(await createSeeker(server));
  const saveResponse = page.waitForResponse(`**/me/saved-jobs/${job.id}`);
  await page.getByRole('button', { name: `Save ${job.title}` }).click();
  await saveResponse;

  await employer.api.POST('/jobs/{job_id}/close', { params: { path: { job_id: job.id } } });
  await page.getByRole('tab', { name: 'My jobs' }).click();
  await page.getByRole('tab', { name: 'Saved' }).click();

  const savedRow = page.getByRole('button').filter({ hasText: job.title });
  await expect(savedRow).toContainText('Closed');
  await expect(savedRow.locator('[aria-hidden]:has(img)')).toHaveCSS('filter', 'grayscale(1)');
});

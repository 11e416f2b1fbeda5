import { closeJob, createJobFixture, expect, getCard, test } from '../harness';

test('acceptance check 12: a saved job that closes is greyed and marked Closed', async ({
  startServer,
  openApp,
}) => {
  const server = await startServer();
  const { employer, seeker, job } = await createJobFixture(server);
  const page = await openApp(seeker);
  const saveResponse = page.waitForResponse(`**/me/saved-jobs/${job.id}`);
  await page.getByRole('button', { name: `Save ${job.title}` }).click();
  await saveResponse;

  await closeJob(employer, job.id);
  await page.getByRole('tab', { name: 'My jobs' }).click();
  await page.getByRole('tab', { name: 'Saved' }).click();

  const savedRow = getCard(page, job.title);
  await expect(savedRow).toContainText('Closed');
  await expect(savedRow.locator('[aria-hidden]:has(img)')).toHaveCSS('filter', 'grayscale(1)');
});

import { completeSignIn, createEmployer, createSeeker, expect, publishJob, test } from '../harness';

test('a job link opens that job', async ({ server, openApp }) => {
  const job = await publishJob(await createEmployer(server));
  const page = await openApp(await createSeeker(server));

  await page.goto(`/j/${job.id}`);

  await expect(page.getByText(job.description)).toBeVisible();
});

test('a job link opens that job after a sign-in', async ({ server, openSignedOutApp }) => {
  const job = await publishJob(await createEmployer(server));
  const seeker = await createSeeker(server);
  const page = await openSignedOutApp(server);
  await page.goto(`/j/${job.id}`);

  await completeSignIn(page, server, seeker.session.user.phone);

  await expect(page.getByText(job.description)).toBeVisible();
});

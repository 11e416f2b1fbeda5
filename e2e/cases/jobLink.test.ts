import { completeSignIn, createJobFixture, expect, test } from '../harness';

test('a job link opens that job', async ({ server, openApp }) => {
  const { seeker, job } = await createJobFixture(server);

  const page = await openApp(seeker, { path: `/j/${job.id}` });

  await expect(page.getByText(job.description)).toBeVisible();
});

test('a job link opens that job after a sign-in', async ({ server, openSignedOutApp }) => {
  const { seeker, job } = await createJobFixture(server);
  const page = await openSignedOutApp(server, { path: `/j/${job.id}` });

  await completeSignIn(page, server, seeker.session.user.phone);

  await expect(page.getByText(job.description)).toBeVisible();
});

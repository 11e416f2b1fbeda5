import {
  applyToJob,
  closeJob,
  completeSignIn,
  createJobFixture,
  createSeeker,
  expect,
  getNotification,
  openApplicant,
  openInterviewForm,
  sendMessages,
  setNotificationPermission,
  test,
} from '../harness';

test('acceptance check 9: a move to interview updates My applications and notifies', async ({
  server,
  openApp,
}) => {
  const { employer, seeker, job } = await createJobFixture(server);
  await applyToJob(seeker, job.id);
  const [employerPage, seekerPage] = await Promise.all([openApp(employer), openApp(seeker)]);
  const applicationCard = seekerPage.getByRole('button', { name: job.title }).first();
  await setNotificationPermission(seekerPage, 'granted');
  await seekerPage.getByRole('tab', { name: 'My jobs' }).click();
  await expect(applicationCard).toContainText('Applied');

  await openApplicant(employerPage, job.title, 'Elira Hoxha');
  await openInterviewForm(employerPage);
  await employerPage.getByRole('button', { name: 'Set the time later' }).click();

  await expect(applicationCard).toContainText('Interview');
  await expect(getNotification(seekerPage, 'You’ve got an interview')).toBeVisible();
});

test('a new applicant appears on the open board without the permission', async ({
  server,
  openApp,
}) => {
  const { employer, seeker, job } = await createJobFixture(server);
  const page = await openApp(employer);
  await page.getByText(job.title).click();
  await applyToJob(seeker, job.id);
  await expect(page.getByText('Elira Hoxha')).toBeVisible();

  await applyToJob(await createSeeker(server, { full_name: 'Arbër Kola' }), job.id);

  await expect(page.getByText('Arbër Kola')).toBeVisible();
});

test('a new installation gets a message notification whose tap opens the chat', async ({
  server,
  openSignedOutApp,
}) => {
  const { employer, seeker, job } = await createJobFixture(server);
  const page = await openSignedOutApp(server);
  await setNotificationPermission(page, 'granted');
  await Promise.all([
    page.waitForResponse(/\/pushes$/),
    completeSignIn(page, server, employer.session.user.phone),
  ]);

  await sendMessages(page, {
    sender: seeker,
    jobId: job.id,
    seekerId: seeker.id,
    bodies: ['Mirëdita!'],
  });
  await getNotification(page, 'Elira Hoxha Mirëdita!').click();

  await expect(page.getByRole('heading', { name: 'Elira Hoxha' })).toBeVisible();
  await expect(page.getByText('Mirëdita!')).toBeVisible();
});

test('the first application explains notifications and asks for them', async ({
  server,
  openApp,
}) => {
  const { employer, seeker, job } = await createJobFixture(server);
  const page = await openApp(seeker, { path: `/j/${job.id}` });
  await setNotificationPermission(page, 'requestable');
  await page.getByRole('button', { name: 'Apply', exact: true }).click();
  await page.getByRole('button', { name: 'Send application' }).click();

  await page.getByRole('button', { name: 'Turn on notifications' }).click();
  await closeJob(employer, job.id);

  await expect(getNotification(page, 'Job closed')).toBeVisible();
});

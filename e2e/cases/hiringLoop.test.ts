import {
  completeSignIn,
  createSeeker,
  expect,
  fillJobForm,
  generatePhoneNumber,
  getCard,
  openApplicant,
  openInterviewForm,
  selectOption,
  test,
} from '../harness';

const TITLE = 'Bariste, turni i parë';
const NOTE = 'Mund të filloj të hënën.';

test('a new employer posts a job and hires the seeker who applies', async ({
  startServer,
  openApp,
  openSignedOutApp,
}) => {
  const server = await startServer();
  const employerPage = await openSignedOutApp(server);

  await test.step('the employer signs up', async () => {
    await completeSignIn(employerPage, server, generatePhoneNumber());
    await employerPage.getByRole('radio', { name: 'I’m hiring' }).click();
    await employerPage.getByRole('button', { name: 'Continue' }).click();
    await employerPage.getByLabel('Company name').fill('Kafe Era');
    await selectOption(employerPage, 'Trade', 'Barista');
    await selectOption(employerPage, 'City', 'Tirana');
    await employerPage.getByRole('button', { name: 'Continue' }).click();
  });

  await test.step('the employer publishes a job', async () => {
    await fillJobForm(employerPage, { title: TITLE });
    await employerPage.getByRole('button', { name: 'Publish' }).click();
    await employerPage.getByRole('button', { name: 'Go to your jobs' }).click();
  });

  const seekerPage = await openApp(await createSeeker(server, { full_name: 'Elira Hoxha' }));
  const seekerJobCard = getCard(seekerPage, TITLE);

  await test.step('the seeker applies from the feed', async () => {
    await seekerJobCard.click();
    await seekerPage.getByRole('button', { name: 'Apply', exact: true }).click();
    await seekerPage.getByLabel('Note to the employer').fill(NOTE);
    await seekerPage.getByRole('button', { name: 'Send application' }).click();
    await expect(seekerPage.getByText('Application sent')).toBeVisible();
  });

  await test.step('the employer reads the CV and moves the applicant to interview', async () => {
    await openApplicant(employerPage, TITLE, 'Elira Hoxha');
    await expect(employerPage.getByText(NOTE)).toBeVisible();
    await openInterviewForm(employerPage);
    await employerPage.getByRole('button', { name: 'Set the time later' }).click();
    await expect(employerPage.getByText('Elira Hoxha moved to interview')).toBeVisible();
  });

  await test.step('the seeker sees the new stage', async () => {
    await seekerPage.getByRole('button', { name: 'See my applications' }).click();
    await expect(seekerJobCard).toContainText('Interview');
  });

  await test.step('hiring fills the only opening and closes the job', async () => {
    await employerPage.getByRole('button', { name: 'Hire: Elira Hoxha' }).click();
    await employerPage
      .getByRole('dialog', { name: 'Hire Elira Hoxha?' })
      .getByRole('button', { name: 'Hire' })
      .click();
    await expect(employerPage.getByText('Elira Hoxha hired')).toBeVisible();
    await employerPage.getByRole('button', { name: 'Back' }).click();
    await expect(employerPage.getByRole('radio', { name: 'Hired 1' })).toBeVisible();
    await employerPage.getByRole('button', { name: 'Back' }).click();
    await expect(getCard(employerPage, TITLE)).toContainText('All openings filled');
  });
});

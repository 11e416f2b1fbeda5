import {
  applyToJob,
  createEmployer,
  createSeeker,
  createVideoFile,
  expect,
  expectImageWidth,
  fillJobForm,
  getArtworkPath,
  getCard,
  pickFiles,
  publishJob,
  test,
} from '../harness';

const TITLE = 'Recepsionist për verën';
const ADD_MEDIA = 'Add photos or video';
const ARTWORK_WIDTH_PX = 1200;
const CARD_WIDTH_PX = 864;
const SQUARE_WIDTH_PX = 256;

test('acceptance check 11: a 90 s video is refused with a message', async ({ server, openApp }) => {
  const page = await openApp(await createEmployer(server));
  await page.getByRole('tab', { name: 'Post' }).click();

  await pickFiles(page, ADD_MEDIA, [createVideoFile(90)]);

  await expect(page.getByText('This video is longer than 60 seconds.')).toBeInViewport();
  await expect(page.getByRole('button', { name: /^Video,/ })).toBeHidden();
});

test('a seeker sees the photos and plays the video of a published job', async ({
  startServer,
  openApp,
}) => {
  const server = await startServer();
  const employerPage = await openApp(await createEmployer(server));
  await fillJobForm(employerPage, { title: TITLE });
  const filePaths = [getArtworkPath('hotel-1'), getArtworkPath('hotel-2'), createVideoFile(42)];
  await pickFiles(employerPage, ADD_MEDIA, filePaths);
  await employerPage.getByRole('button', { name: /^Video,/ }).waitFor();
  await employerPage.getByRole('button', { name: 'Publish' }).click();
  await employerPage.getByText('Your job is live').waitFor();

  const page = await openApp(await createSeeker(server));

  const feedCard = getCard(page, TITLE);
  await expectImageWidth(feedCard, CARD_WIDTH_PX);
  await feedCard.click();
  await expectImageWidth(page.getByRole('button', { name: 'Open photo 1' }), ARTWORK_WIDTH_PX);
  await expect(page.getByText('1 / 3')).toBeVisible();
  await expect(page.locator('video'), 'the video before a tap').toHaveCount(0);
  await page.getByRole('button', { name: 'Play video' }).click();
  await expect(page.locator('video')).toHaveJSProperty('duration', 42);
  await expect(page.locator('video')).toHaveJSProperty('paused', false);
});

test('a photo picked offline is published after a restart', async ({ server, openApp }) => {
  const page = await openApp(await createEmployer(server));
  await fillJobForm(page, { title: TITLE });
  await page.context().setOffline(true);
  await pickFiles(page, ADD_MEDIA, [getArtworkPath('cafe-1')]);
  await page.getByRole('button', { name: 'Cover photo, waiting for connection' }).waitFor();
  await page.getByRole('button', { name: 'Publish' }).click();
  await page.getByText('Go to your jobs').waitFor();
  await page.goto('about:blank');

  await page.context().setOffline(false);
  await page.goto('');

  const jobCard = getCard(page, TITLE).filter({ hasText: 'Open' });
  await expectImageWidth(jobCard, SQUARE_WIDTH_PX);
});

test('an employer sees the photo on an applicant’s CV', async ({ server, openApp }) => {
  const employer = await createEmployer(server);
  const job = await publishJob(employer);
  const seeker = await createSeeker(server);
  const seekerPage = await openApp(seeker);
  await seekerPage.getByRole('tab', { name: 'Profile' }).click();
  await seekerPage.getByRole('button', { name: 'Edit', exact: true }).click();
  await pickFiles(seekerPage, 'Add a photo', [getArtworkPath('beauty-1')]);
  await seekerPage.getByRole('button', { name: 'Change photo' }).waitFor();
  await seekerPage.getByRole('button', { name: 'Save', exact: true }).click();
  await seekerPage.getByRole('button', { name: 'Edit', exact: true }).waitFor();
  await applyToJob(seeker, job.id);

  const page = await openApp(employer);
  await getCard(page, job.title).click();

  await expectImageWidth(getCard(page, 'Elira Hoxha'), SQUARE_WIDTH_PX);
});

test('a seeker sees the company’s logo on its job', async ({ startServer, openApp }) => {
  const server = await startServer();
  const employer = await createEmployer(server);
  const job = await publishJob(employer);
  const employerPage = await openApp(employer);
  await employerPage.getByRole('tab', { name: 'Company' }).click();
  await employerPage.getByRole('button', { name: 'Edit profile' }).click();
  await pickFiles(employerPage, 'Add a logo', [getArtworkPath('cafe-3')]);
  await employerPage.getByRole('button', { name: 'Change logo' }).waitFor();
  await employerPage.getByRole('button', { name: 'Save', exact: true }).click();
  await employerPage.getByRole('button', { name: 'Edit profile' }).waitFor();

  const page = await openApp(await createSeeker(server));

  await expectImageWidth(getCard(page, job.title), SQUARE_WIDTH_PX);
});

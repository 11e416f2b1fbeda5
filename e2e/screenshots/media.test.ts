import {
  CITY_IDS,
  createEmployer,
  createVideoFile,
  denyMediaPermission,
  expect,
  getArtworkPath,
  TRADE_IDS,
} from '../harness';
import { test } from './support/fixtures';
import { chooseFiles, fillRequiredJobFields } from './support/steps';

/** Its trade and city keep its jobs low in the seeded feed. */
const COMPANY = { trade_id: TRADE_IDS.driver, city_id: CITY_IDS.kukes };
const JOB_TITLE = 'Shofer për porositë';
const SLOW_UPLOAD_BYTES_PER_SECOND = 10_000;

test('a denied camera and library', async ({ server, startTour, t }) => {
  const tour = await startTour(await createEmployer(server, COMPANY));
  await tour.openUrl('/');
  await denyMediaPermission(tour.page, 'camera');
  await denyMediaPermission(tour.page, 'library');
  await tour.openTab(t('tabs.post'));
  await tour.tapButton(t('media.add'));
  await tour.tapButton(t('media.capture.photo'));
  await tour.waitForText(t('media.failures.camera_denied'));
  await tour.captureScreen('job-form-camera-denied');
  await tour.tapButton(t('media.add'));
  await tour.tapButton(t('media.chooseFromLibrary'));
  await tour.waitForText(t('media.failures.library_denied'));
  await tour.captureScreen('job-form-library-denied');
});

test('a slow upload', async ({ server, startTour, t }) => {
  const tour = await startTour(await createEmployer(server, COMPANY));
  await tour.openUrl('/');
  await tour.openTab(t('tabs.post'));
  await tour.network.throttleUploads(SLOW_UPLOAD_BYTES_PER_SECOND);
  await tour.tapButton(t('media.add'));
  await chooseFiles(tour, t, [getArtworkPath('delivery-1')]);
  await tour.page.getByText(/^[1-9]\d%$/).waitFor();
  await tour.captureCurrentFrame('job-form-upload-progress');
});

test('a failed upload', async ({ server, startTour, t }) => {
  const tour = await startTour(await createEmployer(server, COMPANY));
  await tour.openUrl('/');
  await fillRequiredJobFields(tour, t, JOB_TITLE);
  await tour.network.setMode('held');
  await tour.tapButton(t('media.add'));
  await chooseFiles(tour, t, [getArtworkPath('delivery-1')]);
  await tour.page.getByRole('button', { name: t('media.status.uploading') }).waitFor();
  await tour.network.setMode('failing');
  await tour.waitForText(t('errors.upload_interrupted'));
  await tour.captureScreen('job-form-upload-error');
  await tour.tapButton(`${t('media.tile.cover')}, ${t('media.status.failed')}`);
  await tour.captureScreen('job-form-upload-error-menu');

  await tour.network.setMode('held');
  await tour.tapButton(t('common.retry'));
  await tour.page.getByRole('dialog').waitFor({ state: 'detached' });
  await tour.tapButton(t('jobForm.publish'));
  await tour.waitForText(t('media.uploading.publishMessage'));
  await tour.captureScreen('job-publish-uploading');
  await tour.tapButton(t('jobForm.published.goToJobs'));
  await tour.captureScreen('employer-jobs-uploading');
});

test.describe(() => {
  // In a browser, expo-video does not handle the rejection of `HTMLMediaElement.play`.
  test.use({ expectedLogPattern: /no supported source/ });

  test('video playback', async ({ server, startTour, t }) => {
    const tour = await startTour(await createEmployer(server, COMPANY));
    await tour.openUrl('/');
    await fillRequiredJobFields(tour, t, JOB_TITLE);
    await tour.tapButton(t('media.add'));
    await chooseFiles(tour, t, [getArtworkPath('delivery-1'), createVideoFile(42)]);
    const uploadedLabel = `${t('media.tile.video')}, ${t('media.status.uploaded')}`;
    await tour.page.getByRole('button', { name: uploadedLabel }).waitFor();
    await tour.tapButton(t('jobForm.publish'));
    await tour.tapButton(t('jobForm.published.viewJob'));
    await tour.captureScreen('job-with-video');

    const mediaUrlPattern = `${server.apiUrl}/media/*`;
    await tour.page.route(mediaUrlPattern, (route) =>
      route.request().resourceType() === 'media' ? route.abort() : route.fallback(),
    );
    await tour.tapButton(t('media.playVideo'));
    await tour.waitForText(t('media.videoFailed'));
    await tour.captureScreen('video-error');
    await tour.page.unroute(mediaUrlPattern);
    await tour.tapButton(t('common.retry'));
    await expect(tour.page.locator('video')).not.toHaveJSProperty('currentTime', 0);
    await tour.captureScreen('video');
  });
});

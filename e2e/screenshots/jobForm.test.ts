import { CITY_IDS, createEmployer, createVideoFile, getArtworkPath } from '../harness';
import { test } from './support/fixtures';
import { OPEN_JOB_LIMIT_PROBLEM, RATE_LIMIT_PROBLEM } from './support/problems';
import { chooseFiles, fillRequiredJobFields } from './support/steps';

test('the job form', async ({ server, startTour, t }) => {
  const tour = await startTour(await createEmployer(server, { city_id: CITY_IDS.durres }));
  await tour.openUrl('/');
  await tour.openTab(t('tabs.post'));
  await tour.waitForText(t('jobForm.pay'));
  await tour.captureScreen('job-form');
  await tour.tapButton(t('jobForm.publish'));
  await tour.captureScreen('job-form-invalid');

  await tour.fillField(t('jobForm.title'), 'Kamarier/e');
  await tour.tapButton(t('media.add'));
  await tour.captureScreen('job-form-media-sources');
  await chooseFiles(tour, t, ['restaurant-1', 'hotel-1'].map(getArtworkPath));
  await tour.tapButton(`${t('media.tile.photo', { number: 2 })}, ${t('media.status.uploaded')}`);
  await tour.captureSheet('job-form-photo-menu');
  await tour.fillField(t('jobForm.payMin'), '90000');
  await tour.fillField(t('jobForm.payMax'), '50000');
  await tour.tapButton(t('jobForm.publish'));
  await tour.captureScreen('job-form-invalid-pay');
  await tour.tapButton(t('media.add'));
  await chooseFiles(tour, t, [createVideoFile(90)]);
  await tour.waitForText(t('errors.video_too_long'));
  await tour.captureScreen('job-form-video-refused');

  await tour.fillField(t('jobForm.payMin'), '600000');
  await tour.fillField(t('jobForm.payMax'), '800000');
  await tour.tapControl('switch', t('jobForm.negotiable'));
  await tour.fillField(t('jobForm.description'), 'Shërbim në verandë, gjashtë ditë në javë.');
  await tour.tapControl('checkbox', t('terms.benefit.meals'));
  await tour.captureScreen('job-form-description');
  await tour.tapButton(t('location.point.choose'));
  await tour.page.getByLabel(t('location.map.label'), { exact: true }).click();
  await tour.captureScreen('map-picker');
  await tour.tapButton(t('location.point.confirm'));
  await tour.scrollToText(t('location.point.marked'));
  await tour.captureScreen('job-form-location');
  await tour.tapButton(t('jobForm.preview'));
  await tour.captureSheet('job-form-preview');

  await tour.network.setMode('offline');
  await tour.tapButton(t('jobForm.publish'));
  await tour.captureScreen('job-form-old-lek');
  await tour.tapControl('button', new RegExp(t('jobForm.oldLek.converted')));
  await tour.waitForText(t('jobForm.published.goToJobs'));
  await tour.captureScreen('job-form-offline');
  await tour.tapButton(t('jobForm.published.goToJobs'));
  await tour.captureScreen('employer-jobs-offline');
});

test('a refused job', async ({ server, startTour, t }) => {
  const tour = await startTour(await createEmployer(server));
  await tour.network.respondWithProblem(`${server.apiUrl}/jobs/*/publish`, OPEN_JOB_LIMIT_PROBLEM);
  await tour.openUrl('/');
  await fillRequiredJobFields(tour, t, 'Barist/e për fundjavë');
  await tour.tapButton(t('jobForm.publish'));
  await tour.waitForText(t('errors.open_job_limit_reached'));
  await tour.captureScreen('job-form-refused');
  await tour.openUrl('/');
  await tour.waitForText(t('employerJobs.queued.edit'));
  await tour.captureScreen('employer-jobs-refused');
  await tour.tapButton(t('employerJobs.queued.discard'));
  await tour.captureSheet('employer-refused-job-deletion');
});

test('a job that is refused after waiting offline', async ({ server, startTour, t }) => {
  const tour = await startTour(await createEmployer(server));
  await tour.network.respondWithProblem(`${server.apiUrl}/jobs/*/publish`, OPEN_JOB_LIMIT_PROBLEM);
  await tour.openUrl('/');
  await fillRequiredJobFields(tour, t, 'Barist/e për mbrëmjen');
  await tour.network.setMode('offline');
  await tour.tapButton(t('jobForm.publish'));
  await tour.waitForText(t('jobForm.published.waitingMessage'));
  await tour.network.setMode('online');
  await tour.waitForText(t('errors.open_job_limit_reached'));
  await tour.captureScreen('job-publish-refused');
});

test('a rate-limited job', async ({ server, startTour, t }) => {
  const tour = await startTour(await createEmployer(server));
  await tour.network.respondWithProblem(`${server.apiUrl}/jobs/*`, RATE_LIMIT_PROBLEM);
  await tour.openUrl('/');
  await fillRequiredJobFields(tour, t, 'Barist/e për mëngjesin');
  await tour.tapButton(t('jobForm.publish'));
  await tour.waitForText(t('outbox.rateLimit.job'));
  await tour.captureScreen('job-publish-rate-limited');
  await tour.tapButton(t('jobForm.published.goToJobs'));
  await tour.captureScreen('employer-jobs-rate-limited');
});

test('a form that is restored after a restart', async ({ server, startTour, t }) => {
  const tour = await startTour(await createEmployer(server));
  await tour.openUrl('/');
  await fillRequiredJobFields(tour, t, 'Barist/e për verën');
  await tour.openUrl('/');
  await tour.openTab(t('tabs.post'));
  await tour.waitForText(t('jobForm.restored'));
  await tour.captureScreen('job-form-restored');
});

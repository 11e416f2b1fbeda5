import { createSeeker } from '../harness';
import { IN_TIRANA, test } from './support/fixtures';
import { findJobId, HOTEL_NAME, JOB_TITLES } from './support/seedData';

test('search and filters', async ({ logins, startTour, t }) => {
  const tour = await startTour(logins.seeker);
  await tour.openUrl('/');
  await tour.captureScreen('feed-without-location');
  await tour.tapItem(t('location.title'));
  await tour.captureSheet('feed-location');

  await tour.openTab(t('search.title'));
  await tour.captureScreen('search');
  await tour.fillField(t('search.field'), 'astronaut');
  await tour.waitForText(t('search.emptyTitle'));
  await tour.captureScreen('search-empty');
  await tour.fillField(t('search.field'), 'kamarier');
  await tour.page.keyboard.press('Enter');
  await tour.tapButton(t('common.clear'));
  await tour.captureScreen('search-recent');
  await tour.tapButton('kamarier');

  await tour.tapButton(t('search.filters.title'));
  await tour.tapItem(t('search.filters.trades'));
  await tour.captureSheet('filters-trades');
  await tour.tapButton(t('common.add'));
  await tour.tapItem('Vlor', 'checkbox');
  await tour.tapItem('Sarand', 'checkbox');
  await tour.captureSheet('filters-cities');
  await tour.fillField(t('search.filters.minPay'), '600');
  await tour.page.keyboard.press('Enter');
  await tour.captureScreen('filters-invalid');
  await tour.fillField(t('search.filters.minPay'), '600000');
  await tour.page.keyboard.press('Enter');
  await tour.captureScreen('filters-old-lek');
  await tour.fillField(t('search.filters.minPay'), '60000');
  await tour.page.keyboard.press('Enter');
  await tour.captureScreen('filters');
  await tour.tapItem(t('search.filters.showCount', { jobCount: '' }));
  await tour.captureScreen('search-results');
});

test('a job, its company and its safety actions', async ({ server, logins, startTour, t }) => {
  const tour = await startTour(await createSeeker(server), IN_TIRANA);
  await tour.openUrl(`/j/${await findJobId(logins.employer, JOB_TITLES.withGallery)}`);
  await tour.waitForText(t('job.requirements'));
  await tour.captureScreen('job');
  await tour.tapButton(t('media.open.photo', { number: 1 }));
  await tour.captureScreen('media-viewer');
  await tour.goBack();
  await tour.tapItem(HOTEL_NAME);
  await tour.captureScreen('company');
  await tour.goBack();
  await tour.scrollToText(t('job.safetyNote'));
  await tour.captureScreen('job-scrolled');

  await tour.tapButton(t('common.moreOptions'));
  await tour.captureScreen('job-menu');
  await tour.tapButton(t('safety.report.title.job'));
  await tour.tapButton(t('safety.report.send'));
  await tour.captureScreen('report-invalid');
  await tour.tapControl('radio', t('safety.report.reasons.already_filled'));
  await tour.captureScreen('report');
  await tour.tapButton(t('safety.report.send'));
  await tour.captureScreen('report-sent');
  await tour.tapButton(t('safety.block.company'));
  await tour.captureScreen('block-confirmation');
  await tour.tapButton(t('safety.block.confirm'));
  await tour.captureToast('block-done', HOTEL_NAME);

  await tour.openUrl('/');
  await tour.openTab(t('tabs.profile'));
  await tour.captureScreen('profile-minimal');
  await tour.tapButton(t('settings.title'));
  await tour.tapButton(t('safety.blocked.title'));
  await tour.captureScreen('blocked');
});

import { IN_TIRANA, test } from './support/fixtures';
import { findJobId, HOTEL_NAME, JOB_TITLES } from './support/seedData';

const FIRST_FEED_JOB_TITLE = 'Barist/e për pasditen';

test('a seeker’s screens while loading and after an error', async ({ logins, startTour, t }) => {
  const tour = await startTour(logins.seeker);
  await tour.captureLoadingAndError('feed', () => tour.openUrl('/'));
  await tour.captureLoadingAndError('applications', () => tour.openTab(t('tabs.myJobs')));
  await tour.captureLoadingAndError('saved', () => tour.openTab(t('myJobs.segments.saved')));
  await tour.captureLoadingAndError('alerts', () => tour.openTab(t('myJobs.segments.alerts')));
  await tour.captureLoadingAndError('inbox', () => tour.openTab(t('chat.inbox.title')));
  await tour.captureLoadingAndError('profile', () => tour.openTab(t('tabs.profile')));
  await tour.openTab(t('search.title'));
  await tour.captureLoadingAndError('search', () => tour.tapItem('Barist'));

  await tour.network.setMode('online');
  await tour.tapButton(t('common.retry'));
  await tour.captureLoadingAndError('job', () => tour.tapItem(FIRST_FEED_JOB_TITLE));
  await tour.captureLoadingAndError('company', () => tour.tapItem('Kafe Era'));
});

test('an employer’s screens while loading and after an error', async ({ logins, startTour, t }) => {
  const tour = await startTour(logins.employer);
  await tour.captureLoadingAndError('employer-jobs', () => tour.openUrl('/'));
  await tour.captureLoadingAndError('own-company', () => tour.openTab(t('tabs.company')));
  await tour.captureLoadingAndError('job-form', () => tour.openTab(t('tabs.post')));

  await tour.network.setMode('online');
  await tour.goBack();
  await tour.openTab(t('tabs.jobs'));
  await tour.captureLoadingAndError('board', () => tour.tapItem(JOB_TITLES.withGallery));
});

test('a job link while loading and after an error', async ({ logins, startTour }) => {
  const jobId = await findJobId(logins.employer, JOB_TITLES.withGallery);
  const tour = await startTour(logins.seeker);
  await tour.captureLoadingAndError('job-link', async () => {
    await tour.page.goto(`/j/${jobId}`);
    await tour.page.getByRole('progressbar').waitFor();
  });
});

test('a failed next page', async ({ server, logins, startTour, t }) => {
  const tour = await startTour(logins.seeker);
  await tour.page.route(`${server.apiUrl}/feed*cursor=*`, (route) => route.abort());
  await tour.openUrl('/');
  await tour.scrollToListEnd();
  await tour.waitForText(t('common.loadMoreFailed'));
  await tour.scrollToListEnd();
  await tour.captureScreen('feed-next-page-error');
});

test('a seeker’s screens offline', async ({ logins, startTour, t }) => {
  const tour = await startTour(logins.seeker, IN_TIRANA);
  await tour.openUrl('/');
  await tour.openTab(t('tabs.myJobs'));
  await tour.openTab(t('chat.inbox.title'));
  await tour.tapItem(HOTEL_NAME);
  await tour.waitForText(t('interview.answer.confirmed'));

  await tour.network.setMode('offline');
  await tour.waitForText(t('chat.noConnection'));
  await tour.fillField(t('chat.placeholder'), 'A duhet të sjell ndonjë dokument?');
  await tour.tapButton(t('chat.send'));
  await tour.waitForText(t('chat.status.waiting'));
  await tour.captureScreen('chat-offline');
  await tour.goBack();
  await tour.captureScreen('inbox-offline');

  await tour.openTab(t('tabs.jobs'));
  await tour.captureScreen('feed-offline');
  await tour.tapItem(FIRST_FEED_JOB_TITLE);
  await tour.tapButton(t('apply.title'));
  await tour.fillField(t('apply.noteLabel'), 'Kam punuar dy vjet në banak dhe filloj menjëherë.');
  await tour.captureScreen('apply');
  await tour.tapButton(t('apply.submit'));
  await tour.waitForText(t('apply.waitingMessage'));
  await tour.captureScreen('apply-offline');
  await tour.tapButton(t('apply.viewApplications'));
  await tour.captureScreen('applications-offline');

  await tour.openTab(t('tabs.profile'));
  await tour.captureScreen('profile-offline');
  await tour.tapButton(t('settings.title'));
  await tour.tapItem(t('settings.signOut.title'));
  await tour.captureSheet('sign-out-unsent-items');
});

import { setNotificationPermission } from '../harness';
import { IN_TIRANA, test } from './support/fixtures';
import { HOTEL_NAME, JOB_TITLES } from './support/seedData';

test('applications, saved jobs, alerts and chats', async ({ logins, startTour, t }) => {
  const tour = await startTour(logins.seeker, IN_TIRANA);
  await tour.openUrl('/');
  await tour.captureScreen('feed');

  await tour.openTab(t('tabs.myJobs'));
  await tour.captureScreen('applications');
  await tour.tapItem(JOB_TITLES.withGallery);
  await tour.captureScreen('application');
  await tour.scrollToText(t('application.withdraw.action'));
  await tour.captureScreen('application-scrolled');
  await tour.tapButton(t('application.withdraw.action'));
  await tour.captureSheet('application-withdrawal');
  await tour.goBack();

  await tour.openTab(t('myJobs.segments.saved'));
  await tour.captureScreen('saved');
  await tour.tapItem('Bariste, turni i parë');
  await tour.captureScreen('job-applied');
  await tour.goBack();
  await tour.tapItem('Kamarier/e');
  await tour.captureScreen('job-closed');
  await tour.goBack();

  await setNotificationPermission(tour.page, 'granted');
  await tour.openTab(t('myJobs.segments.alerts'));
  await tour.captureScreen('alerts');
  await tour.tapButton(t('alerts.delete', { title: 'barist' }));
  await tour.captureSheet('alert-deletion');
  await tour.tapButton(t('alerts.createAnother'));
  await tour.captureSheet('alert-form');
  await tour.tapItem('barist');
  await tour.captureScreen('alert-results');
  await tour.goBack();

  await tour.openTab(t('chat.inbox.title'));
  await tour.captureScreen('inbox');
  await tour.tapItem(t('terms.deletedUser'));
  await tour.waitForText(t('safety.neverPay'));
  await tour.captureScreen('chat-deleted-user');
  await tour.goBack();
  await tour.tapItem(HOTEL_NAME);
  await tour.waitForText(t('interview.answer.confirmed'));
  await tour.page.getByPlaceholder(t('chat.placeholder')).waitFor();
  await tour.captureScreen('chat');
  await tour.tapButton(t('common.moreOptions'));
  await tour.captureScreen('chat-menu');
  await tour.tapButton(t('safety.report.anyMessage'));
  await tour.captureSheet('chat-message-picker');
});

test('the CV and its editors', async ({ logins, startTour, t }) => {
  const tour = await startTour(logins.seeker);
  await tour.openUrl('/');
  await tour.openTab(t('tabs.profile'));
  await tour.captureScreen('profile');

  await tour.tapItem('Recepsioniste');
  await tour.captureScreen('experience-editor');
  await tour.tapItem(`${t('profile.experience.start')}:`);
  await tour.captureSheet('month-picker');
  await tour.tapButton(t('profile.experience.delete'));
  await tour.captureSheet('experience-deletion');
  await tour.goBack();
  await tour.tapButton(t('profile.experience.add'));
  await tour.tapButton(t('common.save'));
  await tour.captureScreen('experience-editor-invalid');
  await tour.goBack();

  for (const section of ['skills', 'languages', 'preferences'] as const) {
    await tour.tapButton(t(`profile.${section}.edit`));
    await tour.captureScreen(`${section}-editor`);
    await tour.goBack();
  }

  await tour.tapButton(t('common.edit'));
  await tour.captureScreen('cv-editor');
  await tour.fillField(t('profile.details.birthYear'), '2001');
  await tour.network.setMode('failing');
  await tour.tapButton(t('common.save'));
  await tour.captureScreen('cv-editor-error');
  await tour.goBack();
  await tour.captureSheet('discard-confirmation');
});

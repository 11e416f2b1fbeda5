import { IN_TIRANA, test } from './support/fixtures';

test('settings', async ({ logins, startTour, t }) => {
  const tour = await startTour(logins.seeker, IN_TIRANA);
  await tour.openUrl('/');
  await tour.openTab(t('tabs.profile'));
  await tour.tapButton(t('settings.title'));
  await tour.captureScreen('settings');
  await tour.tapItem(t('settings.appearance.title'));
  await tour.captureSheet('settings-appearance');
  await tour.tapItem(t('notifications.title'));
  await tour.captureScreen('settings-notifications-denied');
  await tour.goBack();

  await tour.captureLoadingAndError('blocked', () => tour.tapItem(t('safety.blocked.title')));
  await tour.network.setMode('online');
  await tour.tapButton(t('common.retry'));
  await tour.captureScreen('blocked-empty');
  await tour.goBack();

  await tour.tapItem(t('settings.about.title'));
  await tour.captureScreen('about');
  await tour.goBack();
  await tour.tapItem(t('settings.signOut.title'));
  await tour.captureSheet('sign-out-confirmation');
  await tour.tapItem(t('privacy.deletion.title'));
  await tour.captureScreen('delete-account');
  await tour.tapButton(t('privacy.deletion.action'));
  await tour.captureSheet('delete-account-confirmation');
});

import { applyConsoleAction, generatePhoneNumber, getSmsCode } from '../harness';
import { test } from './support/fixtures';
import { publishTourJob, requestCode } from './support/steps';

const WRONG_CODES = ['481902', '481903', '481904', '481905'];

test('sign-in', async ({ startTour, t, variant }) => {
  const tour = await startTour();
  await tour.openUrl('/');
  await tour.captureScreen('sign-in');
  await tour.tapButton(variant.locale === 'sq' ? 'Shqip' : 'English');
  await tour.captureSheet('sign-in-language');

  await tour.fillField(t('auth.phone.label'), '69 12');
  await tour.tapButton(t('auth.phone.sendCode'));
  await tour.captureScreen('sign-in-invalid');

  await requestCode(tour, t, generatePhoneNumber());
  await tour.captureScreen('code');
  await tour.captureLoadingAndError('code', () => tour.fillField(t('auth.code.label'), '481901'));
  await tour.network.setMode('online');
  await tour.tapButton(t('common.retry'));
  await tour.captureScreen('code-incorrect');
  for (const code of WRONG_CODES) {
    await tour.fillField(t('auth.code.label'), code);
  }
  await tour.waitForText(t('auth.code.locked'));
  await tour.captureScreen('code-locked');

  await tour.tapButton(t('auth.code.changeNumber'));
  await tour.fillField(t('auth.phone.label'), generatePhoneNumber());
  await tour.captureLoadingAndError('sign-in', () => tour.tapButton(t('auth.phone.sendCode')));
});

test('a suspended account', async ({ server, openConsolePage, startTour, t }) => {
  const { employer, job } = await publishTourJob(server, 'Shofer pa kontratë');
  const { phone } = employer.session.user;
  await applyConsoleAction(await openConsolePage(`jobs/${job.id}`), 'Suspend account');

  const tour = await startTour(employer);
  await tour.openUrl('/');
  await tour.waitForText(t('errors.unauthenticated'));
  await tour.captureScreen('sign-in-session-expired');
  await requestCode(tour, t, phone);
  await tour.fillField(t('auth.code.label'), await getSmsCode(server, phone));
  await tour.waitForText(t('errors.account_suspended'));
  await tour.captureScreen('code-suspended');
});

import { generatePhoneNumber } from '../harness';
import { test } from './support/fixtures';
import { requestCode } from './support/steps';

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

import type { Job } from '../../../mobile/src/api/schema';
import {
  CITY_IDS,
  createEmployer,
  generatePhoneNumber,
  getSmsCode,
  publishJob,
  TRADE_IDS,
  type ServerProcess,
  type TestEmployer,
} from '../../harness';
import type { Tour } from './Tour';
import type { Translator } from './translations';

export async function requestCode(tour: Tour, t: Translator, phone: string): Promise<void> {
  await tour.fillField(t('auth.phone.label'), phone);
  await tour.tapButton(t('auth.phone.sendCode'));
  await tour.waitForText(t('auth.code.title'));
}

/** Returns the generated phone number. */
export async function signInWithNewNumber(
  tour: Tour,
  t: Translator,
  server: ServerProcess,
): Promise<string> {
  const phone = generatePhoneNumber();
  await requestCode(tour, t, phone);
  await tour.fillField(t('auth.code.label'), await getSmsCode(server, phone));
  await tour.waitForText(t('auth.role.title'));
  return phone;
}

export async function chooseFiles(tour: Tour, t: Translator, filePaths: string[]): Promise<void> {
  const fileChooser = tour.page.waitForEvent('filechooser');
  await tour.tapButton(t('media.chooseFromLibrary'));
  await (await fileChooser).setFiles(filePaths);
}

/** Opens the job form. Publishing takes only a title, the pay and a description. */
export async function fillRequiredJobFields(
  tour: Tour,
  t: Translator,
  title: string,
): Promise<void> {
  await tour.openTab(t('tabs.post'));
  await tour.fillField(t('jobForm.title'), title);
  await tour.fillField(t('jobForm.payMin'), '60000');
  await tour.fillField(t('jobForm.payMax'), '80000');
  await tour.fillField(t('jobForm.description'), 'Turne tetëorëshe, me një ditë pushim në javë.');
}

/** Publishes a job that a tour may change. Its trade and city keep it low in the seeded feed. */
export async function publishTourJob(
  server: ServerProcess,
  title: string,
  cityId: number = CITY_IDS.kukes,
): Promise<{ employer: TestEmployer; job: Job }> {
  const employer = await createEmployer(server, {
    name: 'Posta Rozafa',
    trade_id: TRADE_IDS.driver,
    city_id: cityId,
    about: 'Shpërndajmë pako në gjithë veriun e vendit.',
  });
  return { employer, job: await publishJob(employer, { title }) };
}

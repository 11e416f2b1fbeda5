import { randomUUID } from 'node:crypto';

import en from '../../server/internal/webpage/texts/en.json';
import sq from '../../server/internal/webpage/texts/sq.json';
import { createSeeker, getSmsCode } from '../harness';
import { test } from './support/fixtures';
import { findJobId, JOB_TITLES } from './support/seedData';

const FULL_PAGE = { fullPage: true };

test('the public pages', async ({ server, logins, startTour, variant }) => {
  const texts = { en, sq }[variant.locale];
  const { phone } = (await createSeeker(server)).session.user;
  const tour = await startTour(undefined, { baseURL: server.apiUrl });

  await tour.openUrl(`/j/${await findJobId(logins.employer, JOB_TITLES.withGallery)}`);
  await tour.captureScreen('web-job');
  await tour.openUrl(`/j/${randomUUID()}`);
  await tour.captureScreen('web-job-unavailable');
  await tour.openUrl('/privacy');
  await tour.captureScreen('web-privacy');
  await tour.openUrl('/terms');
  await tour.captureScreen('web-terms');

  await tour.openUrl('/delete-account');
  await tour.captureScreen('web-deletion', FULL_PAGE);
  await tour.fillField(texts['form.phone'], phone);
  await tour.tapButton(texts['form.sendCode']);
  await tour.fillField(texts['form.code'], '12');
  await tour.tapButton(texts['deletion.confirm']);
  await tour.captureScreen('web-deletion-invalid', FULL_PAGE);
  await tour.fillField(texts['form.code'], await getSmsCode(server, phone));
  await tour.tapButton(texts['deletion.confirm']);
  await tour.captureScreen('web-deletion-done');
});

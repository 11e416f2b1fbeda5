import { applyToJob, createSeeker, createUser, readData, signInUser } from '../harness';
import { test } from './support/fixtures';
import { fillRequiredJobFields, signInWithNewNumber } from './support/steps';

const JOB_TITLE = 'Furrtar për turnin e natës';
const APPLICANT_NAME = 'Mira Kodra';

test('an employer goes from a new number to a hire', async ({ server, startTour, t }) => {
  const tour = await startTour();
  await tour.openUrl('/');
  const phone = await signInWithNewNumber(tour, t, server);
  await tour.tapItem(t('auth.role.employer.title'), 'radio');
  await tour.tapButton(t('common.continue'));
  await tour.captureScreen('company-setup');
  await tour.tapButton(t('common.continue'));
  await tour.captureScreen('company-setup-invalid');
  await tour.fillField(t('company.form.name'), 'Furra Drini');
  await tour.tapItem(t('company.form.trade'));
  await tour.captureScreen('trade-picker');
  await tour.tapControl('radio', /^(Kamarier|Waiter)/);
  await tour.tapItem(t('company.form.city'));
  await tour.tapItem('Shkod', 'radio');
  await tour.tapButton(t('common.continue'));
  await tour.waitForText(t('employerJobs.empty.all'));
  await tour.captureScreen('employer-jobs-empty');
  await tour.openTab(t('tabs.company'));
  await tour.captureScreen('own-company-empty');

  await fillRequiredJobFields(tour, t, JOB_TITLE);
  await tour.tapButton(t('jobForm.publish'));
  await tour.waitForText(t('jobForm.published.title'));
  await tour.captureScreen('job-published');

  const seeker = await createSeeker(server, { full_name: APPLICANT_NAME });
  const employer = await signInUser(server, phone);
  const { items } = await readData(employer.api.GET('/me/jobs'));
  await Promise.all(items.map((job) => applyToJob(seeker, job.id)));
  await tour.openUrl('/');
  await tour.tapItem(JOB_TITLE);
  await tour.tapItem(`${t('applicants.moveTo.shortlisted')}:`);
  await tour.captureToast('board-shortlisted', APPLICANT_NAME);
  await tour.tapItem(t('terms.applicationStatus.shortlisted'), 'radio');
  await tour.tapItem(`${t('applicants.moveTo.interview')}:`);
  await tour.captureScreen('interview-form');
  await tour.tapButton(t('interview.form.send'));
  await tour.captureToast('interview-sent', t('interview.form.sent'));
  await tour.tapItem(t('terms.applicationStatus.interview'), 'radio');
  await tour.tapItem(`${t('applicants.moveTo.hired')}:`);
  await tour.captureScreen('hire-confirmation');
  await tour.tapButton(t('applicants.moveTo.hired'));
  await tour.tapItem(t('terms.applicationStatus.hired'), 'radio');
  await tour.captureScreen('board-hired');
});

test('an employer without a company', async ({ server, startTour, t }) => {
  const tour = await startTour(await createUser(server, 'employer'));
  await tour.openUrl('/');
  await tour.waitForText(t('company.missing.title'));
  await tour.captureScreen('company-missing');
  await tour.openTab(t('chat.inbox.title'));
  await tour.captureScreen('employer-inbox-empty');
});

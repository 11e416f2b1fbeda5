import { test } from './support/fixtures';
import { JOB_TITLES } from './support/seedData';
import { publishTourJob } from './support/steps';

test('an employer’s jobs and company', async ({ logins, startTour, t }) => {
  const tour = await startTour(logins.employer);
  await tour.openUrl('/');
  await tour.captureScreen('employer-jobs');
  await tour.tapItem(t('employerJobs.actionsFor', { title: JOB_TITLES.withGallery }));
  await tour.captureScreen('employer-job-menu');
  await tour.tapButton(t('employerJobs.actions.close'));
  await tour.captureSheet('employer-job-closing');
  await tour.tapItem(t('employerJobs.actionsFor', { title: JOB_TITLES.draft }));
  await tour.tapButton(t('employerJobs.actions.delete'));
  await tour.captureSheet('employer-draft-deletion');
  await tour.scrollToText(t('employerJobs.actions.reopen'));
  await tour.captureScreen('employer-jobs-scrolled');
  await tour.tapButton(t('employerJobs.actions.reopen'));
  await tour.captureSheet('employer-job-reopening');

  await tour.openTab(t('chat.inbox.title'));
  await tour.captureScreen('employer-inbox');
  await tour.tapItem('Elira Hoxha');
  await tour.waitForText(t('interview.status.pending'));
  await tour.captureScreen('employer-chat');
  await tour.goBack();

  await tour.openTab(t('tabs.company'));
  await tour.captureScreen('own-company');
  await tour.tapButton(t('company.editProfile'));
  await tour.captureScreen('company-editor');
  await tour.goBack();
  await tour.tapButton(t('settings.title'));
  await tour.tapItem(t('privacy.deletion.title'));
  await tour.tapButton(t('privacy.deletion.action'));
  await tour.tapButton(t('privacy.deletion.confirmation.confirm'));
  await tour.waitForText(t('privacy.deletion.openJobs.title'));
  await tour.captureScreen('delete-account-open-jobs');
});

test('applicants', async ({ logins, startTour, t }) => {
  const tour = await startTour(logins.employer);
  await tour.openUrl('/');
  await tour.tapControl('button', new RegExp(t('employerJobs.tiles.applied')));
  await tour.captureScreen('received-applications');
  await tour.goBack();

  await tour.tapItem(JOB_TITLES.withGallery);
  await tour.captureScreen('board');
  await tour.tapItem(`${t('applicants.moveTo.rejected')}:`);
  await tour.captureSheet('reject-confirmation');
  await tour.tapButton(t('applicants.select'));
  await tour.tapButton(t('applicants.selectAll'));
  await tour.captureScreen('board-selection');
  await tour.tapButton(t('applicants.changeStage'));
  await tour.captureSheet('board-stages');
  await tour.tapItem(t('terms.applicationStatus.shortlisted'), 'radio');
  await tour.captureScreen('board-shortlist');

  await tour.tapItem(t('terms.applicationStatus.interview'), 'radio');
  await tour.captureScreen('board-interviews');
  await tour.tapItem('Elira Hoxha');
  await tour.captureScreen('applicant');
  await tour.tapItem(t('interview.reschedule'));
  await tour.fillField(t('interview.form.location'), '');
  await tour.tapButton(t('interview.form.send'));
  await tour.captureSheet('interview-form-invalid');
});

test('a job without applicants', async ({ server, startTour }) => {
  const { employer, job } = await publishTourJob(server, 'Shofer për magazinën');
  const tour = await startTour(employer);
  await tour.openUrl('/');
  await tour.tapItem(job.title);
  await tour.captureScreen('board-empty');
});

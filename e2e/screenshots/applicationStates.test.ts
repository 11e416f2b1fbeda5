import assert from 'node:assert';

import {
  applyToJob,
  closeJob,
  createSeeker,
  getNotification,
  readData,
  setNotificationPermission,
} from '../harness';
import { test } from './support/fixtures';
import { RATE_LIMIT_PROBLEM } from './support/problems';
import { publishTourJob } from './support/steps';

const APPLICANT_NAME = 'Mira Kodra';
const INTERVIEW_NOTIFICATION = /intervist|interview/i;
const WEEK_MS = 7 * 24 * 60 * 60 * 1000;

test('a refused application', async ({ server, startTour, t }) => {
  const { employer, job } = await publishTourJob(server, 'Shofer furgoni');
  const tour = await startTour(await createSeeker(server));
  await tour.openUrl(`/j/${job.id}`);
  await tour.tapButton(t('apply.title'));
  await tour.fillField(t('apply.noteLabel'), 'Kam patentë prej pesë vjetësh.');
  await closeJob(employer, job.id);
  await tour.tapButton(t('apply.submit'));
  await tour.waitForText(t('job.browseOpenJobs'));
  await tour.captureScreen('apply-refused');
  await tour.openUrl('/');
  await tour.openTab(t('tabs.myJobs'));
  await tour.captureScreen('applications-refused');
});

test('a rate-limited application', async ({ server, startTour, t }) => {
  const { job } = await publishTourJob(server, 'Korrier me motor');
  const tour = await startTour(await createSeeker(server));
  await tour.network.respondWithProblem(`${server.apiUrl}/jobs/*/applications`, RATE_LIMIT_PROBLEM);
  await tour.openUrl(`/j/${job.id}`);
  await tour.tapButton(t('apply.title'));
  await tour.tapButton(t('apply.submit'));
  await tour.waitForText(t('outbox.rateLimit.application'));
  await tour.captureScreen('apply-rate-limited');
  await tour.tapButton(t('apply.viewApplications'));
  await tour.captureScreen('applications-rate-limited');
  await tour.tapButton(t('application.cancel.action'));
  await tour.captureSheet('application-cancellation');
});

test('a withdrawn application', async ({ server, startTour, t }) => {
  const { employer, job } = await publishTourJob(server, 'Korrier me biçikletë');
  const seeker = await createSeeker(server, { full_name: APPLICANT_NAME });
  const { id } = await applyToJob(seeker, job.id);
  await seeker.api.POST('/applications/{application_id}/withdraw', {
    params: { path: { application_id: id } },
  });

  const seekerTour = await startTour(seeker);
  await seekerTour.openUrl('/');
  await seekerTour.openTab(t('tabs.myJobs'));
  await seekerTour.captureScreen('applications-withdrawn');
  await seekerTour.tapItem(job.title);
  await seekerTour.captureScreen('application-withdrawn');

  const tour = await startTour(employer);
  await tour.openUrl('/');
  await tour.tapItem(job.title);
  await tour.captureScreen('board-stage-empty');
  await tour.tapItem(t('terms.applicationStatus.withdrawn'), 'radio');
  await tour.captureScreen('board-withdrawn');
  await tour.tapItem(APPLICANT_NAME);
  await tour.captureScreen('applicant-withdrawn');
});

// Opened from a list, these screens show the list's copy of the application instead.
test('an application that a notification opens', async ({ server, startTour }) => {
  const { employer, job } = await publishTourJob(server, 'Shofer kamioni');
  const seeker = await createSeeker(server);
  const { id } = await applyToJob(seeker, job.id);

  const seekerTour = await startTour(seeker);
  await seekerTour.page.route(`${server.apiUrl}/me/applications*`, (route) => route.abort());
  await seekerTour.openUrl('/');
  await setNotificationPermission(seekerTour.page, 'granted');
  const { interview } = await readData(
    employer.api.PUT('/applications/{application_id}/interview', {
      params: { path: { application_id: id } },
      body: { starts_at: new Date(Date.now() + WEEK_MS).toISOString(), location: 'Te magazina' },
    }),
  );
  assert(interview, `application ${id} has no interview`);
  const invitation = getNotification(seekerTour.page, INTERVIEW_NOTIFICATION);
  await invitation.waitFor();
  await seekerTour.captureLoadingAndError('application', () => invitation.click());

  const tour = await startTour(employer);
  await tour.openUrl('/');
  await setNotificationPermission(tour.page, 'granted');
  await seeker.api.PUT('/interviews/{interview_id}/answer', {
    params: { path: { interview_id: interview.id } },
    body: { answer: 'confirmed' },
  });
  const confirmation = getNotification(tour.page, INTERVIEW_NOTIFICATION);
  await confirmation.waitFor();
  await tour.captureLoadingAndError('applicant', () => confirmation.click());
});

import {
  applyConsoleAction,
  applyToJob,
  CITY_IDS,
  createEmployer,
  createSeeker,
  generatePhoneNumber,
  publishJob,
  sendMessages,
  TRADE_IDS,
} from '../harness';
import { test } from './support/fixtures';
import { padTitle } from './support/longestText';
import { publishTourJob } from './support/steps';

const DESKTOP = { viewport: { width: 1280, height: 800 }, deviceScaleFactor: 1 };
const FULL_PAGE = { fullPage: true };

test('a hidden job', async ({ server, openConsolePage, startTour, t }) => {
  const { employer, job } = await publishTourJob(server, 'Shofer jashtë vendit');
  const seeker = await createSeeker(server);
  const tour = await startTour(employer);
  await tour.openUrl('/');
  await seeker.api.PUT('/me/saved-jobs/{job_id}', { params: { path: { job_id: job.id } } });
  await applyToJob(seeker, job.id);
  await sendMessages(tour.page, {
    sender: seeker,
    jobId: job.id,
    seekerId: seeker.id,
    bodies: ['Në cilin shtet është puna?'],
  });
  await applyConsoleAction(await openConsolePage(`jobs/${job.id}`), 'Hide job', 'Scam');

  const seekerTour = await startTour(seeker);
  await seekerTour.openUrl(`/j/${job.id}`);
  await seekerTour.waitForText(t('common.unavailable'));
  await seekerTour.captureScreen('job-unavailable');
  await seekerTour.goBack();
  await seekerTour.openTab(t('tabs.myJobs'));
  await seekerTour.captureScreen('applications-hidden-job');
  await seekerTour.tapControl('button', new RegExp(t('terms.applicationStatus.applied')));
  await seekerTour.waitForText(t('errors.job_unavailable'));
  await seekerTour.captureScreen('application-hidden-job');
  await seekerTour.goBack();
  await seekerTour.openTab(t('myJobs.segments.saved'));
  await seekerTour.captureScreen('saved-hidden-job');
  await seekerTour.openTab(t('chat.inbox.title'));
  await seekerTour.tapControl('button', new RegExp(t('chat.hiddenJob')));
  await seekerTour.captureScreen('chat-hidden-job');

  await tour.openUrl('/');
  await tour.waitForText(t('employerJobs.hiddenTitle'));
  await tour.captureScreen('employer-jobs-hidden');
  await tour.tapItem(t('employerJobs.actionsFor', { title: job.title }));
  await tour.captureScreen('employer-job-menu-hidden');
  await tour.tapButton(t('employerJobs.actions.view'));
  await tour.captureScreen('job-hidden');
});

// The console is in English only, and its usual screen is a desktop's.
test('the console', async ({ server, logins, startTour, variant }) => {
  const device = variant.hasLongestText ? {} : DESKTOP;
  const signInTour = await startTour(undefined, device);
  await signInTour.openUrl(`${server.apiUrl}/console`);
  await signInTour.captureScreen('console-sign-in');
  await signInTour.fillField('Phone number', generatePhoneNumber());
  await signInTour.tapButton('Send me a code');
  await signInTour.captureScreen('console-code');

  const tour = await startTour(undefined, { ...device, ...logins.moderator });
  await tour.openUrl(`${server.apiUrl}/console`);
  await tour.captureScreen('console-reports', FULL_PAGE);

  await tour.tapItem('Paketues në Gjermani', 'link');
  await tour.page.getByText('Hide job', { exact: true }).click();
  await tour.captureScreen('console-job', FULL_PAGE);
  await tour.openUrl(`${server.apiUrl}/console`);
  await tour.tapItem('Dërgo sot', 'link');
  await tour.captureScreen('console-message', FULL_PAGE);

  for (const pageName of ['blocks', 'suspensions', 'audit', 'unknown']) {
    await tour.openUrl(`${server.apiUrl}/console/${pageName}`);
    await tour.captureScreen(`console-${pageName}`, FULL_PAGE);
  }
});

test('the longest names on the server’s pages', async ({ server, logins, startTour }) => {
  const employer = await createEmployer(server, {
    name: padTitle('Transporti i Veriut'),
    trade_id: TRADE_IDS.driver,
    city_id: CITY_IDS.kukes,
  });
  const job = await publishJob(employer, { title: padTitle('Shofer') });
  const tour = await startTour(undefined, logins.moderator);
  await tour.openUrl(`${server.apiUrl}/j/${job.id}`);
  await tour.captureScreen('web-job-longest');
  await tour.openUrl(`${server.apiUrl}/console/jobs/${job.id}`);
  await tour.captureScreen('console-job-longest', FULL_PAGE);
});

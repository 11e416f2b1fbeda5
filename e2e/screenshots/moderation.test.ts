import { applyConsoleAction, createSeeker, generatePhoneNumber } from '../harness';
import { test } from './support/fixtures';
import { publishTourJob } from './support/steps';

const DESKTOP = { viewport: { width: 1280, height: 800 }, deviceScaleFactor: 1 };
const FULL_PAGE = { fullPage: true };

test('a hidden job', async ({ server, logins, openPage, startTour, t }) => {
  const { employer, job } = await publishTourJob(server, 'Shofer jashtë vendit');
  const consolePage = await openPage({
    ...logins.moderator,
    baseURL: `${server.apiUrl}/console/jobs/${job.id}`,
  });
  await applyConsoleAction(consolePage, 'Hide job', 'Scam');

  const seekerTour = await startTour(await createSeeker(server));
  await seekerTour.openUrl(`/j/${job.id}`);
  await seekerTour.waitForText(t('common.unavailable'));
  await seekerTour.captureScreen('job-unavailable');

  const tour = await startTour(employer);
  await tour.openUrl('/');
  await tour.captureScreen('employer-jobs-hidden');
  await tour.tapItem(job.title);
  await tour.captureScreen('board-empty');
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

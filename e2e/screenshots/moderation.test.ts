import {
  applyConsoleAction,
  createSeeker,
  getSmsCode,
  openConsole,
  SEEDED_PHONES,
} from '../harness';
import { test } from './support/fixtures';
import { publishTourJob } from './support/steps';

const DESKTOP = { viewport: { width: 1280, height: 800 }, deviceScaleFactor: 1 };
const FULL_PAGE = { fullPage: true };

test('a hidden job', async ({ server, openPage, startTour, t }) => {
  const { employer, job } = await publishTourJob(server, 'Shofer jashtë vendit');
  const consolePage = await openConsole(openPage, server);
  await consolePage.getByRole('heading', { name: 'Reports', exact: true }).waitFor();
  await consolePage.goto(`/console/jobs/${job.id}`);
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
test('the console', async ({ server, startTour, variant }) => {
  const tour = await startTour(undefined, variant.hasLongestText ? {} : DESKTOP);
  await tour.openUrl(`${server.apiUrl}/console`);
  await tour.captureScreen('console-sign-in');
  await tour.page.getByLabel('Phone number').fill(SEEDED_PHONES.moderator);
  await tour.tapButton('Send me a code');
  await tour.captureScreen('console-code');
  await tour.fillField('Code from the SMS', await getSmsCode(server, SEEDED_PHONES.moderator));
  await tour.tapButton('Sign in');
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

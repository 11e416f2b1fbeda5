import { test } from './support/fixtures';

test.use({ expectedLogPattern: /TypeError: Cannot read properties of undefined/ });

test('the crash screen', async ({ server, logins, startTour, t }) => {
  const tour = await startTour(logins.seeker);
  // A job without its required fields makes the feed throw while it renders.
  await tour.page.route(`${server.apiUrl}/feed*`, (route) =>
    route.fulfill({ json: { items: [{ id: 'malformed' }], next_cursor: null } }),
  );
  await tour.openUrl('/');
  await tour.waitForText(t('common.crash.message'));
  await tour.captureScreen('crash');
});

import { onlineManager } from '@tanstack/react-query';
import { fireEventAsync, isHiddenFromAccessibility, screen } from '@testing-library/react-native';

import { startFakeApiServer, type FakeApiServer } from './dev/testing/fakeApiServer';
import { createFakeDependencies } from './dev/testing/fakeDependencies';
import { buildJob, buildJobCard, buildPage, buildUser } from './dev/testing/fixtures';
import { pressButton } from './dev/testing/interactions';
import { renderApp } from './dev/testing/renderApp';

const user = buildUser();
const job = buildJobCard();
let apiServer: FakeApiServer;

beforeEach(() => {
  apiServer = startFakeApiServer();
  apiServer.respondWith('GET /me', user);
  apiServer.respondWith('GET /feed', buildPage([job]));
});

it('shows the cached feed after a restart without a connection', async () => {
  const dependencies = createFakeDependencies();
  await renderApp({ user, dependencies });
  await screen.findByText(job.title);
  await screen.unmountAsync();
  apiServer.isReachable = false;
  onlineManager.setOnline(false);

  await renderApp({ dependencies });

  expect(await screen.findByText(job.title)).toBeOnTheScreen();
});

it('returns to sign-in when the server rejects the token', async () => {
  apiServer.respondWithProblem('GET /me', 401, 'unauthenticated');

  await renderApp({ user });

  expect(await screen.findByLabelText('Phone number')).toBeOnTheScreen();
});

it('resumes the session when a failed start-up is retried', async () => {
  const dependencies = createFakeDependencies();
  jest.spyOn(dependencies.secureStorage, 'getItem').mockRejectedValueOnce(new Error('locked'));
  jest.spyOn(console, 'error').mockReturnValueOnce();
  await renderApp({ user, dependencies });

  await pressButton('Try again');

  expect(await screen.findByText(job.title)).toBeOnTheScreen();
});

it('hides the screen from screen readers while a sheet is open', async () => {
  await renderApp({ user });
  const jobTitle = await screen.findByText(job.title);

  await pressButton('Location');

  expect(isHiddenFromAccessibility(jobTitle)).toBe(true);
});

it('identifies crash reports by the user id', async () => {
  const dependencies = createFakeDependencies();

  await renderApp({ user, dependencies });
  await screen.findByText(job.title);

  expect(dependencies.crashReporter.setUserId).toHaveBeenLastCalledWith(user.id);
});

it('reports an error that a screen throws while rendering', async () => {
  const expected = new Error('the map failed to render');
  const dependencies = createFakeDependencies();
  dependencies.PinMap = () => {
    throw expected;
  };
  apiServer.respondWith('GET /jobs/{job_id}', buildJob({ ...job, lat: 41.31, lng: 19.45 }));
  jest.spyOn(console, 'error').mockReturnValueOnce();
  await renderApp({ user, dependencies });

  await fireEventAsync.press(await screen.findByText(job.title));
  await screen.findByText('Something went wrong');

  expect(dependencies.crashReporter.reportError).toHaveBeenCalledWith(expected);
});

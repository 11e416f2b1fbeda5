import { onlineManager } from '@tanstack/react-query';
import { screen } from '@testing-library/react-native';

import { startFakeApiServer, type FakeApiServer } from './dev/testing/fakeApiServer';
import { createFakeDependencies } from './dev/testing/fakeDependencies';
import { buildJobCard, buildPage, buildUser } from './dev/testing/fixtures';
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

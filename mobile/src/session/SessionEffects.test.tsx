import { act, screen, waitFor } from '@testing-library/react-native';

import { FakeChatServer } from '../../dev/testing/fakeChatServer';
import { createFakeDependencies } from '../../dev/testing/fakeDependencies';
import { buildApplication, buildPage, buildSeekerProfile } from '../../dev/testing/fixtures';
import { renderScreen } from '../../dev/testing/renderScreen';
import { getUserServices } from '../../dev/testing/sessionFixture';
import { cachedQueries, messageHistories } from '../db/tables';
import { FeedScreen } from '../screens/seeker/FeedScreen';
import { useLocationStore } from '../stores/locationStore';
import { SessionEffects } from './SessionEffects';

const application = buildApplication();
let server: FakeChatServer;

beforeEach(() => {
  server = new FakeChatServer();
  server.storeMissedMessages(1);
  server.api.respondWith('GET /me/profile', buildSeekerProfile());
  server.api.respondWith('GET /me/saved-jobs', buildPage([]));
  server.api.respondWith('GET /me/applications', buildPage([application]));
});

describe('without any screen', () => {
  async function renderEffects() {
    const { store } = await renderScreen(SessionEffects, { user: server.user });
    return getUserServices(store);
  }

  it.each([
    { queryKey: ['profile'] },
    { queryKey: ['savedJobs'] },
    { queryKey: ['ownApplications'] },
    { queryKey: ['inbox', 'seeker'] },
  ])('stores $queryKey for offline use', async ({ queryKey }) => {
    const { database } = await renderEffects();

    const expected = expect.objectContaining({ queryHash: JSON.stringify(queryKey) });
    await waitFor(async () =>
      expect(await database.select().from(cachedQueries)).toContainEqual(expected),
    );
  });

  it('stores the messages of the inbox for offline use', async () => {
    const { database } = await renderEffects();

    const expected = [{ history: { messages: server.messages } }];
    await waitFor(async () =>
      expect(await database.select().from(messageHistories)).toMatchObject(expected),
    );
  });
});

describe('location', () => {
  it('does not ask for the permission at launch', async () => {
    const dependencies = createFakeDependencies();

    await renderScreen(SessionEffects, { dependencies });

    expect(await dependencies.location.getPermission()).toBe('requestable');
  });

  it.each([
    { move: '100 m', lat: 41.322, expected: false },
    { move: '2 km', lat: 41.339, expected: true },
  ])('invalidates the feed after a move of $move: $expected', async ({ lat, expected }) => {
    const { store } = await renderScreen(SessionEffects);
    const { queryClient } = getUserServices(store);
    await act(async () => useLocationStore.setState({ position: { lat: 41.321, lng: 19.818 } }));
    queryClient.setQueryData(['feed'], { pages: [], pageParams: [] });

    await act(async () => useLocationStore.setState({ position: { lat, lng: 19.818 } }));

    expect(queryClient.getQueryState(['feed'])?.isInvalidated).toBe(expected);
  });
});

it('shows a stage change on the job’s card in the feed', async () => {
  const { id, status, job } = application;
  server.api.respondWith('GET /feed', buildPage([{ ...job, application: { id, status } }]));
  const FeedWithEffects = () => (
    <>
      <SessionEffects />
      <FeedScreen />
    </>
  );
  await renderScreen(FeedWithEffects, { user: server.user });
  await screen.findByText('Applied');
  const shortlisted = buildApplication({ id, job, stage: 'shortlisted' });
  server.api.respondWith('GET /me/applications', buildPage([shortlisted]));

  await act(async () => server.socket.sendEvent({ type: 'refresh', kind: 'stage_change' }));

  expect(await screen.findByText('Shortlisted')).toBeOnTheScreen();
});

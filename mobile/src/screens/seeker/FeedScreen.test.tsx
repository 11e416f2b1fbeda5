import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { impactAsync } from 'expo-haptics';
import { FlatList, RefreshControl } from 'react-native';

import { createDeferred } from '../../../dev/testing/deferred';
import { startFakeApiServer, type FakeApiServer } from '../../../dev/testing/fakeApiServer';
import { createFakeDependencies } from '../../../dev/testing/fakeDependencies';
import {
  buildJobCard,
  buildPage,
  buildSeekerProfile,
  buildUser,
} from '../../../dev/testing/fixtures';
import { pressButton } from '../../../dev/testing/interactions';
import { renderScreen } from '../../../dev/testing/renderScreen';
import { setOnline } from '../../../dev/testing/renderSetup';
import type { JobCard } from '../../api/schema';
import * as jobFormat from '../../lib/jobFormat';
import { FeedScreen } from './FeedScreen';

jest.mock('expo-haptics');

const barista = buildJobCard({ title: 'Bariste' });
const driver = buildJobCard({ title: 'Shofer' });
let apiServer: FakeApiServer;

beforeEach(() => {
  apiServer = startFakeApiServer();
  apiServer.respondWith('GET /feed', buildPage([barista, driver]));
});

async function renderLoadedFeed() {
  await renderScreen(FeedScreen);
  await screen.findByText('Bariste');
}

describe('states', () => {
  it('shows a skeleton while the first page loads', async () => {
    apiServer.handleRoute('GET /feed', () => createDeferred<never>().promise);

    await renderScreen(FeedScreen);

    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  it('shows the stored feed after a restart while no request is answered', async () => {
    const options = { user: buildUser(), dependencies: createFakeDependencies() };
    await renderScreen(FeedScreen, options);
    await screen.findByText('Bariste');
    await screen.unmountAsync();
    apiServer.handleRoute('GET /feed', () => createDeferred<never>().promise);
    apiServer.handleRoute('GET /me/profile', () => createDeferred<never>().promise);

    await renderScreen(FeedScreen, options);

    expect(screen.getByText('Bariste')).toBeOnTheScreen();
  });

  it('shows the empty state when no job matches', async () => {
    apiServer.respondWith('GET /feed', buildPage([]));

    await renderScreen(FeedScreen);

    expect(await screen.findByText('No jobs match yet — widen your filters.')).toBeOnTheScreen();
  });

  it('loads the jobs on retry after a failure', async () => {
    setOnline(apiServer, false);
    await renderScreen(FeedScreen);
    await screen.findByText('Check your connection and try again.');
    apiServer.isReachable = true;

    await pressButton('Try again');

    expect(await screen.findByText('Bariste')).toBeOnTheScreen();
  });

  it('keeps the jobs under an offline banner when a refresh fails', async () => {
    await renderLoadedFeed();
    setOnline(apiServer, false);

    await fireEventAsync(screen.UNSAFE_getByType(RefreshControl), 'refresh');

    expect(screen.getByText(/You’re offline. Last updated today, \d\d:\d\d/)).toBeOnTheScreen();
    expect(screen.getByText('Bariste')).toBeOnTheScreen();
  });
});

describe('cards', () => {
  it.each<[string, Partial<JobCard>]>([
    ['Your trade', { match_reason: 'desired_trade' }],
    ['Replies in a day', { company: { ...barista.company, replies_within_day: true } }],
    ['Shortlisted', { application: { id: 'application-id', status: 'shortlisted' } }],
  ])('shows the badge "%s"', async (expected, fields) => {
    apiServer.respondWith('GET /feed', buildPage([buildJobCard(fields)]));

    await renderScreen(FeedScreen);

    expect(await screen.findByText(expected)).toBeOnTheScreen();
  });
});

describe('trade chips', () => {
  it('lists the desired trades first', async () => {
    apiServer.respondWith('GET /me/profile', buildSeekerProfile({ desired_trades: [5] }));

    await renderLoadedFeed();

    await waitFor(() =>
      expect(screen.getAllByRole('radio')[1]).toHaveAccessibleName('Reception and hotel'),
    );
  });

  it('requests the selected trade', async () => {
    await renderLoadedFeed();

    await fireEventAsync.press(screen.getByRole('radio', { name: 'Barista' }));

    await waitFor(() =>
      expect(apiServer.listRequests('GET /feed')[1]?.query.get('trade_id')).toBe('2'),
    );
  });
});

describe('paging', () => {
  function respondWithTwoPages() {
    apiServer.handleRoute('GET /feed', ({ query }) =>
      query.has('cursor') ? buildPage([driver]) : buildPage([barista], 'page-2'),
    );
  }

  it('loads a failed page from the footer', async () => {
    respondWithTwoPages();
    await renderLoadedFeed();
    apiServer.respondWithProblem('GET /feed', 429, 'rate_limited', { retry_after_seconds: 1 });
    await fireEventAsync(screen.UNSAFE_getByType(FlatList), 'endReached');
    await screen.findByText('We couldn’t load more.');
    respondWithTwoPages();

    await pressButton('Try again');

    expect(await screen.findByText('Shofer')).toBeOnTheScreen();
  });

  it('requests only the first page on pull to refresh', async () => {
    respondWithTwoPages();
    await renderLoadedFeed();
    await fireEventAsync(screen.UNSAFE_getByType(FlatList), 'endReached');
    await screen.findByText('Shofer');

    await fireEventAsync(screen.UNSAFE_getByType(RefreshControl), 'refresh');
    await waitFor(() =>
      expect(screen.UNSAFE_getByType(RefreshControl).props.refreshing).toBe(false),
    );

    const actual = apiServer.listRequests('GET /feed').map(({ query }) => query.get('cursor'));
    expect(actual).toEqual([null, 'page-2', null]);
  });
});

describe('saving', () => {
  beforeEach(() => apiServer.respondWith('PUT /me/saved-jobs/{job_id}'));

  it('marks the job before the server responds', async () => {
    apiServer.handleRoute('PUT /me/saved-jobs/{job_id}', () => createDeferred().promise);
    await renderLoadedFeed();

    await pressButton('Save Bariste');

    expect(await screen.findByLabelText('Remove Bariste from saved')).toBeOnTheScreen();
  });

  it('plays a haptic', async () => {
    await renderLoadedFeed();

    await pressButton('Save Bariste');

    expect(impactAsync).toHaveBeenCalledTimes(1);
  });

  it('renders only the saved card, once', async () => {
    await renderLoadedFeed();
    // Each render of a card formats its location once.
    const formatLocation = jest.spyOn(jobFormat, 'formatJobLocation');

    await pressButton('Save Bariste');
    await screen.findByLabelText('Remove Bariste from saved');

    expect(formatLocation.mock.calls.map(([job]) => job.title)).toEqual(['Bariste']);
  });

  it('rolls back and gives the cause when the request fails', async () => {
    await renderLoadedFeed();
    apiServer.isReachable = false;

    await pressButton('Save Bariste');

    expect(await screen.findByText('Check your connection and try again.')).toBeOnTheScreen();
    expect(await screen.findByLabelText('Save Bariste')).toBeOnTheScreen();
  });

  it('ends at the confirmed value when the second of two overlapping toggles fails', async () => {
    const saveResponse = createDeferred();
    apiServer.handleRoute('PUT /me/saved-jobs/{job_id}', () => saveResponse.promise);
    apiServer.respondWithProblem('DELETE /me/saved-jobs/{job_id}', 500, 'internal_error');
    await renderLoadedFeed();
    await pressButton('Save Bariste');
    await pressButton('Remove Bariste from saved');
    await screen.findByLabelText('Save Bariste');

    await act(async () => saveResponse.resolve());

    expect(await screen.findByLabelText('Remove Bariste from saved')).toBeOnTheScreen();
  });
});

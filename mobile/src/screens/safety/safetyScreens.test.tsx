import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import { startFakeApiServer, type FakeApiServer } from '../../../dev/testing/fakeApiServer';
import { createFakeDependencies } from '../../../dev/testing/fakeDependencies';
import { buildJob, buildPage, buildTimestamp, buildUser } from '../../../dev/testing/fixtures';
import { pressButton, typeText } from '../../../dev/testing/interactions';
import { renderScreen } from '../../../dev/testing/renderScreen';
import { getUserServices } from '../../../dev/testing/sessionFixture';
import type { Block } from '../../api/schema';
import { queryKeys } from '../../data/queryKeys';
import type { ReportTarget } from '../../lib/safetyTargets';
import { JobDetailScreen } from '../seeker/JobDetailScreen';
import { BlockedScreen } from '../settings/BlockedScreen';
import { ReportScreen } from './ReportScreen';

const job = buildJob();
let apiServer: FakeApiServer;

beforeEach(() => {
  apiServer = startFakeApiServer();
  apiServer.respondWith('GET /jobs/{job_id}', job);
  apiServer.respondWith('POST /reports');
  apiServer.respondWith('PUT /me/blocks/{user_id}');
});

describe('JobDetailScreen', () => {
  const params = { jobId: job.id };
  const owner = buildUser({ id: job.employer_id, roles: ['employer'] });

  it('shares the link to the public page', async () => {
    const dependencies = createFakeDependencies();
    await renderScreen(JobDetailScreen, { params, dependencies });

    await pressButton('Share this job');

    const expected = `${dependencies.apiUrl}/j/${job.id}`;
    expect(dependencies.shareSheet.shareLink).toHaveBeenCalledWith(expected);
  });

  it.each(['feed', 'search', 'inbox'] as const)(
    'invalidates the %s after a block',
    async (name) => {
      const { store } = await renderScreen(JobDetailScreen, { params });
      const { queryClient } = getUserServices(store);
      queryClient.setQueryData(queryKeys[name], { pages: [], pageParams: [] });
      await pressButton('More options');
      await pressButton(/Block this company/);

      await pressButton('Block');

      await waitFor(() =>
        expect(queryClient.getQueryState(queryKeys[name])?.isInvalidated).toBe(true),
      );
    },
  );

  it('offers the owner no menu', async () => {
    await renderScreen(JobDetailScreen, { params, user: owner });
    await screen.findByText(job.description);

    expect(screen.queryByLabelText('More options')).toBeNull();
  });

  it('tells the owner why a job is hidden', async () => {
    apiServer.respondWith('GET /jobs/{job_id}', { ...job, state: 'hidden', hidden_reason: 'scam' });

    await renderScreen(JobDetailScreen, { params, user: owner });

    expect(await screen.findByText(/^It was found to be a scam\./)).toBeOnTheScreen();
  });
});

describe('ReportScreen', () => {
  const note = 'Kërkon 200 euro.';
  const params: ReportTarget = {
    kind: 'job',
    id: job.id,
    text: job.title,
    author: { userId: job.employer_id, name: job.company.name, isCompany: true },
    canBlockAuthor: true,
  };

  async function submitReport(text: string) {
    await renderScreen(ReportScreen, { params });
    await fireEventAsync.press(screen.getByRole('radio', { name: 'It asks for money' }));
    await typeText('Details (optional)', text);
    await pressButton('Send report');
  }

  it('sends the reason and the trimmed note', async () => {
    await submitReport(` ${note} `);
    await screen.findByText('Thank you');

    const expected = { target_kind: 'job', target_id: job.id, reason: 'asks_for_money', note };
    expect(apiServer.listRequests('POST /reports')).toMatchObject([{ body: expected }]);
  });

  it('requires a reason', async () => {
    await renderScreen(ReportScreen, { params });

    await pressButton('Send report');

    expect(await screen.findByText('Choose a reason.')).toBeOnTheScreen();
  });

  it('refuses a note of 501 characters', async () => {
    await submitReport('a'.repeat(501));

    expect(await screen.findByRole('alert')).toHaveTextContent(/500/);
  });

  it('names the daily limit when the server responds with 429', async () => {
    apiServer.respondWithProblem('POST /reports', 429, 'rate_limited');

    await submitReport(note);

    expect(await screen.findByRole('alert')).toHaveTextContent(/daily limit/);
  });

  it('repeats the same request after a failure', async () => {
    apiServer.respondWithProblem('POST /reports', 503, 'service_unavailable');
    await submitReport(note);
    await screen.findByRole('alert');
    apiServer.respondWith('POST /reports');

    await pressButton('Send report');
    await screen.findByText('Thank you');

    const [expected, actual] = apiServer.listRequests('POST /reports');
    expect(actual?.body).toEqual(expected?.body);
  });
});

describe('BlockedScreen', () => {
  const block: Block = {
    user_id: job.employer_id,
    name: 'Kafe Era',
    role: 'employer',
    created_at: buildTimestamp(-1),
  };

  beforeEach(async () => {
    apiServer.respondWith('GET /me/blocks', buildPage([block]));
    await renderScreen(BlockedScreen);
    await screen.findByText(block.name);
  });

  it('shows the empty state after the last unblock', async () => {
    apiServer.respondWith('DELETE /me/blocks/{user_id}');
    apiServer.respondWith('GET /me/blocks', buildPage([]));

    await pressButton('Unblock Kafe Era');

    expect(await screen.findByText('You haven’t blocked anyone')).toBeOnTheScreen();
  });

  it('keeps the row when the unblock fails', async () => {
    apiServer.isReachable = false;

    await pressButton('Unblock Kafe Era');
    await screen.findByText('Check your connection and try again.');

    expect(screen.getByText(block.name)).toBeOnTheScreen();
  });
});

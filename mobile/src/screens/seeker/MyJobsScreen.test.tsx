import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import { startFakeApiServer, type FakeApiServer } from '../../../dev/testing/fakeApiServer';
import {
  buildApplication,
  buildApplicationPayload,
  buildJobCard,
  buildPage,
  buildTimestamp,
} from '../../../dev/testing/fixtures';
import { pressButton } from '../../../dev/testing/interactions';
import { renderScreen } from '../../../dev/testing/renderScreen';
import { setOnline } from '../../../dev/testing/renderSetup';
import { getUserServices } from '../../../dev/testing/sessionFixture';
import type { Application, JobCard } from '../../api/schema';
import { ApplicationDetailScreen } from './ApplicationDetailScreen';
import { MyJobsScreen } from './MyJobsScreen';

let apiServer: FakeApiServer;

beforeEach(() => {
  apiServer = startFakeApiServer();
  apiServer.respondWith('GET /me/applications', buildPage([]));
});

describe('Applications', () => {
  async function renderWithQueuedApplication() {
    const { store } = await renderScreen(MyJobsScreen);
    const payload = buildApplicationPayload({ note: 'Filloj nesër.' });
    await act(() => getUserServices(store).outbox.enqueueItem('application', payload));
  }

  it('says when the employer opened the CV', async () => {
    const application = buildApplication({ viewed_at: '2020-03-05T10:00:00Z' });
    apiServer.respondWith('GET /me/applications', buildPage([application]));

    await renderScreen(MyJobsScreen);

    expect(
      await screen.findByText('The employer opened your CV on 5 March 2020'),
    ).toBeOnTheScreen();
  });

  it('shows a queued application as waiting', async () => {
    setOnline(apiServer, false);

    await renderWithQueuedApplication();

    expect(screen.getByText('Waiting for connection')).toBeOnTheScreen();
  });

  it('removes a waiting application after a confirmation', async () => {
    setOnline(apiServer, false);
    await renderWithQueuedApplication();

    await pressButton('Don’t send');
    await pressButton('Remove it');

    await waitFor(() => expect(screen.queryByText('Waiting for connection')).not.toBeOnTheScreen());
  });

  it('says that the job of an application was removed', async () => {
    const job = buildJobCard({ state: 'hidden', title: '' });
    apiServer.respondWith('GET /me/applications', buildPage([buildApplication({ job })]));

    await renderScreen(MyJobsScreen);

    expect(await screen.findByText('This job was removed from Zanat.')).toBeOnTheScreen();
  });

  it('shows the reason and the note of a refused application', async () => {
    apiServer.respondWithProblem('POST /jobs/{job_id}/applications', 409, 'job_closed');

    await renderWithQueuedApplication();

    expect(screen.getByText('This job is closed.')).toBeOnTheScreen();
    expect(screen.getByText('Filloj nesër.')).toBeOnTheScreen();
  });

  it('removes a refused application on Dismiss', async () => {
    apiServer.respondWithProblem('POST /jobs/{job_id}/applications', 409, 'job_closed');
    await renderWithQueuedApplication();

    await pressButton('Dismiss');

    expect(await screen.findByText('No applications yet')).toBeOnTheScreen();
  });
});

describe('Saved', () => {
  it.each<[string | RegExp, Partial<JobCard>]>([
    ['Closed', { state: 'closed' }],
    ['No longer available', { state: 'hidden', title: '' }],
    [/^Closes /, { expires_at: buildTimestamp(2) }],
  ])('marks a job with %p', async (expected, fields) => {
    apiServer.respondWith('GET /me/saved-jobs', buildPage([buildJobCard(fields)]));
    await renderScreen(MyJobsScreen);

    await fireEventAsync.press(screen.getByRole('tab', { name: 'Saved' }));

    expect(await screen.findByText(expected)).toBeOnTheScreen();
  });
});

describe('Application detail', () => {
  async function renderApplication(application: Application) {
    apiServer.respondWith('GET /applications/{application_id}', application);
    await renderScreen(ApplicationDetailScreen, { params: { applicationId: application.id } });
    await screen.findByText('The CV you sent');
  }

  it('dates each event in Tirana time', async () => {
    await renderApplication(
      buildApplication({ events: [{ kind: 'applied', occurred_at: '2020-07-05T10:00:00Z' }] }),
    );

    expect(screen.getByText('5 July 2020, 12:00')).toBeOnTheScreen();
  });

  it('gives notice of a job that closed before a decision', async () => {
    await renderApplication(buildApplication({ job: buildJobCard({ state: 'closed' }) }));

    expect(screen.getByText('This job has closed')).toBeOnTheScreen();
  });

  it('lets a hired seeker message the employer after the job has closed', async () => {
    const job = buildJobCard({ state: 'closed' });

    await renderApplication(buildApplication({ job, stage: 'hired' }));

    expect(screen.getByText('Message')).toBeOnTheScreen();
  });

  it('withdraws after a confirmation', async () => {
    const application = buildApplication();
    apiServer.respondWith('POST /applications/{application_id}/withdraw', {
      ...application,
      status: 'withdrawn',
    });
    await renderApplication(application);

    await pressButton('Withdraw application');
    await pressButton('Withdraw');

    expect(await screen.findByText('Withdrawn')).toBeOnTheScreen();
  });

  it.each(['hired', 'rejected'] as const)('offers no withdrawal once %s', async (stage) => {
    await renderApplication(buildApplication({ stage }));

    expect(screen.queryByText('Withdraw application')).not.toBeOnTheScreen();
  });
});

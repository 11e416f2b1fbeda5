import { act, screen, waitFor } from '@testing-library/react-native';

import { startFakeApiServer, type FakeApiServer } from '../../../dev/testing/fakeApiServer';
import {
  buildCompany,
  buildEmployerJob,
  buildJob,
  buildJobPayload,
  buildPage,
  buildUser,
} from '../../../dev/testing/fixtures';
import { pressButton } from '../../../dev/testing/interactions';
import { renderScreen } from '../../../dev/testing/renderScreen';
import { setOnline } from '../../../dev/testing/renderSetup';
import { getUserServices } from '../../../dev/testing/sessionFixture';
import type { EmployerJob } from '../../api/schema';
import type { JobPayload } from '../../outbox/types';
import { EmployerJobsScreen } from './EmployerJobsScreen';

const SAVE_JOB = 'PUT /jobs/{job_id}';
const PUBLISH_JOB = 'POST /jobs/{job_id}/publish';
const REOPEN_JOB = 'POST /jobs/{job_id}/reopen';

let apiServer: FakeApiServer;

beforeEach(() => {
  apiServer = startFakeApiServer();
  apiServer.respondWith('GET /me/company', buildCompany());
  apiServer.respondWith('GET /me/hiring-summary', {
    applied_count: 7,
    interview_count: 2,
    open_job_count: 1,
  });
  apiServer.respondWith(REOPEN_JOB);
});

async function renderJobs(jobs: EmployerJob[]) {
  apiServer.respondWith('GET /me/jobs', buildPage(jobs));
  const { store, getCurrentRoute } = await renderScreen(EmployerJobsScreen, {
    user: buildUser({ roles: ['employer'] }),
  });
  await waitFor(() => expect(screen.queryByRole('progressbar')).toBeNull());
  const enqueueJob = (payload: JobPayload) =>
    act(() => getUserServices(store).outbox.enqueueItem('job', payload));
  return { getCurrentRoute, enqueueJob };
}

it('invites an employer without jobs to post one', async () => {
  const { getCurrentRoute } = await renderJobs([]);

  await pressButton('Post a job');

  expect(getCurrentRoute()).toMatchObject({ name: 'JobForm', params: { mode: 'new' } });
});

it('opens the applications that a tile counts', async () => {
  const { getCurrentRoute } = await renderJobs([]);

  await pressButton(/Interviews/);

  const expected = { name: 'ReceivedApplications', params: { status: 'interview' } };
  expect(getCurrentRoute()).toMatchObject(expected);
});

it('opens the applicant board of a job', async () => {
  const job = buildEmployerJob({ applicant_count: 18 });
  const { getCurrentRoute } = await renderJobs([job]);

  await pressButton(/18 applicants/);

  expect(getCurrentRoute()).toMatchObject({ name: 'ApplicantBoard', params: { jobId: job.id } });
});

describe('job actions', () => {
  it('renews an expiring job with one tap', async () => {
    await renderJobs([buildEmployerJob({ is_expiring: true })]);

    await pressButton('Renew for 30 days');

    expect(await screen.findByText('The job is open for 30 days')).toBeOnTheScreen();
  });

  it('raises the openings of a filled job to reopen it', async () => {
    const job = buildEmployerJob({ state: 'closed', openings: 3, hired_count: 3 });
    apiServer.respondWith('GET /jobs/{job_id}', buildJob(job));
    apiServer.respondWith(SAVE_JOB, buildJob(job));
    await renderJobs([job]);
    await pressButton('Reopen');
    await pressButton('One more opening');

    await pressButton('Add and reopen');

    await screen.findByText('The job is open for 30 days');
    expect(apiServer.listRequests(SAVE_JOB)).toMatchObject([{ body: { openings: 5 } }]);
  });

  it('closes a job after a confirmation', async () => {
    apiServer.respondWith('POST /jobs/{job_id}/close');
    await renderJobs([buildEmployerJob()]);
    await pressButton(/^Options for/);
    await pressButton('Close job');
    await screen.findByText('Close this job?');

    await pressButton('Close job');

    expect(await screen.findByText('Job closed')).toBeOnTheScreen();
  });

  it('removes a deleted draft from the list', async () => {
    apiServer.respondWith('DELETE /jobs/{job_id}');
    await renderJobs([buildEmployerJob({ state: 'draft' })]);
    await pressButton(/^Options for/);
    await pressButton('Delete draft');

    await pressButton('Delete draft');

    expect(await screen.findByText('Post your first job')).toBeOnTheScreen();
  });

  it('shows why a job is hidden', async () => {
    await renderJobs([buildEmployerJob({ state: 'hidden', hidden_reason: 'asks_for_money' })]);

    expect(screen.getByText(/^It asks candidates for money\./)).toBeOnTheScreen();
  });

  it('offers no way to bring a hidden job back', async () => {
    await renderJobs([buildEmployerJob({ state: 'hidden' })]);

    await pressButton(/^Options for/);

    await screen.findByText('View job');
    expect(screen.queryByText(/Reopen|publish|Duplicate/)).toBeNull();
  });
});

describe('queued jobs', () => {
  it('replaces a waiting job with the stored one, even if the list cannot be refetched', async () => {
    const payload = buildJobPayload();
    const { enqueueJob } = await renderJobs([]);
    setOnline(apiServer, false);
    await enqueueJob(payload);
    await screen.findByText('Waiting for connection');
    apiServer.respondWithProblem('GET /me/jobs', 429, 'rate_limited', { retry_after_seconds: 60 });
    apiServer.respondWith(SAVE_JOB, buildJob({ id: payload.jobId, state: 'draft' }));
    apiServer.respondWith(PUBLISH_JOB);

    setOnline(apiServer, true);

    await waitFor(() => expect(screen.queryByText('Waiting for connection')).toBeNull());
    expect(screen.getByText(payload.input.title)).toBeOnTheScreen();
  });

  it('shows a refused job once, with its reason', async () => {
    const payload = buildJobPayload();
    apiServer.respondWith(SAVE_JOB, buildJob({ id: payload.jobId, state: 'draft' }));
    apiServer.respondWithProblem(PUBLISH_JOB, 409, 'open_job_limit_reached');
    const { enqueueJob } = await renderJobs([]);

    await enqueueJob(payload);

    expect(screen.getByText(/50 open jobs/)).toBeOnTheScreen();
    expect(screen.getAllByText(payload.input.title)).toHaveLength(1);
  });
});

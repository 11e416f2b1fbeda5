import { act, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { createDeferred } from '../../../dev/testing/deferred';
import { startFakeApiServer, type FakeApiServer } from '../../../dev/testing/fakeApiServer';
import { createFakeDependencies } from '../../../dev/testing/fakeDependencies';
import { buildJob, buildJobCard, buildPage, buildUser } from '../../../dev/testing/fixtures';
import { pressButton } from '../../../dev/testing/interactions';
import { renderScreen } from '../../../dev/testing/renderScreen';
import { getUserServices } from '../../../dev/testing/sessionFixture';
import { queryKeys } from '../../data/queryKeys';
import { JobDetailScreen } from './JobDetailScreen';

const job = buildJob();
const params = { jobId: job.id };
let apiServer: FakeApiServer;

beforeEach(() => {
  apiServer = startFakeApiServer();
  apiServer.respondWith('GET /jobs/{job_id}', job);
});

it('shows the cached card while the job loads', async () => {
  apiServer.handleRoute('GET /jobs/{job_id}', () => createDeferred<never>().promise);
  const { store } = await renderScreen(JobDetailScreen, { params });
  const pages = [buildPage([buildJobCard({ id: job.id, title: 'Picier' })])];

  getUserServices(store).queryClient.setQueryData(queryKeys.feed, { pages, pageParams: [] });

  expect(await screen.findByRole('heading', { name: 'Picier' })).toBeOnTheScreen();
});

it('opens the map point in the maps app on a device without a map', async () => {
  apiServer.respondWith('GET /jobs/{job_id}', { ...job, lat: 41.31, lng: 19.45 });
  jest.mocked(Linking.openURL).mockResolvedValue(true);
  const dependencies = { ...createFakeDependencies(), PinMap: null };
  await renderScreen(JobDetailScreen, { params, dependencies });
  await screen.findByText(job.description);

  await pressButton(/Open in maps/);

  expect(Linking.openURL).toHaveBeenCalledWith(expect.stringContaining('41.31,19.45'));
});

it('records one view', async () => {
  await renderScreen(JobDetailScreen, { params });
  await screen.findByText(job.description);

  await waitFor(() => expect(apiServer.listRequests('POST /jobs/{job_id}/views')).toHaveLength(1));
});

it('shows the status in place of Apply after applying', async () => {
  apiServer.respondWith('GET /jobs/{job_id}', {
    ...job,
    application: { id: 'application-id', status: 'interview' },
  });

  await renderScreen(JobDetailScreen, { params });

  expect(await screen.findByLabelText('Your application: Interview')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Apply' })).not.toBeOnTheScreen();
});

it('has no Apply for a closed job', async () => {
  apiServer.respondWith('GET /jobs/{job_id}', { ...job, state: 'closed' });

  await renderScreen(JobDetailScreen, { params });

  expect(await screen.findByText('This job is closed')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Apply' })).not.toBeOnTheScreen();
});

it('has no Apply for the owner of the job', async () => {
  await renderScreen(JobDetailScreen, { params, user: buildUser({ id: job.employer_id }) });

  expect(await screen.findByText(/This is your job/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Apply' })).not.toBeOnTheScreen();
});

it('removes the cached content of a job that has been hidden', async () => {
  const { store } = await renderScreen(JobDetailScreen, { params });
  await screen.findByText(job.description);
  apiServer.respondWithProblem('GET /jobs/{job_id}', 410, 'job_unavailable');

  await act(() => getUserServices(store).queryClient.refetchQueries({ queryKey: queryKeys.job }));

  expect(await screen.findByText('No longer available')).toBeOnTheScreen();
  expect(screen.queryByText(job.description)).not.toBeOnTheScreen();
});

it('shows a missing job as unavailable', async () => {
  apiServer.respondWithProblem('GET /jobs/{job_id}', 404, 'not_found');

  await renderScreen(JobDetailScreen, { params });

  expect(await screen.findByText('No longer available')).toBeOnTheScreen();
});

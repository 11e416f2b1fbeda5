import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { notificationAsync } from 'expo-haptics';

import { createDeferred } from '../../../dev/testing/deferred';
import { startFakeApiServer, type FakeApiServer } from '../../../dev/testing/fakeApiServer';
import { buildApplication, buildJob, buildSeekerProfile } from '../../../dev/testing/fixtures';
import { pressButton, typeText } from '../../../dev/testing/interactions';
import { renderScreen } from '../../../dev/testing/renderScreen';
import { setOnline } from '../../../dev/testing/renderSetup';
import { getUserServices } from '../../../dev/testing/sessionFixture';
import type { Application, Job } from '../../api/schema';
import { queryKeys } from '../../data/queryKeys';
import { ApplyScreen } from './ApplyScreen';

jest.mock('expo-haptics');

const APPLY_ROUTE = 'POST /jobs/{job_id}/applications';
const NOTE_LABEL = 'Note to the employer (optional)';

const job = buildJob();
let apiServer: FakeApiServer;

/** As on the server, the job includes the application from now on. */
function storeApplication(fields: Partial<Application>) {
  const application = buildApplication({ ...fields, job });
  const { id, status } = application;
  apiServer.respondWith('GET /jobs/{job_id}', { ...job, application: { id, status } });
  return application;
}

beforeEach(() => {
  apiServer = startFakeApiServer();
  apiServer.respondWith('GET /jobs/{job_id}', job);
  apiServer.respondWith('GET /me/profile', buildSeekerProfile());
  apiServer.handleRoute(APPLY_ROUTE, ({ body }) => storeApplication(body));
});

async function renderForm() {
  const renderedScreen = await renderScreen(ApplyScreen, { params: { jobId: job.id } });
  await screen.findByText('Elira Hoxha');
  return renderedScreen;
}

async function submitNote(note: string) {
  await typeText(NOTE_LABEL, note);
  await pressButton('Send application');
}

it('sends the trimmed note and confirms', async () => {
  await renderForm();

  await submitNote(' Filloj nesër. ');

  await screen.findByText('Application sent');
  expect(apiServer.listRequests(APPLY_ROUTE)).toMatchObject([{ body: { note: 'Filloj nesër.' } }]);
});

it('plays a haptic for a sent application', async () => {
  await renderForm();

  await submitNote('');

  await waitFor(() => expect(notificationAsync).toHaveBeenCalledTimes(1));
});

it('accepts a note of 500 emoji', async () => {
  await renderForm();

  await submitNote('👍'.repeat(500));

  expect(await screen.findByText('Application sent')).toBeOnTheScreen();
});

it('refuses a note of 501 characters', async () => {
  await renderForm();

  await submitNote('a'.repeat(501));

  expect(await screen.findByText('Use at most 500 characters.')).toBeOnTheScreen();
  expect(apiServer.listRequests(APPLY_ROUTE)).toEqual([]);
});

it('queues one item for three taps', async () => {
  const { store } = await renderForm();
  setOnline(apiServer, false);
  const button = screen.getByRole('button', { name: 'Send application' });

  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
    fireEvent.press(button);
  });

  await screen.findByText('Waiting for connection');
  expect(getUserServices(store).outbox.listItems()).toHaveLength(1);
});

it('confirms a waiting application when the connection returns', async () => {
  await renderForm();
  setOnline(apiServer, false);
  await submitNote('');
  await screen.findByText('Waiting for connection');

  setOnline(apiServer, true);

  expect(await screen.findByText('Application sent')).toBeOnTheScreen();
});

it('says why and until when a rate-limited application waits', async () => {
  apiServer.respondWithProblem(APPLY_ROUTE, 429, 'rate_limited', { retry_after_seconds: 3600 });
  await renderForm();

  await submitNote('');

  expect(await screen.findByText(/^Waiting until/)).toBeOnTheScreen();
  expect(screen.getByText(/today’s application limit/)).toBeOnTheScreen();
});

it('keeps the application when an earlier job request answers after it', async () => {
  const { store } = await renderForm();
  const staleResponse = createDeferred<Job>();
  apiServer.handleRoute('GET /jobs/{job_id}', () => staleResponse.promise);
  const { queryClient } = getUserServices(store);
  const refetch = queryClient.refetchQueries({ queryKey: queryKeys.job });
  await submitNote('');
  await screen.findByText('Application sent');

  staleResponse.resolve(job);
  await act(() => refetch);

  expect(queryClient.getQueryData([...queryKeys.job, job.id])).toHaveProperty('application');
});

it('keeps the note and gives the reason after a refusal', async () => {
  apiServer.respondWithProblem(APPLY_ROUTE, 409, 'job_closed');
  await renderForm();

  await submitNote('Filloj nesër.');

  expect(await screen.findByText('This job is closed.')).toBeOnTheScreen();
  expect(screen.getByLabelText(NOTE_LABEL)).toHaveDisplayValue('Filloj nesër.');
});

it('offers other jobs instead of sending again when the job has closed', async () => {
  await renderForm();
  apiServer.respondWithProblem(APPLY_ROUTE, 409, 'job_closed');
  apiServer.respondWith('GET /jobs/{job_id}', { ...job, state: 'closed' });

  await submitNote('');

  expect(await screen.findByRole('button', { name: 'See open jobs' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Send application' })).not.toBeOnTheScreen();
});

it('shows the existing status when the server already has an application', async () => {
  apiServer.handleRoute(APPLY_ROUTE, () => storeApplication({ stage: 'shortlisted' }));
  await renderForm();

  await submitNote('');

  expect(await screen.findByText('You’ve already applied')).toBeOnTheScreen();
  expect(screen.getByText('Shortlisted')).toBeOnTheScreen();
});

it('redirects to the CV editor when the user has no CV', async () => {
  apiServer.respondWithProblem('GET /me/profile', 404, 'not_found');

  const { getCurrentRoute } = await renderScreen(ApplyScreen, { params: { jobId: job.id } });

  const expected = { name: 'CvEditor', params: { applyJobId: job.id } };
  await waitFor(() => expect(getCurrentRoute()).toMatchObject(expected));
});

import { act, screen, waitFor } from '@testing-library/react-native';

import { startFakeApiServer, type FakeApiServer } from '../../../dev/testing/fakeApiServer';
import { FakeChatServer } from '../../../dev/testing/fakeChatServer';
import {
  buildApplication,
  buildInterview,
  buildPage,
  buildTimestamp,
  buildUser,
} from '../../../dev/testing/fixtures';
import { pressButton, typeText } from '../../../dev/testing/interactions';
import { renderScreen } from '../../../dev/testing/renderScreen';
import type { Application, Interview, InterviewStatus } from '../../api/schema';
import { getChatHeading } from '../../lib/chat';
import { getLocalIsoDate, parseLocalDateTime } from '../../lib/timeZone';
import { ChatScreen } from '../chat/ChatScreen';
import { ReceivedApplicationsScreen } from '../employer/ReceivedApplicationsScreen';
import { ApplicationsSegment } from '../seeker/ApplicationsSegment';

const SCHEDULE = 'PUT /applications/{application_id}/interview';
const ANSWER = 'PUT /interviews/{interview_id}/answer';
const PAST_TIME_MESSAGE = 'That time has passed. Choose a later one.';

let apiServer: FakeApiServer;

beforeEach(() => {
  apiServer = startFakeApiServer();
});

describe('the employer', () => {
  async function renderApplicant(application: Application) {
    apiServer.respondWith('GET /me/applicants', buildPage([application]));
    await renderScreen(ReceivedApplicationsScreen, {
      params: { status: application.status },
      user: buildUser({ roles: ['employer'] }),
    });
  }

  async function openSheet() {
    await renderApplicant(buildApplication({ stage: 'shortlisted' }));
    await pressButton('Move to interview: Elira Hoxha');
  }

  async function pickDay(dayOffset: number) {
    const date = getLocalIsoDate(buildTimestamp(dayOffset));
    await typeText('Date', date);
    return date;
  }

  it('sends the selected time and location', async () => {
    apiServer.respondWith(SCHEDULE, buildApplication({ stage: 'interview' }));
    await openSheet();
    await pressButton(/^Date:/);
    const date = await pickDay(5);
    await pressButton(/^Time:/);
    await typeText('Time', '16:45');
    await typeText('Location', 'Te recepsioni');

    await pressButton('Send invitation');

    await screen.findByText('Invitation sent');
    const startsAt = parseLocalDateTime(date, '16:45')?.toISOString();
    const expected = { starts_at: startsAt, location: 'Te recepsioni' };
    expect(apiServer.listRequests(SCHEDULE)).toMatchObject([{ body: expected }]);
  });

  it('sees an error for a past time until the date is corrected', async () => {
    await openSheet();
    await pressButton(/^Date:/);
    await pickDay(-2);
    await pressButton('Send invitation');
    await screen.findByText(PAST_TIME_MESSAGE);

    await pickDay(2);

    expect(screen.queryByText(PAST_TIME_MESSAGE)).toBeNull();
  });

  it('keeps the form after a refusal', async () => {
    apiServer.respondWithProblem(SCHEDULE, 403, 'user_blocked');
    await openSheet();
    await typeText('Location', 'Te recepsioni');

    await pressButton('Send invitation');

    await screen.findByText('You can’t contact this account.');
    expect(screen.getByLabelText('Location')).toHaveDisplayValue('Te recepsioni');
  });

  it('reschedules from the answer on the board', async () => {
    const interview = buildInterview({ status: 'declined' });
    await renderApplicant(buildApplication({ stage: 'interview', interview }));

    await pressButton(/Declined/);

    expect(screen.getByLabelText('Location')).toHaveDisplayValue(interview.location);
    expect(screen.queryByText('Set the time later')).toBeNull();
  });
});

describe('the seeker', () => {
  const application = buildApplication({ stage: 'interview' });
  const invitation = buildInterview();

  function serveInterview(interview: Interview) {
    apiServer.respondWith('GET /me/applications', buildPage([{ ...application, interview }]));
  }

  async function renderInvitation() {
    serveInterview(invitation);
    await renderScreen(ApplicationsSegment);
    await screen.findByText(invitation.location);
  }

  it('confirms in My applications', async () => {
    await renderInvitation();
    apiServer.respondWith(ANSWER);
    serveInterview({ ...invitation, status: 'confirmed' });

    await pressButton('Confirm');

    await screen.findByText('Confirmed');
    expect(apiServer.listRequests(ANSWER)).toMatchObject([{ body: { answer: 'confirmed' } }]);
  });

  it('sees the new invitation after answering an outdated one', async () => {
    await renderInvitation();
    apiServer.respondWithProblem(ANSWER, 409, 'interview_outdated');
    serveInterview(buildInterview({ location: 'Te zyra' }));

    await pressButton('Confirm');

    await screen.findByText('This invitation has changed or is no longer valid.');
    expect(await screen.findByText('Te zyra')).toBeOnTheScreen();
  });
});

describe('a cached invitation in the chat', () => {
  async function renderChat() {
    const server = new FakeChatServer();
    server.storeMissedMessages(1);
    storeInvitation(server, 'pending');
    const params = { ...server.address, heading: getChatHeading(server.conversation) };
    await renderScreen(ChatScreen, { params, user: server.user });
    await screen.findByText('Confirm');
    return server;
  }

  function storeInvitation(server: FakeChatServer, status: InterviewStatus) {
    const interview = buildInterview({ status });
    server.messages = server.messages.map((message) => ({
      ...message,
      kind: 'interview',
      interview,
    }));
  }

  it.each([
    ['superseded', 'Rescheduled'],
    ['cancelled', 'Cancelled'],
  ] as const)('says that it is %s', async (status, expected) => {
    const server = await renderChat();

    storeInvitation(server, status);
    await act(async () => server.updateConversation({ revision: 1 }));

    expect(await screen.findByText(expected)).toBeOnTheScreen();
    expect(screen.queryByText('Confirm')).toBeNull();
  });

  it('can be answered with a screen reader', async () => {
    const server = await renderChat();
    server.api.respondWith(ANSWER);

    await pressButton('Confirm');

    await waitFor(() => expect(server.api.listRequests(ANSWER)).toHaveLength(1));
  });

  it('cannot be answered in a closed conversation', async () => {
    const server = await renderChat();

    await act(async () => server.updateConversation({ state: 'closed' }));

    await screen.findByText('Waiting for an answer');
    expect(screen.queryByText('Confirm')).toBeNull();
  });
});

import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { FakeChatServer } from '../../../dev/testing/fakeChatServer';
import { createFakeDependencies } from '../../../dev/testing/fakeDependencies';
import { FakeNotifier } from '../../../dev/testing/fakeNotifier';
import { pressButton, typeText } from '../../../dev/testing/interactions';
import { renderScreen } from '../../../dev/testing/renderScreen';
import { setOnline } from '../../../dev/testing/renderSetup';
import { getChatHeading } from '../../lib/chat';
import { FONT_FAMILIES } from '../../theme';
import { ChatScreen } from './ChatScreen';
import { InboxScreen } from './InboxScreen';

const INPUT_LABEL = 'Write a message';
let server: FakeChatServer;

beforeEach(() => {
  server = new FakeChatServer();
});

function renderChat(dependencies = createFakeDependencies()) {
  const params = { ...server.address, heading: getChatHeading(server.conversation) };
  return renderScreen(ChatScreen, { params, user: server.user, dependencies });
}

async function sendMessage(text: string) {
  await typeText(INPUT_LABEL, text);
  await pressButton('Send');
}

describe('sending', () => {
  it('queues one message for three taps while offline', async () => {
    await renderChat();
    await typeText(INPUT_LABEL, 'Hello');
    setOnline(server.api, false);
    const button = screen.getByRole('button', { name: 'Send' });

    await act(async () => [1, 2, 3].forEach(() => fireEvent.press(button)));

    expect(await screen.findAllByText('Waiting for connection')).toHaveLength(1);
  });

  it('shows one bubble for a stored message whose acknowledgement is lost', async () => {
    server.socket.answerMessage = (frame) => void server.announceMessage(server.storeFrame(frame));
    await renderChat();

    await sendMessage('Hello');
    await screen.findByLabelText('Sent');

    expect(screen.getAllByText('Hello')).toHaveLength(1);
  });

  it('keeps a reply below its question when the device clock is 10 minutes slow', async () => {
    server.storeMissedMessages(1);
    const serverTime = new Date(Date.now() + 10 * 60_000).toISOString();
    server.messages = server.messages.map((message) => ({ ...message, sent_at: serverTime }));
    await renderChat();
    await screen.findByText('Message 1');
    setOnline(server.api, false);

    await sendMessage('Message 2');
    const reply = await screen.findByText('Message 2');

    // The list is inverted, so its first element is at the bottom.
    expect(screen.getAllByText(/^Message \d$/)[0]).toBe(reply);
  });

  it('shows the reason for a refusal and gives the text back', async () => {
    server.failNextMessage(409, 'job_closed');
    await renderChat();
    await sendMessage('Hello');
    await screen.findByText('This job is closed.');

    fireEvent.press(screen.getByText('Edit message'));

    await waitFor(() => expect(screen.queryByText('Not sent')).not.toBeOnTheScreen());
    expect(screen.getByLabelText(INPUT_LABEL)).toHaveDisplayValue('Hello');
  });

  it('says why and until when a rate-limited message waits', async () => {
    server.failNextMessage(429, 'rate_limited', 3600);
    await renderChat();

    await sendMessage('Hello');

    expect(await screen.findByText(/^Waiting until/)).toBeOnTheScreen();
    expect(screen.getByText(/messaging limit/)).toBeOnTheScreen();
  });

  it('sends 2,000 emoji', async () => {
    await renderChat();

    await sendMessage('😀'.repeat(2000));

    expect(await screen.findByLabelText('Sent')).toBeOnTheScreen();
  });

  it('explains that 2,001 characters are too many', async () => {
    await renderChat();

    await typeText(INPUT_LABEL, 'a'.repeat(2001));

    expect(screen.getByText('Use at most 2000 characters.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  });

  it('restores the draft after a restart', async () => {
    const dependencies = createFakeDependencies();
    await renderChat(dependencies);
    await typeText(INPUT_LABEL, 'Hello');
    await screen.unmountAsync();

    await renderChat(dependencies);

    expect(await screen.findByLabelText(INPUT_LABEL)).toHaveDisplayValue('Hello');
  });
});

describe('receiving', () => {
  async function receiveInBackground() {
    await renderChat();
    await screen.findByText('Start the conversation');
    act(() => focusManager.setFocused(false));
    await act(async () => server.announceMessage());
    await screen.findByText('Message 1');
  }

  it('leaves a message unread while the app is in the background', async () => {
    await receiveInBackground();

    expect(server.socket.listFrames('message:read')).toEqual([]);
  });

  it('leaves a message unread while another screen covers the chat', async () => {
    await renderChat();
    await screen.findByText('Start the conversation');
    const { navigation } = screen.UNSAFE_getByType(ChatScreen).props;
    await act(async () => navigation.push('Previous'));

    await act(async () => server.announceMessage());
    await screen.findByText('Message 1', { includeHiddenElements: true });

    expect(server.socket.listFrames('message:read')).toEqual([]);
  });

  it('marks it as read when the app returns to the foreground', async () => {
    await receiveInBackground();

    await act(async () => focusManager.setFocused(true));

    await waitFor(() =>
      expect(server.socket.listFrames('message:read')[0]?.sequence_number).toBe(1),
    );
  });

  it('shows no notification for the chat on screen', async () => {
    const notifier = new FakeNotifier();
    await renderChat({ ...createFakeDependencies(), notifier });

    server.queueMessagePush('Hello');
    await waitFor(() => expect(server.pushes).toEqual([]));

    expect(notifier.notifications).toEqual([]);
  });

  it('catches up after the socket reconnects', async () => {
    await renderChat();
    await screen.findByText('Start the conversation');

    act(() => server.socket.closeSocket());
    server.storeMissedMessages(1);

    expect(await screen.findByText('Message 1')).toBeOnTheScreen();
  });

  it('replaces the composer when a moderator closes the conversation', async () => {
    await renderChat();
    await screen.findByLabelText(INPUT_LABEL);

    await act(async () => server.updateConversation({ state: 'closed' }));

    expect(await screen.findByText('A moderator closed this conversation.')).toBeOnTheScreen();
    expect(screen.queryByLabelText(INPUT_LABEL)).not.toBeOnTheScreen();
  });
});

describe('safety', () => {
  beforeEach(() => {
    server.storeMissedMessages(2);
  });

  it('warns a seeker against paying in a chat that the employer started', async () => {
    await renderChat();

    expect(await screen.findByText('Never pay anyone to get a job.')).toBeOnTheScreen();
  });

  it('reports the message that is chosen from the header menu', async () => {
    const { getCurrentRoute } = await renderChat();
    await pressButton('More options');
    await pressButton(/Report a message/);

    await pressButton(/Message 1/);

    const params = { kind: 'message', id: server.messages[0]?.id };
    expect(getCurrentRoute()).toMatchObject({ name: 'Report', params });
  });

  it('reports the message that is long-pressed', async () => {
    const { getCurrentRoute } = await renderChat();

    fireEvent(await screen.findByText('Message 2'), 'longPress');
    await pressButton(/Report this message/);

    const params = { kind: 'message', id: server.messages[1]?.id };
    expect(getCurrentRoute()).toMatchObject({ name: 'Report', params });
  });

  it('offers no block for a deleted account', async () => {
    server.conversation.counterpart.is_deleted = true;
    await renderChat();

    await pressButton('More options');
    await screen.findByText('Report a message');

    expect(screen.queryByText('Block this company')).toBeNull();
  });

  it('restores the composer after an unblock', async () => {
    server.conversation.state = 'blocked_by_caller';
    server.api.handleRoute('DELETE /me/blocks/{user_id}', () => {
      server.conversation.state = 'open';
    });
    await renderChat();

    await pressButton('Unblock Hotel Vala');

    expect(await screen.findByLabelText(INPUT_LABEL)).toBeOnTheScreen();
  });
});

describe('inbox', () => {
  it('adds a new conversation in bold without a pull', async () => {
    await renderScreen(InboxScreen, { user: server.user });
    await screen.findByText('No messages yet');

    await act(async () => server.announceMessage());

    expect(await screen.findByText('Hotel Vala')).toHaveStyle({ fontFamily: FONT_FAMILIES.bold });
  });

  it('labels a deleted user, a hidden job and a hidden message', async () => {
    server.storeMissedMessages(1);
    server.messages = server.messages.map((message) => ({ ...message, body: '', is_hidden: true }));
    server.updateConversation({
      job_title: undefined,
      counterpart: { user_id: 'deleted', is_deleted: true },
    });

    await renderScreen(InboxScreen, { user: server.user });

    expect(await screen.findByText('Deleted user')).toBeOnTheScreen();
    expect(screen.getByText('Job no longer available')).toBeOnTheScreen();
    expect(screen.getByText('Message removed by a moderator')).toBeOnTheScreen();
  });
});

import { randomUUID } from 'expo-crypto';

import type {
  Conversation,
  ErrorCode,
  Message,
  MessageSendFrame,
  Push,
} from '../../src/api/schema';
import { getChatKey } from '../../src/lib/chat';
import { startFakeApiServer } from './fakeApiServer';
import { startFakeSocketServer } from './fakeSocketServer';
import { buildPage, buildUser } from './fixtures';

const PAGE_SIZE = 50;

/** The routes and the socket of a server that holds one conversation of the seeker `user`. */
export class FakeChatServer {
  readonly api = startFakeApiServer();
  readonly socket = startFakeSocketServer();
  readonly user = buildUser();
  readonly address = { jobId: randomUUID(), seekerId: this.user.id };
  readonly chatKey = getChatKey(this.address);
  conversation: Conversation = {
    id: randomUUID(),
    job_id: this.address.jobId,
    job_title: 'Recepsionist/e',
    seeker_id: this.user.id,
    role: 'seeker',
    counterpart: { user_id: randomUUID(), name: 'Hotel Vala', is_deleted: false },
    state: 'open',
    revision: 0,
    unread_count: 0,
    counterpart_read_sequence_number: 0,
  };
  messages: Message[] = [];
  /** The device's queue. */
  pushes: Push[] = [];

  constructor() {
    const { api, socket } = this;
    api.handleRoute('GET /conversations', () =>
      buildPage(this.messages.length > 0 ? [this.getConversation()] : []),
    );
    api.handleRoute('GET /jobs/{job_id}/conversations/{seeker_id}', () => this.getConversation());
    api.handleRoute('GET /conversations/{conversation_id}/messages', ({ query }) => ({
      items: this.selectPage(query),
    }));
    api.respondWith('PUT /me/devices/{device_token}');
    api.handleRoute('GET /me/devices/{device_token}/pushes', () => ({
      items: this.pushes,
      has_more: false,
    }));
    api.handleRoute('POST /me/devices/{device_token}/acknowledgements', ({ body }) => {
      this.pushes = this.pushes.filter(({ id }) => !body.ids.includes(id));
    });
    socket.answerMessage = (frame) => ({ type: 'message:ack', message: this.storeFrame(frame) });
  }

  /** Stores the user's message, once for each id. */
  storeFrame({ id, body }: MessageSendFrame): Message {
    const stored = this.messages.find((message) => message.id === id);
    return stored ?? this.storeMessage({ id, body, sender_id: this.user.id });
  }

  /** Stores messages from the counterpart without an event, as while the app is disconnected. */
  storeMissedMessages(count: number): void {
    for (let index = 0; index < count; index += 1) {
      this.storeMessage();
    }
  }

  /** Sends `message:new`, by default for a new message from the counterpart. */
  announceMessage(message = this.storeMessage()): void {
    this.socket.sendEvent({ type: 'message:new', message, conversation: this.getConversation() });
  }

  updateConversation(changes: Partial<Conversation>): void {
    Object.assign(this.conversation, changes);
    this.socket.sendEvent({ type: 'conversation:updated', conversation: this.getConversation() });
  }

  /** Answers the next `message:send` with an error event. */
  failNextMessage(status: number, code: ErrorCode, retryAfterSeconds?: number): void {
    const problem = { title: '', detail: '', status, code, retry_after_seconds: retryAfterSeconds };
    const { answerMessage } = this.socket;
    this.socket.answerMessage = ({ id }) => {
      this.socket.answerMessage = answerMessage;
      return { type: 'error', message_id: id, problem };
    };
  }

  queueMessagePush(body: string): void {
    const { job_id, seeker_id, role } = this.conversation;
    this.pushes.push({
      id: randomUUID(),
      title: 'Hotel Vala',
      body,
      payload: { kind: 'message', role, job_id, seeker_id },
      created_at: new Date().toISOString(),
    });
    this.socket.sendEvent({ type: 'push:queued' });
  }

  private getConversation(): Conversation {
    return { ...this.conversation, last_message: this.messages.at(-1) };
  }

  private storeMessage(overrides: Partial<Message> = {}): Message {
    const message: Message = {
      id: randomUUID(),
      conversation_id: this.conversation.id,
      sequence_number: this.messages.length + 1,
      sender_id: this.conversation.counterpart.user_id,
      kind: 'text',
      body: `Message ${this.messages.length + 1}`,
      is_hidden: false,
      sent_at: new Date().toISOString(),
      ...overrides,
    };
    this.messages.push(message);
    this.conversation.unread_count += Number(message.sender_id !== this.user.id);
    return message;
  }

  private selectPage(query: URLSearchParams): Message[] {
    if (query.has('after')) {
      return this.messages.slice(Number(query.get('after'))).slice(0, PAGE_SIZE);
    }
    return this.messages.slice(0, Number(query.get('before') ?? Infinity) - 1).slice(-PAGE_SIZE);
  }
}

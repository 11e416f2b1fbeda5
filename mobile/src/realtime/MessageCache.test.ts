import { createChatFixture } from '../../dev/testing/chatFixture';
import { createDeferred } from '../../dev/testing/deferred';
import { getUserServices, launchSessionStore } from '../../dev/testing/sessionFixture';
import { waitUntil } from '../../dev/testing/waitUntil';
import type { MessageList } from '../api/schema';
import { messageHistories } from '../db/tables';

const LIST_MESSAGES = 'GET /conversations/{conversation_id}/messages';

/** A chat whose first message the device holds. */
async function createHistoryFixture() {
  const fixture = await createChatFixture();
  const getHistory = () => fixture.messageCache.store.getState()[fixture.server.chatKey];
  const waitForCursor = (sequenceNumber: number) =>
    waitUntil(() => getHistory()?.syncedSequenceNumber === sequenceNumber);
  fixture.server.announceMessage();
  await waitForCursor(1);
  return { ...fixture, getHistory, waitForCursor };
}

it('makes no request for consecutive messages', async () => {
  const { server, waitForCursor } = await createHistoryFixture();

  server.announceMessage();
  await waitForCursor(2);

  expect(server.api.listRequests(LIST_MESSAGES)).toEqual([]);
});

it('holds all four messages in order when 4 arrives before 2 and 3', async () => {
  const { server, getHistory, waitForCursor } = await createHistoryFixture();
  server.storeMissedMessages(2);

  server.announceMessage();
  await waitForCursor(4);

  expect(getHistory()?.messages).toEqual(server.messages);
});

it('does not move the cursor past a gap whose catch-up failed', async () => {
  const { server, getHistory } = await createHistoryFixture();
  server.storeMissedMessages(2);
  server.api.isReachable = false;

  server.announceMessage();
  await waitUntil(() => getHistory()?.messages.length === 2);

  expect(getHistory()?.syncedSequenceNumber).toBe(1);
});

it('pages back without a gap after 120 missed messages', async () => {
  const { server, messageCache, getHistory, waitForCursor } = await createHistoryFixture();
  server.storeMissedMessages(120);
  server.updateConversation({});
  await waitForCursor(121);

  await messageCache.fetchOlderMessages(server.chatKey, 72);
  await messageCache.fetchOlderMessages(server.chatKey, 22);

  expect(getHistory()?.messages).toEqual(server.messages);
});

it('keeps a message that arrives while the newest page is in flight', async () => {
  const { server, getHistory, waitForCursor } = await createHistoryFixture();
  const response = createDeferred<MessageList>();
  server.api.handleRoute(LIST_MESSAGES, () => response.promise);
  server.storeMissedMessages(59);
  server.updateConversation({});
  server.announceMessage();
  await waitUntil(() => getHistory()?.messages.length === 2);

  response.resolve({ items: server.messages.slice(10, 60) });
  await waitForCursor(61);

  expect(getHistory()?.messages).toEqual(server.messages.slice(10));
});

it('replaces the cached copy of a message that a moderator hid', async () => {
  const { server, getHistory } = await createHistoryFixture();
  server.messages = server.messages.map((message) => ({ ...message, body: '', is_hidden: true }));

  server.updateConversation({ revision: 1 });
  await waitUntil(() => getHistory()?.revision === 1);

  expect(getHistory()?.messages).toMatchObject([{ body: '', is_hidden: true }]);
});

it('restores the last 50 messages after a restart without a connection', async () => {
  const { server, dependencies, waitForCursor } = await createHistoryFixture();
  server.storeMissedMessages(49);
  server.announceMessage();
  await waitForCursor(51);
  server.api.isReachable = false;

  const { messageCache } = getUserServices(await launchSessionStore(dependencies));

  const actual = await messageCache.loadHistory(server.chatKey);
  expect(actual.messages).toEqual(server.messages.slice(1));
});

it('erases the messages on sign-out', async () => {
  const { store, database } = await createHistoryFixture();

  await store.getState().signOut();

  expect(await database.select().from(messageHistories)).toEqual([]);
});

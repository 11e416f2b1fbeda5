import { onlineManager } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';

import { createChatFixture } from '../../dev/testing/chatFixture';
import type { FakeChatServer } from '../../dev/testing/fakeChatServer';
import { getUserServices, launchSessionStore, signInUser } from '../../dev/testing/sessionFixture';
import { waitUntil } from '../../dev/testing/waitUntil';
import { UNAUTHENTICATED_CLOSE_CODE } from '../realtime/SocketClient';
import type { Outbox } from './Outbox';

function enqueueMessage(outbox: Outbox, server: FakeChatServer, body: string) {
  const heading = { isCompany: true };
  return outbox.enqueueItem('message', {
    ...server.address,
    messageId: randomUUID(),
    body,
    heading,
  });
}

function waitForEmptyOutbox(outbox: Outbox) {
  return waitUntil(() => outbox.listItems().length === 0);
}

it('resends with the same id when the acknowledgement is lost', async () => {
  const { server, outbox } = await createChatFixture();
  jest.spyOn(server.socket, 'answerMessage').mockImplementationOnce((frame) => {
    server.storeFrame(frame);
    server.socket.closeSocket();
    return undefined;
  });

  await enqueueMessage(outbox, server, 'First');
  await waitForEmptyOutbox(outbox);

  expect(server.socket.listFrames('message:send')).toHaveLength(2);
  expect(server.messages).toHaveLength(1);
});

it('sends queued messages in order after the app was killed', async () => {
  const { server, outbox, dependencies } = await createChatFixture();
  onlineManager.setOnline(false);
  await enqueueMessage(outbox, server, 'First');
  await enqueueMessage(outbox, server, 'Second');

  const services = getUserServices(await launchSessionStore(dependencies));
  onlineManager.setOnline(true);
  await waitForEmptyOutbox(services.outbox);

  expect(server.messages).toMatchObject([{ body: 'First' }, { body: 'Second' }]);
});

it.each([
  [429, 'rate_limited'],
  [503, 'service_unavailable'],
] as const)('sends the message later after status %d', async (status, code) => {
  const { server, outbox } = await createChatFixture();
  server.failNextMessage(status, code);

  await enqueueMessage(outbox, server, 'First');
  await waitForEmptyOutbox(outbox);

  expect(server.messages).toHaveLength(1);
});

it('sends the message after the user of an expired session signs in again', async () => {
  const { server, outbox, store } = await createChatFixture();
  server.socket.refusalCode = UNAUTHENTICATED_CLOSE_CODE;
  await enqueueMessage(outbox, server, 'First');
  await waitUntil(() => store.getState().hasExpired);
  server.socket.refusalCode = undefined;

  const services = await signInUser(store, server.user);
  await waitForEmptyOutbox(services.outbox);

  expect(server.messages).toHaveLength(1);
});

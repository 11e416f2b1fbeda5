import { onlineManager } from '@tanstack/react-query';

import { createChatFixture } from '../../dev/testing/chatFixture';
import type { FakeChatServer } from '../../dev/testing/fakeChatServer';
import { signInUser } from '../../dev/testing/sessionFixture';
import { waitUntil } from '../../dev/testing/waitUntil';
import { receivePushesInBackground } from './PushReceiver';

function deliverPushes(server: FakeChatServer, ...bodies: string[]) {
  bodies.forEach((body) => server.queueMessagePush(body));
  return waitUntil(() => server.pushes.length === 0);
}

it('shows only the latest message of a chat', async () => {
  const { server, notifier } = await createChatFixture();

  await deliverPushes(server, 'First', 'Second');

  expect(notifier.notifications).toMatchObject([{ title: 'Hotel Vala', body: 'Second' }]);
});

it('shows what was queued while the device was offline', async () => {
  const { server, notifier } = await createChatFixture();
  onlineManager.setOnline(false);
  const delivery = deliverPushes(server, 'First');

  onlineManager.setOnline(true);
  await delivery;

  expect(notifier.notifications).toHaveLength(1);
});

it('acknowledges without showing when the permission is blocked', async () => {
  const { server, notifier } = await createChatFixture();
  notifier.permission = 'blocked';

  await deliverPushes(server, 'First');

  expect(notifier.notifications).toEqual([]);
});

it('removes the shown notifications on sign-out', async () => {
  const { server, notifier, store } = await createChatFixture();
  await deliverPushes(server, 'First');

  await store.getState().signOut();

  expect(notifier.notifications).toEqual([]);
});

it('registers the same device token for the next user', async () => {
  const { server, store } = await createChatFixture();
  const listRegistrations = () => server.api.listRequests('PUT /me/devices/{device_token}');
  await waitUntil(() => listRegistrations().length === 1);
  await store.getState().signOut();

  await signInUser(store);
  await waitUntil(() => listRegistrations().length === 2);

  const [first, second] = listRegistrations();
  expect(second?.path).toBe(first?.path);
});

it('shows the queue from the background task while the app is not running', async () => {
  const { server, notifier, dependencies, dispose } = await createChatFixture();
  dispose();
  server.queueMessagePush('First');

  await receivePushesInBackground(dependencies);

  expect(notifier.notifications).toHaveLength(1);
});

it('shows nothing from a background task during which the user signs out', async () => {
  const { server, notifier, dependencies, store, dispose } = await createChatFixture();
  dispose();
  server.queueMessagePush('First');
  server.api.handleRoute('GET /me/devices/{device_token}/pushes', async () => {
    await store.getState().signOut();
    return { items: server.pushes, has_more: false };
  });

  await receivePushesInBackground(dependencies);

  expect(notifier.notifications).toEqual([]);
});

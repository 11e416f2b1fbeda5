import type { Dependencies } from '../../src/dependencies';
import type { UserServices } from '../../src/session/userServices';
import type { SessionStore } from '../../src/stores/sessionStore';
import { FakeChatServer } from './fakeChatServer';
import { createFakeDependencies } from './fakeDependencies';
import { FakeNotifier } from './fakeNotifier';
import { launchSessionStore, signInUser } from './sessionFixture';
import { waitUntil } from './waitUntil';

interface ChatFixture extends UserServices {
  server: FakeChatServer;
  notifier: FakeNotifier;
  dependencies: Dependencies;
  store: SessionStore;
}

/** A signed-in seeker without any UI, whose socket is connected. */
export async function createChatFixture(): Promise<ChatFixture> {
  const server = new FakeChatServer();
  const notifier = new FakeNotifier();
  const dependencies = { ...createFakeDependencies(), notifier };
  const store = await launchSessionStore(dependencies);
  const services = await signInUser(store, server.user);
  await waitUntil(() => services.socket.store.getState().isConnected);
  return { ...services, server, notifier, dependencies, store };
}

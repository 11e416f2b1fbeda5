import type { User } from '../../src/api/schema';
import type { Dependencies } from '../../src/dependencies';
import type { UserServices } from '../../src/session/userServices';
import { loadSessionStore, type SessionStore } from '../../src/stores/sessionStore';
import { buildSession } from './fixtures';

const runningStores: SessionStore[] = [];

function stopRunningStores(): void {
  for (const store of runningStores.splice(0)) {
    store.getState().services?.dispose();
  }
}

afterEach(stopRunningStores);

/** Starts the runtime without any UI. It stops the previous one, so a second call is a restart. */
export async function launchSessionStore(dependencies: Dependencies): Promise<SessionStore> {
  stopRunningStores();
  const store = await loadSessionStore(dependencies);
  runningStores.push(store);
  return store;
}

export async function signInUser(store: SessionStore, user?: User): Promise<UserServices> {
  await store.getState().signIn(buildSession(user));
  return getUserServices(store);
}

export function getUserServices(store: SessionStore): UserServices {
  const { services } = store.getState();
  if (!services) {
    throw new Error('getUserServices requires a signed-in user');
  }
  return services;
}

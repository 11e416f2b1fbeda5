import { createStore, type StoreApi } from 'zustand/vanilla';

import { createApiClient } from '../api/client';
import type { Role, Session, User } from '../api/schema';
import { openDatabase } from '../db/database';
import type { Dependencies } from '../dependencies';
import { Mutex } from '../lib/Mutex';
import {
  eraseCachedRows,
  eraseCaches,
  eraseInputOfDeletedAccount,
  eraseUnsentInput,
  retainUnsentInput,
} from '../session/erasure';
import {
  deleteStoredSession,
  readStoredSession,
  writeStoredSession,
  type StoredSession,
} from '../session/storedSession';
import { startUserServices, type UserServices } from '../session/userServices';

export interface AccountDeletionOptions {
  /** When false, an account with open jobs is refused with `open_jobs_exist`. */
  shouldCloseOpenJobs: boolean;
}

export interface SessionState {
  /** `session` and `services` are both null while nobody is signed in. */
  session: StoredSession | null;
  services: UserServices | null;
  /** Whether the last session ended because the server rejected its token. */
  hasExpired: boolean;
  signIn: (session: Session) => Promise<void>;
  /** Erases the user's local data, unsent items included. It needs no connection. */
  signOut: () => Promise<void>;
  /** Deletes the account on the server, then erases the user's local data. */
  deleteAccount: (options: AccountDeletionOptions) => Promise<void>;
  updateUser: (user: User) => Promise<void>;
  setActiveRole: (role: Role) => Promise<void>;
}

export type SessionStore = StoreApi<SessionState>;

/** Opens the local database and resumes the stored session, if any. It needs no connection. */
export async function loadSessionStore(dependencies: Dependencies): Promise<SessionStore> {
  const { apiUrl, secureStorage, executeSql } = dependencies;
  const database = await openDatabase(executeSql);
  // Each transition has several asynchronous steps, which must not interleave with another's.
  const mutex = new Mutex();

  const store = createStore<SessionState>(() => ({
    session: null,
    services: null,
    hasExpired: false,
    signIn: (session) => mutex.runExclusive(() => signIn(session)),
    signOut: () => mutex.runExclusive(signOut),
    deleteAccount: (options) => mutex.runExclusive(() => deleteAccount(options)),
    updateUser: (user) => mutex.runExclusive(() => updateUser(user)),
    setActiveRole: (role) => mutex.runExclusive(() => setActiveRole(role)),
  }));

  async function signIn({ token, user }: Session): Promise<void> {
    const session = { token, user, activeRole: selectRole(user, null) };
    await eraseInputOfDeletedAccount(dependencies, database, user);
    await writeStoredSession(secureStorage, session);
    await startSession(session);
  }

  async function startSession(session: StoredSession): Promise<void> {
    store.getState().services?.dispose();
    const services = await startUserServices({
      dependencies,
      database,
      session,
      onUnauthenticated: () => void mutex.runExclusive(() => expireSession(session.token)),
    });
    store.setState({ session, services, hasExpired: false });
  }

  async function signOut(): Promise<void> {
    const { session, services } = store.getState();
    if (!session) {
      return;
    }
    await deleteStoredSession(secureStorage);
    services?.dispose();
    store.setState({ session: null, services: null });
    void revokeToken(apiUrl, session.token);
    await eraseUnsentInput(dependencies, database, session.user.id);
    await eraseCaches(dependencies, database);
  }

  // Another request can get 401 before this one's response arrives. Holding the mutex keeps that
  // from expiring the session, which would abort the deletion and retain the unsent items.
  async function deleteAccount({ shouldCloseOpenJobs }: AccountDeletionOptions): Promise<void> {
    const query = { close_open_jobs: shouldCloseOpenJobs };
    await store.getState().services?.api.DELETE('/me', { params: { query } });
    await signOut();
  }

  async function expireSession(rejectedToken: string): Promise<void> {
    const { session, services } = store.getState();
    if (session?.token !== rejectedToken) {
      return;
    }
    services?.dispose();
    store.setState({ session: null, services: null, hasExpired: true });
    await deleteStoredSession(secureStorage);
    await eraseCaches(dependencies, database);
    await retainUnsentInput(dependencies, database, session.user);
  }

  async function updateUser(user: User): Promise<void> {
    const { session } = store.getState();
    if (session?.user.id === user.id) {
      await saveSession({ ...session, user, activeRole: selectRole(user, session.activeRole) });
    }
  }

  async function setActiveRole(role: Role): Promise<void> {
    const { session } = store.getState();
    if (session) {
      await saveSession({ ...session, activeRole: selectRole(session.user, role) });
    }
  }

  async function saveSession(session: StoredSession): Promise<void> {
    await writeStoredSession(secureStorage, session);
    store.setState({ session });
  }

  const storedSession = await readStoredSession(secureStorage);
  if (storedSession) {
    await startSession(storedSession);
  } else {
    // A restored iOS backup has the database without the session, as does an interrupted sign-out.
    await eraseCachedRows(database);
  }
  return store;
}

/** Returns `preferredRole` if the user holds it, else their first role. */
function selectRole(user: User, preferredRole: Role | null): Role | null {
  return user.roles.find((role) => role === preferredRole) ?? user.roles[0] ?? null;
}

async function revokeToken(apiUrl: string, token: string): Promise<void> {
  try {
    await createApiClient({ apiUrl, token }).DELETE('/auth/session');
  } catch {
    // The only copy of the token is erased, so an unrevoked session just expires on the server.
  }
}

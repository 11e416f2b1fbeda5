import type { Role, Session } from '../api/schema';
import type { SecureStorage } from '../dependencies';

const STORAGE_KEY = 'session';

export interface StoredSession extends Session {
  /** The role whose tabs are shown, or null until the account has a role. */
  activeRole: Role | null;
}

/** Rejects when the storage is unreadable, which must not be mistaken for a sign-out. */
export async function readStoredSession(storage: SecureStorage): Promise<StoredSession | null> {
  const json = await storage.getItem(STORAGE_KEY);
  return json === null ? null : (JSON.parse(json) as StoredSession);
}

export function writeStoredSession(storage: SecureStorage, session: StoredSession): Promise<void> {
  return storage.setItem(STORAGE_KEY, JSON.stringify(session));
}

export function deleteStoredSession(storage: SecureStorage): Promise<void> {
  return storage.removeItem(STORAGE_KEY);
}

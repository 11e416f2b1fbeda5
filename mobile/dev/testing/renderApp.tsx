import './renderSetup';

import { renderAsync } from '@testing-library/react-native';

import { App } from '../../App';
import type { User } from '../../src/api/schema';
import type { Dependencies } from '../../src/dependencies';
import { writeStoredSession } from '../../src/session/storedSession';
import { createFakeDependencies } from './fakeDependencies';
import { buildSession } from './fixtures';

interface RenderAppOptions {
  /** Stores a session for this user first. Without one, the app starts from what is stored. */
  user?: User;
  dependencies?: Dependencies;
}

/** Launches the whole app. It loads every screen, so prefer `renderScreen` for a single one. */
export async function renderApp({
  user,
  dependencies = createFakeDependencies(),
}: RenderAppOptions = {}): Promise<void> {
  if (user) {
    const session = { ...buildSession(user), activeRole: user.roles[0] ?? null };
    await writeStoredSession(dependencies.secureStorage, session);
  }
  await renderAsync(<App dependencies={dependencies} />);
}

import './renderSetup';

import { renderAsync } from '@testing-library/react-native';
import { Animated, FlatList, Pressable, RefreshControl, ScrollView, TextInput } from 'react-native';

import { App } from '../../App';
import type { User } from '../../src/api/schema';
import type { Dependencies } from '../../src/dependencies';
import { writeStoredSession } from '../../src/session/storedSession';
import { createFakeDependencies } from './fakeDependencies';
import { buildSession } from './fixtures';

// React Native loads each of these on first use, and the app's first screen renders while a test
// waits for it. With a cold cache, transpiling them then would exceed the timeout of that wait.
void [Animated.View, FlatList, Pressable, RefreshControl, ScrollView, TextInput];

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

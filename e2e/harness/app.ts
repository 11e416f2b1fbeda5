import type { BrowserContext, BrowserContextOptions } from '@playwright/test';

import type { StoredSession } from '../../mobile/src/session/storedSession';
import type { ServerProcess } from './serverProcess';
import type { TestUser } from './users';

/** Options that point the preview at `server`, with `user` signed in if one is given. */
export function createContextOptions(
  server: ServerProcess,
  user?: TestUser,
): BrowserContextOptions {
  const previewUrl = process.env.PREVIEW_URL;
  if (!previewUrl) {
    throw new Error('PREVIEW_URL is not set; the global setup did not run');
  }

  const localStorage = [
    { name: 'preview.apiUrl', value: server.apiUrl },
    { name: 'preview.notificationPermission', value: 'blocked' },
  ];
  if (user) {
    const activeRole = user.session.user.roles[0] ?? null;
    const session: StoredSession = { ...user.session, activeRole };
    localStorage.push(
      { name: 'secureStorage.session', value: JSON.stringify(session) },
      { name: 'secureStorage.deviceToken', value: user.deviceToken },
    );
  }
  return {
    baseURL: previewUrl,
    storageState: { cookies: [], origins: [{ origin: previewUrl, localStorage }] },
  };
}

/** Calls `onError` for each uncaught exception and each `console.error` of the app. */
export function observeAppErrors(context: BrowserContext, onError: (text: string) => void): void {
  // The stack of a DOMException is an empty string.
  context.on('weberror', (webError) => onError(webError.error().stack || webError.error().message));
  context.on('console', (message) => {
    // The browser's own reports, such as a 404 or a request made offline, have no arguments.
    if (message.type() === 'error' && message.args().length > 0) {
      onError(message.text());
    }
  });
}

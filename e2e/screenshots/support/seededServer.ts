import { request, type BrowserContextOptions } from '@playwright/test';

import { createApiClient } from '../../harness/apiClient';
import { getSmsCode } from '../../harness/control';
import { startServerProcess, type ServerProcess } from '../../harness/serverProcess';
import { SEEDED_PHONES, signInUser, type TestUser } from '../../harness/users';

export interface TestLogins {
  seeker: TestUser;
  employer: TestUser;
  /** Context options with the console's session cookie. */
  moderator: BrowserContextOptions;
}

async function signInModerator(server: ServerProcess): Promise<BrowserContextOptions> {
  const phone = SEEDED_PHONES.moderator;
  const client = await request.newContext({ baseURL: server.apiUrl, failOnStatusCode: true });
  await client.post('/console/sign-in', { form: { phone } });
  await client.post('/console/sign-in', { form: { phone, code: await getSmsCode(server, phone) } });
  const storageState = await client.storageState();
  await client.dispose();
  return { storageState };
}

/**
 * Starts the server that all tours share, and returns the teardown. Each test login signs in once,
 * here, because two concurrent sign-ins with one number would consume each other's code.
 */
export default async function startSeededServer(): Promise<() => Promise<void>> {
  const server = await startServerProcess({ isSeeded: true });
  try {
    const logins: TestLogins = {
      seeker: await signInUser(server, SEEDED_PHONES.seeker),
      employer: await signInUser(server, SEEDED_PHONES.employer),
      moderator: await signInModerator(server),
    };
    process.env.TEST_LOGINS = JSON.stringify(logins);
  } catch (error) {
    await server.stop();
    throw error;
  }
  return server.stop;
}

function restoreApiClient(user: TestUser): TestUser {
  return { ...user, api: createApiClient(user.server.apiUrl, user.session.token) };
}

export function readTestLogins(): TestLogins {
  if (!process.env.TEST_LOGINS) {
    throw new Error('TEST_LOGINS is not set; the global setup did not run');
  }
  const { seeker, employer, moderator } = JSON.parse(process.env.TEST_LOGINS) as TestLogins;
  return { seeker: restoreApiClient(seeker), employer: restoreApiClient(employer), moderator };
}

import {
  expect,
  test as baseTest,
  type BrowserContext,
  type BrowserContextOptions,
  type Page,
} from '@playwright/test';

import { createContextOptions, observeAppErrors } from './app';
import { startServerProcess, type ServerOptions, type ServerProcess } from './serverProcess';
import type { TestUser } from './users';

interface PageOptions extends BrowserContextOptions {
  /** The link that launches the app, relative to `baseURL`. */
  path?: string;
}

export type OpenApp = (user: TestUser, options?: PageOptions) => Promise<Page>;

interface TestFixtures {
  /** Starts a server that only this test uses. */
  startServer: (options?: ServerOptions) => Promise<ServerProcess>;
  /** Opens the app as `user`, in a browser context of its own. */
  openApp: OpenApp;
  /** Opens the app as a fresh installation. */
  openSignedOutApp: (server: ServerProcess, options?: PageOptions) => Promise<Page>;
  /** Opens `options.baseURL`. The test fails if the page throws or logs an error. */
  openPage: (options: PageOptions) => Promise<Page>;
}

interface WorkerFixtures {
  /** An unseeded server that the tests of one worker share. */
  server: ServerProcess;
}

export const test = baseTest.extend<TestFixtures, WorkerFixtures>({
  server: [
    async ({}, use) => {
      const server = await startServerProcess();
      await use(server);
      await server.stop();
    },
    { scope: 'worker' },
  ],

  startServer: async ({}, use) => {
    const servers: ServerProcess[] = [];
    await use(async (options) => {
      const server = await startServerProcess(options);
      servers.push(server);
      return server;
    });
    await Promise.all(servers.map((server) => server.stop()));
  },

  openPage: async ({ browser }, use) => {
    const contexts: BrowserContext[] = [];
    const errors: string[] = [];
    await use(async ({ path = '', ...contextOptions }) => {
      const context = await browser.newContext(contextOptions);
      contexts.push(context);
      observeAppErrors(context, (text) => errors.push(text));
      const page = await context.newPage();
      await page.goto(path);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(errors, 'errors that the app threw or logged').toEqual([]);
  },

  openApp: async ({ openPage }, use) => {
    await use((user, options) =>
      openPage({ ...createContextOptions(user.server, user), ...options }),
    );
  },

  openSignedOutApp: async ({ openPage }, use) => {
    await use((server, options) => openPage({ ...createContextOptions(server), ...options }));
  },
});

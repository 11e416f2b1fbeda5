import type { BrowserContextOptions, Page } from '@playwright/test';

import { expect, test as baseTest, type TestUser } from '../../harness';
import { createContextOptions, observeAppErrors } from '../../harness/app';
import { Network } from './Network';
import { isAppWarning } from './pageChecks';
import { readTestLogins, type TestLogins } from './seededServer';
import { Tour } from './Tour';
import { createTranslator, type Translator } from './translations';
import { VARIANTS, type Variant } from './variants';

interface TestFixtures {
  /** Matches the log entries that a test causes on purpose. */
  expectedLogPattern: RegExp | undefined;
  logins: TestLogins;
  /** The app's translations in the variant's language. */
  t: Translator;
  /** Opens `/console/<path>` as the moderator. */
  openConsolePage: (path: string) => Promise<Page>;
  /** Creates a blank page for `user`. The test fails if it throws or logs a warning or an error. */
  startTour: (user?: TestUser, options?: BrowserContextOptions) => Promise<Tour>;
}

export interface VariantOptions {
  variant: Variant;
}

/** Context options for a device in the centre of Tirana that has the location permission. */
export const IN_TIRANA: BrowserContextOptions = {
  geolocation: { latitude: 41.328, longitude: 19.819 },
  permissions: ['geolocation'],
};

async function setSafeAreaInsets(page: Page, insets: Variant['safeAreaInsets']): Promise<void> {
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
}

export const test = baseTest.extend<TestFixtures & VariantOptions>({
  variant: [VARIANTS[0], { option: true }],

  expectedLogPattern: [undefined, { option: true }],

  server: [({}, use) => use(readTestLogins().seeker.server), { scope: 'worker' }],

  logins: ({}, use) => use(readTestLogins()),

  t: ({ variant }, use) => use(createTranslator(variant.locale)),

  openConsolePage: ({ server, logins, openPage }, use) =>
    use((path) => openPage({ ...logins.moderator, baseURL: `${server.apiUrl}/console/${path}` })),

  startTour: async ({ browser, server, variant, expectedLogPattern, t }, use) => {
    const { locale, colorScheme, viewport } = variant;
    const pages: Page[] = [];
    const logEntries: string[] = [];

    await use(async (user, options) => {
      const context = await browser.newContext({
        ...createContextOptions(server, user),
        locale,
        colorScheme,
        viewport,
        reducedMotion: 'reduce',
        ...options,
      });
      observeAppErrors(context, (text) => logEntries.push(text));
      context.on('console', (message) => {
        if (isAppWarning(message)) {
          logEntries.push(message.text());
        }
      });

      const page = await context.newPage();
      pages.push(page);
      await setSafeAreaInsets(page, variant.safeAreaInsets);
      const network = new Network(page, variant.hasLongestText);
      await network.interceptRequests(server.apiUrl);
      return new Tour(page, network, variant, t);
    });

    for (const page of pages) {
      await page.unrouteAll({ behavior: 'ignoreErrors' });
      await page.context().close();
    }
    const unexpectedEntries = logEntries.filter((entry) => !expectedLogPattern?.test(entry));
    expect(unexpectedEntries, 'warnings and errors that the app threw or logged').toEqual([]);
  },
});

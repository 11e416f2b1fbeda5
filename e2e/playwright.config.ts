import { defineConfig } from '@playwright/test';

import { findChromium } from './harness/chromium';

export default defineConfig({
  globalSetup: './harness/globalSetup.ts',
  testDir: './cases',
  fullyParallel: true,
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  timeout: 90_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    launchOptions: {
      executablePath: findChromium(),
      // The headless shell defaults to full hinting, which spaces letters unevenly.
      args: ['--font-render-hinting=slight'],
    },
    viewport: { width: 390, height: 844 },
    locale: 'en',
    timezoneId: 'Europe/Tirane',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
});

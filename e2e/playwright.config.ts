import { defineConfig } from '@playwright/test';

import { findChromium } from './harness/chromium';
import type { VariantOptions } from './screenshots/support/fixtures';
import { VARIANTS } from './screenshots/support/variants';

export default defineConfig<object, VariantOptions>({
  globalSetup: './harness/globalSetup.ts',
  projects: [
    { name: 'cases', testDir: './cases' },
    ...VARIANTS.map((variant) => ({
      name: `screenshots-${variant.name}`,
      testDir: './screenshots',
      timeout: 300_000,
      use: { variant, deviceScaleFactor: 2 },
    })),
  ],
  fullyParallel: true,
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  timeout: 90_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    launchOptions: { executablePath: findChromium() },
    viewport: { width: 390, height: 844 },
    locale: 'en',
    timezoneId: 'Europe/Tirane',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
});

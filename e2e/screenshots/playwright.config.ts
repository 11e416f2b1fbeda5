import { defineConfig } from '@playwright/test';

import baseConfig from '../playwright.config';
import type { VariantOptions } from './support/fixtures';
import { VARIANTS } from './support/variants';

export default defineConfig<VariantOptions>({
  ...baseConfig,
  globalSetup: ['../harness/globalSetup.ts', './support/seededServer.ts'],
  testDir: '.',
  projects: VARIANTS.map((variant) => ({
    name: variant.name,
    use: { variant, deviceScaleFactor: 2 },
  })),
  // A tour captures up to 20 screens.
  timeout: 300_000,
});

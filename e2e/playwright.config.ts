import { defineConfig } from '@playwright/test';

import { CHROMIUM } from '../scripts/chromium';

export default defineConfig({
  outputDir: '../test-results',
  fullyParallel: true,
  workers: 2,
  timeout: 180_000,
  // Room for a slow, busy machine. Speed is the benchmarks' business.
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    launchOptions: CHROMIUM,
    viewport: { width: 360, height: 640 },
    hasTouch: true,
    locale: 'en-GB',
    timezoneId: 'Europe/Madrid',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
  },
});

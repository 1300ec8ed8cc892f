import { defineConfig } from '@playwright/test';
import { chromiumPath } from '../../tools/chromium';

export default defineConfig({
  testMatch: '*.spec.ts',
  globalSetup: './support/build.ts',
  outputDir: '../../test-results',
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  // A test that passes only the second time is listed as flaky.
  retries: process.env.CI ? 1 : 0,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    launchOptions: { executablePath: chromiumPath() },
    viewport: { width: 390, height: 844 },
    actionTimeout: 20_000,
    // Tests of offline starts turn this on; the rest are spared caching the whole app.
    serviceWorkers: 'block',
    screenshot: 'only-on-failure',
  },
});

import { defineConfig } from '@playwright/test';

import { APP_URL } from './dev/addresses';
import { launchOptions, PHONE } from './dev/harness/browser';

export default defineConfig({
  testDir: 'tests/e2e',
  tsconfig: 'tsconfig.json',
  // The tests share one backend, whose clock and news sources some of them change.
  workers: 1,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  forbidOnly: Boolean(process.env.CI),
  // A test that passes only the second time is listed as flaky.
  retries: process.env.CI ? 1 : 0,
  reporter: 'list',
  use: {
    baseURL: APP_URL,
    viewport: PHONE,
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: launchOptions(),
  },
});

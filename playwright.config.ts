import {defineConfig} from '@playwright/test';

import {getLaunchOptions} from './test/e2e/support/chromium';

const PREVIEW_URL = 'http://127.0.0.1:8082';
const FIRST_BUNDLE_TIMEOUT_MS = 600_000;

export default defineConfig({
  testDir: 'test/e2e',
  fullyParallel: true,
  workers: 2,
  timeout: 120_000,
  expect: {timeout: 30_000},
  reporter: 'list',
  use: {
    baseURL: PREVIEW_URL,
    viewport: {width: 390, height: 844},
    deviceScaleFactor: 2,
    hasTouch: true,
    locale: 'en-GB',
    timezoneId: 'Europe/Berlin',
    launchOptions: getLaunchOptions(),
  },
  webServer: [
    {
      command: 'npm run dev:server',
      url: 'http://127.0.0.1:3000/health',
    },
    {
      command: 'npm run dev:preview',
      url: `${PREVIEW_URL}/dev/index.bundle?platform=web&dev=true`,
    },
  ].map(server => ({
    ...server,
    cwd: __dirname,
    gracefulShutdown: {signal: 'SIGTERM', timeout: 5000},
    timeout: FIRST_BUNDLE_TIMEOUT_MS,
    reuseExistingServer: !process.env.CI,
  })),
});

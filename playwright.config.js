import { defineConfig } from '@playwright/test';
import { findTestBrowser } from './scripts/lib/testBrowser.js';

// Not the port of `npm start`, so the tests can run while the app is open.
const port = process.env.PORT || '8792';
const baseURL = `http://127.0.0.1:${port}`;

export default defineConfig({
  testDir: 'e2e',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  retries: 0,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: {
    baseURL,
    viewport: { width: 390, height: 844 },
    locale: 'en-IE',
    timezoneId: 'Europe/London',
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findTestBrowser() },
  },
  webServer: {
    command: 'node scripts/start.js',
    url: baseURL,
    env: { PORT: port, BROWSER: 'none' },
    timeout: 600_000,
  },
});

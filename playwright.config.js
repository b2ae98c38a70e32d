import { defineConfig } from '@playwright/test';
import { findTestBrowser } from './scripts/lib/testBrowser.js';

// Not the port of `npm start`, so the tests can run while the app is open.
const port = process.env.PORT || '8792';
const baseURL = `http://127.0.0.1:${port}`;
const DESKTOP_TESTS = 'desktop*.spec.js';

export default defineConfig({
  testDir: 'e2e',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  retries: 0,
  fullyParallel: true,
  workers: '100%',
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: {
    baseURL,
    locale: 'en-IE',
    timezoneId: 'Europe/London',
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findTestBrowser() },
  },
  projects: [
    { name: 'phone', testIgnore: DESKTOP_TESTS, use: { viewport: { width: 390, height: 844 } } },
    // These start the desktop's launcher themselves.
    {
      name: 'desktop',
      testMatch: DESKTOP_TESTS,
      use: { viewport: { width: 1280, height: 800 } },
    },
  ],
  webServer: {
    command: 'node scripts/start.js',
    url: baseURL,
    env: { PORT: port, BROWSER: 'none' },
    timeout: 600_000,
  },
});

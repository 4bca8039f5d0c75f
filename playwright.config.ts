import { defineConfig } from '@playwright/test';
import { findLightestChromium } from './scripts/chromium';

// Not the app's own port, so that tests can run beside `npm start`.
const port = process.env.PORT || '7432';
const baseURL = `http://127.0.0.1:${port}`;

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: true,
  timeout: 180_000,
  expect: { timeout: 30_000 },
  reporter: 'list',
  use: {
    baseURL,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    // Each test has a new profile, where the service worker would store the whole app again.
    serviceWorkers: 'block',
    launchOptions: {
      executablePath: findLightestChromium(),
      args: ['--disable-quic'],
    },
  },
  webServer: { command: 'npm start', env: { PORT: port }, url: baseURL, timeout: 600_000 },
});

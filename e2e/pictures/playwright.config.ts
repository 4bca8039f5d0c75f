import { defineConfig } from '@playwright/test';
import base from '../../playwright.config';
import { findChromium } from '../../scripts/chromium';

export default defineConfig({
  ...base,
  testDir: '.',
  testMatch: 'take.ts',
  use: {
    ...base.use,
    locale: 'en-US',
    deviceScaleFactor: 1.5,
    launchOptions: { ...base.use?.launchOptions, executablePath: findChromium() },
  },
});

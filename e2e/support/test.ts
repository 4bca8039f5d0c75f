import { readFileSync } from 'node:fs';
import { test as base, expect } from '@playwright/test';
import type { BrowserContext, BrowserContextOptions, Page } from '@playwright/test';
import { NOW } from '@test/support/defaults';
import { findChromium } from '../../scripts/chromium';
import { filesAt } from '../../scripts/files';

export { expect };

/** A browser profile on disk, which outlives the browser. */
interface Profile {
  /** Closes the browser if it is open, starts it, and gives a blank page. */
  launch(options?: BrowserContextOptions & { now?: string }): Promise<Page>;
  /** Closes the browser, and gives every file of the profile, joined. */
  storedBytes(): Promise<Buffer>;
}

interface Fixtures {
  /** Where the clock starts. It runs on from there, since animations need it to. */
  now: string;
  /** Errors that a test causes on purpose. */
  expectedErrors: RegExp | undefined;
  /** Sets a context's clock, and fails the test on a request to another origin or on any error. */
  prepare: (context: BrowserContext, now: string) => Promise<void>;
  profile: Profile;
}

export const test = base.extend<Fixtures>({
  now: [NOW, { option: true }],
  expectedErrors: [undefined, { option: true }],

  prepare: async ({ baseURL, expectedErrors }, provide) => {
    const problems: string[] = [];
    const error = (text: string) => expectedErrors?.test(text) || problems.push(text);
    await provide(async (context, now) => {
      context.on('request', (request) => {
        const { protocol, origin, href } = new URL(request.url());
        if (/^(http|ws)/.test(protocol) && origin !== baseURL) problems.push(`Request to ${href}`);
      });
      context.on('console', (message) => message.type() === 'error' && error(`Console: ${message.text()}`));
      context.on('weberror', (thrown) => error(`Page: ${thrown.error().stack ?? thrown.error()}`));
      await context.clock.install({ time: now });
    });
    expect(problems).toEqual([]);
  },

  context: async ({ context, prepare, now }, provide) => {
    await prepare(context, now);
    await provide(context);
  },

  profile: async ({ playwright, launchOptions, prepare, now }, provide, testInfo) => {
    const folder = testInfo.outputPath('profile');
    let context: BrowserContext | undefined;
    await provide({
      async launch({ now: time = now, ...options } = {}) {
        await context?.close();
        // The headless shell keeps no history or form data, and installs nothing.
        const browser = { ...launchOptions, executablePath: findChromium() };
        context = await playwright.chromium.launchPersistentContext(folder, { ...browser, ...options });
        await prepare(context, time);
        return context.pages()[0];
      },
      async storedBytes() {
        await context?.close();
        return Buffer.concat(filesAt(folder).map((file) => readFileSync(file)));
      },
    });
    await context?.close();
  },
});

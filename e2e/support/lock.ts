import { expect } from '@playwright/test';
import type { Page } from '@playwright/test';
import { PIN } from '@test/support/defaults';
import { button, field } from './steps';

/** Headless Chromium never hides a tab, so the page is told what the browser would tell it. */
export const setVisibility = (page: Page, state: DocumentVisibilityState) =>
  page.evaluate((value) => {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, state);

export async function stayAway(page: Page, seconds: number) {
  await setVisibility(page, 'hidden');
  await page.clock.fastForward(seconds * 1000);
  await setVisibility(page, 'visible');
}

/** Answers the prompt for the current PIN. */
export async function provePin(page: Page, pin = PIN) {
  await field(page, 'PIN').fill(pin);
  await button(page, 'Continue').click();
}

/** Enters a PIN on the Lock screen, and waits until it has been dealt with. */
export async function tryPin(page: Page, pin: string) {
  await field(page, 'PIN').fill(pin);
  await button(page, 'Unlock').click();
  await expect(field(page, 'PIN')).toHaveValue('');
  await expect(page.locator('[aria-busy=true]')).toHaveCount(0);
}

/** The names of the origin's stored folders, and how many secrets it keeps. */
export const leftInStorage = (page: Page) =>
  page.evaluate(async () => {
    const folders: string[] = [];
    for await (const name of (await navigator.storage.getDirectory()).keys()) folders.push(name);
    const secrets = await new Promise((resolve) => {
      const opening = indexedDB.open('keystore');
      opening.onupgradeneeded = () => opening.result.createObjectStore('secrets');
      opening.onsuccess = () => {
        const counting = opening.result.transaction('secrets').objectStore('secrets').count();
        counting.onsuccess = () => resolve(counting.result);
      };
    });
    return { folders, secrets, other: localStorage.length + sessionStorage.length };
  });

/** Moves the clock on as if the owner were reading all the while, so that the journal does not lock for idleness. */
export async function readUntil(page: Page, time: string) {
  const until = Date.parse(time);
  for (let now = await page.evaluate(() => Date.now()); now < until;) {
    now = Math.min(now + 240_000, until);
    await page.keyboard.press('Shift');
    await page.clock.setSystemTime(now);
  }
}

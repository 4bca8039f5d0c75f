import { expect } from '@playwright/test';
import type { Page } from '@playwright/test';
import { PIN } from '@test/support/defaults';

export const button = (page: Page, name: string) => page.getByRole('button', { name, exact: true });

export const field = (page: Page, name: string) => page.getByLabel(name, { exact: true });

async function load(page: Page) {
  if (page.url() === 'about:blank') await page.goto('/');
}

/** Goes through First run to an open journal. A blank page loads the app first. */
export async function setPin(page: Page, pin = PIN) {
  await load(page);
  await field(page, 'PIN').fill(pin);
  await field(page, 'Confirm PIN').fill(pin);
  await button(page, 'Set PIN').click();
  await expect(button(page, 'Set PIN')).toBeHidden();
}

/** Goes through the Lock screen to an open journal. A blank page loads the app first. */
export async function unlock(page: Page, pin = PIN) {
  await load(page);
  await field(page, 'PIN').fill(pin);
  await button(page, 'Unlock').click();
  await expect(button(page, 'Unlock')).toBeHidden();
}

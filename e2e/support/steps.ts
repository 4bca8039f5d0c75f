import { expect } from '@playwright/test';
import type { Page } from '@playwright/test';
import { PIN } from '@test/support/defaults';

export const button = (page: Page, name: string) => page.getByRole('button', { name, exact: true });

export const field = (page: Page, name: string) => page.getByLabel(name, { exact: true });

export const tab = (page: Page, name: string) => page.getByRole('tab', { name, exact: true });

export const heading = (page: Page, name: string) => page.getByRole('heading', { name, exact: true });

/** A row of the People list. Its name is the person's, then their figures. */
export const personRow = (page: Page, name = '.+') =>
  page.getByRole('button', { name: new RegExp(`^${name} .*(Not seen yet|last seen)`) });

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

import { expect } from '@playwright/test';
import type { Download, Page } from '@playwright/test';
import { PASSPHRASE, PIN } from '@test/support/defaults';
import { button, field } from './steps';

/** Presses Restore, in Settings or on First run, and chooses a file. */
export async function chooseBackup(page: Page, path: string) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), button(page, 'Restore').click()]);
  await chooser.setFiles(path);
}

export async function openBackup(page: Page, passphrase = PASSPHRASE) {
  await field(page, 'Passphrase').fill(passphrase);
  await button(page, 'Open').click();
}

export async function finishRestore(page: Page) {
  await button(page, 'Add to journal').click();
  await expect(button(page, 'Add activity')).toBeVisible({ timeout: 600_000 });
}

export async function fillBackUp(page: Page, pin = PIN) {
  await field(page, 'PIN').fill(pin);
  await field(page, 'Passphrase').fill(PASSPHRASE);
  await field(page, 'Confirm passphrase').fill(PASSPHRASE);
}

export async function downloadBy(page: Page, name: string): Promise<Download> {
  const [download] = await Promise.all([
    page.waitForEvent('download', { timeout: 600_000 }),
    button(page, name).click(),
  ]);
  return download;
}

import type { Page } from '@playwright/test';
import { button, field } from './steps';

/** From Trends, through the pages of Health and back. The journal must have recent sex with a contact. */
export async function tourHealth(
  page: Page,
  at: (screen: string, sign: string | RegExp) => Promise<unknown>,
) {
  const press = (name: string) => button(page, name).click();
  async function visit(opener: string, screen: string, sign: string, closer = 'Back') {
    await press(opener);
    await at(screen, sign);
    await press(closer);
  }

  await press('Health');
  await press('Add test');
  await press('Trichomoniasis');
  await page.getByRole('radio', { name: 'Positive' }).click();
  await field(page, 'Something else').fill('Lymphogranuloma'.padEnd(60, 'v'));
  await at('Test Editor', 'Results');
  await press('Save');
  await press('How often do you test?');
  await at('Test interval', 'No interval');
  await page.getByRole('radio', { name: 'Every 3 months' }).click();
  await press('From a day');
  await at('Health, with a test', 'First day');
  await visit('Show large, with no names', 'Health, large', 'Last test');
  await page.getByRole('button', { name: /Positive: Trichomoniasis/ }).click();
  await at('Test', /^Waiting$/);
  await press('Who to tell');
  await at('Who to tell', 'Edit the message');
  await visit('Edit the message', 'Message Editor', 'Use the suggested wording');
  for (let depth = 3; depth > 0; depth--) await press('Back');
}

import { readFileSync } from 'node:fs';
import type { Page } from '@playwright/test';
import { PIN } from '@test/support/defaults';
import { catalogueOf } from './support/catalogue';
import { button, field, heading } from './support/steps';
import { expect, test } from './support/test';
import { filesOf } from './support/tour/files';
import { guideOf } from './support/tour/guide';

const DECOY = '1357';

const speaking = (page: Page, language: string) =>
  guideOf(page, { catalogue: catalogueOf(language), look: async () => undefined });

/** Notes the language and words of every Lock screen that the page ever holds, painted or not. */
function watchLockScreens() {
  const seen = new Set<string>();
  Object.assign(window, { seen });
  new MutationObserver(() => {
    const main = document.querySelector('input[aria-label=PIN]')?.closest('[role=main]');
    if (main) seen.add(`${document.documentElement.lang}: ${main.querySelector('h1')?.textContent}`);
  }).observe(document, { subtree: true, childList: true, characterData: true, attributeFilter: ['lang'] });
}

for (const [locale, language, rating] of [
  ['pt-PT', 'pt-BR', /^\d+,\d$/],
  ['es-MX', 'es', /^\d+\.\d$/],
] as const) {
  test.describe(() => {
    test.use({ locale });
    test(`${locale} gets ${language}, with its own numbers`, async ({ page }) => {
      const { press, choose, text } = speaking(page, language);
      await page.goto('/');
      await press('Look around');
      await choose('tab', 'People');
      await expect(text(rating)).toBeVisible();
      await expect(page.locator('html')).toHaveAttribute('lang', language);
    });
  });
}

test.describe(() => {
  test.use({ locale: 'de-AT' });

  test('a journal has its own language, and the Lock screen keeps to the device’s', async ({ page }) => {
    const [de, ja] = [speaking(page, 'de'), speaking(page, 'ja')];
    const fetched = [];
    page.on('request', (request) =>
      fetched.push(...(/\/(es|de|fr|pt-BR|ja)-\w+\.js/.exec(request.url())?.slice(1) ?? [])),
    );
    await page.addInitScript(watchLockScreens);
    const lockScreens = () => page.evaluate(() => [...(window as any).seen]);
    async function unlock(pin: string) {
      await field(page, 'PIN').fill(pin);
      await de.press('Unlock');
    }

    await test.step('an Austrian device gets German, and no other catalogue', async () => {
      await page.goto('/');
      await de.press('Add a decoy PIN');
      for (const label of ['PIN', 'Confirm PIN']) await de.fill(label, PIN);
      for (const label of ['Decoy PIN', 'Confirm decoy PIN']) await de.fill(label, DECOY);
      await de.press('Set PIN');
      await de.press('Settings');
      await de.pick('Import', filesOf((text) => text).sample);
      await de.press('Add to journal');
      await de.press('Calendar');
      for (let months = 2; months > 0; months--) await de.press('Next month');
      await expect(page.getByText('Jänner 2027').first()).toBeVisible();
      expect(fetched).toEqual(['de']);
    });

    await test.step('a choice applies at once, and Settings stays open', async () => {
      await de.press('Settings');
      await de.press(de.starting('Language'));
      await de.choose('radio', /日本語/);
      await expect(heading(page, '設定')).toBeVisible();
      await expect(page.locator('html')).toHaveAttribute('lang', 'ja');
      expect(fetched).toEqual(['de', 'ja']);
    });

    await test.step('an export keeps its English columns and words', async () => {
      await ja.press('Export');
      await ja.press('Save');
      await ja.fill('PIN', PIN);
      const [download] = await Promise.all([page.waitForEvent('download'), ja.press('Continue')]);
      const csv = readFileSync(await download.path(), 'utf8');
      expect(csv).toMatch(/^\W?Date,Time,Type,People,/);
      expect(csv).toContain('2023-08-27,12:15,date,Sam,');
      await ja.press('Back');
      await ja.press('Back');
    });

    await test.step('the Lock screen is never in Japanese, before or after a reload', async () => {
      await page.evaluate(() => (window as any).seen.clear());
      await ja.press('Lock now');
      await expect(de.text('Enter your PIN')).toBeVisible();
      expect(await lockScreens()).toEqual(['de: Gib deine PIN ein']);
      await page.reload();
      await expect(de.text('Enter your PIN')).toBeVisible();
      expect(await lockScreens()).toEqual(['de: Gib deine PIN ein']);
      expect(fetched).toEqual(['de', 'ja', 'de']);
    });

    await test.step('the decoy has its own, and the journal remembers', async () => {
      await unlock(DECOY);
      await de.press('Settings');
      await de.press(de.starting('Language'));
      await de.choose('radio', /English/);
      await button(page, 'Back').click();
      await button(page, 'Lock now').click();
      await unlock(PIN);
      await expect(heading(page, '記録')).toBeVisible();
    });
  });
});

import type { Page } from '@playwright/test';
import { accessibilityFaults } from './support/axe';
import { bareEnglish } from './support/bareEnglish';
import { catalogueOf, servePseudoLanguage, widen } from './support/catalogue';
import { expectNothingClipped } from './support/clipping';
import { expect, test } from './support/test';
import { tour } from './support/tour/tour';

// TOUR=fr walks in that language instead of German. SCREENSHOTS=folder keeps a picture of each screen, to look at.
const language = process.env.TOUR ?? 'de';
const folder = process.env.SCREENSHOTS;

const GROUNDS = { light: 'rgb(242, 243, 245)', dark: 'rgb(11, 12, 14)' };

test.slow();
test.use({ viewport: { width: 320, height: 844 } });

/** What is asked of each screen: axe finds nothing, and nothing is clipped with text at 200% or at 100%. */
async function inspector(page: Page, colorScheme: keyof typeof GROUNDS) {
  await page.emulateMedia({ colorScheme });
  const browser = await page.context().newCDPSession(page);
  return async (screen: string) => {
    for (const size of [32, 16]) {
      await browser.send('Page.setFontSizes', { fontSizes: { standard: size } });
      await expect(page.locator('html')).toHaveCSS('font-size', `${size}px`);
      await expectNothingClipped(page, `${screen}, ${size} px`);
      if (folder) await page.screenshot({ path: `${folder}/${colorScheme} ${size} ${screen}.png` });
    }
    await expect(page.locator('[role=main]').last()).toHaveCSS('background-color', GROUNDS[colorScheme]);
    expect.soft(await accessibilityFaults(page), screen).toEqual([]);
  };
}

test.describe(() => {
  test.use({ locale: language });

  test(`every screen is accessible and whole at 320 px: ${language}, light`, async ({ page }) => {
    await tour(page, { catalogue: catalogueOf(language), look: await inspector(page, 'light') });
  });
});

test.describe(() => {
  test.use({ locale: 'ja-JP' });

  test('every screen is accessible and whole at 320 px, with no bare English: ja, dark', async ({ page }) => {
    const inspect = await inspector(page, 'dark');
    await tour(page, {
      catalogue: await servePseudoLanguage(page),
      own: widen,
      async look(screen) {
        await inspect(screen);
        // That list is of libraries' names.
        if (screen !== 'Licences') expect.soft(await bareEnglish(page), screen).toEqual([]);
      },
    });
  });
});

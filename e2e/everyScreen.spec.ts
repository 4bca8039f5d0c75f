import { accessibilityFaults } from './support/axe';
import { expectNothingClipped } from './support/clipping';
import { expect, test } from './support/test';
import { tour } from './support/tour';

test.slow();

// SCREENSHOTS=folder keeps a picture of each screen, to look at.
const keep = (page, name) =>
  process.env.SCREENSHOTS && page.screenshot({ path: `${process.env.SCREENSHOTS}/${name}.png` });

test('axe finds nothing on any screen, light or dark', async ({ page }) => {
  await tour(page, async (screen) => {
    for (const colorScheme of ['dark', 'light'] as const) {
      await page.emulateMedia({ colorScheme });
      await expect(page.locator('[role=main]').last()).toHaveCSS(
        'background-color',
        colorScheme === 'dark' ? 'rgb(11, 12, 14)' : 'rgb(242, 243, 245)',
      );
      expect.soft(await accessibilityFaults(page), `${screen}, ${colorScheme}`).toEqual([]);
      await keep(page, `${colorScheme} ${screen}`);
    }
  });
});

test('nothing is clipped on any screen at 320 px wide with text at 200%', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 844 });
  const browser = await page.context().newCDPSession(page);
  await browser.send('Page.setFontSizes', { fontSizes: { standard: 32 } });
  await tour(page, async (screen) => {
    await expect(page.locator('html')).toHaveCSS('font-size', '32px');
    await expectNothingClipped(page, screen);
    await keep(page, `large ${screen}`);
  });
});

import { activityRow, giveStars, radio } from '../support/activities';
import { button, personRow, tab } from '../support/steps';
import { expect, test } from '../support/test';

test('the manual’s pictures', async ({ page }) => {
  async function take(name, colorScheme = 'light') {
    await page.emulateMedia({ colorScheme });
    await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
    await page.screenshot({ path: `docs/pictures/${name}.png`, animations: 'disabled' });
  }

  await page.goto('/');
  await button(page, 'Look around').click();
  await expect(activityRow(page, 'Planned').first()).toBeVisible();
  // The pictures are of a journal, and not of the bar that marks the example.
  await page
    .getByText('Made-up example')
    .evaluate((text) => (text.closest('[role=banner], header').style.display = 'none'));
  await take('activities');

  await activityRow(page, 'Planned').first().click();
  await expect(page.getByText('Last time')).toBeVisible();
  await take('plan');
  await button(page, 'Back').click();

  await button(page, 'Calendar').click();
  await button(page, 'Previous month').click();
  await expect(page.getByText('The whole month')).toBeVisible();
  await take('calendar', 'dark');

  await tab(page, 'People').click();
  await expect(personRow(page, 'Robin')).toBeVisible();
  await take('people');
  await personRow(page, 'Robin').click();
  await expect(button(page, 'Add a note')).toBeVisible();
  await take('profile', 'dark');
  await button(page, 'Back').click();

  await tab(page, 'Trends').click();
  await expect(page.getByText('suits you best')).toBeVisible();
  await take('trends');
  await button(page, 'Health').click();
  await expect(page.getByText('New partners')).toBeVisible();
  await take('health', 'dark');
  await button(page, 'Back').click();
  await page.getByRole('button', { name: /^Your year/ }).click();
  await expect(button(page, 'Previous year')).toBeVisible();
  await take('year');
  await button(page, 'Back').click();

  await tab(page, 'Activities').click();
  await button(page, 'Add activity').click();
  await button(page, 'Sam').click();
  await button(page, 'Last night').click();
  await giveStars(page, [4, 5]);
  await expect(radio(page, 'Chemistry 5')).toBeChecked();
  await take('editor');
});

import { activityRow, addActivity, giveStars, radio } from './support/activities';
import { addContact } from './support/people';
import { button, field, heading, personRow, setPin, tab, unlock } from './support/steps';
import { expect, test } from './support/test';

const browserBack = (page) => page.evaluate(() => history.back());

test.beforeEach(({ page }) => setPin(page));

test("the browser's Back, Forward and reload", async ({ page }) => {
  await test.step("the browser's Back asks before an editor's changes are lost", async () => {
    await button(page, 'Add activity').click();
    await field(page, 'Notes').fill('Half a thought');
    await browserBack(page);
    await button(page, 'Keep editing').click();
    await expect(field(page, 'Notes')).toHaveValue('Half a thought');

    await browserBack(page);
    await button(page, 'Discard').click();
    await button(page, 'Add activity').click();
    await expect(field(page, 'Notes')).toHaveValue('');
    await button(page, 'Back').click();
  });

  await test.step("a question goes with its screen at the browser's Back", async () => {
    await addActivity(page, { stars: [4, 4] });
    await activityRow(page, 'Sam').click();
    await button(page, 'Delete').click();
    await expect(page.getByRole('dialog')).toBeVisible();
    await browserBack(page);
    await expect(page.getByRole('dialog')).toBeHidden();
    await expect(activityRow(page, 'Sam')).toBeVisible();
  });

  await test.step("after a reload, the browser's Back and Forward keep the journal open, and retrace nothing", async () => {
    await button(page, 'Settings').click();
    await button(page, 'Tags').click();
    await expect(page).toHaveURL(/tags$/);
    await page.reload();
    await unlock(page);
    await expect(heading(page, 'Activities')).toBeVisible();
    await page.goBack();
    await expect(page).toHaveURL('/');
    await expect(heading(page, 'Activities')).toBeVisible();
    await page.goForward();
    await expect(heading(page, 'Activities')).toBeVisible();
  });

  await test.step('Back to the first page keeps what it showed', async () => {
    await page.reload();
    await unlock(page);
    await button(page, 'Calendar').click();
    await button(page, 'Settings').click();
    await expect(page).toHaveURL(/settings$/);
    await browserBack(page);
    await expect(button(page, 'Calendar')).toHaveAttribute('aria-pressed', 'true');
    await button(page, 'List').click();
  });

  await test.step('the rating queue opens once at a double tap, and a reload leaves one copy of its draft', async () => {
    await addActivity(page, { day: '2026-11-16' });
    await button(page, '1 activity awaits a rating').evaluate((line: HTMLElement) => {
      line.click();
      line.click();
    });
    await button(page, 'Back').click();
    await button(page, '1 activity awaits a rating').click();

    await giveStars(page, [4, 2]);
    // A draft is stored after a pause in typing, and nothing on screen says when.
    await page.waitForTimeout(2000);
    await page.reload();
    await unlock(page);
    await expect(heading(page, 'Rate')).toBeVisible();
    await button(page, 'Save').click();
    await expect(button(page, 'Change rating')).toBeVisible();
    await button(page, 'Back').click();
    await expect(heading(page, 'Activities')).toBeVisible();
  });
});

test('tags and people that change, go or share a name', async ({ page }) => {
  await addActivity(page, { people: ['Ana'], tags: ['walk'] });

  await test.step('closing a renamed tag asks first', async () => {
    await button(page, 'Settings').click();
    await button(page, 'Tags').click();
    await page.getByRole('button', { name: /^walk/ }).click();
    await field(page, 'Name').fill('hike');
    await button(page, 'Close').click();
    await button(page, 'Keep editing').click();
    await button(page, 'Save').click();
    await expect(page.getByRole('button', { name: /^hike/ })).toBeVisible();
    await button(page, 'Back').click();
    await expect(heading(page, 'Settings')).toBeVisible();
    await button(page, 'Back').click();
  });

  await test.step('a filter lets go of a person or a tag that is deleted', async () => {
    await button(page, 'Filter').click();
    await button(page, 'Filter by person').click();
    await radio(page, 'Ana').click();
    await button(page, 'Filter by tag').click();
    await radio(page, 'hike').click();

    await button(page, 'Settings').click();
    await button(page, 'Tags').click();
    await page.getByRole('button', { name: /^hike/ }).click();
    await button(page, 'Delete').click();
    await page
      .getByRole('dialog', { name: /^Delete/ })
      .getByRole('button', { name: 'Delete' })
      .click();
    await button(page, 'Back').click();
    await expect(heading(page, 'Settings')).toBeVisible();
    await button(page, 'Back').click();
    await tab(page, 'People').click();
    await personRow(page, 'Ana').click();
    await button(page, 'Delete').click();
    await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();

    await tab(page, 'Activities').click();
    await expect(activityRow(page, 'unknown person')).toBeVisible();
  });

  await test.step('two people with nothing but one name are told apart by when they were added', async () => {
    await addActivity(page);
    await page.clock.setSystemTime('2026-11-20T12:00Z');
    await unlock(page);
    await addContact(page, { Name: 'Sam' });
    await tab(page, 'Activities').click();
    await button(page, 'Add activity').click();
    await expect(button(page, 'Sam, added 18 Nov 2026')).toBeVisible();
    await expect(button(page, 'Sam, added 20 Nov 2026')).toBeVisible();
  });
});

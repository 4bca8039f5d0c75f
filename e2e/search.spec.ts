import type { Page } from '@playwright/test';
import { activityRow, addActivity, radio } from './support/activities';
import { expectAccessible } from './support/axe';
import { importFile } from './support/importing';
import { textbox } from './support/people';
import { button, heading, setPin, tab } from './support/steps';
import { expect, test } from './support/test';

const inDialog = (page: Page, name: string) =>
  page.getByRole('dialog').getByRole('button', { name, exact: true });

test.beforeEach(({ page }) => setPin(page));

test('Acceptance 8: Search by tag; and a result shows why it was found', async ({ page }) => {
  await addActivity(page, { people: ['Sam'], tags: ['picnic'] });
  await addActivity(page, { people: ['Ana'] });
  await button(page, 'Search').click();
  await textbox(page, 'Search').pressSequentially('pic');
  await expect(heading(page, 'Activities')).toBeVisible();
  await expect(heading(page, 'People')).toBeHidden();
  await expect(activityRow(page)).toHaveText([/Sam.*picnic/]);
  await expect(activityRow(page).getByText('pic', { exact: true })).toHaveCSS('font-weight', '700');

  await textbox(page, 'Search').pressSequentially('kle');
  await expect(page.getByText('Nothing found')).toBeVisible();
  expect(page.url()).toMatch(/\/find$/);

  await textbox(page, 'Search').fill('ana');
  await button(page, 'Ana').click();
  await button(page, 'Edit').click();
  await textbox(page, 'Nickname').fill('Doc');
  await textbox(page, 'Phone').fill('+44 7700 900-123');
  await button(page, 'Save').click();
  await expect(button(page, 'Plan a date')).toBeVisible();
  await button(page, 'Back').click();
  await textbox(page, 'Search').fill('doc');
  await expect(activityRow(page).getByText('Doc', { exact: true })).toHaveCSS('font-weight', '700');
  await textbox(page, 'Search').fill('07700 900123');
  await expect(page.getByText('7700 900-123', { exact: true })).toHaveCSS('font-weight', '700');
});

test('search from People groups its results, reads further pages, and follows a rename at once', async ({
  page,
}) => {
  const rows = Array.from(
    { length: 70 },
    (_, n) => `${1975 + (n >> 1)}-0${1 + (n % 2)}-15,Émile,Walk number ${n}.`,
  );
  await importFile(page, { name: 'walks.csv', content: ['date,people,notes', ...rows].join('\n') });
  await tab(page, 'People').click();
  await button(page, 'Search').click();
  await textbox(page, 'Search').fill('emile walk');
  await activityRow(page, 'number 69.').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(activityRow(page, 'number 0.')).toBeVisible({ timeout: 200 });
  }).toPass({ intervals: [0] });

  await textbox(page, 'Search').fill('emile');
  await expect(heading(page, 'People')).toBeVisible();
  await expect(heading(page, 'Activities')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Émile').click();
  await button(page, 'Edit').click();
  await textbox(page, 'Name').fill('Luc');
  await button(page, 'Save').click();
  await expect(heading(page, 'Luc')).toBeVisible();
  await button(page, 'Back').click();
  await expect(page.getByText('Nothing found')).toBeVisible();
});

test('tags are renamed, recoloured, merged, deleted and brought back', async ({ page }) => {
  const content =
    'date,type,tags\n2026-11-01,date,Été | walk\n2026-11-02,date,summer | Été\n2026-11-03,date,summer';
  await importFile(page, { name: 'tags.csv', content });
  await button(page, 'Settings').click();
  await button(page, 'Tags').click();

  await button(page, 'walk 1 activity').click();
  await textbox(page, 'Name').fill('\u200b');
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText('Enter a name for the tag.');
  await textbox(page, 'Name').fill('hike');
  await radio(page, 'Slate').click();
  await expectAccessible(page);
  await button(page, 'Save').click();
  await button(page, 'hike 1 activity').click();
  await expect(radio(page, 'Slate')).toBeChecked();
  await button(page, 'Close').click();

  await button(page, 'summer 2 activities').click();
  await textbox(page, 'Name').fill('ÉTÉ');
  await button(page, 'Save').click();
  await button(page, 'Merge').click();
  await button(page, 'Été 3 activities').click();
  await inDialog(page, 'Delete').click();
  await page.getByRole('dialog', { name: 'Delete “Été”?' }).getByRole('button', { name: 'Delete' }).click();
  await expect(page.getByRole('button', { name: /activit/ })).toHaveText([/hike/]);
  await expectAccessible(page);
  await button(page, 'Undo').click();
  await expect(button(page, 'Été 3 activities')).toBeVisible();
});

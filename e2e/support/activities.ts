import { expect } from '@playwright/test';
import type { Page } from '@playwright/test';
import { button, field } from './steps';

export const radio = (page: Page, name: string) => page.getByRole('radio', { name, exact: true });

/** An activity's row, found by any of its text. */
export const activityRow = (page: Page, text: string | RegExp = '') =>
  page
    .getByRole('button')
    .filter({ has: page.getByRole('img', { name: /^(Date|Sex|Date with sex)$/ }), hasText: text });

export async function giveStars(page: Page, stars: number[]) {
  for (const [index, score] of stars.entries()) {
    await radio(page, `${['Overall', 'Chemistry', 'Satisfaction'][index]} ${score}`).click();
  }
}

/** Adds an activity from the Activities tab. A name that is no contact yet becomes one. */
export async function addActivity(
  page: Page,
  {
    people = ['Sam'],
    kind = 'Date',
    day = '',
    time = '',
    place = '',
    notes = '',
    tags = [],
    stars = [],
  } = {},
) {
  await button(page, 'Add activity').click();
  await radio(page, kind).click();
  for (const name of people) {
    await field(page, 'Find or add a person').fill(name);
    await field(page, 'Find or add a person').press('Enter');
    await expect(field(page, 'Find or add a person')).toHaveValue('');
  }
  for (const [label, text] of Object.entries({ Day: day, Time: time, Place: place, Notes: notes })) {
    if (text) await field(page, label).fill(text);
  }
  for (const tag of tags) {
    await field(page, 'Tags').fill(tag);
    await field(page, 'Tags').press('Enter');
  }
  await giveStars(page, stars);
  await button(page, 'Save').click();
  await expect(button(page, 'Add activity')).toBeVisible();
}

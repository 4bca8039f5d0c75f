import { expect } from '@playwright/test';
import type { Page } from '@playwright/test';
import { PIN } from '@test/support/defaults';
import { filesOf, LONG_NAME } from './files';
import { guideOf } from './guide';
import type { Guide, Walk } from './guide';
import { tourActivities, tourPeople } from './journal';
import { tourLock, tourSettings } from './settings';
import { tourHealth, tourTrends } from './trends';

async function tourFirstRun({ page, at, press, fill }: Guide) {
  await page.goto('/');
  await at('First run', 'Confirm PIN');
  await press('Add a decoy PIN');
  await at('First run, with a decoy', 'Confirm decoy PIN');
  await press('Look around');
  await at('Look around', 'Upcoming');
  await press('Settings');
  await at('Look around, Settings', 'Start your own journal');
  await press('Leave');
  for (const label of ['PIN', 'Confirm PIN']) await fill(label, PIN);
  await press('Set PIN');
}

async function tourEmptyJournal({ at, visit, choose }: Guide) {
  await at('Activities, empty', 'No activities yet – add your first');
  await visit('Search', 'Search, empty', 'Find anything you wrote');
  await choose('tab', 'People');
  await at('People, empty', 'No one here yet');
  await choose('tab', 'Trends');
  await at('Trends, empty', 'Not enough data');
  await visit('Health', 'Health, empty', 'For a clinic visit');
}

async function tourImport({ own, at, visit, press, pick, text, starting, holding, typed }: Guide) {
  const { doubtful, sample, card, extremes } = filesOf(own);
  async function addToJournal() {
    await press('Add to journal');
    await expect(text('Add to journal')).toBeHidden();
  }

  await press('Settings');
  await pick('Import', doubtful);
  await at('Import, with a question', 'Which day is “{cell}” on line {line}?');
  await visit(starting('Columns'), 'Import, its columns', 'Columns', 'Close');
  await press('Back');
  for (const file of [sample, card]) {
    await pick('Import', file);
    await addToJournal();
    await press('Settings');
  }
  await pick('Import', extremes);
  await at('Import', 'Add to journal');
  await visit('Details of {title}', 'Import, one row', typed('Bring flowers'), 'Close');
  await visit(holding('Matches your contact'), 'Import, who a name is', 'Who is {name}?', 'Close');
  await addToJournal();
  await at('Activities', typed(LONG_NAME));
}

/** Shows every screen, empty and then full, in the catalogue's language. */
export async function tour(page: Page, walk: Walk) {
  const guide = guideOf(page, walk);
  await tourFirstRun(guide);
  await tourEmptyJournal(guide);
  await tourImport(guide);
  await tourActivities(guide);
  await tourPeople(guide);
  await tourTrends(guide);
  await tourHealth(guide);
  await tourSettings(guide);
  await tourLock(guide);
}

import { expect } from '@playwright/test';
import { cameraPhoto } from '../people';
import { LONG_NAME, LONG_NOTE } from './files';
import type { Guide } from './guide';

export async function tourActivities(guide: Guide) {
  const { own, at, visit, press, choose, fill, text, starting, holding, typed } = guide;
  await press('Discreet');
  await expect(text(typed('Bring flowers'))).toBeHidden();
  await at('Activities, discreet', typed(LONG_NAME));
  await press('Discreet');
  await visit('# activities await a rating', 'Rating in turn', 'Ask me later');

  await press('Add activity');
  await at('Activity Editor', 'Last night');
  await fill('Find or add a person', own('Zed'));
  await press('New contact “{name}”');
  await choose('radio', 'Sex');
  await press('More methods');
  await at('Activity Editor, with someone new and every method', 'Another method');
  await press('Back');
  await press('Discard');

  await press(typed('Bring flowers'));
  await at('Planned activity', 'Before you go');
  await press(starting('Last time'));
  await at('Activity', 'Change rating');
  await visit('Change rating', 'Rate', 'Would see again');
  await visit('Edit', 'Activity Editor, filled', 'Edit activity');
  await visit('Delete', 'A question', 'Delete this activity?', 'Cancel');
  await press('Back');
  await press('Back');

  await press('Calendar');
  await press('Filter');
  await at('Calendar', 'Planned');
  await visit('Filter by person', 'Filter', 'Anyone', 'Close');
  await visit(holding('{title}, choose a month'), 'Month picker', 'Go to a month', 'Close');

  await press('Search');
  await fill('Search', own('wolfe'));
  await at('Search', typed('The long table'));
  await press('Back');
}

export async function tourPeople(guide: Guide) {
  const { page, own, at, visit, press, choose, fill, pick, starting, holding, typed } = guide;
  await choose('tab', 'People');
  await at('People', starting('Tidy up'));
  await visit(starting('Tidy up'), 'Tidy up', 'Select all', 'Close');
  await press(typed(LONG_NAME));
  await at('Contact Profile', 'Plan a date');
  await press('Add a note');
  await fill('Note', own(LONG_NOTE));
  await press('Red flag');
  await at('Note', 'Green flag');
  await press('Save');
  await visit('Merge a duplicate', 'Merge', typed('Oluwaseun'), 'Close');

  await press('Edit');
  const photo = { name: 'photo.jpg', mimeType: 'image/jpeg', buffer: await cameraPhoto(page) };
  await pick('Add photos', [photo, photo]);
  await press(holding('Photo {number}', { number: '1' }));
  await at('Contact Editor, a photo', 'Remove photo');
  await press('Close');
  await at('Contact Editor', 'Nickname');
  await press('Save');
  await at('Contact Profile, with photos and a flag', 'Read on');
  await press('Back');
}

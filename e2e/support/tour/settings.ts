import { PASSPHRASE, PIN } from '@test/support/defaults';
import type { Guide } from './guide';

export async function tourSettings({ at, visit, press, fill, pick, starting, typed }: Guide) {
  await press('Settings');
  await at('Settings', 'Auto-lock');
  await press('Tags');
  await at('Tags', typed('cinema'));
  await visit(typed('cinema'), 'Tag Editor', 'Edit tag', 'Close');
  await press('Back');

  await press('Back up');
  await at('Back up', 'Confirm passphrase');
  await fill('PIN', PIN);
  for (const label of ['Passphrase', 'Confirm passphrase']) await fill(label, PASSPHRASE);
  await press('Save');
  await at('Back up, done', 'Do you have the file?');
  await press('Back');
  await visit('Export', 'Export', 'Activities as CSV');
  await pick('Restore', 'test/fixtures/backup-1.bak');
  await fill('Passphrase', '');
  await at('Restore', 'Open');
  await fill('Passphrase', PASSPHRASE);
  await press('Open');
  await at('Restore, its preview', 'To add');
  await press('Back');

  const eviction = starting('This browser may delete your journal');
  await visit(eviction, 'Eviction', 'Keep your journal safe', 'Close');
  await press(starting('Add a passphrase'));
  await at('PIN prompt', 'Continue');
  await fill('PIN', PIN);
  await press('Continue');
  await at('Add a passphrase', 'Confirm passphrase');
  for (const label of ['Passphrase', 'Confirm passphrase']) await fill(label, PASSPHRASE);
  await press('Save');

  await press('About');
  await at('About', 'Who is kept out');
  await visit('Licences', 'Licences', /@babel\/runtime/);
  await press('Back');
  await press('Back');
}

/** The journal must have a passphrase. */
export async function tourLock({ page, at, visit, press, fill }: Guide) {
  await press('Lock now');
  await at('Lock', 'Enter your PIN');
  await visit('Forgot PIN?', 'Forgot PIN', 'The way back', 'Close');
  await page.reload();
  await fill('PIN', PIN);
  await press('Unlock');
  await at('Passphrase', 'Enter your passphrase');
}

import { BLANK_CONTACT } from '@/domain/records';
import { DAY_MS } from '@/domain/time';
import { backupOf, restoreInto } from '@test/support/backups';
import { addActivity, emptyJournal, NOW } from '@test/support/journal';
import { importSample } from '@test/support/sampleJournal';
import { rateActivity } from './activities/write';
import { isBackupDue } from './backupReminder';
import { saveContact } from './contacts/write';
import { saveTest } from './health/write';
import { saveNote } from './notes/write';
import { setPreference } from './preferences';

const RATING = { overall: 4, chemistry: null, satisfaction: null, seeAgain: null, note: '' };
const after = (days) => NOW + days * DAY_MS;

function isDue(journal, now = NOW) {
  const { lastBackupAt, reminderDismissedAt } = journal.preferences();
  return isBackupDue(journal, lastBackupAt, reminderDismissedAt, now);
}

test('ten entries of any kind make it due, and someone named in an activity is not one of them', async () => {
  const journal = await emptyJournal();
  for (const name of ['Sam', 'Ana', 'Ben', 'Kit', 'Jo', 'Ida'])
    await addActivity(journal, { people: [name] });
  await saveNote(journal, { id: 'n', contactId: 'sam', day: '2026-11-18', flag: null, text: 'Kind' }, NOW);
  await saveTest(journal, { id: 't', day: '2026-11-18', results: [], note: '' }, NOW);
  await saveContact(journal, { ...BLANK_CONTACT, id: 'wren', name: 'Wren', photoIds: [] }, NOW);
  expect(await isDue(journal)).toBe(false);
  await addActivity(journal);
  expect(await isDue(journal)).toBe(true);
});

test('so does any one change that is a month without a backup, a rating included', async () => {
  const journal = await emptyJournal();
  expect(await isDue(journal, after(400))).toBe(false);
  const id = await addActivity(journal);
  expect([await isDue(journal, after(29)), await isDue(journal, after(30))]).toEqual([false, true]);
  await setPreference(journal, 'lastBackupAt', after(30), after(30));
  expect(await isDue(journal, after(400))).toBe(false);
  await rateActivity(journal, id, RATING, after(40));
  expect([await isDue(journal, after(69)), await isDue(journal, after(70))]).toEqual([false, true]);
});

test('once put away, it returns after another month, though nothing was added', async () => {
  const journal = await emptyJournal();
  await importSample(journal, NOW);
  await setPreference(journal, 'reminderDismissedAt', after(40), after(40));
  expect([await isDue(journal, after(69)), await isDue(journal, after(70))]).toEqual([false, true]);
});

test('what came from a backup into a new journal does not count', async () => {
  const [journal, copy] = [await emptyJournal(), await emptyJournal()];
  await importSample(journal, NOW);
  expect(await isDue(journal)).toBe(true);
  await restoreInto(copy, await backupOf(journal, { now: NOW + 1 }));
  expect(copy.preferences().lastBackupAt).toBe(NOW + 1);
  expect(await isDue(copy, after(400))).toBe(false);
  for (let count = 0; count < 10; count++) {
    expect(await isDue(copy)).toBe(false);
    await addActivity(copy, { now: NOW + 2 });
  }
  expect(await isDue(copy)).toBe(true);
});

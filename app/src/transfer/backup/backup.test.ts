import { randomBytes } from 'node:crypto';
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import fc from 'fast-check';
import { explain, say } from '@/wording/problems';
import { changesNothing } from '@/journal/merge/summary';
import { storeDraftPhotos } from '@/journal/photos';
import { setPreference } from '@/journal/preferences';
import { nodeStandalone } from '@/platform/database/nodeStandalone';
import { openNodeDriver } from '@/platform/database/nodeStorage';
import { anyEntries } from '@test/support/anyEntries';
import { backupOf, edited, opened, quietly, restoreInto } from '@test/support/backups';
import { PASSPHRASE } from '@test/support/defaults';
import { dumpOf } from '@test/support/dump';
import { addActivity, emptyJournal, NOW, scratchFolder } from '@test/support/journal';
import { withRawKey } from '@test/support/rawKey';
import { generateJournal } from '../../../../bench/generateJournal';
import { backUp } from './backUp';
import { BACKUP_TABLES, BACKUP_VERSION, columnNamesOf, tablesIn } from './format';
import { checkPassphrase, spellingsOf, suggestPassphrase } from './passphrase';

async function someJournal(size = {}) {
  const journal = await emptyJournal();
  await generateJournal(journal, {
    seed: 3,
    activities: 40,
    people: 6,
    photos: 4,
    photoBytes: 9000,
    now: NOW,
    ...size,
  });
  return journal;
}

const refusalOf = (bytes, options?) => opened(bytes, options).then((backup) => backup.close(), explain);

test('any journal comes back field for field, and a second restore adds nothing', () =>
  fc.assert(
    fc.asyncProperty(
      fc.nat(),
      fc.nat(700),
      fc.nat(12),
      anyEntries,
      async (seed, activities, photos, entries) => {
        const original = await someJournal({ seed, activities, photos });
        for (const entry of entries) await addActivity(original, { ...entry, people: ['Kit'] });
        await setPreference(original, 'foldedCharts', ['sex'], NOW);
        const bytes = await backupOf(original);
        const copy = await emptyJournal();
        await restoreInto(copy, bytes);
        expect(changesNothing(await restoreInto(copy, bytes))).toBe(true);
        expect(await dumpOf(copy)).toEqual(await dumpOf(original));
        expect(copy.preferences().foldedCharts).toEqual(['sex']);
      },
    ),
    { seed: 5, numRuns: 8 },
  ));

test('the passphrase alone opens the documented tables, which hold nothing of drafts or the device', async () => {
  const journal = await someJournal();
  await journal.write((writer) => writer.run([['create table summaries (total)', [[]]]]));
  await storeDraftPhotos(journal, [{ image: randomBytes(9), thumbnail: randomBytes(9) }], NOW);
  await setPreference(journal, 'lastBackupAt', NOW, NOW);
  await setPreference(journal, 'backupPassphrase', PASSPHRASE, NOW);
  await setPreference(journal, 'appearance', 'dark', NOW);
  const passphrase = `Zoë's "café" 寿司`;
  const bytes = await backupOf(journal, { passphrase: passphrase.normalize('NFD'), stretched: true });
  expect(bytes.toString('latin1')).not.toMatch(/SQLite|activities|Priya/);

  const file = join(scratchFolder(), 'backup');
  writeFileSync(file, bytes);
  const driver = openNodeDriver(file, { passphrase });
  const column = async (sql) => Array.from(await driver.all(sql), (row) => Object.values(row)[0]);
  expect(await column('select name from sqlite_master')).toEqual(['backup', ...BACKUP_TABLES]);
  expect(await column('select name from preferences')).toEqual(['appearance']);
  expect(await column('select count(*) from photos')).toEqual([4]);
  await driver.close();

  const manual = readFileSync('docs/files.md', 'utf8').split('\n');
  for (const table of BACKUP_TABLES)
    expect(manual).toContain(`- \`${table}\`: ${columnNamesOf(table).join(', ')}`);

  const root = scratchFolder();
  expect(await refusalOf(bytes, { passphrase: `${passphrase}!`, stretched: true, root })).toMatch(
    /^Wrong passphrase/,
  );
  expect(readdirSync(join(root, 'cache'))).toEqual([]);
});

test('a file of the first format is read by the columns that it was released with', () => {
  expect(
    Object.fromEntries(tablesIn(1).map((table) => [table, columnNamesOf(table, 1).sort().join(' ')])),
  ).toEqual({
    contacts:
      'birthday createdAt email fingerprint howMet id importId name nickname notes phone status updatedAt',
    tags: 'color createdAt id importId name updatedAt',
    activities:
      'cancelled createdAt day durationMin fingerprint id importId kind notes place protection startAt time updatedAt',
    ratings: 'activityId chemistry id note overall ratedAt satisfaction seeAgain',
    activityPeople: 'activityId contactId',
    activityTags: 'activityId tagId',
    preferences: 'name updatedAt value',
    photos: 'contactId createdAt id image sortOrder thumbnail',
  });
});

test('a change to any one page is refused, and so is a cut at any page', async () => {
  const bytes = await backupOf(await someJournal());
  expect(await refusalOf(bytes)).toBeUndefined();
  for (let start = 0; start < bytes.length; start += 4096) {
    const flipped = Buffer.from(bytes);
    flipped[start + (((start / 4096) * 397 + 4090) % 4096)] ^= 1;
    expect(await refusalOf(flipped)).toMatch(start ? /^This backup is damaged/ : /damaged/);
    expect(await refusalOf(Buffer.from(bytes).fill(0, start, start + 4096))).toMatch(
      /damaged|not a Diary backup/,
    );
    if (start) expect(await refusalOf(bytes.subarray(0, start))).toMatch(/cut short/);
  }
  const swapped = Buffer.concat([
    bytes.subarray(0, -8192),
    bytes.subarray(-4096),
    bytes.subarray(-8192, -4096),
  ]);
  expect(await refusalOf(swapped)).toMatch(/damaged/);
  expect(await refusalOf(Buffer.concat([bytes, randomBytes(4096)]))).toMatch(/damaged/);
  expect(await refusalOf(bytes.subarray(0, -100))).toMatch(/cut short/);
});

test.each([
  ['an empty file', () => Buffer.alloc(0)],
  ['a spreadsheet', () => readFileSync('samples/three-years.csv')],
  ['an archive', () => randomBytes(10_001)],
])('%s is told apart from a backup', async (_, bytes) => {
  expect(await refusalOf(bytes())).toMatch(/not a Diary backup/);
});

test.each([
  [`pragma user_version = ${BACKUP_VERSION + 1}`, /newer version/],
  ['pragma application_id = 0', /not a Diary backup/],
  ['drop table ratings', /damaged/],
  ['update ratings set overall = 6 where rowid = 2', /Row 2 of “ratings”.*1 to 5/],
  ["update contacts set name = ' ' where rowid = 3", /Row 3 of “contacts”.*name/],
  ["update activities set day = '2026-02-30'", /real day/],
  ["update activities set startAt = 'soon'", /startAt is the wrong kind/],
  ['update activities set startAt = 1800000000000', /not on its day/],
  ["update activities set startAt = 1800000000000, day = '2027-01-15'", /planned activity cannot be rated/],
  ["update contacts set id = '../settings' where rowid = 1", /id is not/],
  ['insert into activities select * from activities limit 1', /repeats/],
  ['delete from tags', /“activityTags”.*missing/],
  ["update photos set image = x''", /no picture/],
  ['update photos set thumbnail = 9000', /thumbnail is the wrong kind/],
])('rows are checked like any other input: %s', async (script, message) => {
  expect(await refusalOf(await edited(await backupOf(await someJournal()), script))).toMatch(message);
});

test('a backup cannot set what stays on a device, or a value that no setting has', async () => {
  const script = `insert into preferences values ('reminderDismissedAt', '5', 9), ('appearance', '"plaid"', 9), ('hideEnded', '{', 9)`;
  const journal = await emptyJournal();
  await restoreInto(journal, await edited(await backupOf(await emptyJournal()), script));
  expect(journal.preferences()).toMatchObject({
    reminderDismissedAt: null,
    appearance: 'system',
    hideEnded: false,
  });
});

test('a phone whose clock is years behind still restores everything', async () => {
  const [original, copy] = [await someJournal(), await emptyJournal()];
  await restoreInto(copy, await backupOf(original), { now: Date.parse('2001-01-01') });
  expect(await dumpOf(copy)).toEqual(await dumpOf(original));
});

test('a file that does not read back is never reported as made', async () => {
  const root = scratchFolder();
  const spoilt = async (name) => {
    const file = await withRawKey(nodeStandalone(root))(name);
    const size = () => {
      const path = join(root, 'cache', readdirSync(join(root, 'cache'))[0], name);
      writeFileSync(path, readFileSync(path).fill(1, 50_000, 50_010));
      return file.size();
    };
    return { ...file, size };
  };
  await expect(backUp(await someJournal(), spoilt, PASSPHRASE, NOW, quietly)).rejects.toRefuse(
    'failed its check',
  );
  expect(readdirSync(join(root, 'cache'))).toEqual([]);
});

test.each([0.1, 0.5, 0.9, 1])('cancelling at %d of the way leaves no file and no change', async (limit) => {
  const report = (share) => {
    if (share >= limit) throw new Error('cancelled');
  };
  const [original, copy, root] = [await someJournal(), await emptyJournal(), scratchFolder()];
  await expect(backUp(original, withRawKey(nodeStandalone(root)), PASSPHRASE, NOW, report)).rejects.toThrow(
    'cancelled',
  );
  const before = await dumpOf(copy);
  await expect(restoreInto(copy, await backupOf(original), { report, root })).rejects.toRefuse('cancelled');
  expect(await dumpOf(copy)).toEqual(before);
  expect(readdirSync(join(root, 'cache'))).toEqual([]);
});

test('a passphrase has twelve characters, and a suggested one is fit and new', () => {
  expect(
    ['elevenchars', 'twelve chars', '🙂'.repeat(6), ' '.repeat(12)].map((text) => !checkPassphrase(text)),
  ).toEqual([false, true, false, false]);
  expect(suggestPassphrase()).toMatch(/^([0-9a-z]{4}-){4}[0-9a-z]{4}$/);
  expect(suggestPassphrase()).not.toBe(suggestPassphrase());
});

test.each([
  ['correct horse', ' correct horse \n'],
  [`Sam's "good" dog`, 'Sam’s “good” dog'],
  ['Sam’s “good” dog', `Sam's "good" dog`],
  ['7k2m-q9xa-0b3c-4d5e-6f7g', '7K2M Q9XA 0B3C 4D5E 6F7G'],
])('the passphrase %j may be typed as %j', (chosen, typed) => {
  expect(spellingsOf(typed)).toContain(chosen);
});

test('no backup is made under a space that nobody would write down, and other keyboards open one', async () => {
  expect(say(checkPassphrase('correct horse '))).toMatch(/Remove the space/);
  expect(spellingsOf('Correct horse')).toEqual(['Correct horse']);
  const bytes = await backupOf(await emptyJournal(), { passphrase: 'Sam’s good dog', stretched: true });
  expect(await refusalOf(bytes, { passphrase: "Sam's good dog ", stretched: true })).toBeUndefined();
});

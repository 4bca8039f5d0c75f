import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { openJournal } from '@/journal/journal';
import { changesNothing } from '@/journal/merge/summary';
import { nodeStorage } from '@/platform/database/nodeStorage';
import { backupOf, opened, quietly, restoreInto } from './support/backups';
import { dumpOf } from './support/dump';
import { emptyJournal, KEY, NOW, scratchFolder } from './support/journal';
import { addPreview } from './support/sampleJournal';
import { previewImport } from '@/transfer/import/preview';
import { bytesAsFile } from './support/files';
import { restore } from '@/transfer/backup/restore';
import { restoringAt } from './support/restoring';

// One journal as the first release left it, with its backup and its exports. None of these files ever changes.

const fixture = (name) => readFileSync(`test/fixtures/first-release/${name}`);
const { absorbed, preferences, ...RECORDS } = JSON.parse(fixture('contents.json').toString(), (key, value) =>
  key === 'searchText' ? undefined : value,
);
const HELD = {
  ...RECORDS,
  preferences: preferences.filter(({ name }) => name !== 'lastTestDay'),
  tests: [{ day: '2026-08-21', results: '[]', updatedAt: Date.parse('2026-08-22T22:10:07.123Z') }],
};

async function releasedJournal() {
  const root = scratchFolder();
  mkdirSync(join(root, 'journal'));
  writeFileSync(join(root, 'journal', 'data.db'), fixture('journal.db'));
  return openJournal(nodeStorage(root), 'journal', KEY);
}

/** Stretching its passphrase is slow, so each test opens the backup once. */
async function withBackup(work) {
  const backup = await opened(fixture('backup.bak'), { stretched: true });
  await work((journal) => restore(journal, backup, restoringAt(NOW), quietly)).finally(backup.close);
}

/** Asked which of two Sams the spreadsheet means, the owner can only name one. */
async function importExport(journal, name, now) {
  const sams = await journal.select('contacts', { nameKey: 'sam' });
  const people = new Map(sams.length > 1 ? [[' sam', { is: 'contact', id: sams[0].id }]] : []);
  await addPreview(journal, await previewImport(journal, bytesAsFile(name, fixture(name)), { now }), {
    people,
  });
}

test('its journal opens whole, with its merges, its drafts, and its last test as the first record', async () => {
  const journal = await releasedJournal();
  const dump = await dumpOf(journal);
  expect(dump).toMatchObject({ ...HELD, absorbed });
  expect(journal.drafts.routes().map((route) => route.split('?')[0])).toEqual([
    '/entry/edit',
    '/entry/review',
    '/card/edit',
  ]);
  const copy = await emptyJournal();
  await restoreInto(copy, await backupOf(journal));
  expect(await dumpOf(copy)).toEqual(dump);
  await journal.close();
});

test('its backup restores whole, and adds nothing to the journal that it was made from', () =>
  withBackup(async (restoreTo) => {
    const [fresh, journal] = [await emptyJournal(), await releasedJournal()];
    await restoreTo(fresh);
    expect(await dumpOf(fresh)).toMatchObject(HELD);
    const before = await dumpOf(journal);
    expect(changesNothing(await restoreTo(journal))).toBe(true);
    expect(await dumpOf(journal)).toEqual(before);
    expect((await dumpOf(fresh)).tests).toEqual(before.tests);
    await journal.close();
  }));

test('its exports, which hold no ids, double nobody and nothing when the backup follows them', () =>
  withBackup(async (restoreTo) => {
    for (const names of [
      ['export.csv'],
      ['export.vcf'],
      ['export.csv', 'export.vcf'],
      ['export.vcf', 'export.csv'],
    ]) {
      const journal = await emptyJournal();
      for (const [index, name] of names.entries()) await importExport(journal, name, NOW + index);
      await restoreTo(journal);
      const { contacts, activities, ratings, activityPeople, activityTags, tags } = await dumpOf(journal);
      const values = ({ id, createdAt, updatedAt, importId, fingerprint, ...rest }) => rest;
      const sorted = (rows) =>
        rows
          .map((row) =>
            JSON.stringify(
              values({ ...row, searchText: undefined }),
              Object.keys(values(RECORDS.contacts[0])),
            ),
          )
          .sort();
      expect([names, sorted(contacts)]).toEqual([names, sorted(RECORDS.contacts)]);
      expect(tags.map(({ name, color }) => name + color).sort()).toEqual(
        RECORDS.tags.map(({ name, color }) => name + color).sort(),
      );
      expect([activities, ratings, activityPeople, activityTags].map((rows) => rows.length)).toEqual(
        [RECORDS.activities, RECORDS.ratings, RECORDS.activityPeople, RECORDS.activityTags].map(
          (rows) => rows.length,
        ),
      );
      const ended = contacts.find(({ status }) => status === 'ended');
      expect(activityPeople.filter(({ contactId }) => contactId === ended.id)).toHaveLength(2);
      expect(changesNothing(await restoreTo(journal))).toBe(true);
    }
  }));

test('its exports add nothing to the journal that they were made from', async () => {
  const journal = await releasedJournal();
  const before = await dumpOf(journal);
  for (const name of ['export.vcf', 'export.csv']) await importExport(journal, name, NOW);
  expect(await dumpOf(journal)).toEqual(before);
  await journal.close();
});

import { nodeStandalone } from '@/platform/database/nodeStandalone';
import { nodeStorage } from '@/platform/database/nodeStorage';
import { backupOf, edited, quietly } from '@test/support/backups';
import { PASSPHRASE } from '@test/support/defaults';
import { dumpOf } from '@test/support/dump';
import { bytesAsFile } from '@test/support/files';
import { emptyJournal, NOW, scratchFolder } from '@test/support/journal';
import { withRawKey } from '@test/support/rawKey';
import { restoringAt } from '@test/support/restoring';
import { importFile } from '@test/support/sampleJournal';
import { generateJournal } from '../../../bench/generateJournal';
import { openBackup } from './backup/open';
import { restore } from './backup/restore';

// What makes a large Import or Restore slow, counted at small sizes.

/** Notes a statement each time that it is run, as a phone makes a trip to native code for each. */
const noting = (driver, log: string[]) => ({
  ...driver,
  all: (sql, args) => (log.push(sql), driver.all(sql, args)),
  exec: (sql) => (log.push(sql), driver.exec(sql)),
  run(statements) {
    for (const [sql, argumentSets] of statements) log.push(...argumentSets.map(() => sql));
    return driver.run(statements);
  },
});

async function notedJournal() {
  const log: string[] = [];
  const storage = nodeStorage(scratchFolder());
  const journal = await emptyJournal({
    ...storage,
    open: async (folder, key) => noting(await storage.open(folder, key), log),
  });
  log.length = 0;
  return { journal, log };
}

async function notedRestore(bytes) {
  const { journal, log } = await notedJournal();
  const reads: string[] = [];
  const newFile = async (name) => {
    const file = await withRawKey(nodeStandalone(scratchFolder()))(name);
    return { ...file, open: async (key) => noting(await file.open(key), reads) };
  };
  const backup = await openBackup(bytesAsFile('chosen', bytes), newFile, PASSPHRASE, NOW, quietly);
  await restore(journal, backup, restoringAt(NOW), quietly).finally(backup.close);
  return { journal, log: [...log], reads };
}

async function journalOf(activities, photos) {
  const journal = await emptyJournal();
  await generateJournal(journal, { seed: 1, activities, people: 5, photos, photoBytes: 9000, now: NOW });
  return journal;
}

const count = (log: string[], pattern: RegExp) => log.filter((sql) => pattern.test(sql)).length;

function expectWrittenInPlace(log: string[]) {
  const turns = log.flatMap((sql) => /^(?:begin|commit)|(?<=journal_mode = )\w+/.exec(sql) ?? []);
  expect(turns.slice(-4)).toEqual(['delete', 'begin', 'commit', 'wal']);
}

test('an import takes four more statements for each thousand rows, and writes its pages in place', async () => {
  async function logOf(rows) {
    const { journal, log } = await notedJournal();
    const lines = Array.from({ length: rows }, (_, row) => `2024-01-31,Sam,gig,4,Row ${row}`);
    await importFile(journal, 'rows.csv', ['Date,Who,Tags,Rating,Notes', ...lines].join('\n'));
    return log.filter((sql) => !/wal_checkpoint/.test(sql));
  }
  const [fewer, more] = [await logOf(1000), await logOf(2000)];
  expect(more.length - fewer.length).toBe(4);
  expectWrittenInPlace(more);
});

test('a restore writes many rows a statement and in place, and recounts before photos crowd the cache', async () => {
  const { log } = await notedRestore(await backupOf(await journalOf(1001, 8)));
  expect([count(log, /^insert into activities /), count(log, /^insert into photos /)]).toEqual([2, 2]);
  expect(log.findIndex((sql) => /^insert into photos /.test(sql))).toBeGreaterThan(
    log.findLastIndex((sql) => /^insert into daySums /.test(sql)),
  );
  expectWrittenInPlace(log);
});

test('pictures are decrypted once from a file as it was made, and checked beforehand in any other', async () => {
  const original = await journalOf(20, 8);
  const bytes = await backupOf(original);
  const [checking, copying] = [/substr\(image/, /thumbnail, image/];
  const { reads } = await notedRestore(bytes);
  expect([count(reads, checking), count(reads, copying)]).toEqual([0, 2]);

  const rewritten = await notedRestore(await edited(bytes, 'vacuum'));
  expect(count(rewritten.reads, checking)).toBeGreaterThan(0);
  expect(await dumpOf(rewritten.journal)).toEqual(await dumpOf(original));
});

import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { explain } from '@/wording/problems';
import { openJournal } from '@/journal/journal';
import { nodeStandalone } from '@/platform/database/nodeStandalone';
import { nodeStorage } from '@/platform/database/nodeStorage';
import { backUp } from '@/transfer/backup/backUp';
import { generateJournal } from '../bench/generateJournal';
import { killAtRandom } from '../bench/kills/killAtRandom';
import { backupOf, quietly, restoreInto } from './support/backups';
import { PASSPHRASE } from './support/defaults';
import { dumpOf } from './support/dump';
import { addActivity, emptyJournal, KEY, NOW, scratchFolder } from './support/journal';
import { withRawKey } from './support/rawKey';
import { importSample } from './support/sampleJournal';

const OUT_OF_SPACE = 'The device is out of space. Free some, then try again.';

async function someJournal(seed, storage?) {
  const journal = await emptyJournal(storage);
  await generateJournal(journal, {
    seed,
    activities: 60,
    people: 5,
    photos: 3,
    photoBytes: 40_000,
    now: NOW,
  });
  return journal;
}

test('a process killed as it writes leaves every acknowledged write, and no half of another', async () => {
  const tally = await killAtRandom(6, 1);
  expect(Object.values(tally).reduce((sum, { absent, whole }) => sum + absent + whole, 0)).toBe(6);
});

// At its limit of pages SQLite fails a write just as it does on a full disk.
describe('on a full disk', () => {
  test.each([
    ['a save', (journal) => addActivity(journal, { people: ['New'], notes: 'word '.repeat(19_000) })],
    ['an import', (journal) => importSample(journal)],
    ['a restore', async (journal) => restoreInto(journal, await backupOf(await someJournal(2)))],
  ])('%s says so, loses nothing, and works once there is room', async (_, write) => {
    const storage = nodeStorage(scratchFolder());
    const journal = await someJournal(1, storage);
    const before = await dumpOf(journal);
    const [{ page_count: pages }] = await journal.all('pragma page_count');
    for (const room of [0, 20]) {
      await journal.all(`pragma max_page_count = ${pages + room}`);
      expect(await write(journal).catch(explain)).toBe(OUT_OF_SPACE);
      expect(await dumpOf(journal)).toEqual(before);
    }
    await journal.all('pragma max_page_count = 1000000');
    await write(journal);
    const after = await dumpOf(journal);
    expect(after.activities.length).toBeGreaterThan(before.activities.length);
    await journal.close();

    const again = await openJournal(storage, 'journal', KEY);
    expect(await dumpOf(again)).toEqual(after);
    await again.close();
  });

  test('a backup says so, and leaves no part of a file', async () => {
    const root = scratchFolder();
    const cramped = async (name) => {
      const file = await withRawKey(nodeStandalone(root))(name);
      const open = async (key) => {
        const driver = await file.open(key);
        await driver.all('pragma max_page_count = 30');
        return driver;
      };
      return { ...file, open };
    };
    expect(await backUp(await someJournal(1), cramped, PASSPHRASE, NOW, quietly).catch(explain)).toBe(
      OUT_OF_SPACE,
    );
    expect(readdirSync(join(root, 'cache'))).toEqual([]);
  });
});

import { copyFileSync, mkdirSync } from 'node:fs';
import { join } from 'node:path';
import { nodeStorage } from '@/platform/database/nodeStorage';
import { emptyJournal, KEY, NOW, scratchFolder } from '@test/support/journal';
import { openJournal } from '../journal';
import { firstTestId } from './firstTest';
import { findTest, listTests } from './tests';
import { deleteTest, saveTest, setTold } from './write';

const TEST = {
  id: 'a',
  day: '2026-11-10',
  results: [{ infection: 'HIV', result: 'waiting' }],
  note: 'Blood',
};

test('ticks stay through an edit, a deletion and its undo', async () => {
  const journal = await emptyJournal();
  await saveTest(journal, TEST, NOW);
  await Promise.all(['ana', 'ben', 'ana', 'cat'].map((id) => setTold(journal, 'a', id, true, NOW)));
  await setTold(journal, 'a', 'ben', false, NOW);
  await saveTest(journal, { ...TEST, note: 'Urine' }, NOW);
  const stored = { ...TEST, note: 'Urine', told: ['ana', 'cat'] };
  expect(await listTests(journal)).toEqual([stored]);

  const undo = await deleteTest(journal, 'a');
  expect(await findTest(journal, 'a')).toBeNull();
  await expect(setTold(journal, 'a', 'ben', true, NOW)).rejects.toRefuse(/no longer in the journal/);
  await undo();
  expect(await findTest(journal, 'a')).toEqual(stored);
});

test('a test that is saved unchanged keeps its time of change, by which Restore merges', async () => {
  const journal = await emptyJournal();
  await saveTest(journal, TEST, NOW);
  await saveTest(journal, TEST, NOW + 1);
  expect(await journal.select('tests')).toMatchObject([{ updatedAt: NOW }]);
  await setTold(journal, 'a', 'ana', true, NOW + 2);
  expect(await journal.select('tests')).toMatchObject([{ updatedAt: NOW + 2 }]);
});

describe.each([1, 2])('a journal of version %i', (version) => {
  async function openedWith(lastTestDay) {
    const root = scratchFolder();
    mkdirSync(join(root, 'journal'));
    copyFileSync(`test/fixtures/journal-${version}.db`, join(root, 'journal', 'data.db'));
    const driver = await nodeStorage(root).open('journal', KEY);
    await driver.exec(
      `insert into preferences values ('lastTestDay', '${JSON.stringify(lastTestDay)}', ${NOW})`,
    );
    await driver.close();
    const journal = await openJournal(nodeStorage(root), 'journal', KEY);
    const tests = await listTests(journal);
    await journal.close();
    return tests;
  }

  test('opens with its last-test day as a test, whose id does not spell the day', async () => {
    const id = firstTestId('2026-08-01');
    expect(await openedWith('2026-08-01')).toEqual([
      { id, day: '2026-08-01', results: [], told: [], note: '' },
    ]);
    expect(id).toMatch(/^[0-9a-f]{8}$/);
    expect(id).not.toContain('2026');
  });

  test('opens with no test if that day was cleared', async () => {
    expect(await openedWith(null)).toEqual([]);
  });
});

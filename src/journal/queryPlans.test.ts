import { emptyJournal, NOW } from '@test/support/journal';
import { generateJournal } from '../../bench/generateJournal';
import { readsOf } from '../../bench/reads';
import { statementsOf } from '../../bench/statementsOf';

// Nothing runs ANALYZE, so SQLite plans a small journal's queries as it would a large one's.
async function journalOf(activities, people) {
  const journal = await emptyJournal();
  await generateJournal(journal, { seed: 1, activities, people, photos: 2, photoBytes: 5000, now: NOW });
  return journal;
}

/** The stored tables that a read goes through from one end, whether in the table itself or in an index. */
async function scansOf(journal, read) {
  const scans = new Set();
  for (const [sql, args] of await statementsOf(journal, read)) {
    for (const { detail } of await journal.all(`explain query plan ${sql}`, args)) {
      const [, name] = /^SCAN (\S+)/.exec(detail) ?? /^SEARCH (\S+) USING AUTOMATIC/.exec(detail) ?? [];
      if (name && !/^(\(subquery|json_each$|planned$)/.test(name)) scans.add(name);
    }
  }
  return [...scans];
}

const WHOLE_TABLES = {
  // Everyone is listed, so that the order can change without a read.
  People: ['c'],
  'Trends: ranking': ['s'],
};

test('no list, calendar or chart scans a table, but those that show a row for every person', async () => {
  const journal = await journalOf(100, 10);
  const reads = Object.entries(await readsOf(journal, NOW)).filter(([name]) =>
    /^(List|Calendar|An activity|People|A profile|Trends: (\d|All|ranking|a year))/.test(name),
  );
  expect(reads.length).toBeGreaterThan(20);
  for (const [name, read] of reads)
    expect([name, await scansOf(journal, read)]).toEqual([name, WHOLE_TABLES[name] ?? []]);
});

test('a page comes from an index in order, and is never sorted out of all that match', async () => {
  const journal = await journalOf(100, 10);
  const pages = Object.entries(await readsOf(journal, NOW)).filter(([name]) =>
    /^(List: (?!await)|Search)/.test(name),
  );
  for (const [name, read] of pages) {
    const [sql, args] = (await statementsOf(journal, read)).at(-1);
    const plan = await journal.all(`explain query plan ${sql}`, args);
    const picking = plan.find(({ detail }) => detail.startsWith('LIST SUBQUERY'));
    const steps = plan.filter(({ parent }) => parent === picking.id).map(({ detail }) => detail);
    expect([name, steps[0]]).toEqual([name, expect.stringMatching(/localStart<|activities_by_text/)]);
    expect(steps).not.toContain('USE TEMP B-TREE FOR ORDER BY');
  }
});

test('each read takes the same few queries, however many rows it gives', async () => {
  async function countsIn(journal) {
    const counts = {};
    for (const [name, read] of Object.entries(await readsOf(journal, NOW)))
      counts[name] = (await statementsOf(journal, read)).length;
    return counts;
  }
  const few = await countsIn(await journalOf(12, 2));
  expect(await countsIn(await journalOf(900, 60))).toEqual(few);
  expect(Math.max(...Object.values<number>(few))).toBeLessThanOrEqual(5);
});

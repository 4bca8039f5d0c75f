import { emptyJournal, NOW } from '@test/support/journal';
import { generateJournal } from '../../../bench/generateJournal';
import { readsOf } from '../../../bench/reads';
import { statementsOf } from '../../../bench/statementsOf';

// Nothing runs ANALYZE, so SQLite plans a small journal's queries as it would a large one's.
async function journalOf(activities, people) {
  const journal = await emptyJournal();
  await generateJournal(journal, { seed: 1, activities, people, photos: 2, photoBytes: 5000, now: NOW });
  return journal;
}

const planOf = (journal, [sql, args]) => journal.all(`explain query plan ${sql}`, args);

/** The stored tables that a read goes through from one end, whether in the table itself or in an index. */
async function scansOf(journal, read) {
  const scans = new Set();
  for (const statement of await statementsOf(journal, read)) {
    const steps = (await planOf(journal, statement)).map(({ detail }) => detail);
    // Everyone in order of name is a walk from the top of that index, which the limit ends.
    const endsEarly =
      /limit \?$/.test(statement[0]) && !steps.some((step) => /B-TREE FOR.* ORDER BY/.test(step));
    for (const step of steps) {
      if (endsEarly && step === 'SCAN c USING INDEX contacts_by_folded_name') continue;
      const [, name] = /^SCAN (\S+)/.exec(step) ?? /^SEARCH (\S+) USING AUTOMATIC/.exec(step) ?? [];
      if (name && !/^(\(subquery|CONSTANT$|json_each$|planned$|sums$|several$|way$|person$)/.test(name))
        scans.add(name);
    }
  }
  return [...scans];
}

function wholeTablesOf(name) {
  // A score cannot be ranked without all the others, and a sum by person looks up each contact's days.
  if (name === 'Trends: ranking') return ['s'];
  return /^Trends: (your year|where you met|spending|time together)/.test(name) ? ['c'] : [];
}

const readsNamed = async (journal, names) =>
  Object.entries(await readsOf(journal, NOW)).filter(([name]) => names.test(name));

test('no list, calendar or chart scans a table, but for figures of each person', async () => {
  const journal = await journalOf(100, 10);
  const reads = await readsNamed(journal, /^(List|Calendar|An activity|People|A profile|Trends)/);
  expect(reads.length).toBeGreaterThan(20);
  for (const [name, read] of reads)
    expect([name, await scansOf(journal, read)]).toEqual([name, wholeTablesOf(name)]);
});

test('Health scans the tests, which it lists, and nothing else', async () => {
  const journal = await journalOf(100, 10);
  expect(await scansOf(journal, (await readsOf(journal, NOW))['Health: 3 months'])).toEqual(['t']);
});

test('a page comes from an index in order, and is never sorted out of all that match', async () => {
  const journal = await journalOf(100, 10);
  for (const [name, read] of await readsNamed(journal, /^(List: (first|of|the order)|Search:)/)) {
    const picks = (await statementsOf(journal, read)).filter(([sql]) => /a\.rowid \w+ limit \?$/.test(sql));
    expect(picks.length).toBeGreaterThan(0);
    for (const pick of picks) {
      const steps = (await planOf(journal, pick)).filter(({ parent }) => !parent).map(({ detail }) => detail);
      expect([name, steps[0]]).toEqual([name, expect.stringMatching(/localStart[<>]|activities_by_text/)]);
      expect(steps).not.toContain('USE TEMP B-TREE FOR ORDER BY');
    }
  }
});

test.each([
  ['People: by last seen', 'contacts_by_last_day'],
  ['People: by rating', 'contacts_by_rating'],
  ['List: of just me', 'solo_by_local_start'],
  ['People: who is next', 'contacts_by_answer'],
])('%s takes its first few from %s', async (name, index) => {
  const journal = await journalOf(100, 10);
  const [first] = await statementsOf(journal, (await readsOf(journal, NOW))[name]);
  const plan = await planOf(journal, first);
  const { parent } = plan.find(({ detail }) => detail.includes(index));
  const steps = plan.filter((step) => step.parent === parent).map(({ detail }) => detail);
  expect(steps).not.toContain('USE TEMP B-TREE FOR ORDER BY');
});

test('each read takes the same few queries, however many rows it gives', async () => {
  async function countsIn(journal) {
    const counts = {};
    for (const [name, read] of Object.entries(await readsOf(journal, NOW)))
      counts[name] = (await statementsOf(journal, read)).length;
    return counts;
  }
  const few = await countsIn(await journalOf(12, 2));
  // A full page of People spares the query for those who were never seen or rated.
  const spared = { 'People: by last seen': 1, 'People: by rating': 1 };
  expect(await countsIn(await journalOf(900, 60))).toEqual({ ...few, ...spared });
  expect(Math.max(...Object.values<number>(few))).toBeLessThanOrEqual(5);
});

import fc from 'fast-check';
import { changesNothing } from '@/journal/merge/summary';
import { backupOf, restoreInto } from './support/backups';
import { dumpOf } from './support/dump';
import { emptyJournal, NOW } from './support/journal';
import { importFile } from './support/sampleJournal';
import { EDITS, EXPORTS, newHistory } from './twoJournals/edits';
import { expectNothingDoubled, expectNothingLost, personsIn, shownIn } from './twoJournals/expectations';

// Random edits, merges and deletions on two devices, which pass each other backups and exports, fresh and stale.
// For a longer search: SEED=1 RUNS=200 npx jest twoJournals

const EXPORTED = ['activities', 'contacts', 'tests'];

async function restoreChecked(journal, { bytes, dump }, history) {
  const before = await dumpOf(journal);
  await restoreInto(journal, bytes);
  const after = await dumpOf(journal);
  expectNothingLost([before, dump], after, history);
  expectNothingDoubled(after, history);
  expect(changesNothing(await restoreInto(journal, bytes))).toBe(true);
  expect(await dumpOf(journal)).toEqual(after);
}

async function importChecked(journal, { files, dump }, order, history) {
  const before = await dumpOf(journal);
  for (const index of order) {
    const { name, bytes } = files[index];
    if (dump[EXPORTED[index]].length > 0) await importFile(journal, name, bytes, history.tick());
  }
  const after = await dumpOf(journal);
  // Two who were merged and then deleted come back from an older export as it has them, until the next restore.
  const personOf = personsIn([before]);
  const isOneContact = ({ id }) =>
    before.contacts.filter((row) => personOf(row.id) === personOf(id)).length === 1;
  expectNothingDoubled({ ...after, absorbed: after.absorbed.filter(isOneContact) }, history);
  for (const table of ['activities', 'notes', 'tests']) {
    const ids = [...before[table], ...(order.length === EXPORTS.length ? dump[table] : [])].map(
      ({ id }) => id,
    );
    expect(after[table].map(({ id }) => id)).toEqual(expect.arrayContaining(ids));
  }
}

const copyOf = async (journal) => ({
  bytes: await backupOf(journal),
  files: await Promise.all(EXPORTS.map((write) => write(journal, NOW))),
  dump: await dumpOf(journal),
});

const anyStep = fc.record({
  side: fc.nat(1),
  action: fc.constantFrom(
    ...Object.keys(EDITS),
    ...Object.keys(EDITS),
    'copy',
    'restore',
    'restore',
    'import',
    'import',
  ),
  picks: fc.array(fc.nat(59), { minLength: 4, maxLength: 4 }),
  order: fc.shuffledSubarray([...EXPORTS.keys()], { minLength: 1 }),
});

test(
  'two journals that trade backups and exports lose nothing, double nothing, and end up alike',
  () =>
    fc.assert(
      fc.asyncProperty(fc.array(anyStep, { minLength: 25, maxLength: 40 }), async (steps) => {
        const journals = [await emptyJournal(), await emptyJournal()];
        const history = newHistory();
        for (const action of [
          'addPerson',
          'addPerson',
          'addPerson',
          'addActivity',
          'addActivity',
          'addNote',
          'addTest',
        ])
          await EDITS[action](journals[0], history, steps[history.tick() % steps.length].picks);
        const copies = [await copyOf(journals[0])];

        for (const { side, action, picks, order } of steps) {
          const journal = journals[side];
          const source = async () =>
            picks[0] % 2 ? copyOf(journals[1 - side]) : copies[picks[1] % copies.length];
          if (action === 'copy') copies.push(await copyOf(journal));
          else if (action === 'restore') await restoreChecked(journal, await source(), history);
          else if (action === 'import') await importChecked(journal, await source(), order, history);
          else await EDITS[action](journal, history, picks);
        }

        for (const side of [0, 1, 0])
          await restoreChecked(journals[side], await copyOf(journals[1 - side]), history);
        expect(shownIn(await dumpOf(journals[0]))).toEqual(shownIn(await dumpOf(journals[1])));
      }),
      { seed: Number(process.env.SEED ?? 12), numRuns: Number(process.env.RUNS ?? 14), endOnFailure: true },
    ),
  600000,
);

test('a backup and the three exports, in any order, give the journal that they were made from', async () => {
  const [original, history] = [await emptyJournal(), newHistory()];
  const picks = fc.sample(fc.array(fc.nat(59), { minLength: 4, maxLength: 4 }), { seed: 3, numRuns: 99 });
  const some = (action, count) => Array(count).fill(action);
  const story = [
    ...some('addPerson', 8),
    ...some('addActivity', 9),
    ...some('rate', 4),
    ...some('addNote', 4),
  ];
  for (const action of [
    ...story,
    'addTest',
    'tell',
    'mergePeople',
    'mergeTags',
    'deletePerson',
    'editPerson',
  ])
    await EDITS[action](original, history, picks.pop());
  const { bytes, files, dump } = await copyOf(original);
  const colours = ({ tags }) => tags.map(({ name, color }) => name + color).sort();

  const orders = [0, 1, 2, 3].reduce(
    (shorter, next) =>
      shorter.flatMap((order) => [...order, next].map((_, at) => order.toSpliced(at, 0, next))),
    [[]],
  );
  for (const order of orders) {
    const journal = await emptyJournal();
    for (const index of order)
      await (files[index]
        ? importFile(journal, files[index].name, files[index].bytes, history.tick())
        : restoreInto(journal, bytes));
    const after = await dumpOf(journal);
    expect([order, shownIn(after), colours(after)]).toEqual([order, shownIn(dump), colours(dump)]);
    for (const table of ['contacts', 'activities', 'notes', 'tests'])
      expect(after[table]).toEqual(dump[table]);
  }
});

import fc from 'fast-check';
import { BLANK_CONTACT } from '@/domain/records';
import { shiftDay } from '@/domain/time';
import { mergePeople } from '@test/support/contacts';
import { activitiesOf, addActivity, emptyJournal, NOW } from '@test/support/journal';
import { readTimeline } from '../activities/timeline';
import { deleteActivity } from '../activities/write';
import { deleteContact, saveContact } from '../contacts/write';
import { readHealth, readSexHistory, readWhoToTell } from './history';
import { saveTest } from './write';

const sex = (journal, day, people, rest = {}) => addActivity(journal, { kind: 'sex', day, people, ...rest });
const addTest = (journal, day) => saveTest(journal, { id: day, day, results: [], note: '' }, NOW);
const namesIn = ({ history }) => history.partners.map(({ contact }) => contact?.name);

test('a test today empties no look-back, and who to tell runs from before a test until now', async () => {
  const journal = await emptyJournal();
  await sex(journal, '2026-04-30', ['Old']);
  await sex(journal, '2026-07-31', ['Ana']);
  await sex(journal, '2026-08-01', ['Ben']);
  await sex(journal, '2026-11-17', ['Cat']);
  await addTest(journal, '2026-08-01');
  await addTest(journal, '2026-11-18');

  expect(namesIn(await readHealth(journal, 3, NOW))).toEqual(['Cat']);
  expect(namesIn(await readHealth(journal, 'lastTest', NOW))).toEqual(['Cat', 'Ben']);
  expect(namesIn(await readWhoToTell(journal, '2026-08-01', 3, NOW))).toEqual(['Cat', 'Ben', 'Ana']);
  expect(namesIn(await readWhoToTell(journal, '2026-11-18', 'lastTest', NOW))).toEqual(['Cat', 'Ben']);
  expect(await readWhoToTell(journal, 'gone', 3, NOW)).toBeNull();
});

test('two partners of one name come with what tells them apart', async () => {
  const journal = await emptyJournal();
  for (const [id, howMet] of Object.entries({ one: 'Hinge', two: 'At work' }))
    await saveContact(journal, { ...BLANK_CONTACT, id, name: 'Alex', howMet, photoIds: [] }, NOW);
  await sex(journal, '2026-11-01', ['one']);
  await sex(journal, '2026-11-02', ['two']);
  const { partners } = await readSexHistory(journal, '2026-08-01', NOW);
  expect(partners.map(({ contact }) => contact.distinction.value)).toEqual(['At work', 'Hinge']);
});

test.each([
  ['nobody', [{}], 1, 1],
  ['nobody, twice', [{}, {}], 1, 2],
  ['Ana, and nobody', [{ people: ['Ana'] }, {}], 1, 2],
  ['Ana with someone else', [{ people: ['Ana'], someoneElse: true }], 2, 2],
  ['Ana, and someone else twice', [{ people: ['Ana'] }, { someoneElse: true }, { someoneElse: true }], 2, 3],
  ['one deleted, twice', [{ deletedPeople: ['x'] }, { people: ['Ana'], deletedPeople: ['x'] }], 2, 2],
  ['one deleted who is back', [{ people: ['Ana'], deletedPeople: ['ana'] }], 1, 1],
  ['just me', [{ solo: true }], 0, 0],
])('sex with %s counts as the partners that it can have been', async (_, entries, least, most) => {
  const journal = await emptyJournal();
  for (const entry of entries) await sex(journal, '2026-11-01', [], entry);
  expect((await readSexHistory(journal, '2026-08-01', NOW)).everyone).toMatchObject({ least, most });
});

// Few, so that one person often has entries on both sides of the first day, and is then deleted or merged.
const NAMES = ['ana', 'ben', 'cat'];
const FROM = '2026-09-01';

// Each answer, and what it says about a barrier.
const ANSWERS = [
  ['yes', ['condom', 'pill'], 'barrier'],
  ['yes', ['pill'], 'noBarrier'],
  ['no', [], 'noBarrier'],
  ['no', ['PrEP'], 'noBarrier'],
  ['yes', [], 'unspecified'],
  ['yes', ['own'], 'unspecified'],
  ['unknown', [], 'unknown'],
  [null, [], 'unknown'],
];

const seldom = fc.nat(9).map((roll) => roll === 5);
const person = fc.nat(NAMES.length - 1);
const anyEntry = fc.record({
  do: fc.constant('add'),
  day: fc.constantFrom(-200, -1, 0, 1, 30, 77, 90).map((days) => shiftDay(FROM, days)),
  kind: fc.constantFrom('sex', 'both', 'sex', 'date'),
  who: fc.uniqueArray(person, { maxLength: 2 }),
  answer: fc.constantFrom(...ANSWERS),
  solo: seldom,
  someoneElse: seldom,
  cancelled: seldom,
});
const anyChange = fc.record({
  do: fc.constantFrom('delete', 'merge', 'deleteEntry'),
  who: fc.tuple(person, person),
  undone: seldom,
});

/** Plays the steps on a journal, and on a plain list of who was at what. */
async function play(journal, steps) {
  const ids = [...NAMES];
  const contacts = new Set();
  let entries = [];
  for (const [at, step] of steps.entries()) {
    const [one, other] = step.who.map((index) => ids[index]);
    if (step.do === 'add') {
      const { day, kind, solo, cancelled, answer } = step;
      const [protection, methods, cover] = answer;
      const people = solo ? [] : step.who.map((index) => ids[index]);
      const entry = { day, kind, solo, cancelled, people, protection, methods };
      entry.someoneElse = step.someoneElse && !solo;
      entries.push({ ...entry, cover, id: await addActivity(journal, entry) });
      for (const id of people) contacts.add(id);
    } else if (step.do === 'deleteEntry') {
      const entry = entries[step.who[0]];
      const undo = entry && (await deleteActivity(journal, entry.id));
      if (step.undone) await undo?.();
      else entries = entries.filter((kept) => kept !== entry);
    } else if (contacts.has(one) && (step.do === 'delete' || (contacts.has(other) && one !== other))) {
      const isMerge = step.do === 'merge';
      const undo = await (isMerge ? mergePeople(journal, other, one, NOW) : deleteContact(journal, one, NOW));
      if (step.undone) {
        await undo();
        continue;
      }
      contacts.delete(one);
      ids[step.who[0]] = `${one}${at}`;
      for (const entry of isMerge ? entries : [])
        entry.people = [...new Set(entry.people.map((id) => (id === one ? other : id)))];
    }
  }
  return { entries, contacts };
}

const idsOf = (entries) => entries.map(({ id }) => id).sort();
const timesOf = (entries) => ({
  ids: idsOf(entries),
  lastDay:
    entries
      .map(({ day }) => day)
      .sort()
      .at(-1) ?? null,
});

function recount({ entries, contacts }) {
  const happened = entries.filter(
    (e) => e.kind !== 'date' && !e.solo && !e.cancelled && e.day <= '2026-11-17',
  );
  const within = happened.filter(({ day }) => day >= FROM);
  const isNew = (id) => !happened.some(({ day, people }) => day < FROM && people.includes(id));
  const people = [...new Set(within.flatMap((entry) => entry.people))];
  const isUnnamed = (entry) => entry.someoneElse || entry.people.length === 0;
  const unnamed = within.filter(isUnnamed);
  const named = (keys, matches) =>
    Object.fromEntries(keys.map((key) => [key, timesOf(within.filter((entry) => matches(entry, key)))]));
  const methods = within.flatMap((entry) => entry.methods).filter((method) => method !== 'condom');
  const newCount = people.filter(isNew).length;
  return {
    all: timesOf(within),
    byCover: named(
      ['barrier', 'noBarrier', 'unspecified', 'unknown'],
      (entry, cover) => entry.cover === cover,
    ),
    otherMethods: named(methods, (entry, method) => entry.methods.includes(method)),
    partners: Object.fromEntries(
      people.map((id) => {
        const theirs = within.filter((entry) => entry.people.includes(id));
        const withoutBarrier = theirs.filter(({ cover }) => cover === 'noBarrier').length;
        return [id, { hasName: contacts.has(id), isNew: isNew(id), times: timesOf(theirs), withoutBarrier }];
      }),
    ),
    unnamed: idsOf(unnamed),
    everyone: {
      least: people.length + Number(within.some((e) => e.someoneElse)) || Number(within.length > 0),
      most: people.length + unnamed.length,
      ids: idsOf(within),
    },
    newcomers: {
      least: newCount,
      most: newCount + unnamed.length,
      ids: idsOf(within.filter((entry) => isUnnamed(entry) || entry.people.some(isNew))),
    },
  };
}

const inIdOrder = (value) => JSON.parse(JSON.stringify(value), (key, v) => (key === 'ids' ? v.sort() : v));

test('every count equals a plain recount, through deletions, merges, solo and unnamed entries', () =>
  fc.assert(
    fc.asyncProperty(
      fc.array(fc.oneof(anyEntry, anyEntry, anyEntry, anyChange), {
        minLength: 12,
        maxLength: 36,
        size: 'max',
      }),
      async (steps) => {
        const journal = await emptyJournal();
        const expected = recount(await play(journal, steps));
        const history = await readSexHistory(journal, FROM, NOW);
        expect(
          inIdOrder({
            ...history,
            otherMethods: Object.fromEntries(
              history.otherMethods.map(({ method, times }) => [method, times]),
            ),
            partners: Object.fromEntries(
              history.partners.map(({ id, contact, ...rest }) => [
                id,
                { hasName: contact !== null, ...rest },
              ]),
            ),
            unnamed: idsOf(history.unnamed),
          }),
        ).toEqual(expected);

        const opened = await readTimeline(journal, { ids: history.newcomers.ids, happenedBy: NOW }, 100, NOW);
        expect(idsOf(await activitiesOf(journal, opened))).toEqual(expected.newcomers.ids);
      },
    ),
    { seed: 17, numRuns: 25 },
  ));

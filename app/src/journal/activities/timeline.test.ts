import fc from 'fast-check';
import { activitiesOf, addActivity, emptyJournal, NOW } from '@test/support/journal';
import { countAwaitingRating } from './awaitingRating';
import { saveTest } from '../health/write';
import { readMonth } from './month';
import { readSuggestions } from './suggestions';
import { readTimeline } from './timeline';
import { skipRating } from './write';

afterEach(() => setTimeZone('UTC'));

async function everyPage(journal, filter = {}) {
  const entries = await readTimeline(journal, filter, 1000, NOW);
  for (const count of [1, 40, 80])
    expect(await readTimeline(journal, filter, count, NOW)).toEqual(entries.slice(0, count));
  const activities = await activitiesOf(journal, entries);
  expect(entries.map(({ month }) => month)).toEqual(
    activities.map(({ day, startAt }) => (startAt > NOW ? null : day.slice(0, 7))),
  );
  return activities;
}

test('pages list each activity once: upcoming soonest first, then past newest first', async () => {
  const journal = await emptyJournal();
  const start = fc.record({
    day: fc.integer({ min: 15, max: 21 }).map((day) => `2026-11-${day}`),
    time: fc.constantFrom('08:00', '12:00', '12:01', '23:59', null),
    people: fc.constantFrom(['Ana'], ['Ana', 'Ben'], []),
  });
  const added = [];
  for (const entry of fc.sample(start, { seed: 1, numRuns: 130 })) {
    added.push({
      ...entry,
      id: await addActivity(journal, entry),
      at: `${entry.day}T${entry.time ?? '12:00'}`,
    });
  }
  added.sort((a, b) => a.at.localeCompare(b.at));
  const isAhead = ({ at }) => at > '2026-11-18T12:00';
  const expected = [...added.filter(isAhead), ...added.filter((entry) => !isAhead(entry)).reverse()];
  const ids = (list) => list.map(({ id }) => id);

  expect(ids(await everyPage(journal))).toEqual(ids(expected));
  expect(ids(await everyPage(journal, { contactId: 'ana', from: '2026-11-16', to: '2026-11-20' }))).toEqual(
    ids(
      expected.filter(
        ({ people, day }) => people.includes('Ana') && day >= '2026-11-16' && day <= '2026-11-20',
      ),
    ),
  );
});

test('an activity stays on the day that it was entered, wherever it is read', async () => {
  const journal = await emptyJournal();
  setTimeZone('Pacific/Auckland');
  await addActivity(journal, { day: '2026-03-01', time: '08:00' });
  setTimeZone('Europe/Berlin');
  await addActivity(journal, { day: '2026-06-01', time: '01:30' });
  setTimeZone('Europe/London');
  const daysIn = async (month) => Object.keys(await readMonth(journal, month, {}, NOW));
  expect(await Promise.all(['2026-02', '2026-03', '2026-05', '2026-06'].map(daysIn))).toEqual([
    [],
    ['2026-03-01'],
    [],
    ['2026-06-01'],
  ]);
});

test('a cancelled activity is listed, and counts nowhere', async () => {
  const journal = await emptyJournal();
  await addActivity(journal, { cancelled: true });
  expect(await everyPage(journal)).toHaveLength(1);
  expect(await readMonth(journal, '2026-11', {}, NOW)).toEqual({});
  expect(await countAwaitingRating(journal, NOW)).toBe(0);
  expect((await readSuggestions(journal, NOW)).repeatable.latest).toEqual([]);
});

test('a month has the birthdays of those born by then, and not ended', async () => {
  const journal = await emptyJournal();
  await addActivity(journal, { people: ['Ana', 'Ben', 'Jo'] });
  await journal.write(async (writer) => {
    await writer.update('contacts', 'ana', { birthday: '1994-07-01' });
    await writer.update('contacts', 'ben', { birthday: '--07-20' });
    await writer.update('contacts', 'jo', { birthday: '--07-21', status: 'ended' });
  });
  const daysIn = async (month) =>
    Object.entries(await readMonth(journal, month, {}, NOW))
      .flatMap(([day, { birthdays }]) => birthdays.map(() => day))
      .sort();
  expect(await daysIn('2026-07')).toEqual(['2026-07-01', '2026-07-20']);
  expect(await daysIn('1990-07')).toEqual(['1990-07-20']);
});

test('the editor is offered recent people, places and tags, and nobody who is ended', async () => {
  const journal = await emptyJournal();
  await addActivity(journal, { day: '2026-11-12', people: ['Ben'], place: 'Park', tags: ['walk'] });
  await addActivity(journal, { day: '2026-11-11', people: ['Ana'], place: 'Bell', tags: ['gig'] });
  await addActivity(journal, { day: '2026-11-13', people: ['Jo'] });
  await journal.write((writer) => writer.update('contacts', 'jo', { status: 'ended' }));
  expect(await readSuggestions(journal, NOW)).toMatchObject({
    people: [{ name: 'Ben' }, { name: 'Ana' }],
    places: ['Park', 'Bell'],
    tags: [{ name: 'walk' }, { name: 'gig' }],
    repeatable: { latest: [] },
  });
});

test('a day says who, each once, and has its tests unless a filter is on', async () => {
  const journal = await emptyJournal();
  await addActivity(journal, { time: '20:00', people: ['Ana', 'Sam'], kind: 'sex' });
  await addActivity(journal, { time: '09:00', people: ['Sam'] });
  await addActivity(journal, { time: '08:00', people: ['Jo'], cancelled: true });
  await saveTest(journal, { id: 'swab', day: '2026-11-10', results: [], note: '' }, NOW);
  expect((await readMonth(journal, '2026-11', {}, NOW))['2026-11-10']).toMatchObject({
    marks: [{ kind: 'date' }, { kind: 'sex' }],
    people: [{ name: 'Sam' }, { name: 'Ana' }],
    testIds: ['swab'],
  });
  expect((await readMonth(journal, '2026-11', { contactId: 'ana' }, NOW))['2026-11-10'].testIds).toEqual([]);
});

test('a skipped activity awaits no rating, until that is undone', async () => {
  const journal = await emptyJournal();
  const undo = await skipRating(journal, await addActivity(journal), NOW + 1);
  expect(await countAwaitingRating(journal, NOW)).toBe(0);
  await undo();
  expect(await countAwaitingRating(journal, NOW)).toBe(1);
  expect(await journal.select('activities')).toMatchObject([{ updatedAt: NOW }]);
});

import { addActivity, emptyJournal, NOW } from '@test/support/journal';
import { meanOverall, meanSatisfaction } from '@/domain/trends/totals';
import { readTrends } from './charts';
import { readMatches } from './ranking';
import { readTraits } from './traits';

const FIVES = { overall: 5, chemistry: 5, satisfaction: 5 };
const trendsOver = (journal, timeframe, filter) =>
  readTrends(journal, { timeframe, weekStartsOn: 1, filter }, NOW);

afterEach(() => setTimeZone('UTC'));

test('planned and cancelled activities count nowhere', async () => {
  const journal = await emptyJournal();
  const activity = { kind: 'both', place: 'Park', tags: ['walk'], protection: 'no', rating: FIVES };
  for (const time of ['19:00', '20:00', '21:00']) {
    await addActivity(journal, { ...activity, time, day: '2020-01-01', cancelled: true });
    // Rated, as if the clock had since been put back.
    await addActivity(journal, { ...activity, time, day: '2026-11-18', now: Date.parse('2026-12-01') });
  }
  expect((await trendsOver(journal, 'All')).buckets).toMatchObject([{ from: '2026-11-01', sex: 0 }]);
  expect((await readMatches(journal, NOW)).ranking).toEqual([]);
  expect(await readTraits(journal, { timeframe: 'All', weekStartsOn: 1 }, NOW)).toMatchObject({
    dates: null,
    sex: null,
  });
});

test('both counts in both charts; an activity counts once there, and once for each person in the ranking', async () => {
  const journal = await emptyJournal();
  const people = ['Ana', 'Ben'];
  await addActivity(journal, { kind: 'both', people, tags: ['a', 'b'], rating: FIVES });
  await addActivity(journal, { kind: 'date', people, rating: { overall: 2, chemistry: 1 } });
  await addActivity(journal, { kind: 'date', people });
  await addActivity(journal, { kind: 'sex', people: ['Ben'], rating: { overall: 1, satisfaction: 2 } });
  await addActivity(journal, { kind: 'sex', people: ['Ben'], rating: { overall: 1 } });
  await addActivity(journal, { kind: 'sex', people: [] });

  const month = (await trendsOver(journal, '1Y')).buckets.at(-1);
  expect([meanOverall(month), month.sex, meanSatisfaction(month)]).toEqual([3.5, 4, 3.5]);
  expect((await readMatches(journal, NOW)).ranking).toMatchObject([
    { name: 'Ana', rated: 2, overall: 3.5, chemistry: 3, satisfaction: 5, score: expect.closeTo(3.65) },
    { name: 'Ben', rated: 4, overall: 2.25, chemistry: 3, satisfaction: 3.5, score: expect.closeTo(2.725) },
  ]);
});

test('an activity counts on the day on which it was entered, wherever the phone is now', async () => {
  const journal = await emptyJournal();
  setTimeZone('Europe/Berlin');
  await addActivity(journal, { kind: 'sex', day: '2026-06-01', time: '01:30' });
  setTimeZone('Pacific/Auckland');
  await addActivity(journal, { kind: 'sex', day: '2026-03-01', time: '08:00' });
  setTimeZone('Europe/London');
  const { buckets } = await trendsOver(journal, '1Y');
  expect(buckets.filter(({ sex }) => sex).map(({ from }) => from)).toEqual(['2026-03-01', '2026-06-01']);
});

test('a filter narrows the sums, and All starts at its own first activity', async () => {
  const journal = await emptyJournal();
  await addActivity(journal, { day: '2020-01-01', people: ['Ana'], tags: ['walk'], rating: { overall: 1 } });
  await addActivity(journal, { day: '2026-09-01', people: ['Ben'], rating: { overall: 3 } });
  await addActivity(journal, { day: '2026-11-01', people: ['Ben'], tags: ['walk'], rating: { overall: 5 } });
  const [{ id: tagId }] = await journal.select('tags');
  const means = async (filter) => (await trendsOver(journal, 'All', filter)).buckets.map(meanOverall);
  expect(await means({ contactId: 'ben' })).toEqual([3, null, 5]);
  expect(await means({ contactId: 'ben', tagId })).toEqual([5]);
  expect((await means({ tagId })).filter(Boolean)).toEqual([1, 5]);
});

test('tags stand out for sex as they do for dates', async () => {
  const journal = await emptyJournal();
  for (const [tag, satisfaction] of Array(5)
    .fill([
      ['massage', 5],
      ['tired', 2],
    ])
    .flat())
    await addActivity(journal, { kind: 'sex', tags: [tag], rating: { overall: 3, satisfaction } });
  const { dates, sex } = await readTraits(journal, { timeframe: '6M', weekStartsOn: 1 }, NOW);
  expect(dates).toBeNull();
  expect(sex.traits.filter(({ standsOut }) => standsOut)).toMatchObject([
    { trait: { name: 'massage' }, mean: 5, standsOut: 'better' },
    { trait: { name: 'tired' }, mean: 2, standsOut: 'worse' },
  ]);
});

test('the best match goes by the last answer that was given, by when it happened', async () => {
  const journal = await emptyJournal();
  const rate = (name, day, overall, seeAgain) =>
    addActivity(journal, { people: [name], day: `2026-11-0${day}`, rating: { overall, seeAgain } });
  const best = async () => (await readMatches(journal, NOW)).best.map(({ name }) => name);
  for (const day of [1, 2]) await rate('Ana', day, 4, null);
  await rate('Dev', 3, 5, 'no');
  await rate('Dev', 1, 5, 'yes');
  await rate('Dev', 4, 5, null);
  expect(await best()).toEqual(['Ana']);
  await rate('Dev', 5, 5, 'unsure');
  expect(await best()).toEqual(['Dev']);
});

import { addActivity, emptyJournal, NOW } from '@test/support/journal';
import { dayOf } from '@/domain/time';
import { TIMEFRAMES } from '@/domain/trends/timeframes';
import { meanOverall, meanSatisfaction } from '@/domain/trends/totals';
import { frameOf, trendsOf } from '@/domain/trends/trends';
import { generateJournal } from '../../../../bench/generateJournal';
import { readDayTotals, readTrends } from './days';
import { readLatestRatings, readRanking, readStandouts } from './ratings';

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
  expect(await readDayTotals(journal, {}, NOW)).toEqual([]);
  expect((await trendsOver(journal, 'All')).buckets).toMatchObject([{ from: '2026-11-01', sex: 0 }]);
  expect(await readRanking(journal, NOW)).toEqual([]);
  expect(await readStandouts(journal, NOW)).toBeNull();
  expect(await readLatestRatings(journal, 'sam', 9, NOW)).toEqual([]);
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
  expect(await readRanking(journal, NOW)).toMatchObject([
    { name: 'Ana', rated: 2, overall: 3.5, chemistry: 3, satisfaction: 5, score: expect.closeTo(3.65) },
    { name: 'Ben', rated: 4, overall: 2.25, chemistry: 3, satisfaction: 3.5, score: expect.closeTo(2.725) },
  ]);
});

test('summing whole stretches in SQL gives the charts and answers that each day’s sums give', async () => {
  const journal = await emptyJournal();
  await generateJournal(journal, { seed: 5, activities: 1200, people: 5, photos: 0, now: NOW });
  // The further back the clock, the younger the journal: down to a few days, and to none.
  for (const daysBack of [0, 17, 400, 1150, 1185, 1192, 1199, 1300]) {
    const now = NOW - daysBack * 86_400_000;
    const days = await readDayTotals(journal, {}, now);
    const calendar = { today: dayOf(now), weekStartsOn: 1 };
    for (const timeframe of TIMEFRAMES)
      expect(await readTrends(journal, { timeframe, weekStartsOn: 1 }, now)).toEqual(
        trendsOf(days, frameOf(timeframe, days[0]?.day ?? calendar.today, calendar)),
      );
  }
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

test('tags and places stand out against all rated dates, and sex alone is no date', async () => {
  const journal = await emptyJournal();
  for (const place of ['Park', 'Park', 'park']) {
    await addActivity(journal, { place, rating: { overall: 5 } });
    await addActivity(journal, { kind: 'both', tags: ['gig'], rating: { overall: 2 } });
    await addActivity(journal, { kind: 'sex', place: 'Home', tags: ['gig'], rating: { overall: 5 } });
  }
  expect(await readStandouts(journal, NOW)).toMatchObject({
    mean: 3.5,
    count: 6,
    better: [{ name: 'Park', count: 3, mean: 5 }],
    worse: [{ name: 'gig', count: 3, mean: 2 }],
  });
});

test('a person’s latest ratings come oldest first, by when they happened', async () => {
  const journal = await emptyJournal();
  for (const overall of [3, 1, 2])
    await addActivity(journal, { day: `2026-10-0${overall}`, rating: { overall } });
  expect((await readLatestRatings(journal, 'sam', 2, NOW)).map(({ overall }) => overall)).toEqual([2, 3]);
});

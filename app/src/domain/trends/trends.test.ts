import { dayWith } from '@test/support/dayTotals';
import { tenths } from './figures';
import { frameOf } from './frame';
import { trendsOf } from './trends';

const CALENDAR = { today: '2026-11-18', weekStartsOn: 1 };
const overAYear = (days, firstDay = days[0].day) => trendsOf(frameOf('1Y', { firstDay }, CALENDAR), days, []);
const MONTHS = ['2026-07-15', '2026-08-15', '2026-09-15', '2026-10-15'];

/** Ten ratings with this mean. */
const averaging = (mean) =>
  Array.from({ length: 10 }, (_, at) => Math.floor(mean) + (at < Math.round(mean * 10) % 10 ? 1 : 0));
const rated = (...means) => means.map((mean, at) => dayWith(MONTHS[at], averaging(mean)));
const counted = (...counts) => counts.map((count, at) => dayWith(MONTHS[at], [], count));

describe('the trend note', () => {
  test.each([
    [4.1, 4.4, 'steady'],
    [4.4, 4.1, 'steady'],
    [4.1, 4.5, 'up'],
    [4.4, 4.0, 'down'],
  ])('ratings of %d, then %d, are %s', (before, latest, verdict) => {
    expect(overAYear(rated(before, before, before, latest)).dates.note.verdict).toBe(verdict);
  });

  test.each([
    [10, 11, 'steady'],
    [10, 9, 'steady'],
    [10, 12, 'up'],
    [10, 8, 'down'],
    [0, 0, 'steady'],
    [0, 1, 'up'],
  ])('counts of %d, then %d, are %s', (before, latest, verdict) => {
    expect(overAYear(counted(before, before, before, latest)).sex.note.verdict).toBe(verdict);
  });

  test('skips empty buckets for ratings, takes a mean of means, and leaves out the bucket of today', () => {
    const days = [
      dayWith('2026-01-05', [2, 2, 2, 2]),
      dayWith('2026-03-05', [3]),
      dayWith('2026-04-05', [4]),
      dayWith('2026-09-05', [5]),
      dayWith('2026-11-05', [1]),
    ];
    expect(overAYear(days).dates.note).toMatchObject({
      verdict: 'up',
      latest: { period: { from: '2026-09-01' }, value: 5 },
      before: { periods: [{ from: '2026-01-01' }, { from: '2026-03-01' }, { from: '2026-04-01' }], mean: 3 },
    });
  });

  test('takes empty buckets as 0 for counts, but not those before the first activity', () => {
    const days = [dayWith('2026-08-15', [], 3)];
    expect(overAYear(days).sex.note).toBeNull();
    expect(overAYear(days, '2026-07-31').sex.note).toMatchObject({
      verdict: 'down',
      latest: { value: 0 },
      before: { mean: 1 },
    });
  });

  test('has no verdict with fewer than four buckets inside the timeframe', () => {
    expect(overAYear([dayWith('2025-10-31', [3]), ...rated(3, 4, 5)]).dates.note).toBeNull();
  });
});

test('a chart has enough data from two buckets on, however full one is', () => {
  const one = [dayWith('2026-09-01', [3, 4], 2), dayWith('2026-09-30', [5], 1)];
  const enough = (days) => [overAYear(days).dates.enough, overAYear(days).sex.enough];
  expect(enough(one)).toEqual([false, false]);
  expect(enough([...one, dayWith('2026-10-01', [1])])).toEqual([true, false]);
  expect(enough([...one, dayWith('2026-10-01', [], 1)])).toEqual([false, true]);
});

test('a rate is over the time since the journal began, not the empty time before it', () => {
  expect(overAYear([dayWith('2026-10-20', [], 1)]).sex.finding).toEqual({
    verdict: 'tooEarly',
    level: { count: 1, days: 30 },
    missing: 26,
  });
});

test('halves round up', () => {
  expect([4.35, 3.25, 1.15 * 3, 4.34].map(tenths)).toEqual([4.4, 3.3, 3.5, 4.3]);
});

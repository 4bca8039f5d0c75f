import { CHANGED, TODAY, UNCHANGED, weeksOf } from '@test/support/simulatedJournals';
import { seeded } from '../seeded';
import { daysBetween, shiftDay } from '../time';
import { frameOf, lengthOf, searchedFor } from './frame';
import { frequencyChange } from './frequencyChange';
import { historyOf } from './history';
import { ratingChange } from './ratingChange';

describe('worked examples', () => {
  /** Oldest first. */
  const weekly = (weeks) =>
    historyOf(
      { from: shiftDay(TODAY, 1 - 7 * weeks.length), to: TODAY },
      weeks.map((week, at) => ({ ago: weeks.length - 1 - at, ...week })),
    );
  const times = (count, value) => Array(count).fill(value);
  const counts = (...runs) => frequencyChange(weekly(runs.flat().map((sex) => ({ sex }))));
  const ratings = (...runs) =>
    ratingChange(
      weekly(runs.flat().map((stars) => ({ ratedDates: 1, overallSum: stars, overallSquares: stars ** 2 }))),
    );

  test('a stop is dated, and compared with the level just before it', () => {
    expect(counts(times(40, 0), times(20, 3), times(6, 0))).toEqual({
      direction: 'down',
      earlier: { from: '2026-05-21', to: '2026-10-07', count: 60, days: 140 },
      later: { from: '2026-10-08', to: TODAY, count: 0, days: 42 },
    });
  });

  test('a holiday, a slight shift and an empty journal are no change', () => {
    expect(counts(times(40, 1), [4, 9, 4], times(1, 1))).toBeNull();
    expect(counts(times(50, 10), times(50, 8))).toBeNull();
    expect(counts(times(50, 0))).toBeNull();
    expect(counts([9, 9, 9, 9, 0, 0, 0])).toBeNull();
  });

  test('ratings change from four on each side, and the latest change is the one that is told', () => {
    expect(ratings(times(4, 2), times(4, 5))).toMatchObject({
      direction: 'up',
      later: { count: 4, mean: 5 },
    });
    expect(ratings(times(4, 2), times(3, 5))).toBeNull();
    expect(ratings(times(30, 4))).toBeNull();
    expect(ratings(times(20, 1), times(20, 5), times(10, 3))).toMatchObject({
      direction: 'down',
      earlier: { count: 20, mean: 5 },
      later: { count: 10, mean: 3 },
    });
  });
});

describe.each(['3M', '6M', '1Y'])('1,000 simulated journals a row, at %s', (timeframe) => {
  const RUNS = 1000;
  // Not a seed that the method was tuned on.
  const SEED = 7919;
  const frame = frameOf(timeframe, { firstDay: '2000-01-01' }, { today: TODAY, weekStartsOn: 1 });
  const within = lengthOf(frame.recorded);

  function simulate(name, journal) {
    const dice = seeded(SEED + within);
    const found = [];
    for (let run = 0; run < RUNS; run++) {
      const { age, events, changed } = journal(dice, within);
      const period = searchedFor({ ...frame, firstDay: shiftDay(TODAY, 1 - age) });
      const history = historyOf(period, weeksOf(events, period.from));
      const [chart, change] = events[0]?.stars
        ? ['dates', ratingChange(history)]
        : ['sex', frequencyChange(history)];
      if (change) {
        const error = Math.abs(daysBetween(change.later.from, TODAY) + 1 - changed);
        found.push({ claim: `${chart} ${change.direction}`, error });
      }
    }
    return (counts) => {
      const share = found.filter(counts).length / RUNS;
      if (process.env.RATES) process.stdout.write(`${timeframe}\t${name}\t${share}\n`);
      return share;
    };
  }

  test.each(Object.entries(UNCHANGED))('%s is called a change at most 1 time in 10', (name, journal) => {
    expect(simulate(name, journal)(() => true)).toBeLessThanOrEqual(0.1);
  });

  const changed = Object.entries(CHANGED).filter(([, { only = timeframe }]) => only === timeframe);

  test.each(changed)('%s is found', (name, { journal, claim, atLeast, dated }) => {
    const shareOf = simulate(name, journal);
    expect(shareOf((found) => found.claim === claim)).toBeGreaterThanOrEqual(atLeast);
    if (dated)
      expect(shareOf((found) => found.claim === claim && found.error <= 21)).toBeGreaterThanOrEqual(0.9);
  });
});

import { dayWith } from '@test/support/dayTotals';
import { seeded } from '@/domain/seeded';
import { shiftDay } from '../time';
import { frequencyChange, ratingChange } from './change';

const DAYS = Array.from({ length: 730 }, (_, at) => shiftDay('2025-01-01', at));
const spanOf = (length) => ({ from: DAYS[0], to: DAYS[length - 1] });

describe('worked examples', () => {
  const ratings = (earlier, later) =>
    ratingChange([dayWith(DAYS[15], earlier), dayWith(DAYS[16], later)], spanOf(32)).verdict;

  test('ratings', () => {
    // All eight have a variance of 10.875 / 7, so 1.75 stars are 1.99 standard errors.
    expect(ratings([2, 2, 3, 3], [3, 4, 5, 5])).toBe('up');
    expect(ratings([3, 4, 5, 5], [2, 2, 3, 3])).toBe('down');
    // 10 / 7, so 1.5 stars are 1.77.
    expect(ratings([2, 2, 3, 4], [3, 4, 5, 5])).toBe('unclear');
    expect(ratings([4, 4, 4], [4, 4, 4])).toBe('unclear');
    expect(ratings([1, 1], [5, 5, 5, 5])).toBe('tooFew');
  });

  const counts = (perDay) =>
    frequencyChange(
      perDay.map((count, at) => dayWith(DAYS[at], [], count)),
      spanOf(perDay.length),
    ).verdict;
  const times = (count, value) => Array(count).fill(value);

  test('counts', () => {
    // 6 against 0 is (3 - 0.5) / √1.5 = 2.04 standard errors, and 5 against 0 is 1.79.
    expect(counts([...times(6, 1), ...times(10, 0)])).toBe('down');
    expect(counts([...times(10, 0), ...times(6, 1)])).toBe('up');
    expect(counts([...times(5, 1), ...times(11, 0)])).toBe('unclear');
    // The same 6 in one day have a spread of 36, not 6.
    expect(counts([6, ...times(15, 0)])).toBe('unclear');
    expect(counts(times(15, 40))).toBe('unclear');
    expect(counts(times(16, 0))).toBe('tooFew');
    expect(counts(times(13, 1))).toBe('tooFew');
  });
});

describe('simulated journals', () => {
  const RUNS = 1000;

  const stars = (dice, mean) => {
    const normal = Math.sqrt(-2 * Math.log(1 - dice.next())) * Math.cos(2 * Math.PI * dice.next());
    return Math.max(1, Math.min(5, Math.round(mean + normal)));
  };
  const onRandomDays = (dice, count, length) =>
    Array.from({ length: count }, () => dice.between(0, length - 1)).sort((a, b) => a - b);

  function shareOf(found) {
    const dice = seeded(2026);
    return Array.from({ length: RUNS }, () => found(dice)).filter(Boolean).length / RUNS;
  }
  const claims = ({ verdict }) => verdict === 'up' || verdict === 'down';

  const datesWith = (dice, count, before, after) =>
    ratingChange(
      onRandomDays(dice, count, 182).map((at) => dayWith(DAYS[at], [stars(dice, at < 91 ? before : after)])),
      spanOf(182),
    );

  /** Spells start on random days, and last up to `longest` days with sex on each. */
  const sexWith = (dice, length, spells, longest) =>
    frequencyChange(
      onRandomDays(dice, spells, length)
        .flatMap((start) =>
          Array.from({ length: dice.between(1, longest) }, (_, at) => (start + at) % length),
        )
        .sort((a, b) => a - b)
        .map((at) => dayWith(DAYS[at], [], 1)),
      spanOf(length),
    );

  test.each([
    [8, 3],
    [40, 3.5],
    [40, 4.7],
    [200, 3],
  ])('%d ratings around an unchanging %d are called a change less than 1 time in 10', (count, mean) => {
    expect(shareOf((dice) => claims(datesWith(dice, count, mean, mean)))).toBeLessThan(0.1);
  });

  test.each([
    [32, 8, 1],
    [182, 50, 1],
    [182, 20, 5],
    [730, 60, 7],
  ])('%d days with %d spells of up to %d are called a change less than 1 time in 10', (...journal) => {
    expect(shareOf((dice) => claims(sexWith(dice, ...journal)))).toBeLessThan(0.1);
  });

  test('an unchanging journal gets either claim less than 1 time in 10', () => {
    expect(
      shareOf((dice) => claims(datesWith(dice, 40, 3.5, 3.5)) || claims(sexWith(dice, 182, 40, 1))),
    ).toBeLessThan(0.1);
  });

  test.each([
    [3, 4, 'up'],
    [3.5, 2.5, 'down'],
  ])(
    '40 ratings that go from %d to %d are found to be %s at least 8 times in 10',
    (before, after, verdict) => {
      expect(
        shareOf((dice) => datesWith(dice, 40, before, after).verdict === verdict),
      ).toBeGreaterThanOrEqual(0.8);
    },
  );

  test('a fall from three times a week to once is found in half a year at least 8 times in 10', () => {
    const fallen = (dice) =>
      DAYS.slice(0, 182).map((day, at) => dayWith(day, [], Number(dice.chance((at < 91 ? 3 : 1) / 7))));
    expect(
      shareOf((dice) => frequencyChange(fallen(dice), spanOf(182)).verdict === 'down'),
    ).toBeGreaterThanOrEqual(0.8);
  });
});

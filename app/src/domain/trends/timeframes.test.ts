import fc from 'fast-check';
import { shiftDay } from '../time';
import { bucketsOf, TIMEFRAMES } from './timeframes';

const buckets = (timeframe, today, { firstDay = '2020-01-01', weekStartsOn = 1 } = {}) =>
  bucketsOf(timeframe, firstDay, { today, weekStartsOn });

afterEach(() => setTimeZone('UTC'));

test.each([
  ['1M', 'day', 32, '2026-10-18', '2026-11-18'],
  ['3M', 'week', 14, '2026-08-17', '2026-11-22'],
  ['6M', 'week', 27, '2026-05-18', '2026-11-22'],
  ['1Y', 'month', 13, '2025-11-01', '2026-11-30'],
  ['2Y', 'month', 25, '2024-11-01', '2026-11-30'],
  ['All', 'quarter', 28, '2020-01-01', '2026-12-31'],
])('%s is whole buckets of a %s', (timeframe, unit, count, from, to) => {
  const { periods, ...rest } = buckets(timeframe, '2026-11-18');
  expect([rest.unit, periods.length, periods[0].from, periods.at(-1).to]).toEqual([unit, count, from, to]);
});

test('All turns quarterly only once the first day is more than three years ago', () => {
  expect(buckets('All', '2026-11-18', { firstDay: '2023-11-18' }).unit).toBe('month');
  expect(buckets('All', '2026-11-18', { firstDay: '2023-11-17' }).unit).toBe('quarter');
});

test('Sunday 8 March is in the week of 2 March when weeks start on Monday', () => {
  expect(buckets('3M', '2026-03-08').periods.at(-1).from).toBe('2026-03-02');
  expect(buckets('3M', '2026-03-08', { weekStartsOn: 0 }).periods.at(-1).from).toBe('2026-03-08');
});

test('a month before 31 March is the end of February', () => {
  expect(buckets('1M', '2026-03-31').periods[0].from).toBe('2026-02-28');
});

test('buckets follow one another up to today, even where clocks change at midnight', () => {
  const zones = fc.constantFrom('Europe/Berlin', 'America/Santiago', 'America/Havana', 'Pacific/Auckland');
  fc.assert(
    fc.property(
      zones,
      fc.nat(1500),
      fc.constantFrom(...TIMEFRAMES),
      fc.nat(6),
      (zone, offset, timeframe, weekStartsOn) => {
        setTimeZone('UTC');
        const today = shiftDay('2022-01-01', offset);
        const inUtc = buckets(timeframe, today, { weekStartsOn }).periods;
        expect(inUtc.slice(1).map(({ from }) => from)).toEqual(
          inUtc.slice(0, -1).map(({ to }) => shiftDay(to, 1)),
        );
        expect(inUtc.at(-1).from <= today && today <= inUtc.at(-1).to).toBe(true);
        setTimeZone(zone);
        expect(buckets(timeframe, today, { weekStartsOn }).periods).toEqual(inUtc);
      },
    ),
    { seed: 1 },
  );
});

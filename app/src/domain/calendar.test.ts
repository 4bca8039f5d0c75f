import fc from 'fast-check';
import { birthdayIn, birthdayNear } from './birthday';
import { daysOfMonth, shiftMonth, weeksOf } from './calendar';
import { shiftDay } from './time';

afterEach(() => setTimeZone('UTC'));

test('with Monday first, Sunday 8 March 2026 is in the week of 2 March', () => {
  const weekOf = (first) => weeksOf('2026-03', first).find((week) => week.includes('2026-03-08'))[0];
  expect(weekOf(1)).toBe('2026-03-02');
  expect(weekOf(0)).toBe('2026-03-08');
});

test('a grid is whole weeks in a row, and each touches the month', () => {
  setTimeZone('America/Sao_Paulo');
  fc.assert(
    fc.property(fc.nat(720), fc.nat(6), (months, first) => {
      const month = shiftMonth('1970-02', months);
      const weeks = weeksOf(month, first);
      const days = weeks.flat();
      expect(days).toEqual(days.map((_, index) => shiftDay(days[0], index)));
      expect(new Date(days[0]).getUTCDay()).toBe(first);
      expect(weeks[0]).toContain(daysOfMonth(month).from);
      expect(weeks.at(-1)).toContain(daysOfMonth(month).to);
    }),
    { seed: 1 },
  );
});

test('a birthday is a day: 1994-07-01 is 1 July in Los Angeles too', () => {
  setTimeZone('America/Los_Angeles');
  expect(birthdayIn(2026, '1994-07-01')).toBe('2026-07-01');
});

test('29 February falls on the 28th in a common year', () => {
  expect([2027, 2028].map((year) => birthdayIn(year, '--02-29'))).toEqual(['2027-02-28', '2028-02-29']);
});

test('a birthday is near for two weeks either side, across a new year', () => {
  expect(birthdayNear('2026-12-20', '--01-03')).toBe('2027-01-03');
  expect(birthdayNear('2026-12-19', '--01-03')).toBeUndefined();
  expect(birthdayNear('2027-01-02', '1990-12-30')).toBe('2026-12-30');
});

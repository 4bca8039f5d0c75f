import { dayWith } from '@test/support/dayTotals';
import { monthsOf, twelveMonths } from './year';

const months = (year, days, weekStartsOn = 1) =>
  monthsOf(twelveMonths(year, '2026-11-18'), days, { today: '2026-11-18', weekStartsOn });

test('has a cell for each day so far', () => {
  expect(
    [2024, 2025, 2026, null].map((year) => months(year, []).flatMap(({ cells }) => cells).length),
  ).toEqual([366, 365, 322, 353]);
});

test('lays a month out from the first day of the week, and marks its days by kind', () => {
  const days = [dayWith('2026-03-01', [4]), dayWith('2026-03-02', [], 2), dayWith('2026-03-31', [3], 1)];
  const march = months(2026, days)[2];
  expect(march).toMatchObject({ dates: 2, sex: 3 });
  expect(march.cells.filter(({ kind }) => kind)).toEqual([
    { day: '2026-03-01', row: 0, column: 6, kind: 'date' },
    { day: '2026-03-02', row: 1, column: 0, kind: 'sex' },
    { day: '2026-03-31', row: 5, column: 1, kind: 'both' },
  ]);
  expect(months(2026, days, 0)[2].cells[0]).toMatchObject({ row: 0, column: 0 });
});

import type { Day } from '../records';
import { daysBetween, shiftDay } from '../time';
import type { Run } from './latestShift';
import type { Period, Totals } from './totals';

export const WEEK_SUMS = ['ratedDates', 'overallSum', 'overallSquares', 'sex'] as const;

/** Seven days, counted back from today. The week that ends today is 0 weeks ago. */
export type WeekTotals = Pick<Totals, (typeof WEEK_SUMS)[number]> & { ago: number };

/** Each sum for each week of a period that ends today, oldest first. The oldest week may be short. */
export type History = Period & Record<(typeof WEEK_SUMS)[number] | 'days', number[]>;

export function historyOf(period: Period, weeks: readonly WeekTotals[]): History {
  const length = daysBetween(period.from, period.to) + 1;
  const count = Math.ceil(length / 7);
  function column(name: (typeof WEEK_SUMS)[number]): number[] {
    const values = new Array<number>(count).fill(0);
    for (const week of weeks) values[count - 1 - week.ago] = week[name];
    return values;
  }
  const days = new Array<number>(count).fill(7);
  days[0] = length - 7 * (count - 1);
  return {
    ...period,
    days,
    ratedDates: column('ratedDates'),
    overallSum: column('overallSum'),
    overallSquares: column('overallSquares'),
    sex: column('sex'),
  };
}

export function periodOf({ from, to, days }: History, [first, before]: Run): Period {
  const endOf = (week: number): Day => shiftDay(to, 7 * (week + 1 - days.length));
  return { from: first === 0 ? from : shiftDay(endOf(first - 1), 1), to: endOf(before - 1) };
}

/** A change of level: `later` runs to today. */
export interface Change<Level> {
  direction: 'up' | 'down';
  earlier: Period & Level;
  later: Period & Level;
}

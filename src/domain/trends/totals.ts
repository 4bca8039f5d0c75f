import type { Day } from '../records';
import { meanOf, sumOf } from './figures';

/** Sums over the activities that happened. Kind `both` is a date and sex. */
export interface Totals {
  dates: number;
  ratedDates: number;
  overallSum: number;
  overallSquares: number;
  sex: number;
  ratedSex: number;
  satisfactionSum: number;
}

export interface DayTotals extends Totals {
  day: Day;
}

/** The first and last day, both included. */
export interface Period {
  from: Day;
  to: Day;
}

export const addUp = (parts: readonly Totals[]): Totals => ({
  dates: sumOf(parts, (part) => part.dates),
  ratedDates: sumOf(parts, (part) => part.ratedDates),
  overallSum: sumOf(parts, (part) => part.overallSum),
  overallSquares: sumOf(parts, (part) => part.overallSquares),
  sex: sumOf(parts, (part) => part.sex),
  ratedSex: sumOf(parts, (part) => part.ratedSex),
  satisfactionSum: sumOf(parts, (part) => part.satisfactionSum),
});

/** Both lists are oldest first, and the periods do not overlap. */
export function totalsPer<P extends Period>(
  periods: readonly P[],
  days: readonly DayTotals[],
): (P & Totals)[] {
  let next = 0;
  return periods.map((period) => {
    while (next < days.length && days[next]!.day < period.from) next++;
    const first = next;
    while (next < days.length && days[next]!.day <= period.to) next++;
    return { ...period, ...addUp(days.slice(first, next)) };
  });
}

export const meanOverall = (totals: Totals): number | null => meanOf(totals.overallSum, totals.ratedDates);

export const meanSatisfaction = (totals: Totals): number | null =>
  meanOf(totals.satisfactionSum, totals.ratedSex);

import type { Day } from '../records';
import { meanOf } from './figures';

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

// One plain loop, since a filtered All passes every day of the journal through here several times.
export function addUp(parts: readonly Totals[]): Totals {
  const sum = {
    dates: 0,
    ratedDates: 0,
    overallSum: 0,
    overallSquares: 0,
    sex: 0,
    ratedSex: 0,
    satisfactionSum: 0,
  };
  for (const part of parts) {
    sum.dates += part.dates;
    sum.ratedDates += part.ratedDates;
    sum.overallSum += part.overallSum;
    sum.overallSquares += part.overallSquares;
    sum.sex += part.sex;
    sum.ratedSex += part.ratedSex;
    sum.satisfactionSum += part.satisfactionSum;
  }
  return sum;
}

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
    // Without a JIT, spreading two objects took longer than all the rest of a chart.
    return Object.assign(addUp(days.slice(first, next)), period);
  });
}

export const meanOverall = (totals: Totals): number | null => meanOf(totals.overallSum, totals.ratedDates);

export const meanSatisfaction = (totals: Totals): number | null =>
  meanOf(totals.satisfactionSum, totals.ratedSex);

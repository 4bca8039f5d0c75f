import type { Day } from '../records';
import { meanOf } from './figures';

/** Sums over the activities that happened. Kind `both` is a date and sex. */
export interface Counts {
  dates: number;
  ratedDates: number;
  overallSum: number;
  sex: number;
  ratedSex: number;
  satisfactionSum: number;
}

export interface Totals extends Counts {
  overallSquares: number;
  /** How many have a cost, and its sum in thousandths, which add up exactly. */
  costed: number;
  costMills: number;
  /** How many have a length, and its sum. */
  timed: number;
  minutes: number;
}

export interface DayTotals extends Totals {
  day: Day;
}

/** The first and last day, both included. */
export interface Period {
  from: Day;
  to: Day;
}

export const CHARTS = ['dates', 'sex'] as const;

/** Dates are judged by their overall rating, and sex by its satisfaction. */
export type Chart = (typeof CHARTS)[number];

// Spelled out, since a phone has no JIT to make a loop over the names cheap.
export function addUp(parts: readonly Totals[]): Totals {
  const sum = {
    dates: 0,
    ratedDates: 0,
    overallSum: 0,
    overallSquares: 0,
    sex: 0,
    ratedSex: 0,
    satisfactionSum: 0,
    costed: 0,
    costMills: 0,
    timed: 0,
    minutes: 0,
  };
  for (const part of parts) {
    sum.dates += part.dates;
    sum.ratedDates += part.ratedDates;
    sum.overallSum += part.overallSum;
    sum.overallSquares += part.overallSquares;
    sum.sex += part.sex;
    sum.ratedSex += part.ratedSex;
    sum.satisfactionSum += part.satisfactionSum;
    sum.costed += part.costed;
    sum.costMills += part.costMills;
    sum.timed += part.timed;
    sum.minutes += part.minutes;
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

export const meanOverall = (counts: Counts): number | null => meanOf(counts.overallSum, counts.ratedDates);

export const meanSatisfaction = (counts: Counts): number | null =>
  meanOf(counts.satisfactionSum, counts.ratedSex);

export const costOf = ({ costMills }: Totals): number => costMills / 1000;

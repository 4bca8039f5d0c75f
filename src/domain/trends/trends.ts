import type { Day } from '../records';
import { frequencyChange, ratingChange } from './change';
import type { Change } from './change';
import { bucketsOf } from './timeframes';
import type { Calendar, Timeframe, Unit } from './timeframes';
import { totalsPer } from './totals';
import type { DayTotals, Period, Totals } from './totals';
import { countNote, ratingNote } from './trendNote';
import type { TrendNote } from './trendNote';

export const CHARTS = ['dates', 'sex'] as const;

export type Chart = (typeof CHARTS)[number];

export interface Series {
  /** Whether two buckets or more have something to draw. */
  enough: boolean;
  note: TrendNote | null;
  change: Change;
}

export interface Trends extends Record<Chart, Series> {
  timeframe: Timeframe;
  /** From the first bucket's first day to today. */
  span: Period;
  unit: Unit;
  buckets: (Period & Totals)[];
}

const FEWEST_POINTS = 2;

export function trendsOf(
  days: readonly DayTotals[],
  timeframe: Timeframe,
  firstDay: Day,
  calendar: Calendar,
): Trends {
  const { today } = calendar;
  const { unit, periods } = bucketsOf(timeframe, firstDay, calendar);
  const buckets = totalsPer(periods, days);
  const span = { from: periods[0]!.from, to: today };
  // The time before the journal began was not a quiet spell.
  const recorded = { from: firstDay > span.from ? firstDay : span.from, to: today };
  return {
    timeframe,
    span,
    unit,
    buckets,
    dates: {
      enough: buckets.filter(({ ratedDates }) => ratedDates > 0).length >= FEWEST_POINTS,
      note: ratingNote(buckets, today),
      change: ratingChange(days, recorded),
    },
    sex: {
      enough: buckets.filter(({ sex }) => sex > 0).length >= FEWEST_POINTS,
      note: countNote(buckets, today, firstDay),
      change: frequencyChange(days, recorded),
    },
  };
}

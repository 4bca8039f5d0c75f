import type { Day } from '../records';
import { shiftDay } from '../time';
import { cutsFor, frequencyChange, ratingChange } from './change';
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

/** A timeframe laid over a journal. */
export interface Frame extends Pick<Trends, 'timeframe' | 'span' | 'unit'> {
  periods: Period[];
  /** That of the first activity that happened. */
  firstDay: Day;
  /** The span from that day on: the time before the journal began was not a quiet spell. */
  recorded: Period;
}

export function frameOf(timeframe: Timeframe, firstDay: Day, calendar: Calendar): Frame {
  const { unit, periods } = bucketsOf(timeframe, firstDay, calendar);
  const span = { from: periods[0]!.from, to: calendar.today };
  const recorded = { ...span, from: firstDay > span.from ? firstDay : span.from };
  return { timeframe, span, unit, periods, firstDay, recorded };
}

/**
 * The frame's days, in stretches that no bucket or comparison cuts through: each from its first day to before the
 * next one's. Sums over these give `trendsOf` the same result as sums for each day.
 */
export function stretchesOf({ periods, recorded }: Frame): [from: Day, before: Day][] {
  const end = shiftDay(periods.at(-1)!.to, 1);
  const cuts = [...new Set([...periods.map(({ from }) => from), ...cutsFor(recorded), end])].sort();
  return cuts.slice(1).map((before, index) => [cuts[index]!, before]);
}

export function trendsOf(days: readonly DayTotals[], frame: Frame): Trends {
  const { timeframe, span, unit, periods, firstDay, recorded } = frame;
  const today = span.to;
  const buckets = totalsPer(periods, days);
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

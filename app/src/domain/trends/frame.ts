import type { Day } from '../records';
import { daysBetween, shiftMonths } from '../time';
import { bucketsOf } from './timeframes';
import type { Calendar, Timeframe, Unit } from './timeframes';
import type { Chart, Period } from './totals';

/** Where the activities that happened begin and end, over the whole journal. */
export interface Ends {
  /** Today, if there is none. */
  firstDay: Day;
  lastDays: Record<Chart, Day | null>;
}

/** A timeframe laid over a journal. */
export interface Frame extends Ends {
  timeframe: Timeframe;
  today: Day;
  unit: Unit;
  periods: Period[];
  /** From the first bucket's first day to the last one's last. */
  span: Period;
  /** The span from the first activity to today: the time before the journal began was not a quiet spell. */
  recorded: Period;
}

const later = (a: Day, b: Day): Day => (a > b ? a : b);

export function frameOf(timeframe: Timeframe, ends: Ends, calendar: Calendar): Frame {
  const { today } = calendar;
  const { unit, periods } = bucketsOf(timeframe, ends.firstDay, calendar);
  const span = { from: periods[0]!.from, to: periods.at(-1)!.to };
  const recorded = { from: later(ends.firstDay, span.from), to: today };
  return { ...ends, timeframe, today, unit, periods, span, recorded };
}

export const lengthOf = ({ from, to }: Period): number => daysBetween(from, to) + 1;

/** Where a change is looked for: two years at least, and the timeframe with the year before it. */
export function searchedFor({ firstDay, span, today }: Frame): Period {
  const [twoYears, yearBefore] = [shiftMonths(today, -24), shiftMonths(span.from, -12)];
  return { from: later(firstDay, yearBefore < twoYears ? yearBefore : twoYears), to: today };
}

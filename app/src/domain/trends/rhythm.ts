import type { Day } from '../records';
import { daysBetween } from '../time';
import type { Weekday } from '../time';
import { sumOf } from './figures';
import { lengthOf } from './frame';
import type { Frame } from './frame';
import type { Chart, Counts, Period } from './totals';

/** Each from its first hour to before the next one's. */
const PARTS_OF_DAY = [
  { part: 'morning', from: 5, before: 12 },
  { part: 'afternoon', from: 12, before: 17 },
  { part: 'evening', from: 17, before: 22 },
  { part: 'night', from: 22, before: 5 },
] as const;

export type PartOfDay = (typeof PARTS_OF_DAY)[number];

export const hoursOf = ({ from, before }: PartOfDay): number[] =>
  Array.from({ length: (before - from + 24) % 24 }, (_, at) => (from + at) % 24);

export type CountsBy<Value> = (Counts & { value: Value })[];

export interface Rhythm {
  /** Of the whole journal, whatever the timeframe. */
  lastDay: Day;
  daysSince: number;
  count: number;
  aWeek: number;
  /** From one entry to the next, or to today while it goes on. */
  longestGap: (Period & { days: number; ongoing: boolean }) | null;
  weekdays: { weekday: Weekday; count: number }[];
  partsOfDay: (PartOfDay & { count: number })[];
}

interface Sources {
  frame: Frame;
  byWeekday: CountsBy<number>;
  byHour: CountsBy<number>;
  /** The longest of those that ended in the timeframe. */
  gap: Period | undefined;
}

/** Two entries in a journal of two days are not seven a week. */
export const rateAWeek = (count: number, days: number): number => (7 * count) / Math.max(7, days);

/** Null if there has never been one. */
export function rhythmOf(chart: Chart, { frame, byWeekday, byHour, gap }: Sources): Rhythm | null {
  const lastDay = frame.lastDays[chart];
  if (!lastDay) return null;
  const countOf = (rows: CountsBy<number>, values: number[]): number =>
    sumOf(rows, (row) => (values.includes(row.value) ? row[chart] : 0));
  const count = sumOf(byWeekday, (row) => row[chart]);
  const daysSince = daysBetween(lastDay, frame.today);
  const ended = gap && { ...gap, days: daysBetween(gap.from, gap.to), ongoing: false };
  const ongoing = { from: lastDay, to: frame.today, days: daysSince, ongoing: true };
  return {
    lastDay,
    daysSince,
    count,
    aWeek: rateAWeek(count, lengthOf(frame.recorded)),
    longestGap: daysSince > (ended?.days ?? 0) ? ongoing : (ended ?? null),
    weekdays: ([0, 1, 2, 3, 4, 5, 6] as const).map((weekday) => ({
      weekday,
      count: countOf(byWeekday, [weekday]),
    })),
    partsOfDay: PARTS_OF_DAY.map((part) => ({ ...part, count: countOf(byHour, hoursOf(part)) })),
  };
}

import type { Day, Kind } from '../records';
import { dateOf } from '../time';
import { periodsOver } from './timeframes';
import type { Calendar } from './timeframes';
import { totalsPer } from './totals';
import type { DayTotals, Period, Totals } from './totals';

export interface DayCell {
  day: Day;
  row: number;
  column: number;
  /** A day with a date and with sex is `both`, be they one activity or two. */
  kind: Kind | null;
}

export interface Month extends Period, Totals {
  cells: DayCell[];
}

export const wholeYear = (year: number): Period => ({ from: `${year}-01-01`, to: `${year}-12-31` });

/** Twelve months, each laid out as a calendar. */
export function monthsOf(year: number, days: readonly DayTotals[], calendar: Calendar): Month[] {
  const kinds = new Map<Day, Kind>(
    days.map(({ day, dates, sex }) => [day, dates && sex ? 'both' : dates ? 'date' : 'sex']),
  );
  return totalsPer(periodsOver(wholeYear(year), 'month', calendar), days).map((month) => {
    const blanks = (dateOf(month.from).getDay() - calendar.weekStartsOn + 7) % 7;
    const cells = Array.from({ length: dateOf(month.to).getDate() }, (_, index) => {
      const day = month.from.slice(0, 8) + String(index + 1).padStart(2, '0');
      const place = blanks + index;
      return { day, row: Math.floor(place / 7), column: place % 7, kind: kinds.get(day) ?? null };
    });
    return { ...month, cells };
  });
}

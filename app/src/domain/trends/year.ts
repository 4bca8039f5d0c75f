import { KINDS } from '../records';
import type { Day, Kind } from '../records';
import { dateOf, shiftDay, shiftMonths } from '../time';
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

/** A calendar year, or for null this month and the eleven before it. */
export function twelveMonths(year: number | null, today: Day): Period {
  const from = year === null ? shiftMonths(`${today.slice(0, 8)}01`, -11) : `${year}-01-01`;
  return { from, to: shiftDay(shiftMonths(from, 12), -1) };
}

/** Each month laid out as a calendar, as far as today or the last day that has something. */
export function monthsOf(period: Period, days: readonly DayTotals[], calendar: Calendar): Month[] {
  const kinds = new Map<Day, Kind>(
    days.map(({ day, dates, sex }) => [day, dates && sex ? 'both' : dates ? 'date' : 'sex']),
  );
  return totalsPer(periodsOver(period, 'month', calendar), days).map((month) => {
    const blanks = (dateOf(month.from).getDay() - calendar.weekStartsOn + 7) % 7;
    const cells = Array.from({ length: Number(month.to.slice(8)) }, (_, index) => {
      const day = month.from.slice(0, 8) + String(index + 1).padStart(2, '0');
      const place = blanks + index;
      return { day, row: Math.floor(place / 7), column: place % 7, kind: kinds.get(day) ?? null };
    });
    return { ...month, cells: cells.filter(({ day, kind }) => kind || day <= calendar.today) };
  });
}

/** Those that any day has, for a legend. */
export const kindsIn = (months: readonly Month[]): Kind[] =>
  KINDS.filter((kind) => months.some(({ cells }) => cells.some((cell) => cell.kind === kind)));

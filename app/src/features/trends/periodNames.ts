import { t } from '@lingui/core/macro';
import type { Day } from '@/domain/records';
import type { Unit } from '@/domain/trends/timeframes';
import type { Period } from '@/domain/trends/totals';
import { formatDay } from '@/ui/dates';

function quarterName(day: Day): string {
  const [quarter, year] = [String(Math.ceil(Number(day.slice(5, 7)) / 3)), day.slice(0, 4)];
  return t({ message: `Q${quarter} ${year}`, comment: 'A quarter of a year, as short as can be' });
}

/** A bucket by its first day, for an axis or a list. */
export function shortName(from: Day, unit: Unit): string {
  if (unit === 'quarter') return quarterName(from);
  return formatDay(from, unit === 'month' ? 'shortMonthAndYear' : 'short');
}

/** The same, and always with its year. */
export const datedName = (from: Day, unit: Unit): string =>
  unit === 'day' || unit === 'week' ? formatDay(from) : shortName(from, unit);

/** A bucket that stands alone. */
export function fullName(from: Day, unit: Unit): string {
  const day = datedName(from, unit);
  return unit === 'week' ? t`Week of ${day}` : day;
}

/** Days within a year, and months across years, so that it stays on one line. */
export function spanName({ from, to }: Period): string {
  const oneYear = from.slice(0, 4) === to.slice(0, 4);
  // A year is said once: at the end, or at the start where dates begin with it, as in Japanese.
  const yearLeads = formatDay(from).startsWith(from.slice(0, 4));
  const first = formatDay(from, oneYear ? (yearLeads ? 'medium' : 'short') : 'shortMonthAndYear');
  const last = formatDay(to, oneYear ? (yearLeads ? 'short' : 'medium') : 'shortMonthAndYear');
  return t({ message: `${first} – ${last}`, comment: 'From one day to another' });
}

/** Any day in such a week serves to name its weekday. */
export const weekdayName = (weekday: number): string => formatDay(`2023-01-0${weekday + 1}`, 'longWeekday');

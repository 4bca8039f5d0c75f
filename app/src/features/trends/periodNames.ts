import type { Day } from '@/domain/records';
import type { Unit } from '@/domain/trends/timeframes';
import type { Period } from '@/domain/trends/totals';
import { formatDay } from '@/ui/dates';

const quarter = (day: Day): string => `Q${Math.ceil(Number(day.slice(5, 7)) / 3)} ${day.slice(0, 4)}`;

/** A bucket by its first day, for an axis or a list. */
export function shortName(from: Day, unit: Unit): string {
  if (unit === 'quarter') return quarter(from);
  return formatDay(from, unit === 'month' ? 'shortMonthAndYear' : 'short');
}

/** The same, and always with its year. */
export const datedName = (from: Day, unit: Unit): string =>
  unit === 'day' || unit === 'week' ? formatDay(from) : shortName(from, unit);

/** A bucket that stands alone. */
export const fullName = (from: Day, unit: Unit): string =>
  unit === 'week' ? `Week of ${formatDay(from)}` : datedName(from, unit);

/** Leaves the year out when it is that of `today`. */
export const nearDay = (day: Day, today: Day): string =>
  formatDay(day, day.slice(0, 4) === today.slice(0, 4) ? 'short' : 'medium');

export const spanName = ({ from, to }: Period): string => `${nearDay(from, to)} – ${formatDay(to)}`;

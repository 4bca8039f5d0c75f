import type { Activity } from '@/domain/records';
import { dayOf } from '@/domain/time';
import { formatDay, formatTime } from '@/ui/dates';

/** "Wed 18 Nov · 19:00". A day in another year has its year in place of its weekday. */
export function whenOf({ day, time }: Pick<Activity, 'day' | 'time'>, now: number): string {
  const thisYear = day.slice(0, 4) === dayOf(now).slice(0, 4);
  return joined(formatDay(day, thisYear ? 'weekdayAndDay' : 'medium'), time && formatTime(time));
}

export const joined = (...parts: (string | null | undefined | false)[]): string =>
  parts.filter(Boolean).join(' · ');

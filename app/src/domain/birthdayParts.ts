import { checkBirthday } from './checks';
import type { MaybeProblem } from './failure';
import type { Birthday, Day } from './records';

/** A birthday as it is typed. A part that was left out is ''. */
export type BirthdayParts = Record<'day' | 'month' | 'year', string>;

export function partsOf(birthday: Birthday | null): BirthdayParts {
  if (!birthday) return { day: '', month: '', year: '' };
  return {
    day: String(Number(birthday.slice(-2))),
    month: birthday.slice(-5, -3),
    year: birthday.startsWith('--') ? '' : birthday.slice(0, 4),
  };
}

export function birthdayOf({ day, month, year }: BirthdayParts): Birthday | null {
  if (!day.trim() && !month && !year.trim()) return null;
  return `${year.trim() || '-'}-${month}-${day.trim().padStart(2, '0')}`;
}

export function checkBirthdayParts(parts: BirthdayParts, today: Day): MaybeProblem {
  const birthday = birthdayOf(parts);
  if (!birthday) return undefined;
  if (!parts.day.trim() || !parts.month) return 'Give both the day and the month.';
  if (!/^((19|2\d)\d\d)?$/.test(parts.year.trim())) return 'Write the year like 1994, or leave it empty.';
  return checkBirthday(birthday) ?? (birthday > today ? 'That birthday is in the future.' : undefined);
}

import { checkBirthday } from './checks';
import type { MaybeProblem } from './failure';
import type { Birthday, Day } from './records';
import { plainDigits } from './text';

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
  return `${plainDigits(year.trim()) || '-'}-${month}-${plainDigits(day.trim()).padStart(2, '0')}`;
}

export function checkBirthdayParts(parts: BirthdayParts, today: Day): MaybeProblem {
  const birthday = birthdayOf(parts);
  if (!birthday) return undefined;
  if (!parts.day.trim() || !parts.month) return { code: 'halfABirthday' };
  if (!/^((19|2\d)\d\d)?$/.test(plainDigits(parts.year.trim()))) return { code: 'notABirthYear' };
  return checkBirthday(birthday) ?? (birthday > today ? { code: 'birthdayAhead' } : undefined);
}

import { addYears } from 'date-fns/addYears';
import type { Birthday, Day } from './records';
import { dateOf, dayOf, daysBetween } from './time';

const NEAR_DAYS = 14;

/** 29 February falls on the 28th in a year without one. */
export const birthdayIn = (year: number, birthday: Birthday): Day =>
  dayOf(addYears(dateOf(`2000-${birthday.slice(-5)}`), year - 2000));

/** The birthday that falls within two weeks before or after a day, if one does. */
export function birthdayNear(day: Day, birthday: Birthday): Day | undefined {
  const year = Number(day.slice(0, 4));
  return [year - 1, year, year + 1]
    .map((each) => birthdayIn(each, birthday))
    .find((candidate) => Math.abs(daysBetween(day, candidate)) <= NEAR_DAYS);
}

export const bornBy = (day: Day, birthday: Birthday): boolean => birthday.startsWith('--') || birthday <= day;

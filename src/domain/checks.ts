import { addYears } from 'date-fns/addYears';
import { Refusal } from './failure';
import { KINDS, PROTECTIONS, SEE_AGAIN, STATUSES } from './records';
import type { ActivityValues, ContactValues, RatingValues, Start } from './records';
import { characterCount } from './text';
import { isDay, isTimeOfDay } from './time';

// A value's own limits. The editors, the importer and every write call these same checks.

/** What is wrong and how to mend it, or undefined when the value is fine. */
export type Problem = string | undefined;

const LIMITS = { name: 60, tag: 24, line: 500, notes: 100_000 } as const;

const unless = (fine: boolean, problem: string): Problem => (fine ? undefined : problem);

const isWholeBetween = (value: number, least: number, most: number): boolean =>
  Number.isInteger(value) && value >= least && value <= most;

function checkText(text: string, what: string, most: number): Problem {
  // SQLite's text functions stop at a NUL, so the rest would be lost.
  if (text.includes('\0')) return `${what} holds a character that is not text. Type it again.`;
  if (text.length <= most || characterCount(text) <= most) return undefined;
  return `${what} can have up to ${most.toLocaleString('en')} characters. Shorten it.`;
}

const checkChoice = (value: string, choices: readonly string[], what: string): Problem =>
  unless(choices.includes(value), `${what} must be one of ${choices.join(', ')}.`);

export const checkName = (name: string): Problem =>
  name.trim() ? checkText(name.trim(), 'A name', LIMITS.name) : 'Enter a name.';

export const checkTagName = (name: string): Problem =>
  name.trim() ? checkText(name.trim(), 'A tag', LIMITS.tag) : 'Enter a name for the tag.';

export const checkColor = (color: string): Problem =>
  unless(/^#[0-9a-f]{6}$/i.test(color), 'A colour must look like #0B7A75.');

/** A one-line text: a place, a nickname, how two people met. */
export const checkLine = (text: string, what: string): Problem => checkText(text, what, LIMITS.line);

export const checkNotes = (notes: string): Problem => checkText(notes, 'A note', LIMITS.notes);

export function checkPhone(phone: string): Problem {
  if (!phone.trim()) return undefined;
  if (phone.length > LIMITS.name) return 'Enter a number of 6 to 20 digits.';
  // A number copied from an address book comes wrapped in invisible direction marks.
  if (/[^\d\s+()./\u2010-\u2015\u200e\u200f\u202a-\u202e-]|\d.*\+|\+.*\+/s.test(phone)) {
    return 'Use only digits, spaces, brackets and dashes, with + at the start.';
  }
  const digits = phone.replace(/\D/g, '').length;
  return unless(digits >= 6 && digits <= 20, 'Enter a number of 6 to 20 digits.');
}

export const checkEmail = (email: string): Problem =>
  unless(
    !email.trim() ||
      (email.length <= 254 &&
        /^[^\s\0@,;:<>()"\\]+@(?:[^\s\0@,;:<>()"\\.?&=%#/]+\.)+[^\s\0@,;:<>()"\\.?&=%#/]+$/.test(
          email.trim(),
        )),
    'Enter one address, like name@example.com.',
  );

/** A birthday without a year is checked in a leap year, so that 29 February passes. */
export const checkBirthday = (birthday: string | null): Problem =>
  unless(birthday === null || isDay(birthday.replace(/^--/, '2000-')), 'That birthday is not a real day.');

export const checkDuration = (minutes: number | null): Problem =>
  unless(minutes === null || isWholeBetween(minutes, 1, 1440), 'Enter whole minutes from 1 to 1440.');

export const checkStars = (stars: number | null, what: string): Problem =>
  unless(stars === null || isWholeBetween(stars, 1, 5), `${what} must be 1 to 5 whole stars.`);

export const checkDayAndTime = ({ day, time }: Pick<Start, 'day' | 'time'>): Problem =>
  unless(isDay(day), 'Choose a real day.') ??
  unless(time === null || isTimeOfDay(time), 'Choose a real time.');

export const checkStart = (start: Start, now: number): Problem =>
  checkDayAndTime(start) ??
  unless(start.day >= '1970' && start.startAt > 0, 'Choose a day from 1970 on.') ??
  unless(start.startAt <= addYears(now, 2).getTime(), 'Choose a day within the next 2 years.');

// Noon in UTC is at most this far from any moment of the same day anywhere. The list's queries rely on it.
const FURTHEST_FROM_NOON_MS = 26 * 60 * 60 * 1000;

const checkSameDay = ({ day, startAt }: Start): Problem =>
  unless(
    Math.abs(Date.parse(`${day}T12:00Z`) - startAt) <= FURTHEST_FROM_NOON_MS,
    'The start is not on its day.',
  );

export const checkActivity = (activity: ActivityValues, now: number): Problem =>
  checkChoice(activity.kind, KINDS, 'The type') ??
  checkStart(activity, now) ??
  checkSameDay(activity) ??
  checkDuration(activity.durationMin) ??
  checkLine(activity.place, 'A place') ??
  checkNotes(activity.notes) ??
  checkChoice(activity.protection ?? 'unknown', PROTECTIONS, 'Protection');

export const checkRating = (rating: RatingValues): Problem =>
  checkStars(rating.overall, 'Overall') ??
  checkStars(rating.chemistry, 'Chemistry') ??
  checkStars(rating.satisfaction, 'Satisfaction') ??
  checkChoice(rating.seeAgain, SEE_AGAIN, 'Would see again') ??
  checkNotes(rating.note);

export const checkContact = (contact: ContactValues): Problem =>
  checkName(contact.name) ??
  checkLine(contact.nickname, 'A nickname') ??
  checkPhone(contact.phone) ??
  checkEmail(contact.email) ??
  checkBirthday(contact.birthday) ??
  checkLine(contact.howMet, 'How you met') ??
  checkChoice(contact.status, STATUSES, 'The status') ??
  checkNotes(contact.notes);

export function refuseIf(problem: Problem): void {
  if (problem) throw new Refusal(problem);
}

import { addYears } from 'date-fns/addYears';
import type { MaybeProblem, Problem } from './failure';
import { firstNumberOf, plainPhone } from './phone';
import type { Start } from './records';
import { characterCount } from './text';
import { DAY_MS, isDay, isTimeOfDay, wallOf } from './time';

// A value's own limits. The editors, the importer and every write call these same checks. So does Restore, which
// means that none may grow stricter: what an editor newly refuses is in a `checkTyped…`.

const MOST_CHARACTERS = { name: 60, tag: 24, place: 500, nickname: 500, howMet: 500, note: 100_000 } as const;

export type TextKind = keyof typeof MOST_CHARACTERS;

type PlainProblem =
  | 'notText'
  | 'noName'
  | 'noTagName'
  | 'noNoteText'
  | 'noteAhead'
  | 'notAColor'
  | 'phoneLength'
  | 'phoneCharacters'
  | 'twoPhones'
  | 'notAnEmail'
  | 'notABirthday'
  | 'halfABirthday'
  | 'notABirthYear'
  | 'birthdayAhead'
  | 'notADuration'
  | 'notADay'
  | 'notATime'
  | 'before1970'
  | 'tooFarAhead'
  | 'startOffItsDay';

export interface CheckProblems extends Record<PlainProblem, object> {
  tooLong: { kind: TextKind; most: number };
  notStars: { score: 'overall' | 'chemistry' | 'satisfaction' };
  notAChoice: { value: string; choices: readonly string[] };
}

declare module './failure' {
  interface ProblemValues extends CheckProblems {}
}

const unless = (fine: boolean, code: PlainProblem): Problem | undefined => (fine ? undefined : { code });

const isWholeBetween = (value: number, least: number, most: number): boolean =>
  Number.isInteger(value) && value >= least && value <= most;

export function checkText(text: string, kind: TextKind): MaybeProblem {
  // SQLite's text functions stop at a NUL, so the rest would be lost.
  if (text.includes('\0')) return { code: 'notText' };
  const most = MOST_CHARACTERS[kind];
  return text.length <= most || characterCount(text) <= most ? undefined : { code: 'tooLong', kind, most };
}

export const checkChoice = (value: string, choices: readonly string[]): MaybeProblem =>
  choices.includes(value) ? undefined : { code: 'notAChoice', value, choices };

export const checkName = (name: string): MaybeProblem =>
  name.trim() ? checkText(name.trim(), 'name') : { code: 'noName' };

export const checkTagName = (name: string): MaybeProblem =>
  name.trim() ? checkText(name.trim(), 'tag') : { code: 'noTagName' };

// Beside spaces, controls and loose accents: Korean's fillers and the empty Braille cell.
const VISIBLE = /[^\s\p{Cc}\p{Cf}\p{M}\u115f\u1160\u3164\uffa0\u2800]/u;

export const isVisible = (text: string): boolean => VISIBLE.test(text);

export const checkTypedName = (name: string): MaybeProblem =>
  isVisible(name) ? checkName(name) : { code: 'noName' };

export const checkTypedTagName = (name: string): MaybeProblem =>
  isVisible(name) ? checkTagName(name) : { code: 'noTagName' };

export const checkColor = (color: string): MaybeProblem => unless(/^#[0-9a-f]{6}$/i.test(color), 'notAColor');

export const checkNotes = (notes: string): MaybeProblem => checkText(notes, 'note');

export function checkPhone(typed: string): MaybeProblem {
  const phone = plainPhone(typed);
  if (!phone) return undefined;
  if (phone.length > MOST_CHARACTERS.name) return { code: 'phoneLength' };
  // A number copied from an address book comes wrapped in invisible direction marks.
  if (/[^\d\s+()./\u2010-\u2015\u200e\u200f\u202a-\u202e-]|\d.*\+|\+.*\+/s.test(phone)) {
    return { code: 'phoneCharacters' };
  }
  const digits = phone.replace(/\D/g, '').length;
  return unless(digits >= 6 && digits <= 20, 'phoneLength');
}

export function checkTypedPhone(typed: string): MaybeProblem {
  const phone = plainPhone(typed);
  const problem = checkPhone(phone);
  if (phone.length > MOST_CHARACTERS.name) return problem;
  return firstNumberOf(phone) === phone ? problem : { code: 'twoPhones' };
}

export const checkEmail = (email: string): MaybeProblem =>
  unless(
    !email.trim() ||
      (email.length <= 254 &&
        /^[^\s\0@,;:<>()"\\]+@(?:[^\s\0@,;:<>()"\\.?&=%#/]+\.)+[^\s\0@,;:<>()"\\.?&=%#/]+$/.test(
          email.trim(),
        )),
    'notAnEmail',
  );

/** A birthday without a year is checked in a leap year, so that 29 February passes. */
export const checkBirthday = (birthday: string | null): MaybeProblem =>
  unless(birthday === null || isDay(birthday.replace(/^--/, '2000-')), 'notABirthday');

export const checkDuration = (minutes: number | null): MaybeProblem =>
  unless(minutes === null || isWholeBetween(minutes, 1, 1440), 'notADuration');

export const checkStars = (stars: number | null, score: CheckProblems['notStars']['score']): MaybeProblem =>
  stars === null || isWholeBetween(stars, 1, 5) ? undefined : { code: 'notStars', score };

export const checkDay = (day: string): MaybeProblem => unless(isDay(day), 'notADay');

export function checkDayAndTime({ day, time }: Pick<Start, 'day' | 'time'>): MaybeProblem {
  if (!isDay(day)) return { code: 'notADay' };
  return time === null || isTimeOfDay(time) ? undefined : { code: 'notATime' };
}

export function checkStart(start: Start, now: number): MaybeProblem {
  const { day, startAt } = start;
  const problem = checkDayAndTime(start);
  if (problem) return problem;
  if (!(day >= '1970' && startAt > 0)) return { code: 'before1970' };
  return startAt <= now || startAt <= addYears(now, 2).getTime() ? undefined : { code: 'tooFarAhead' };
}

// Noon in UTC is at most this far from any moment of the same day anywhere. The list's queries rely on it.
const FURTHEST_FROM_NOON_MS = 26 * 60 * 60 * 1000;

export const checkSameDay = ({ day, startAt }: Start): MaybeProblem =>
  unless(Math.abs(wallOf(day) + DAY_MS / 2 - startAt) <= FURTHEST_FROM_NOON_MS, 'startOffItsDay');

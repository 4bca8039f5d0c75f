import type { Day, Start, TimeOfDay } from './records';
import { DAY_MS, deviceZone, instantIn } from './zones';

export { DAY_MS };

/** As date-fns counts: 0 is Sunday. */
export type Weekday = 0 | 1 | 2 | 3 | 4 | 5 | 6;

export const DAYS_A_MONTH = 365 / 12;

const NOON = '12:00';
/** The calendar repeats after 400 years. */
const CYCLE_MS = 146_097 * DAY_MS;

const twoDigits = (value: number): string => (value < 10 ? `0${value}` : `${value}`);

const writeDay = (year: number, month: number, date: number): Day =>
  `${String(year).padStart(4, '0')}-${twoDigits(month + 1)}-${twoDigits(date)}`;

// Date.UTC takes a year below 100 for one of the 1900s.
const midnight = (year: number, month: number, date: number): number =>
  Date.UTC(year + 400, month, date) - CYCLE_MS;

const partsOf = (day: Day): [year: number, month: number, date: number] => [
  +day.slice(0, 4),
  +day.slice(5, 7) - 1,
  +day.slice(8, 10),
];

/** A day and time as milliseconds on a clock that never changes: the instant that they would be in UTC. */
export const wallOf = (day: Day, time?: TimeOfDay): number =>
  midnight(+day.slice(0, 4), +day.slice(5, 7) - 1, +day.slice(8, 10)) +
  (time === undefined ? 0 : (+time.slice(0, 2) * 60 + +time.slice(3, 5)) * 60_000);

export function dayAtWall(wall: number): Day {
  const date = new Date(wall);
  return writeDay(date.getUTCFullYear(), date.getUTCMonth(), date.getUTCDate());
}

export function timeAtWall(wall: number): TimeOfDay {
  const date = new Date(wall);
  return `${twoDigits(date.getUTCHours())}:${twoDigits(date.getUTCMinutes())}`;
}

/** The day of an instant where the device is, or the day that a Date from `dateOf` and date-fns stands for. */
export const dayOf = (when: number | Date): Day =>
  typeof when === 'number'
    ? dayAtWall(when + deviceZone(when))
    : writeDay(when.getFullYear(), when.getMonth(), when.getDate());

export const timeOf = (instant: number): TimeOfDay => timeAtWall(instant + deviceZone(instant));

/** A day as a Date for date-fns, and no instant. Noon keeps it clear of clock changes. */
export function dateOf(day: Day): Date {
  const date = new Date(2000, 0, 1, 12);
  date.setFullYear(...partsOf(day));
  return date;
}

export const shiftDay = (day: Day, days: number): Day => dayAtWall(wallOf(day) + days * DAY_MS);

/** A day that the other month lacks becomes its last. */
export function shiftMonths(day: Day, months: number): Day {
  const [year, month, date] = partsOf(day);
  return dayAtWall(Math.min(midnight(year, month + months, date), midnight(year, month + months + 1, 0)));
}

export const daysBetween = (from: Day, to: Day): number => (wallOf(to) - wallOf(from)) / DAY_MS;

/** Every month has these days, so they need no arithmetic. */
const UP_TO_THE_28TH = /^\d{4}-(?:0[1-9]|1[0-2])-(?:0[1-9]|1\d|2[0-8])$/;

export const isDay = (text: string): boolean =>
  UP_TO_THE_28TH.test(text) || (/^\d{4}-\d\d-\d\d$/.test(text) && dayAtWall(wallOf(text)) === text);

export const isTimeOfDay = (text: string): boolean => /^([01]\d|2[0-3]):[0-5]\d$/.test(text);

/**
 * The start that a day and time mean in the device's zone. A time that a clock change skips moves forward, and one
 * that it repeats is the first. Text that is no day or time has no instant.
 */
export function startOn(day: Day, time: TimeOfDay | null): Start {
  if (!isDay(day) || !isTimeOfDay(time ?? NOON)) return { startAt: NaN, day, time };
  const wall = wallOf(day, time ?? NOON);
  const startAt = instantIn(deviceZone, wall);
  if (startAt + deviceZone(startAt) === wall) return { startAt, day, time };
  return { startAt, day: dayOf(startAt), time: time && timeOf(startAt) };
}

/** `YYYY-MM-DDTHH:MM`, by which activities sort. One with no time sorts as noon. */
export const localStartOf = ({ day, time }: Pick<Start, 'day' | 'time'>): string => `${day}T${time ?? NOON}`;

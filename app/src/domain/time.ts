import { addMonths } from 'date-fns/addMonths';
import { formatISO } from 'date-fns/formatISO';
import { lightFormat } from 'date-fns/lightFormat';
import type { Day, Start, TimeOfDay } from './records';

/** As date-fns counts: 0 is Sunday. */
export type Weekday = 0 | 1 | 2 | 3 | 4 | 5 | 6;

const NOON = '12:00';

export const dayOf = (instant: Date | number): Day => formatISO(instant, { representation: 'date' });

export const timeOf = (instant: Date | number): TimeOfDay => lightFormat(instant, 'HH:mm');

/** A day as a Date for date-fns. Noon keeps it clear of clock changes. */
export const dateOf = (day: Day, time: TimeOfDay = NOON): Date => new Date(`${day}T${time}`);

export const DAY_MS = 86_400_000;

const twoDigits = (value: number): string => (value < 10 ? `0${value}` : `${value}`);

// In UTC every day is as long as the next. A chart steps through a hundred, and this is much quicker than date-fns.
export function shiftDay(day: Day, days: number): Day {
  const date = new Date(Date.parse(day) + days * DAY_MS);
  return `${date.getUTCFullYear()}-${twoDigits(date.getUTCMonth() + 1)}-${twoDigits(date.getUTCDate())}`;
}

export const shiftMonths = (day: Day, months: number): Day => dayOf(addMonths(dateOf(day), months));

export const daysBetween = (from: Day, to: Day): number => (Date.parse(to) - Date.parse(from)) / DAY_MS;

export function isDay(text: string): boolean {
  const instant = Date.parse(`${text}T00:00Z`);
  return !Number.isNaN(instant) && new Date(instant).toISOString().slice(0, 10) === text;
}

export const isTimeOfDay = (text: string): boolean => /^([01]\d|2[0-3]):[0-5]\d$/.test(text);

/**
 * The start that a day and time mean in the device's zone. As Date has it, a time that a clock change
 * skips moves forward, and one that it repeats is the first.
 */
export function startOn(day: Day, time: TimeOfDay | null): Start {
  const date = dateOf(day, time ?? NOON);
  return { startAt: date.getTime(), day: dayOf(date), time: time && timeOf(date) };
}

/** `YYYY-MM-DDTHH:MM`, by which activities sort. One with no time sorts as noon. */
export const localStartOf = ({ day, time }: Pick<Start, 'day' | 'time'>): string => `${day}T${time ?? NOON}`;

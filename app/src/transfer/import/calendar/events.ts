import type { Problem } from '@/domain/failure';
import { dayAtWall } from '@/domain/time';
import { DAY_MS, instantIn } from '@/domain/zones';
import type { Zone } from '@/domain/zones';
import { propertiesNamed, firstOf, textIn, type Component, type Property } from '../contentLines';
import { excerpt } from '../reading';
import { partOf, repeatsOf, wallTimeOf, type Effort, type WallTime } from './repeats';
import { UTC } from './zones';

export interface EventTime {
  wall: WallTime;
  zone: Zone;
  instant: number;
  isAllDay: boolean;
}

export interface Calendar {
  /** The zone of times that name none. */
  home: Zone;
  findZone: (label: string) => Zone | undefined;
  /** The last instant that the journal takes. */
  horizon: number;
  effort: Effort;
}

export const momentAt = (
  wall: WallTime,
  { zone, isAllDay }: Pick<EventTime, 'zone' | 'isAllDay'>,
): EventTime => ({
  wall,
  zone,
  isAllDay,
  instant: instantIn(zone, wall),
});

export function momentOf(
  calendar: Calendar,
  property: Property | undefined,
  usual = calendar.home,
): EventTime | undefined {
  const value = property?.value.trim() ?? '';
  const wall = wallTimeOf(value);
  if (Number.isNaN(wall)) return undefined;
  const label = property?.parameters.TZID;
  const zone = /Z$/i.test(value) ? UTC : ((label ? calendar.findZone(label) : undefined) ?? usual);
  return momentAt(wall, { zone, isAllDay: !/T/i.test(value) });
}

/** Whether two properties mean the same occurrence, whatever zones they are written in. */
export const occurrenceKey = ({ wall, instant, isAllDay }: EventTime): string =>
  isAllDay ? dayAtWall(wall) : String(instant);

/** An occurrence can also be named by its day alone. */
export const keysOf = (moment: EventTime): string[] => [
  occurrenceKey(moment),
  occurrenceKey({ ...moment, isAllDay: true }),
];

export function minutesOf(calendar: Calendar, event: Component, start: EventTime): number | null {
  const end = momentOf(calendar, firstOf(event, 'DTEND'), start.zone);
  const [, weeks = 0, days = 0, hours = 0, minutes = 0, seconds = 0] =
    /^\+?P(?:(\d+)W)?(?:(\d+)D)?(?:T(?:(\d+)H)?(?:(\d+)M)?(?:(\d+)S)?)?$/i.exec(textIn(event, 'DURATION')) ??
    [];
  const stated = ((+weeks * 7 + +days) * 24 + +hours) * 60 + +minutes + +seconds / 60;
  return Math.round(end ? (end.instant - start.instant) / 60_000 : stated) || null;
}

/**
 * Every start of an event that the journal could take. One that the calendar took out leaves a gap, so that those after
 * it keep their places.
 */
export function startsOf(
  calendar: Calendar,
  event: Component,
  start: EventTime,
  report: (cause: Problem) => void,
): (EventTime | undefined)[] {
  const listed = (name: string): EventTime[] =>
    propertiesNamed(event, name).flatMap((property) =>
      property.value.split(',').flatMap((value) => {
        const moment = momentOf(calendar, { ...property, value: value.split('/')[0]! }, start.zone);
        if (!moment && value.trim()) report({ code: 'notARepeatDate', cell: excerpt(value) });
        return moment ?? [];
      }),
    );
  const repeated = propertiesNamed(event, 'RRULE').flatMap(({ value: rule }) => {
    const until = momentOf(
      calendar,
      { name: 'UNTIL', parameters: {}, value: partOf(rule, 'UNTIL') ?? '' },
      start.zone,
    );
    const last = Math.min(
      calendar.horizon,
      until ? until.instant + (until.isAllDay ? DAY_MS - 1 : 0) : Infinity,
    );
    const times = repeatsOf(rule, start.wall, last + DAY_MS, calendar.effort);
    if (!times) report({ code: 'unusualRepeat', cell: excerpt(rule) });
    // An all-day UNTIL is a day, even where it is written as an instant.
    const isInTime = (moment: EventTime): boolean =>
      start.isAllDay && until
        ? moment.wall <= Math.min(until.wall, calendar.horizon) || moment.instant <= last
        : moment.instant <= last;
    return (times ?? []).map((wall) => momentAt(wall, start)).filter(isInTime);
  });
  const all = [start, ...repeated, ...listed('RDATE')];
  if (all.length === 1 && !firstOf(event, 'EXDATE')) return all;
  const excluded = new Set(
    listed('EXDATE').map((moment) =>
      occurrenceKey({ ...moment, isAllDay: moment.isAllDay || start.isAllDay }),
    ),
  );
  return [...new Map(all.map((moment) => [occurrenceKey(moment), moment])).values()].map((moment) =>
    moment.instant > 0 && !keysOf(moment).some((key) => excluded.has(key)) ? moment : undefined,
  );
}

import { alarmHoursOf, endOf } from './event';
import type { CalendarEvent } from './event';

const stamp = (instant: number): string => new Date(instant).toISOString().replace(/[-:]|\.\d+/g, '');

/** An event with its alarm, as an iCalendar file. */
export function icsOf(event: CalendarEvent, now: number): string {
  const { id, startAt, day, time } = event;
  const title = event.title.replace(/[\\,;]/g, '\\$&');
  const alarm = alarmHoursOf(event);
  const when = time
    ? [`DTSTART:${stamp(startAt)}`, `DTEND:${stamp(endOf(event))}`]
    : [`DTSTART;VALUE=DATE:${day.replaceAll('-', '')}`];
  return [
    'BEGIN:VCALENDAR',
    'VERSION:2.0',
    'PRODID:-//Diary//EN',
    'BEGIN:VEVENT',
    `UID:${id}`,
    `DTSTAMP:${stamp(now)}`,
    ...when,
    `SUMMARY:${title}`,
    'CLASS:PRIVATE',
    'BEGIN:VALARM',
    'ACTION:DISPLAY',
    `DESCRIPTION:${title}`,
    `TRIGGER:${alarm < 0 ? '-' : ''}PT${Math.abs(alarm)}H`,
    'END:VALARM',
    'END:VEVENT',
    'END:VCALENDAR',
    '',
  ].join('\r\n');
}

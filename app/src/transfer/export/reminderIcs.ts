import type { Activity } from '@/domain/records';

const DEFAULT_MINUTES = 120;

const stamp = (instant: number): string => new Date(instant).toISOString().replace(/[-:]|\.\d+/g, '');

/** A plan as a calendar event with an alarm. It tells when, and nothing of who, where or what. */
export function reminderIcs(
  { id, startAt, day, time, durationMin }: Pick<Activity, 'id' | 'startAt' | 'day' | 'time' | 'durationMin'>,
  now: number,
): string {
  const when = time
    ? [`DTSTART:${stamp(startAt)}`, `DTEND:${stamp(startAt + (durationMin ?? DEFAULT_MINUTES) * 60_000)}`]
    : [`DTSTART;VALUE=DATE:${day.replaceAll('-', '')}`];
  return [
    'BEGIN:VCALENDAR',
    'VERSION:2.0',
    'PRODID:-//Diary//EN',
    'BEGIN:VEVENT',
    `UID:${id}`,
    `DTSTAMP:${stamp(now)}`,
    ...when,
    'SUMMARY:Appointment',
    'CLASS:PRIVATE',
    'BEGIN:VALARM',
    'ACTION:DISPLAY',
    'DESCRIPTION:Appointment',
    `TRIGGER:${time ? '-PT1H' : 'PT9H'}`,
    'END:VALARM',
    'END:VEVENT',
    'END:VCALENDAR',
    '',
  ].join('\r\n');
}

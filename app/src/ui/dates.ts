import type { Birthday, Day, TimeOfDay } from '@/domain/records';
import { region } from '@/platform/region/region';

const STYLES = {
  medium: { day: 'numeric', month: 'short', year: 'numeric' },
  full: { weekday: 'long', day: 'numeric', month: 'long', year: 'numeric' },
  short: { day: 'numeric', month: 'short' },
  weekdayAndDay: { weekday: 'short', day: 'numeric', month: 'short' },
  dayAndMonth: { day: 'numeric', month: 'long' },
  monthAndYear: { month: 'long', year: 'numeric' },
  shortMonthAndYear: { month: 'short', year: 'numeric' },
  month: { month: 'short' },
  longMonth: { month: 'long' },
  weekday: { weekday: 'short' },
  longWeekday: { weekday: 'long' },
  weekdayLetter: { weekday: 'narrow' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

const RIGHT_TO_LEFT = /[\u0590-\u08ff]/;

// Making a formatter costs a hundred times more than using one.
const formatters = new Map<string, Intl.DateTimeFormat>();

/** Days and times are wall-clock values. Formatting them in UTC keeps any zone from shifting them. */
function format(style: string, options: Intl.DateTimeFormatOptions, wallClock: string): string {
  let formatter = formatters.get(style);
  if (!formatter) {
    formatter = new Intl.DateTimeFormat(region().locale, {
      ...options,
      timeZone: 'UTC',
      calendar: 'gregory',
    });
    formatters.set(style, formatter);
  }
  const text = formatter.format(Date.parse(`${wallClock}Z`));
  // Unless it is isolated, such a date turns its whole line around, and trades numbers with the next date.
  return RIGHT_TO_LEFT.test(text) ? `\u2067${text}\u2069` : text;
}

/** A day as the device's region writes it. */
export const formatDay = (day: Day, style: keyof typeof STYLES = 'medium'): string =>
  format(style, STYLES[style], `${day}T12:00`);

export const formatTime = (time: TimeOfDay): string =>
  format(
    'time',
    region().uses24Hours
      ? { hour: '2-digit', minute: '2-digit', hourCycle: 'h23' }
      : { hour: 'numeric', minute: '2-digit', hourCycle: 'h12' },
    `2001-01-10T${time}`,
  );

export const formatBirthday = (birthday: Birthday): string =>
  birthday.startsWith('--') ? formatDay(birthday.replace('--', '2000-'), 'dayAndMonth') : formatDay(birthday);

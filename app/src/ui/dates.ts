import { i18n } from '@lingui/core';
import type { Birthday, Day, TimeOfDay } from '@/domain/records';
import { wallOf } from '@/domain/time';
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

const CLOCKS = {
  h23: { hour: '2-digit', minute: '2-digit', hourCycle: 'h23' },
  h12: { hour: 'numeric', minute: '2-digit', hourCycle: 'h12' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

/** Days and times are wall-clock values. Formatting them in UTC keeps any zone from shifting them. */
const formatterFor = (locale: string, options: Intl.DateTimeFormatOptions): Intl.DateTimeFormat =>
  new Intl.DateTimeFormat(locale, { ...options, timeZone: 'UTC', calendar: 'gregory' });

/** An iPhone ignores the calendar that it is asked for, and in Iran, Thailand or Saudi Arabia uses its own. */
function isGregorian(locale: string): boolean {
  try {
    return formatterFor(locale, STYLES.medium).format(wallOf('2001-06-15')).includes('2001');
  } catch {
    return false;
  }
}

// Making a formatter costs a hundred times more than using one.
let inUse = { language: '', device: '', locale: '', formatters: new Map<object, Intl.DateTimeFormat>() };

function current(): typeof inUse {
  const [language, device] = [i18n.locale, region().locale];
  if (language !== inUse.language || device !== inUse.device) {
    const country = /^[a-z]+(?:-[A-Z][a-z]{3})?(-(?:[A-Z]{2}|\d{3}))\b/.exec(device)?.[1];
    const local = country && language.replace(/(-.*)?$/, country);
    inUse = {
      language,
      device,
      locale: local && isGregorian(local) ? local : language,
      formatters: new Map(),
    };
  }
  return inUse;
}

/** The app's language with the habits of the device's country, such as `en-DE`. */
export const dateLocale = (): string => current().locale;

function format(options: Intl.DateTimeFormatOptions, wall: number): string {
  const { locale, formatters } = current();
  if (!formatters.has(options)) formatters.set(options, formatterFor(locale, options));
  return formatters.get(options)!.format(wall);
}

export const formatDay = (day: Day, style: keyof typeof STYLES = 'medium'): string =>
  format(STYLES[style], wallOf(day, '12:00'));

export const formatTime = (time: TimeOfDay): string =>
  format(region().uses24Hours ? CLOCKS.h23 : CLOCKS.h12, wallOf('2001-01-10', time));

export const formatBirthday = (birthday: Birthday): string =>
  birthday.startsWith('--') ? formatDay(birthday.replace('--', '2000-'), 'dayAndMonth') : formatDay(birthday);

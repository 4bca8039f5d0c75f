import type { TimeOfDay } from '@/domain/records';
import { fold } from '@/domain/text';
import { isTimeOfDay } from '@/domain/time';
import { clockOfSerial } from './xlsxNumbers';

export interface WrittenTime {
  time: TimeOfDay;
  /** The end of a range such as `19:00–21:30`. */
  end?: TimeOfDay;
  /** Minutes ahead of UTC. */
  offset?: number;
  isUtc?: boolean;
}

const CLOCK = /^(\d{1,2})(?:[:.h]?(\d\d)(?:[:.]\d\d(?:[.,]\d+)?)?)? ?(?:([ap])\.? ?m?\.?|(h|hrs?|uhr))?$/;

function clockIn(text: string): TimeOfDay | undefined {
  if (/^(noon|midday)$/.test(text)) return '12:00';
  if (text === 'midnight') return '00:00';

  const [, hours, minutes, half, unit] = CLOCK.exec(text) ?? [];
  const hour = Number(hours);
  // A bare 8 or 830 may be morning or evening.
  const isBare = /^(\d|1[0-2]|\d{3})$/.test(text) && !unit;
  if (!hours || isBare || (half && hour > 12 && half === 'a')) return undefined;
  const time = `${String(half && hour <= 12 ? (hour % 12) + (half === 'p' ? 12 : 0) : hour).padStart(2, '0')}:${minutes ?? '00'}`;
  return isTimeOfDay(time) ? time : undefined;
}

/** `+01:00`, `-0530` or `UTC+1` in minutes. */
export function readOffset(cell: string): number | undefined {
  if (/^(z|utc|gmt)$/i.test(cell)) return 0;
  const [, sign, hours, minutes = 0] =
    /^(?:utc|gmt)? ?([+−-]?)(\d{1,2})(?::?([0-5]\d))?(?::00)?$/i.exec(cell) ?? [];
  const offset = Number(hours) * 60 + Number(minutes);
  if (!(offset <= 14 * 60)) return undefined;
  return sign && sign !== '+' ? -offset : offset;
}

/** Those that Google Forms writes, in hours. */
const ZONE_NAMES: Record<string, number> = {
  est: -5,
  edt: -4,
  cst: -6,
  cdt: -5,
  mst: -7,
  mdt: -6,
  pst: -8,
  pdt: -7,
  cet: 1,
  cest: 2,
  bst: 1,
  eet: 2,
  eest: 3,
};
const ZONE = new RegExp(
  `^(.*?) ?\\(?(z|(?:utc|gmt)(?:[+-][\\d:]+)?|\\+[\\d:]+|${Object.keys(ZONE_NAMES).join('|')})\\)?$`,
);

const minutesOf = (time: TimeOfDay): number => Number(time.slice(0, 2)) * 60 + Number(time.slice(3));

export const minutesBetween = (start: TimeOfDay, end: TimeOfDay): number =>
  (minutesOf(end) - minutesOf(start) + 1440) % 1440;

/** An end with no am or pm is whichever comes sooner after the start: past midnight, or on the same half of the clock. */
export function readEnd(cell: string, start: TimeOfDay): TimeOfDay | undefined {
  if (!/^([1-9]|1[0-2])([:.][0-5]\d)?$/.test(cell)) return clockIn(fold(cell));
  const [am, pm] = [clockIn(`${cell}am`)!, clockIn(`${cell}pm`)!];
  const wait = (end: TimeOfDay): number => minutesBetween(start, end) || 1440;
  return wait(am) < wait(pm) ? am : pm;
}

/** `7:30` or `7.30–9`, with no am or pm. */
export const lacksHalfOfDay = (cell: string): boolean =>
  /^([1-9]|1[01])[:.][0-5]\d( ?([-–—→]|to) ?([1-9]|1[0-2])([:.][0-5]\d)?)?$/.test(cell);

function rangeIn(text: string, isEvening: boolean): WrittenTime | undefined {
  const [from = '', to, extra] = text.split(/ ?(?:[-–—→]|\bto\b|\bbis\b) ?/);
  // In `7–9pm` the start takes the end's half of the day, unless that would put it after the end.
  const half = /[ap]\.?m/.test(from) ? undefined : /[ap]\.?m/.exec(to ?? '')?.[0];
  const shared = half && clockIn(from + half);
  let time = clockIn(isEvening && lacksHalfOfDay(text) ? `${from}pm` : from);
  if (shared)
    time = shared <= (clockIn(to!) ?? '') ? shared : clockIn(from + (half.startsWith('a') ? 'pm' : 'am'));
  if (!time || to === undefined) return time ? { time } : undefined;
  const end = extra === undefined ? readEnd(to, time) : undefined;
  return end ? { time, end } : undefined;
}

/** A time in any usual spelling, perhaps with an end or an offset. `isEvening` settles one such as `7:30`. */
export function readTime(cell: string, isEvening = false): WrittenTime | undefined {
  if (!isEvening && isTimeOfDay(cell)) return { time: cell };
  if (cell.length > 60) return undefined;
  // A time that went through a spreadsheet may have gained its day zero.
  const text = fold(cell)
    .trim()
    .replace(/^(1899-12-3[01]|1900-01-0[01])[ t]/, '')
    // Notion puts a range's zone behind its start.
    .replace(/( \((?:utc|gmt)[^)]*\))( → [^(]+)(?:\(.*)?$/, (_, zone, end) => end.trimEnd() + zone);
  const [, clock = text, zone] = ZONE.exec(text) ?? /^(\d\d:\d\d:[\d.]+) ?(-[\d:]{2,5})$/.exec(text) ?? [];
  const time = rangeIn(clock, isEvening);
  if (!time || !zone) return time;
  const offset = zone in ZONE_NAMES ? ZONE_NAMES[zone]! * 60 : readOffset(zone);
  // In brackets it is the writer's own zone, where a bare Z or UTC is a program's stamp.
  return offset === undefined
    ? undefined
    : { ...time, offset, isUtc: /^(z|utc|gmt)$/.test(zone) && !text.endsWith(')') };
}

/** `90`, `1,5` or `9e1`. `1,440` is a thousand and more. */
export function readNumber(cell: string): number | undefined {
  if (/^\d{1,9}$/.test(cell)) return Number(cell);
  if (cell.length > 30) return undefined;
  const text = fold(cell)
    .replace(/^([1-9]\d?),(\d{3})$/, '$1$2')
    .replace(',', '.');
  return /^[+-]?(\d+\.?\d*|\.\d+)(e[+-]?\d\d?)?$/i.test(text) ? Number(text) : undefined;
}

/** A spreadsheet's own form of a time. Alone, 0.25 could as well be 00:25, so the whole column decides. */
export function readFractionOfDay(cell: string): TimeOfDay | undefined {
  const days = readNumber(cell) ?? -1;
  return days >= 0 && days < 0.9999 ? clockOfSerial(days) : undefined;
}

/** A duration in minutes. A bare number up to `mostHours` is hours, and any other minutes. */
export function readDuration(cell: string, mostHours = 0): number | undefined {
  const number = readNumber(cell);
  if (number !== undefined) return Math.round(number <= mostHours ? number * 60 : number);
  if (cell.length > 40) return undefined;
  const text = fold(cell)
    .replace(',', '.')
    .replace(/^(about|approx\.?|ca\.?|~) ?/, '');
  const [whole, hours = 0, minutes = 0] =
    /^(\d+):([0-5]\d)(?::\d\d)?(?: ?h)?$/.exec(text) ??
    /^(?:(\d*\.?\d+) ?(?:h|hrs?|hours?|std|stunden?|heures?|horas?)\.? ?)?(?:(?:and )?(\d+) ?(?:m|mins?|minutes?|minuten|minutos)?\.?)?$/.exec(
      text,
    ) ??
    [];
  return whole ? Math.round(Number(hours) * 60 + Number(minutes)) : undefined;
}

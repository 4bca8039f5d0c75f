import type { Day } from '@/domain/records';
import { fold } from '@/domain/text';
import { isDay } from '@/domain/time';
import { dateOfSerial } from './xlsxNumbers';

export const DATE_ORDERS = ['day-first', 'month-first', 'year-first'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

export interface WrittenDate {
  /** The day that it means in each order in which it is a real day. */
  days: Partial<Record<DateOrder, Day>>;
  /** The time that follows it in the same cell, if any. */
  clock: string;
  /** It is the start of several days, which end on this one if that is written out. */
  until?: Omit<WrittenDate, 'until'>;
}

// English, German, French, Spanish, Italian, Portuguese and Dutch, without accents.
const MONTHS = [
  'january januar janvier enero gennaio janeiro januari janner',
  'february februar fevrier febrero febbraio fevereiro februari',
  'march marz mrz mars marzo marco maart mrt',
  'april avril abril aprile',
  'may mai mayo maggio maio mei',
  'june juni juin junio giugno junho',
  'july juli juillet julio luglio julho',
  'august aout agosto augustus',
  'september septembre septiembre settembre setembro',
  'october oktober octobre octubre ottobre outubro',
  'november novembre noviembre novembro',
  'december dezember decembre diciembre dicembre dezembro',
].map((names) => ` ${names}`);

const WEEKDAYS_AND_JOINERS = ` monday tuesday wednesday weds thursday friday saturday sunday
 montag dienstag mittwoch donnerstag freitag samstag sonntag lundi mardi mercredi jeudi vendredi samedi dimanche
 lunes martes miercoles jueves viernes sabado domingo lunedi martedi mercoledi giovedi venerdi sabato domenica
 segunda terca quarta quinta sexta feira maandag dinsdag woensdag donderdag vrijdag zaterdag zondag
 st nd rd the of on at er del um le`;

const CLOCK = /(?:[\s,]|(\d)t)(\d{1,2}(?::\d\d|h(?:\d\d|$)|(?:\.\d\d)? ?uhr|(?:\.\d\d)? ?[ap]\.?m).*)$/;

/** Only behind a year is `20.30` surely no part of the date. */
const DOTTED_CLOCK = /(\D\d{4},? \d\d?)\.(\d\d)$/;

function monthNamed(word: string): number | undefined {
  const months = MONTHS.filter((names) => word.length >= 3 && names.includes(` ${word}`));
  return months.length === 1 ? MONTHS.indexOf(months[0]!) + 1 : undefined;
}

function dayFrom(year: string, month: string | number, day: string): Day | undefined {
  const century = year.length === 2 ? (year >= '70' ? '19' : '20') : '';
  const text = `${century}${year}-${String(month).padStart(2, '0')}-${day.padStart(2, '0')}`;
  return text.length === 10 && isDay(text) ? text : undefined;
}

const inAnyOrder = (day: Day | undefined): WrittenDate['days'] => ({
  'day-first': day,
  'month-first': day,
  'year-first': day,
});

function daysMeantBy(text: string): WrittenDate['days'] {
  const numbers = /^((?:19|20)\d\d)(\d\d)(\d\d)$/.exec(text)?.slice(1) ?? text.match(/\d+/g) ?? [];
  const words = text.match(/[a-z]+/g) ?? [];
  const month = words.map(monthNamed).filter(Boolean).pop();
  const [a = '', b = '', c = ''] = numbers;
  if (words.some((word) => !monthNamed(word) && !WEEKDAYS_AND_JOINERS.includes(` ${word}`))) return {};
  // `12-13 June` and `June 12-13` are two days with no year.
  if (month && /^\d\d?\.? ?[-–] ?\d\d?\.? [a-z]|[a-z] \d\d? ?[-–] ?\d\d?\b/.test(text)) return {};
  if (numbers.length === 2 && month)
    return inAnyOrder(a.length === 4 ? dayFrom(a, month, b) : dayFrom(b, month, a));
  if (numbers.length !== 3 || text.includes(':')) return {};
  // Beside a month in figures, only `mar` can be a word: a Tuesday.
  if (month && !text.startsWith('mar')) return {};
  if (a.length === 4) return inAnyOrder(dayFrom(a, b, c));
  const isPadded = [a, b, c].every((number) => number.length === 2);
  return {
    'day-first': dayFrom(c, b, a),
    'month-first': dayFrom(c, a, b),
    'year-first': isPadded ? dayFrom(a, b, c) : undefined,
  };
}

function oneDateIn(folded: string): WrittenDate | undefined {
  const serial = /^[2-6]\d{4}([.,]\d+)?$/.test(folded) ? Number(folded.replace(',', '.')) : undefined;
  const text = serial ? dateOfSerial(serial) : folded.replace(DOTTED_CLOCK, '$1:$2');
  const match = CLOCK.exec(text);
  const days = daysMeantBy(match ? text.slice(0, match.index) + (match[1] ?? '') : text);
  // After ISO's T, `20:00-05:00` is a time with its offset. Seconds tell that from a range.
  const clock = match?.[1] ? match[2]!.replace(/^(\d\d:\d\d)(?=-)/, '$1:00') : (match?.[2] ?? '');
  return Object.values(days).some(Boolean) ? { days, clock } : undefined;
}

/** The start of `3-4 June 2026`, `June 3–4, 2026` or `30 Dec to 2 Jan 2026`, which borrows what it lacks from the end. */
function rangeOf(from: string, to: string): WrittenDate | undefined {
  const until = oneDateIn(to);
  const year = Number(/\d{4}/.exec(to)?.[0]);
  if (!until && !/^\d\d?(st|nd|rd|th)?,? \d{4}$/.test(to)) return undefined;
  const starts = /^\d\d?(\.|st|nd|rd|th)?$/.test(from)
    ? [to.replace(/\b\d\d?(?!\d)/, String(Number.parseInt(from)))]
    : [from, `${from} ${year}`, `${from} ${year - 1}`];
  const isInOrder = ({ days }: WrittenDate): boolean =>
    DATE_ORDERS.some((order) => days[order] && days[order] <= (until?.days[order] ?? (until ? '' : '9')));
  const start = starts.map(oneDateIn).find((date) => date && isInOrder(date));
  return start && { ...start, until: until ?? { days: {}, clock: '' } };
}

/** A date in any usual spelling, or undefined when it is no real day in any order. */
export function readDate(cell: string): WrittenDate | undefined {
  if (cell.length === 10 && isDay(cell)) return { days: inAnyOrder(cell), clock: '' };
  const text = cell.length > 120 ? '' : fold(cell).trim();
  if (!/\d/.test(text)) return undefined;
  const one = oneDateIn(text);
  if (one && one.clock.length < 16) return one;
  for (const { 0: between, index } of text.matchAll(/ ?(?:[-–—→&]|\bto\b|\bbis\b) ?/g)) {
    const range = rangeOf(text.slice(0, index), text.slice(index + between.length));
    if (range) return range;
  }
  return one;
}

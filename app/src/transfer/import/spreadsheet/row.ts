import { Refusal } from '@/domain/failure';
import { meaningOf, type ImportedActivity } from '@/domain/imported';
import { blankOf, pickFields } from '@/domain/fields';
import { ACTIVITY, BLANK_ACTIVITY, RATING } from '@/domain/records';
import { FIELD_COLUMNS } from '@/transfer/csvColumns';
import type { ActivityValues, Kind, RatingValues, Start } from '@/domain/records';
import { dayOf, localStartOf, startOn, timeOf } from '@/domain/time';
import { keepInNotes, ratingInWords } from '../admit';
import { joinLines, quoted } from '../reading';
import { STAR_FIELDS, type Conventions, type StarField } from './conventions';
import { readDate } from './dates';
import type { Column, Field, Row } from './fields';
import {
  lacksHalfOfDay,
  minutesBetween,
  readDuration,
  readFractionOfDay,
  readNumber,
  readOffset,
  readTime,
  type WrittenTime,
} from './times';
import { isNothing, readKind, readScore, readYesOrNo } from './words';

export interface Layout extends Conventions {
  headings: string[];
  isExport: boolean;
  columns: Partial<Record<Field, Column[]>>;
  peopleIn: (row: Row) => string[];
  tagsIn: (row: Row) => string[];
}

/** A row as it is being read, with what had to be put aside so far. */
interface Cursor {
  row: Row;
  layout: Layout;
  aside: { notes: string; remarks: string[] };
}

const textsOf = ({ row, layout }: Cursor, field: Field): string[] =>
  (layout.columns[field] ?? []).map(({ index }) => row.cells[index] ?? '');

const cellOf = (cursor: Cursor, field: Field): string => textsOf(cursor, field)[0]?.trim() ?? '';

const headingOf = ({ layout }: Cursor, field: Field): string => layout.columns[field]?.[0]?.heading ?? '';

/** A cell's value. One that cannot be read is kept in the notes, as it was typed. */
function valueOf<Value>(
  cursor: Cursor,
  field: Field,
  read: (cell: string) => Value | undefined,
  what: string,
): Value | undefined {
  const cell = cellOf(cursor, field);
  const value = cell ? read(cell) : undefined;
  if (value === undefined && !isNothing(cell)) {
    const heading = headingOf(cursor, field);
    keepInNotes(cursor.aside, `${heading}: ${cell}`, `${heading} ${quoted(cell)} is not ${what}`);
  }
  return value;
}

function timeIn(cell: string, { hasFractionTimes, hasEveningTimes }: Layout): WrittenTime | undefined {
  const fraction = hasFractionTimes && readFractionOfDay(cell);
  if (fraction) return { time: fraction };
  if (hasEveningTimes && lacksHalfOfDay(cell)) return readTime(`${cell}pm`);
  const time = readTime(cell) ?? readTime(readDate(cell)?.clock ?? '');
  if (!time && /^\d+:\d+(:\d+)?( ?[ap]m)?$/i.test(cell))
    throw new Refusal(`${quoted(cell)} is not a real time.`);
  return time;
}

function whyNoDay(cell: string): string {
  if (!cell) return 'This row has no date.';
  if (!/\d/.test(cell)) return `${quoted(cell)} is not a date.`;
  // A spreadsheet saves a typed day as it shows it, which is `13-Jan` until it is told otherwise.
  if (readDate(`${cell}/2024`))
    return `The date ${quoted(cell)} has no year. Show the years in your spreadsheet, and save it again.`;
  return `The date ${quoted(cell)} is not a real day with its month and year.`;
}

function readStart(cursor: Cursor): Start & { minutes: number | null } {
  const cell = cellOf(cursor, 'date');
  const date = readDate(cell);
  const day =
    date && (date.days[cursor.layout.dateOrder] ?? date.days['day-first'] ?? date.days['month-first']);
  if (!day) throw new Refusal(whyNoDay(cell));
  const own = valueOf(cursor, 'time', (text) => timeIn(text, cursor.layout), 'a clear time of day');
  const inDate = cursor.layout.hasTimesInDates ? date.clock : '';
  const clock = own ?? (inDate ? readTime(inDate) : undefined);
  if (inDate && !clock) throw new Refusal(`The time in ${quoted(cell)} cannot be read.`);
  const time = clock?.time ?? null;
  const end =
    valueOf(
      cursor,
      'end',
      (text) => (time ? timeIn(text, cursor.layout)?.time : undefined),
      'the end of a clear start',
    ) ?? clock?.end;
  const minutes = time && end ? minutesBetween(time, end) || null : null;
  const offset = valueOf(cursor, 'offset', readOffset, 'an offset from UTC') ?? clock?.offset;
  if (offset === undefined) return { ...startOn(day, time), minutes };
  const startAt = Date.parse(`${localStartOf({ day, time })}Z`) - offset * 60_000;
  // A stamp in UTC is nobody's clock, so the device's stands in.
  return clock?.isUtc
    ? { startAt, day: dayOf(startAt), time: timeOf(startAt), minutes }
    : { startAt, day, time, minutes };
}

function readType(cursor: Cursor): Kind {
  const cell = cellOf(cursor, 'kind');
  const kind = readKind(cell);
  if (!kind && !isNothing(cell) && !cursor.layout.hasFreeTypes)
    throw new Refusal(`The type ${quoted(cell)} is not date, sex or both.`);
  valueOf(cursor, 'kind', readKind, 'date, sex or both');
  const hadSex = valueOf(cursor, 'sex', readYesOrNo, 'yes or no') === 'yes';
  return hadSex && kind !== 'sex' ? 'both' : (kind ?? 'date');
}

/** Whole stars out of 5, with the score as it was written where that is something else. */
function readStars(cursor: Cursor, field: StarField): { stars: number | null; written: string } {
  const score = valueOf(cursor, field, readScore, 'a rating');
  if (!score) return { stars: null, written: '' };
  const { value, outOf = cursor.layout.scales[field] ?? 5 } = score;
  const heading = headingOf(cursor, field);
  if (value > outOf || value < (outOf === 5 ? 0.5 : 0)) {
    throw new Refusal(`${heading} is ${quoted(cellOf(cursor, field))}, and must be from 1 to ${outOf}.`);
  }
  const stars = Math.max(1, Math.round((value * 5) / outOf));
  if (outOf === 5 && stars === value) return { stars, written: '' };
  cursor.aside.remarks.push(`${heading} ${value}/${outOf} becomes ${stars} of 5 stars.`);
  return { stars, written: `${heading}: ${value}/${outOf}` };
}

/** The fields that have a column to themselves. */
function readFields(cursor: Cursor): ActivityValues & RatingValues {
  const values = { ...BLANK_ACTIVITY, ...blankOf(RATING) };
  for (const [name, { read }] of FIELD_COLUMNS) {
    const value = valueOf(cursor, name, (cell) => read(cell, cursor.layout), 'understood');
    if (value !== undefined) Object.assign(values, { [name]: value });
  }
  return values;
}

function readRating(cursor: Cursor, values: RatingValues): RatingValues | null {
  const scores = STAR_FIELDS.map((field) => readStars(cursor, field));
  const [overall, chemistry = null, satisfaction = null] = scores.map(({ stars }) => stars);
  const { seeAgain } = values;
  const note = joinLines([...textsOf(cursor, 'ratingNote'), ...scores.map(({ written }) => written)]);
  if (overall) return { ...pickFields(RATING, values), overall, chemistry, satisfaction, note };
  const rest = ratingInWords({ chemistry, satisfaction, seeAgain, note });
  if (rest) keepInNotes(cursor.aside, rest, 'This rating has no overall score');
  return null;
}

/** A value apart from how a spreadsheet shows it, which changes when it is saved again: `$45.00` is 45. */
function withoutFormat(cell: string, { dateOrder }: Layout): string {
  const number = readNumber(cell.replace(/^[$€£] ?| ?[$€£]$/, ''));
  const date = readDate(cell);
  if (number === undefined && date?.days[dateOrder]) return `${date.days[dateOrder]} ${date.clock}`;
  return String(number ?? cell.toLowerCase());
}

/** The activity in a row. Throws a Refusal when the row cannot be one. */
export function readRow(row: Row, layout: Layout): ImportedActivity {
  const cursor: Cursor = { row, layout, aside: { notes: '', remarks: [] } };
  const { startAt, day, time, minutes } = readStart(cursor);
  const kind = readType(cursor);
  const durationMin =
    valueOf(cursor, 'duration', (cell) => readDuration(cell, layout.durationUnit), 'a duration') ?? minutes;
  const values = readFields(cursor);
  const rating = readRating(cursor, values);
  const others = (layout.columns.other ?? []).filter(({ index }) => row.cells[index]);
  const notesWith = (write: (cell: string) => string): string =>
    joinLines([
      ...textsOf(cursor, 'notes'),
      cursor.aside.notes,
      ...others.map(({ heading, index }) => `${heading}: ${write(row.cells[index]!)}`),
    ]);
  const activity: ImportedActivity = {
    ...pickFields(ACTIVITY, values),
    startAt,
    day,
    time,
    kind,
    durationMin,
    rating,
    place: textsOf(cursor, 'place')[0] ?? '',
    notes: notesWith((cell) => cell),
    people: layout.peopleIn(row),
    tags: layout.tagsIn(row),
    line: row.line,
    source: row.cells.map((cell, index) => cell && `${layout.headings[index]}\0${cell}\0`).join(''),
    meaning: '',
    remarks: cursor.aside.remarks,
  };
  const notes = notesWith((cell) => withoutFormat(cell, layout));
  activity.meaning = meaningOf({ ...activity, notes }, activity.people, activity.tags);
  return activity;
}

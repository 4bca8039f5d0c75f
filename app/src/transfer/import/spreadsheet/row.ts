import { Refusal } from '@/domain/failure';
import { blankOf } from '@/domain/fields';
import { keysOf, meaningOf } from '@/domain/imported';
import type { ImportedActivity } from '@/domain/imported';
import { RATING } from '@/domain/records';
import type { RatingValues } from '@/domain/records';
import { nameKey } from '@/domain/text';
import { addToNotes, keepInNotes, newActivity, ratingInWords } from '../admit';
import { excerpt, joinLines } from '../reading';
import type { Column } from './fields';
import { cellOf, headingOf, textOf, valueOf, type Cursor, type Layout } from './layout';
import { methodsNamedIn } from './names';
import { isSolo, readKindAndTimes } from './rowKind';
import { readStart } from './rowStart';
import { STAR_FIELDS, type StarField } from './scales';
import type { Row } from './table';
import { readDuration, readNumber } from './times';
import { readKind, readScore } from './words';

const BLANK_RATING = blankOf(RATING);
const WHOLE_STARS = [1, 2, 3, 4, 5];

const durationIn = (cell: string, { mostHours }: Layout): number | undefined => readDuration(cell, mostHours);

/** Sets whole stars out of 5, and keeps the score as it was written where that is something else. */
function readStars(cursor: Cursor, field: StarField, rating: RatingValues): void {
  const score = valueOf(cursor, field, readScore, 'rating');
  if (!score) return;
  const { value, outOf = cursor.layout.scales[field] ?? 5 } = score;
  if (outOf === 5 && WHOLE_STARS.includes(value)) return void (rating[field] = value);
  const heading = headingOf(cursor, field);
  if (value > outOf || value < (outOf === 5 ? 0.5 : 0))
    throw new Refusal({ code: 'offItsScale', heading, cell: excerpt(cellOf(cursor, field)), outOf });
  const stars = (rating[field] = Math.max(1, Math.round((value * 5) / outOf)));
  cursor.aside.remarks.push({ code: 'ratingRounded', heading, value, outOf, stars });
  rating.note = joinLines([rating.note, `${heading}: ${value}/${outOf}`]);
}

/** Fills in the fields that have a column to themselves, and the rating. */
function readFields(cursor: Cursor, activity: ImportedActivity): void {
  const { layout, aside } = cursor;
  const rating = { ...BLANK_RATING };
  rating.note = textOf(cursor, 'ratingNote');
  for (const { name, read } of layout.fields) {
    const value = valueOf(cursor, name, read, 'value');
    if (value !== undefined) Reflect.set(name in RATING ? rating : activity, name, value);
  }
  const named = activity.protection === 'yes' ? methodsNamedIn(cellOf(cursor, 'protection')) : [];
  if (named.length > 0) activity.methods = [...new Set([...named, ...activity.methods])];
  for (const field of STAR_FIELDS) readStars(cursor, field, rating);
  if (rating.overall) activity.rating = rating;
  else {
    const rest = ratingInWords(rating, layout.words);
    if (rest) keepInNotes(aside, rest, { code: 'ratingLacksOverall' });
  }
}

/** The journal has one currency and converts nothing, so an amount in another keeps its sign in the notes. */
function noteOtherCurrency(cursor: Cursor, activity: ImportedActivity): void {
  const cell = cellOf(cursor, 'cost');
  const sign = /\p{Sc}|\b[A-Z]{3}\b/u.exec(cell)?.[0];
  if (!sign || (cursor.layout.currency?.includes(sign) ?? true)) return;
  keepInNotes(activity, `${headingOf(cursor, 'cost')}: ${cell}`, {
    code: 'otherCurrency',
    cell: excerpt(cell),
  });
}

/** A value apart from how a spreadsheet shows it, which changes when it is saved again: `$45.00` is 45. */
function withoutFormat(cell: string, { dateOrder, dateIn }: Layout): string {
  const number = readNumber(cell.replace(/^[$€£] ?| ?[$€£]$/, ''));
  const date = number === undefined && cell.length <= 80 ? dateIn(cell) : undefined;
  return date?.days[dateOrder]
    ? `${date.days[dateOrder]} ${date.clock}`
    : String(number ?? cell.toLowerCase());
}

function sourceOf({ cells }: Row, { headings }: Layout): string {
  // `join` makes one flat string, where `+` would keep each piece in memory.
  const parts: unknown[] = [];
  for (let at = 0; at < cells.length; at++) if (cells[at]) parts.push(headings[at], cells[at]);
  parts.push('');
  return parts.join('\0');
}

function finished(activity: ImportedActivity, notes = activity.notes): ImportedActivity {
  activity.meaning = meaningOf(activity, notes);
  activity.anchor = `${activity.day} ${activity.time} ${activity.kind} ${keysOf(activity.people).join()}`;
  return activity;
}

/** An activity with all that any date of its row has. */
function started(cursor: Cursor, column: Column): ImportedActivity {
  const { row, layout, aside } = cursor;
  const { startAt, day, time, minutes } = readStart(cursor, column);
  const activity = newActivity();
  activity.startAt = startAt;
  activity.day = day;
  activity.time = time;
  activity.durationMin = minutes;
  activity.people = layout.peopleIn(row);
  activity.line = row.line;
  activity.source = sourceOf(row, layout);
  activity.remarks = aside.remarks;
  return activity;
}

/** The activity of one of a row's further dates. Throws a Refusal when the cell is none. */
export function readLaterDate(row: Row, layout: Layout, column: Column): ImportedActivity {
  const aside = { notes: '', remarks: [] };
  const { are } = layout.rule;
  const activity = started({ row, layout, aside }, column);
  return finished({
    ...activity,
    kind: are === 'typed' || are === 'people' ? 'date' : are,
    notes: aside.notes,
  });
}

/** The activities of a row's date, with `others` in their notes. Throws a Refusal when the row cannot be one. */
export function readRow(cursor: Cursor, others: Column[]): ImportedActivity[] {
  const { row, layout, aside } = cursor;
  const activity = started(cursor, layout.columns.date![0]!);
  const { kind, times, isSoloApart } = readKindAndTimes(cursor);
  activity.kind = kind;
  activity.durationMin = valueOf(cursor, 'duration', durationIn, 'duration') ?? activity.durationMin;
  readFields(cursor, activity);
  activity.solo ||= isSolo(cursor);
  activity.place = textOf(cursor, 'place');
  activity.identity = layout.identityIn(row);
  const { only } = layout.rule;
  activity.tags = only
    ? layout.tagsIn(row).filter((tag) => !only.values.has(nameKey(tag)) || !readKind(tag))
    : layout.tagsIn(row);

  activity.notes = textOf(cursor, 'notes', '\n');
  if (aside.notes) addToNotes(activity, aside.notes);
  const plain = { notes: activity.notes };
  for (const { heading, index } of others) {
    const cell = row.cells[index];
    if (!cell) continue;
    addToNotes(activity, `${heading}: ${cell}`);
    addToNotes(plain, `${heading}: ${withoutFormat(cell, layout)}`);
  }
  if (activity.cost !== null) noteOtherCurrency(cursor, activity);

  const isTwo = isSoloApart && activity.solo;
  if (isTwo) activity.solo = false;
  const activities = [finished(activity, plain.notes)];
  if (times === 1 && !isTwo) return activities;
  const another = (values: Partial<ImportedActivity>): number =>
    activities.push(
      finished({ ...activity, identity: undefined, remarks: [...activity.remarks], ...values }, plain.notes),
    );
  while (activities.length < times) another({});
  if (isTwo) another({ kind: 'sex', solo: true, protection: null, methods: [] });
  return activities;
}

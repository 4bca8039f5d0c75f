import { STATUSES } from '@/domain/records';
import { FIELD_COLUMNS } from '@/transfer/csvColumns';
import { IDENTITY_HEADINGS } from '@/transfer/identity';
import { ask, optionsOf } from '../questions';
import { excerpt, type FilePass } from '../reading';
import { readDate } from './dates';
import { FIELDS, isNumberedDate, matchesOf, type Column, type Field } from './fields';
import { knownFileOf, plainHeading } from './knownFiles';
import type { Table } from './table';
import { readDuration, readFractionOfDay, readOffset, readTime } from './times';
import { isNothing, readScore, readTimes } from './words';

const SAMPLE_SIZE = 200;

/** A column with the first of its cells that are not empty. */
export interface SampledColumn extends Column {
  sample: string[];
}

const anyTime = (cell: string): unknown =>
  readTime(cell) ?? readFractionOfDay(cell) ?? (readDate(cell)?.clock || undefined);

/** A heading counts only if something under it can be read that way: `Day` may hold weekdays, and `Sex` M or F. */
const READERS: Partial<Record<Field, (cell: string) => unknown>> = {
  date: readDate,
  time: anyTime,
  end: anyTime,
  duration: readDuration,
  sex: readTimes,
  count: readTimes,
  overall: readScore,
  chemistry: readScore,
  satisfaction: readScore,
  offset: readOffset,
  howMet: (cell) => (readDate(cell) ? undefined : cell),
  status: (cell) => STATUSES.find((status) => status === cell.toLowerCase()),
  ...Object.fromEntries(
    FIELD_COLUMNS.map(([name, { read }]) => [name, (cell: string) => read(cell, { isExport: false })]),
  ),
};

/** Fields that any number of columns fill together. */
const GATHERED: Field[] = ['notes', 'phone', 'email', 'laterDate', 'other', 'omitted'];
/** `Partner 1` and `Partner 2` are both people, where `Name` beside `Partner` is something else. */
const SHARED: Field[] = [...GATHERED, 'people', 'tags', 'methods'];

const lettersOf = (index: number): string =>
  (index < 26 ? '' : lettersOf(Math.floor(index / 26) - 1)) + String.fromCharCode(65 + (index % 26));

/** The columns that hold anything. */
function sampledColumns({ words }: FilePass, { headings, rows, isExport }: Table): SampledColumn[] {
  const samples = headings.map((): string[] => []);
  let wanting = headings.map((_, index) => index);
  for (let at = 0; at < rows.length && wanting.length > 0; at++) {
    const { cells } = rows[at]!;
    let isOneFull = false;
    for (let each = 0; each < wanting.length && wanting[each]! < cells.length; each++) {
      const cell = cells[wanting[each]!];
      if (cell && samples[wanting[each]!]!.push(cell) >= SAMPLE_SIZE) isOneFull = true;
    }
    if (isOneFull) wanting = wanting.filter((index) => samples[index]!.length < SAMPLE_SIZE);
  }
  return headings.flatMap((heading, index) => {
    const sample = samples[index]!;
    if (sample.length === 0 || (isExport && Object.values(IDENTITY_HEADINGS).includes(heading))) return [];
    const letters = lettersOf(index);
    const example = sample[0]!.slice(0, 60);
    return {
      id: `column-${letters}`,
      index,
      heading: heading || words.column(letters),
      example,
      field: 'other',
      sample,
    };
  });
}

function matchByHeading(table: Table, columns: SampledColumn[]): void {
  const candidates = columns
    .flatMap((column) => matchesOf(table.headings[column.index]!).map((match) => ({ ...match, column })))
    .filter(({ field, column }) => {
      const values = column.sample.filter((cell) => !isNothing(cell));
      const read = READERS[field];
      return (
        !read || (values.length === 0 ? field !== 'date' : values.some((cell) => read(cell) !== undefined))
      );
    })
    .sort((a, b) => Number(b.field === 'date') - Number(a.field === 'date') || a.rank - b.rank);
  const taken = new Map<Field, number>(columns.map(({ field }) => [field, -1]));
  for (const { field, rank, column } of candidates) {
    const isFree =
      !taken.has(field) || GATHERED.includes(field) || (SHARED.includes(field) && taken.get(field) === rank);
    if (column.field !== 'other' || !isFree) continue;
    column.field = field;
    taken.set(field, rank);
  }
}

/** A bare number is a date only under a heading that says so: it may as well be a postcode. */
export const holdsDates = ({ sample }: SampledColumn): boolean =>
  sample.filter((cell) => !/^\d{5}$/.test(cell) && readDate(cell)).length > sample.length / 2;

/** What each column holds: as the owner said, else as its app is known to write, else by its heading. */
export function matchColumns(pass: FilePass, table: Table): SampledColumn[] {
  const columns = sampledColumns(pass, table);
  const known = knownFileOf(table.headings);
  for (const column of columns) {
    const { heading, example } = column;
    const plain = plainHeading(heading);
    const isRowNumber = /^(#|no\.?|nr\.?|row|index)$/i.test(heading) && /^\d+$/.test(example);
    if (known?.columns && Object.hasOwn(known.columns, plain))
      [column.field, column.tickedAs] = known.columns[plain]!;
    else if (isRowNumber || known?.omitted?.test(plain)) column.field = 'omitted';
    else if (isNumberedDate(heading) && column.sample.some(readDate)) column.field = 'laterDate';
  }
  matchByHeading(table, columns);

  // A form stamps each row with when it was filled in, which is not when the date was.
  const stamp = columns.find(({ field, heading }) => field === 'date' && /^time ?stamp$/i.test(heading));
  if (stamp && columns.some((column) => column.field === 'other' && holdsDates(column)))
    stamp.field = 'other';

  for (const column of columns) {
    const field = FIELDS.find((value) => value === pass.answers[column.id]);
    if (!field || field === column.field) continue;
    for (const other of columns) if (other.field === field && !SHARED.includes(field)) other.field = 'other';
    column.field = field;
    column.tickedAs = undefined;
  }
  const firstDate =
    columns.find(({ field }) => field === 'date') ?? columns.find(({ field }) => field === 'laterDate');
  if (firstDate) firstDate.field = 'date';
  return columns;
}

/** With no heading for the dates, their column is found by its values. */
export function findDates(pass: FilePass, table: Table, columns: SampledColumn[]): void {
  if (columns.some(({ field }) => field === 'date')) return;
  const free = columns.filter(({ id, field }) => !pass.answers[id] && field !== 'birthday');
  const dated = free.filter(holdsDates);
  const named = free.filter(({ index }) => matchesOf(table.headings[index]!)[0]?.field === 'date');
  const likely = dated.length > 0 ? dated : named;
  const options = (likely.length > 0 ? likely : columns).map(({ id, heading, example }) => ({
    value: id,
    text: `${heading} (${example})`,
  }));
  const id = likely.length === 1 ? likely[0]!.id : ask(pass, { id: 'dates', topic: 'dates', options });
  const column = columns.find((candidate) => candidate.id === id);
  if (column) column.field = 'date';
}

/** Under `Time`, `2h` and `1h30` are as likely how long it took. */
export function settleTimeOrLength(pass: FilePass, columns: SampledColumn[]): void {
  const column = columns.find(({ field }) => field === 'time');
  if (!column || pass.answers[column.id] || columns.some(({ field }) => field === 'duration')) return;
  const lengths = column.sample.filter(
    (cell) => /[hm]/i.test(cell) && (readDuration(cell) ?? Infinity) < 7 * 60,
  );
  if (lengths.length <= column.sample.length / 2) return;
  const example = { heading: column.heading, cell: excerpt(lengths[0]!), line: 0 };
  const answer = ask(pass, {
    id: 'time-meaning',
    topic: 'timeMeaning',
    example,
    options: optionsOf('duration', 'time'),
  });
  if (answer === 'duration') column.field = 'duration';
}

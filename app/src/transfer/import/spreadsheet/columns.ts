import { FIELD_COLUMNS } from '@/transfer/csvColumns';
import { ask, quoted, type Job } from '../reading';
import { readDate } from './dates';
import { FIELD_CHOICES, matchesOf, type Column, type Field } from './fields';
import type { Table } from './table';
import { readDuration, readFractionOfDay, readOffset, readTime } from './times';
import { isNothing, readScore, readYesOrNo } from './words';

const SAMPLE_SIZE = 200;

const anyTime = (cell: string): unknown =>
  readTime(cell) ?? readFractionOfDay(cell) ?? (readDate(cell)?.clock || undefined);

/** A heading counts only if something under it can be read that way: `Day` may hold weekdays, and `Sex` M or F. */
const READERS: Partial<Record<Field, (cell: string) => unknown>> = {
  date: readDate,
  time: anyTime,
  end: anyTime,
  duration: readDuration,
  sex: readYesOrNo,
  overall: readScore,
  chemistry: readScore,
  satisfaction: readScore,
  offset: readOffset,
  ...Object.fromEntries(
    FIELD_COLUMNS.map(([name, { read }]) => [name, (cell: string) => read(cell, { isExport: false })]),
  ),
};

/** Fields that several columns can fill together. */
const SHARED: Field[] = ['people', 'tags', 'notes', 'other', 'omitted'];

const lettersOf = (index: number): string =>
  (index < 26 ? '' : lettersOf(Math.floor(index / 26) - 1)) + String.fromCharCode(65 + (index % 26));

function sampleOf({ rows }: Table, index: number): string[] {
  const sample: string[] = [];
  for (const { cells } of rows) {
    if (cells[index] && sample.push(cells[index]) >= SAMPLE_SIZE) break;
  }
  return sample;
}

function matchByHeading(table: Table, columns: Column[], samples: string[][]): void {
  const candidates = columns
    .flatMap((column) => matchesOf(table.headings[column.index]!).map((match) => ({ ...match, column })))
    .filter(({ field, column }) => {
      const values = samples[column.index]!.filter((cell) => !isNothing(cell));
      const read = READERS[field];
      return (
        !read || (values.length === 0 ? field !== 'date' : values.some((cell) => read(cell) !== undefined))
      );
    })
    .sort((a, b) => Number(b.field === 'date') - Number(a.field === 'date') || a.rank - b.rank);
  const taken = new Map<Field, number>();
  for (const { field, rank, column } of candidates) {
    // `Partner 1` and `Partner 2` are both people, where `Name` beside `Partner` is something else.
    const isFree =
      !taken.has(field) || field === 'notes' || (SHARED.includes(field) && taken.get(field) === rank);
    if (column.field !== 'other' || !isFree) continue;
    column.field = field;
    taken.set(field, rank);
  }
}

const holdsDates = (sample: string[]): boolean => sample.filter(readDate).length > sample.length / 2;

function findDates(job: Job, table: Table, columns: Column[], samples: string[][]): void {
  const free = columns.filter(({ id }) => !job.answers[id]);
  const dated = free.filter(({ index }) => holdsDates(samples[index]!));
  const named = free.filter(({ index }) => matchesOf(table.headings[index]!)[0]?.field === 'date');
  const likely = dated.length > 0 ? dated : named;
  const choices = likely.length > 0 ? likely : columns;
  const id =
    likely.length === 1
      ? likely[0]!.id
      : ask(job, {
          id: 'dates',
          text: 'Which column holds the dates?',
          options: choices.map(({ id: value, heading, example }) => ({
            value,
            label: `${heading} (${example})`,
          })),
        });
  const column = columns.find((candidate) => candidate.id === id);
  if (column) column.field = 'date';
}

/** A form stamps each row with when it was filled in, which is not when the date was. */
function doubtTimestamp(columns: Column[], samples: string[][]): void {
  const stamp = columns.find(({ field, heading }) => field === 'date' && /^time ?stamp$/i.test(heading));
  const hasRival = columns.some(({ field, index }) => field === 'other' && holdsDates(samples[index]!));
  if (stamp && hasRival) stamp.field = 'other';
}

/** Under `Time`, `2h` and `1h30` are as likely how long it took. */
function settleTimeOrLength(job: Job, columns: Column[], samples: string[][]): void {
  const column = columns.find(({ field }) => field === 'time');
  if (!column || job.answers[column.id] || columns.some(({ field }) => field === 'duration')) return;
  const sample = samples[column.index]!;
  const lengths = sample.filter((cell) => /[hm]/i.test(cell) && (readDuration(cell) ?? Infinity) < 7 * 60);
  if (lengths.length <= sample.length / 2) return;
  const answer = ask(job, {
    id: 'time-meaning',
    text: `${column.heading} is ${quoted(lengths[0]!)}. Is that how long it lasted, or when it began?`,
    options: [
      { value: 'duration', label: 'How long it lasted' },
      { value: 'time', label: 'When it began' },
    ],
  });
  if (answer === 'duration') column.field = 'duration';
}

/** What each column holds: as the owner said, else by its heading, and for the dates by its values. */
export function matchColumns(job: Job, table: Table): Column[] {
  const samples = table.headings.map((_, index) => sampleOf(table, index));
  const columns = table.headings
    .map((heading, index): Column => ({
      id: `column-${lettersOf(index)}`,
      index,
      heading: heading || `Column ${lettersOf(index)}`,
      example: samples[index]![0]?.slice(0, 60) ?? '',
      field: 'other',
    }))
    .filter(({ example }) => example);
  matchByHeading(table, columns, samples);
  doubtTimestamp(columns, samples);
  for (const column of columns) {
    const isRowNumber = /^(#|no\.?|nr\.?|row|index)$/i.test(column.heading) && /^\d+$/.test(column.example);
    if (isRowNumber) column.field = 'omitted';
  }
  for (const column of columns) {
    const field = FIELD_CHOICES.find(({ value }) => value === job.answers[column.id])?.value;
    if (!field) continue;
    for (const other of columns) if (other.field === field && !SHARED.includes(field)) other.field = 'other';
    column.field = field;
  }
  if (!columns.some(({ field }) => field === 'date')) findDates(job, table, columns, samples);
  settleTimeOrLength(job, columns, samples);
  return columns;
}

import type { Identity, Named, NoteWords } from '@/domain/imported';
import { FIELD_COLUMNS } from '@/transfer/csvColumns';
import { CURRENCY_CODE } from '@/domain/money';
import { IDENTITY_HEADINGS, identityReader } from '@/transfer/identity';
import { keepInNotes } from '../admit';
import type { Noted } from '../admit';
import type { Expected } from '../problems';
import { excerpt, type FilePass } from '../reading';
import { settleConventions, type Conventions } from './conventions';
import { readDate, type WrittenDate } from './dates';
import { CONTACT_FIELDS, isNumberedDate, type Column, type Field } from './fields';
import { knownFileOf } from './knownFiles';
import { peopleReader, tagReader } from './rowNames';
import type { RowRule } from './rowRule';
import type { Row, Table } from './table';
import { isNothing, readTick } from './words';

export type ColumnsByField = Partial<Record<Field, Column[]>>;

type FieldColumn = (typeof FIELD_COLUMNS)[number];

/** All that is settled about a table before its rows are read. */
export interface Layout
  extends Conventions, Pick<Table, 'headings' | 'isExport'>, Pick<FilePass, 'currency'> {
  rule: RowRule;
  /** The columns that tell of activities. */
  columns: ColumnsByField;
  /** Those that tell of a row's person. */
  personal: Column[];
  /** Each row is one person, with any dates in numbered columns. */
  isRowAPerson: boolean;
  soloIsApart: boolean;
  /** Those of the journal's fields that have a column to themselves here. */
  fields: { name: FieldColumn[0]; read: FieldColumn[1]['read'] }[];
  /** What each different cell was read as. An end depends on its start, and is not kept. */
  values: Partial<Record<Field, Map<string, unknown>>>;
  words: NoteWords;
  dateIn(cell: string): WrittenDate | undefined;
  peopleIn(row: Row): Named[];
  tagsIn(row: Row): string[];
  identityIn(row: Row): Identity | undefined;
}

const NAME_FIELDS: Field[] = ['people', 'middleName', 'surname'];

/** Each different cell is read once, since most days are on several rows or are looked at twice. */
function dateReader(): Layout['dateIn'] {
  const known = new Map<string, WrittenDate | undefined>();
  return (cell) => (known.has(cell) ? known.get(cell) : known.set(cell, readDate(cell)).get(cell));
}

export function identitiesIn({ headings, isExport }: Table): Layout['identityIn'] {
  const [id, changed] = [headings.indexOf(IDENTITY_HEADINGS.id), headings.indexOf(IDENTITY_HEADINGS.changed)];
  const read = identityReader();
  return isExport && id >= 0 ? ({ cells }) => read(cells[id], cells[changed]) : () => undefined;
}

export function currencyIn({ headings, rows }: Table): string | undefined {
  const at = headings.indexOf(IDENTITY_HEADINGS.currency);
  return at < 0 ? undefined : rows.find(({ cells }) => CURRENCY_CODE.test(cells[at] ?? ''))?.cells[at];
}

export function layoutOf(pass: FilePass, table: Table, matched: Column[], rule: RowRule): Layout {
  const hasNames = matched.some(({ field }) => field === 'people' || field === 'surname');
  const hasNumberedDates =
    table.headings.filter(isNumberedDate).length > 1 &&
    matched.some(({ field, heading }) => field === 'date' && isNumberedDate(heading));
  const isRowAPerson = rule.are === 'people' || (hasNames && hasNumberedDates);
  const shared: Field[] = [
    ...NAME_FIELDS,
    'omitted',
    ...(rule.are === 'people' ? [] : (['date', 'laterDate'] as const)),
  ];
  const personal = matched.filter(({ field }) =>
    isRowAPerson ? !shared.includes(field) : CONTACT_FIELDS.includes(field),
  );
  const ofActivities = matched.filter((column) => !personal.includes(column));
  const columns: ColumnsByField = {};
  for (const column of ofActivities) (columns[column.field] ??= []).push(column);

  // Totals and notes under the table say nothing about how its rows are written.
  const dateIn = dateReader();
  const dates = columns.date?.[0]?.index ?? -1;
  const rows = isRowAPerson
    ? table.rows
    : table.rows.filter(({ cells, width }) => width <= table.headings.length && dateIn(cells[dates] ?? ''));
  const birthdays = personal.filter(({ field }) => field === 'birthday');
  return {
    ...settleConventions(pass, { ...table, rows }, [...ofActivities, ...birthdays], dateIn),
    headings: table.headings,
    isExport: table.isExport,
    rule,
    columns,
    personal,
    isRowAPerson,
    soloIsApart: knownFileOf(table.headings)?.soloIsApart ?? false,
    fields: FIELD_COLUMNS.flatMap(([name, { read }]) => (columns[name] ? { name, read } : [])),
    values: {},
    words: pass.words,
    currency: pass.currency,
    dateIn,
    peopleIn: peopleReader(pass, table, columns, isRowAPerson),
    tagsIn: tagReader(table, columns.tags),
    identityIn: identitiesIn(table),
  };
}

/** A row as it is being read, with what had to be put aside so far. */
export interface Cursor {
  row: Row;
  layout: Layout;
  aside: Noted;
}

function textAt({ cells }: Row, { index, tickedAs }: Column): string {
  const text = cells[index] ?? '';
  if (tickedAs === undefined) return text;
  return readTick(text) ? tickedAs : '';
}

/** What a row has for a field, from all the columns that hold it. */
export function textOf({ row, layout }: Cursor, field: Field, between = ' | '): string {
  const columns = layout.columns[field];
  if (!columns) return '';
  if (columns.length === 1) return textAt(row, columns[0]!);
  return columns
    .map((column) => textAt(row, column))
    .filter(Boolean)
    .join(between);
}

export const cellOf = (cursor: Cursor, field: Field): string => textOf(cursor, field).trim();

export const headingOf = ({ layout }: Cursor, field: Field): string =>
  layout.columns[field]?.[0]?.heading ?? '';

/** A cell's value. One that cannot be read is kept in the notes, as it was typed. */
export function valueOf<Value>(
  cursor: Cursor,
  field: Field,
  read: (cell: string, layout: Layout) => Value | undefined,
  expected: Expected,
): Value | undefined {
  const { layout, row } = cursor;
  const columns = layout.columns[field];
  if (!columns) return undefined;
  const text = columns.length === 1 ? textAt(row, columns[0]!) : textOf(cursor, field);
  if (!text) return undefined;
  const known = (layout.values[field] ??= new Map());
  const before = known.get(text) as Value | undefined;
  if (before !== undefined) return before;
  const cell = text.trim();
  if (!cell) return undefined;
  const value = read(cell, layout);
  if (field !== 'end') known.set(text, value);
  if (value === undefined && !isNothing(cell)) {
    const heading = headingOf(cursor, field);
    keepInNotes(cursor.aside, `${heading}: ${cell}`, {
      code: 'cellUnread',
      heading,
      cell: excerpt(cell),
      expected,
    });
  }
  return value;
}

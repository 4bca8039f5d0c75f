import { code, needsOf, number, optional } from '@/domain/fields';
import type { Field, Fields, ValuesOf } from '@/domain/fields';
import { ACTIVITY, CONTACT, NOTE, RATING, TAG, TEST } from '@/domain/records';

export const JOURNAL_VERSION = 3;

const STAMPS = { createdAt: number(), updatedAt: number() };

/** Which import brought a record, and from which source row. Both are null for one made in the app. */
const IMPORT_MARKS = { importId: optional(code()), fingerprint: optional(code()) };

export type Stamps = ValuesOf<typeof STAMPS>;
export type ImportMarks = ValuesOf<typeof IMPORT_MARKS>;

interface TableDeclaration {
  since: number;
  /** What the owner gave. */
  values: Fields;
  /** What the app noted beside it. A backup holds both. */
  marks: Fields;
  /** Text that rows.ts works out from the values, for sorting and Search. */
  derived: readonly string[];
}

const MARKS = { ...STAMPS, ...IMPORT_MARKS };

/** The tables of records. Each row also has a random `id`. */
export const TABLES = {
  contacts: { since: 1, values: CONTACT, marks: MARKS, derived: ['nameKey', 'searchText'] },
  tags: {
    since: 1,
    values: TAG,
    marks: { ...STAMPS, importId: IMPORT_MARKS.importId },
    derived: ['nameKey', 'searchText'],
  },
  activities: { since: 1, values: ACTIVITY, marks: MARKS, derived: ['localStart', 'searchText'] },
  ratings: {
    since: 1,
    values: RATING,
    marks: { activityId: code(), ratedAt: number() },
    derived: ['searchText'],
  },
  notes: { since: 3, values: NOTE, marks: MARKS, derived: ['searchText'] },
  tests: { since: 3, values: TEST, marks: MARKS, derived: ['searchText'] },
  activityPeople: { since: 1, values: {}, marks: { activityId: code(), contactId: code() }, derived: [] },
  activityTags: { since: 1, values: {}, marks: { activityId: code(), tagId: code() }, derived: [] },
  // `filled` is JSON: which details it gave to contacts who were already there, for its undo.
  imports: { since: 1, values: {}, marks: { createdAt: number(), filled: code() }, derived: [] },
} as const satisfies Record<string, TableDeclaration>;

type Tables = typeof TABLES;
export type Table = keyof Tables;

export type Values<T extends Table> = ValuesOf<Tables[T]['values']>;

/** Values as their columns hold them, with a list as JSON. */
export type Stored<V> = { [Name in keyof V]: V[Name] extends unknown[] ? string : V[Name] };

export type Rows = {
  [T in Table]: { id: string } & Stored<Values<T>> & {
      -readonly [Name in keyof Tables[T]['marks']]: Tables[T]['marks'][Name] extends Field<infer V>
        ? V
        : never;
    } & Record<Tables[T]['derived'][number], string>;
};

export const TABLE_NAMES = Object.keys(TABLES) as Table[];

/** Every column but the id. The owner's text comes last, so that reading the others need not page through it. */
export function columnsOf(table: Table): Fields {
  const { values, marks, derived }: TableDeclaration = TABLES[table];
  return { ...marks, ...Object.fromEntries(derived.map((name) => [name, code()])), ...values };
}

// An import or a restore runs these two for every row, so they are plain loops.

function copyOf(names: string[], from: Record<string, unknown>): Record<string, unknown> {
  const copy: Record<string, unknown> = {};
  for (let at = 0; at < names.length; at++) copy[names[at]!] = from[names[at]!];
  return copy;
}

export function toStored<F extends Fields>(fields: F, values: ValuesOf<F>): Stored<ValuesOf<F>> {
  const { names, tidied, lists } = needsOf(fields);
  const row = copyOf(names, values);
  for (let at = 0; at < tidied.length; at++) {
    const { name, tidy } = tidied[at]!;
    row[name] = tidy(row[name]);
  }
  for (let at = 0; at < lists.length; at++) {
    const list = row[lists[at]!] as unknown[];
    row[lists[at]!] = list.length > 0 ? JSON.stringify(list) : '[]';
  }
  return row as Stored<ValuesOf<F>>;
}

/** Also takes a row straight from SQL, where yes and no are 1 and 0. */
export function fromStored<F extends Fields>(fields: F, row: Record<keyof F, unknown>): ValuesOf<F> {
  const { names, yesOrNos, lists } = needsOf(fields);
  const values = copyOf(names, row);
  for (let at = 0; at < yesOrNos.length; at++) values[yesOrNos[at]!] = !!values[yesOrNos[at]!];
  for (let at = 0; at < lists.length; at++) {
    const json = values[lists[at]!] as string;
    values[lists[at]!] = json === '[]' ? [] : JSON.parse(json);
  }
  return values as ValuesOf<F>;
}

import sql, { raw } from 'sql-template-tag';
import type { SqlRunner, SqlValue } from '@/platform/database/driver';
import { readAhead } from './overlap';

/** Few enough rows that the screen can draw between batches. */
export const ROWS_AT_ONCE = 500;

/** A megabyte or two. */
export const PHOTOS_AT_ONCE = 4;

type Reading = Pick<SqlRunner, 'all'>;

function selectAfter(
  position: number,
  { table, columns, where, size }: { table: string; columns: string; where: string; size: number },
): [string, SqlValue[]] {
  const query = sql`select rowid position, ${raw(columns)} from ${raw(table)}
    where rowid > ${position} and ${raw(where)} order by rowid limit ${size}`;
  return [query.sql, query.values as SqlValue[]];
}

/** A table's rows in the order in which they were added, a batch at a time. */
export async function* batchesOf<T = Record<string, SqlValue>>(
  reader: Reading,
  table: string,
  columns: string,
  { where = 'true', size = ROWS_AT_ONCE } = {},
): AsyncGenerator<T[]> {
  for (let after = Number.MIN_SAFE_INTEGER; ;) {
    const rows = await reader.all<T & { position: number }>(
      ...selectAfter(after, { table, columns, where, size }),
    );
    if (rows.length > 0) yield rows;
    if (rows.length < size) return;
    after = rows[size - 1]!.position;
  }
}

// Each value that passes between JavaScript and SQLite has its cost, so rows without pictures pass as one JSON text.

export const JSON_ROWS_AT_ONCE = 2 * ROWS_AT_ONCE;

/** Each batch is a JSON list that holds `row`, an SQL expression, for each of its rows. */
export async function* jsonBatchesOf(
  reader: Reading,
  table: string,
  row: string,
  where = 'true',
): AsyncGenerator<{ json: string; count: number }> {
  for (let after = Number.MIN_SAFE_INTEGER; ;) {
    const [rows, args] = selectAfter(after, { table, columns: '*', where, size: JSON_ROWS_AT_ONCE });
    const [batch] = await reader.all<{ json: string; count: number; last: number }>(
      `select json_group_array(${row}) json, count(*) count, max(position) last from (${rows})`,
      args,
    );
    if (batch!.count > 0) yield batch!;
    if (batch!.count < JSON_ROWS_AT_ONCE) return;
    after = batch!.last;
  }
}

/** For `jsonBatchesOf`: a row as an object. */
export const jsonObjectOf = (columns: string[]): string =>
  `json_object(${columns.map((column) => `'${column}', ${column}`)})`;

export async function rowsOf<T>(
  reader: Reading,
  table: string,
  columns: string[],
  where?: string,
): Promise<T[]> {
  const rows: T[] = [];
  for await (const { json } of readAhead(jsonBatchesOf(reader, table, jsonObjectOf(columns), where)))
    rows.push(...(JSON.parse(json) as T[]));
  return rows;
}

/**
 * Selects the rows of its one argument: a JSON list with a list of this many values for each row. The offset keeps
 * SQLite from folding the subquery away, which would parse each row again for each of its values.
 */
export const selectFromJson = (width: number): string =>
  `select ${Array.from({ length: width }, (_, index) => `parsed ->> ${index}`)}
   from (select jsonb(value) parsed from json_each(?) limit -1 offset 0)`;

/** JSON for SQLite to read. */
export function toJson(value: unknown): string {
  const json = JSON.stringify(value);
  // Half of a surrogate pair is written as an escape, which SQLite would store as bytes that are not UTF-8.
  return json.includes('\\ud')
    ? json.replace(/\\\\|\\ud[89a-f]../g, (escape) => (escape.length === 2 ? escape : '\ufffd'))
    : json;
}

/** The argument for `selectFromJson`. */
export function toJsonRows(rows: readonly object[], columns: readonly string[]): string {
  const width = columns.length;
  return toJson(
    (rows as Record<string, unknown>[]).map((row) => {
      const values = new Array<unknown>(width);
      for (let index = 0; index < width; index++) values[index] = row[columns[index]!];
      return values;
    }),
  );
}

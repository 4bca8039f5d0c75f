import type { Statement } from '@/platform/database/driver';
import { selectFromJson, toJson, toJsonRows } from './batches';
import { columnsOf } from './tables';
import type { Rows, Table } from './tables';

function isAlike(rows: readonly Record<string, unknown>[], column: string): boolean {
  const first = rows[0]![column];
  for (let at = 1; at < rows.length; at++) if (rows[at]![column] !== first) return false;
  return true;
}

/** Adds a batch of rows. WatermelonDB would send a statement for each, and on a phone each is a trip to native code. */
export function inserting<T extends Table>(table: T, rows: readonly Rows[T][]): Statement[] {
  if (rows.length === 0) return [];
  const columns = Object.keys(columnsOf(table));
  // Often half of the columns hold one value throughout, which then passes once and not with each row.
  const alike = columns.filter((column) => isAlike(rows, column));
  const varied = ['id', ...columns.filter((column) => !alike.includes(column))];
  const insert = `insert into ${table} ("${[...alike, ...varied].join('", "')}", _changed, _status)
    select ${alike.map(() => '? ->> 0, ').join('')} *, '', 'created' from (${selectFromJson(varied.length)})`;
  const shared = alike.map((column) => toJson([rows[0]![column as keyof Rows[T]]]));
  return [[insert, [[...shared, toJsonRows(rows, varied)]]]];
}

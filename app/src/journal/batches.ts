import type { Sql, SqlValue } from '@/platform/database/driver';

/** Few enough rows that the screen can draw between batches. */
export const ROWS_AT_ONCE = 500;

/** A table's rows in the order in which they were added, a batch at a time. */
export async function* batchesOf<T = Record<string, SqlValue>>(
  reader: Pick<Sql, 'all'>,
  table: string,
  columns: string,
  { where = 'true', size = ROWS_AT_ONCE } = {},
): AsyncGenerator<T[]> {
  for (let after = Number.MIN_SAFE_INTEGER; ;) {
    const rows = await reader.all<T & { position: number }>(
      `select rowid position, ${columns} from ${table} where rowid > ? and ${where} order by rowid limit ?`,
      [after, size],
    );
    if (rows.length > 0) yield rows;
    if (rows.length < size) return;
    after = rows[size - 1]!.position;
  }
}

export async function rowsOf<T>(reader: Pick<Sql, 'all'>, table: string, columns: string): Promise<T[]> {
  const rows: T[] = [];
  for await (const batch of batchesOf<T>(reader, table, columns, { size: 4 * ROWS_AT_ONCE }))
    rows.push(...batch);
  return rows;
}

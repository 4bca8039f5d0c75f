import type { Photo } from '@/domain/photos';
import type { SqlValue } from '@/platform/database/driver';
import type { Rows } from '../schema';
import type { Reader } from '../store/access';

export interface PhotoEntry {
  id: string;
  contactId: string;
  sortOrder: number;
  createdAt: number;
}

export interface PreferenceRow {
  name: string;
  /** JSON. */
  value: string;
  updatedAt: number;
}

/** An activity's tie to a person or to a tag. */
export interface Link {
  activityId: string;
  targetId: string;
}

/** All of another journal but its pictures, as checked rows that refer only to each other. */
export interface Contents extends Record<LinkTable, Link[]> {
  contacts: Rows['contacts'][];
  activities: Rows['activities'][];
  ratings: Rows['ratings'][];
  tags: Rows['tags'][];
  photos: PhotoEntry[];
  preferences: PreferenceRow[];
}

/** Fetches one photo's pictures, so that they are never all in memory. */
export type ReadPhoto = (id: string) => Promise<Photo>;

/** Hears how much of a long job is done, from 0 to 1. It may throw, which stops the job and undoes it. */
export type Report = (share: number) => void;

export const LINK_TARGETS = { activityPeople: 'contactId', activityTags: 'tagId' } as const;
export type LinkTable = keyof typeof LINK_TARGETS;

/** Few enough rows that the screen can draw between batches. */
export const ROWS_AT_ONCE = 500;

/** One photo takes about as long as this many rows. */
export const PHOTO_WORK = 300;

/** Reports a job's work as it is done. */
export function meter(total: number, report: Report): (work: number) => void {
  let done = 0;
  return (work) => report(Math.min(1, (done += work) / Math.max(1, total)));
}

/** A table's rows in the order in which they were added, a batch at a time. */
export async function* batchesOf<T = Record<string, SqlValue>>(
  reader: Pick<Reader, 'all'>,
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

export async function rowsOf<T>(reader: Pick<Reader, 'all'>, table: string, columns: string): Promise<T[]> {
  const rows: T[] = [];
  for await (const batch of batchesOf<T>(reader, table, columns, { size: 4 * ROWS_AT_ONCE }))
    rows.push(...batch);
  return rows;
}

export const byId = <T extends { id: string }>(rows: readonly T[]): Map<string, T> =>
  new Map(rows.map((row) => [row.id, row]));

export function groupBy<T>(rows: readonly T[], keyOf: (row: T) => string): Map<string, T[]> {
  const groups = new Map<string, T[]>();
  for (const row of rows) {
    const key = keyOf(row);
    if (!groups.get(key)?.push(row)) groups.set(key, [row]);
  }
  return groups;
}

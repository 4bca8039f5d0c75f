import type { Fields } from '@/domain/fields';
import type { Photo } from '@/domain/photos';
import { rowsOf } from '../batches';
import type { Reader } from '../store/access';
import { columnsOf, TABLE_NAMES, TABLES } from '../tables';
import type { Rows, Table } from '../tables';
import { readAbsorbed } from './absorbed';
import type { Absorbed } from './absorbed';

export const LINK_TARGETS = { activityPeople: 'contactId', activityTags: 'tagId' } as const;
export const TARGET_TABLES = { activityPeople: 'contacts', activityTags: 'tags' } as const;
export type LinkTable = keyof typeof LINK_TARGETS;

/** An activity's tie to a person or to a tag. */
export type Link<T extends LinkTable> = Record<'activityId' | (typeof LINK_TARGETS)[T], string>;

/** Every declared table but the links and the list of imports, which stays on its device. */
export type RecordTable = Exclude<Table, LinkTable | 'imports'>;

export const RECORD_TABLES = TABLE_NAMES.filter(
  (table): table is RecordTable => table !== 'imports' && !(table in LINK_TARGETS),
);

export const valueFieldsOf = (table: RecordTable): Fields => TABLES[table].values;

export interface PhotoEntry {
  id: string;
  contactId: string;
  sortOrder: number;
  createdAt: number;
  /** Of the picture, in bytes. */
  size: number;
}

export interface PreferenceRow {
  name: string;
  /** JSON. */
  value: string;
  updatedAt: number;
}

/** All of a journal but its pictures, as checked rows that refer only to each other. */
export type Contents = { [T in RecordTable]: Rows[T][] } & { [T in LinkTable]: Link<T>[] } & {
  photos: PhotoEntry[];
  preferences: PreferenceRow[];
  absorbed: Absorbed[];
};

/** Fetches a few photos' pictures, by id, so that they are never all in memory. */
export type ReadPhotos = (ids: string[]) => Promise<Map<string, Photo>>;

export async function readContents(reader: Reader): Promise<Contents> {
  const contents: Record<string, unknown[]> = {
    photos: await reader.all(
      'select id, contactId, sortOrder, createdAt, length(image) size from photos where contactId is not null',
    ),
    preferences: await reader.all('select * from preferences'),
    absorbed: await readAbsorbed(reader),
  };
  for (const table of RECORD_TABLES)
    contents[table] = await rowsOf(reader, table, ['id', ...Object.keys(columnsOf(table))]);
  for (const [table, target] of Object.entries(LINK_TARGETS))
    contents[table] = await rowsOf(reader, table, ['activityId', target]);
  return contents as Contents;
}

/** Hears how much of a long job is done, from 0 to 1. It may throw, which stops the job and undoes it. */
export type Report = (share: number) => void;

/** One photo takes about as long as this many rows. */
export const PHOTO_WORK = 300;

/** Reports a job's work as it is done. */
export function meter(total: number, report: Report): (work: number) => void {
  let done = 0;
  return (work) => report(Math.min(1, (done += work) / Math.max(1, total)));
}

import sql from 'sql-template-tag';
import type { Sql } from 'sql-template-tag';
import { NOTE } from '@/domain/records';
import type { Day, Note } from '@/domain/records';
import { columnList } from '../sqlParts';
import type { Reader } from '../store/access';
import { fromStored } from '../tables';

const NEWEST_FIRST = sql`n.day desc, n.createdAt desc, n.rowid desc`;

async function selectNotes(reader: Reader, where: Sql, order = NEWEST_FIRST, limit = -1): Promise<Note[]> {
  const rows = await reader.query<Note>(
    sql`select n.id, ${columnList(NOTE, 'n')} from notes n where ${where} order by ${order} limit ${limit}`,
  );
  return rows.map((row) => ({ id: row.id, ...fromStored(NOTE, row) }));
}

export const findNote = async (reader: Reader, id: string): Promise<Note | null> =>
  (await selectNotes(reader, sql`n.id = ${id}`))[0] ?? null;

export const listNotesSince = (reader: Reader, contactId: string, day: Day): Promise<Note[]> =>
  selectNotes(reader, sql`contactId = ${contactId} and day >= ${day}`);

export const listUnflagged = (reader: Reader, contactId: string, limit: number): Promise<Note[]> =>
  selectNotes(reader, sql`contactId = ${contactId} and flag is null`, NEWEST_FIRST, limit);

/** The red ones first, so that no run of green can push one out of sight. */
export const listFlags = (reader: Reader, contactId: string): Promise<Note[]> =>
  selectNotes(
    reader,
    sql`contactId = ${contactId} and flag is not null`,
    sql`flag = 'red' desc, ${NEWEST_FIRST}`,
  );

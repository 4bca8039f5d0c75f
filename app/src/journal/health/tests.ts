import sql from 'sql-template-tag';
import type { Sql } from 'sql-template-tag';
import { TEST } from '@/domain/records';
import type { Test } from '@/domain/records';
import { columnList } from '../sqlParts';
import type { Reader } from '../store/access';
import { fromStored } from '../tables';
import type { Rows } from '../tables';

async function selectTests(reader: Reader, where: Sql): Promise<Test[]> {
  const rows = await reader.query<Rows['tests']>(
    sql`select t.id, ${columnList(TEST, 't')} from tests t where ${where} order by t.day desc, t.createdAt desc`,
  );
  return rows.map((row) => ({ id: row.id, ...fromStored(TEST, row) }));
}

/** Newest first. */
export const listTests = (reader: Reader): Promise<Test[]> => selectTests(reader, sql`true`);

export const findTest = async (reader: Reader, id: string): Promise<Test | null> =>
  (await selectTests(reader, sql`t.id = ${id}`))[0] ?? null;

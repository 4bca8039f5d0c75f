import sql from 'sql-template-tag';
import type { Sql } from 'sql-template-tag';
import type { Reader } from '../store/access';
import { happenedBy, sourceOf } from './filter';

export interface UsedMethods {
  /** Those of the last time that had any, with each of these people. */
  withThem: string[];
  /** With anyone, the latest first. */
  lately: string[];
}

const LOOK_BACK = 100;

async function usedIn(reader: Reader, source: Sql, times: number, now: number): Promise<string[]> {
  const rows = await reader.query<{ methods: string }>(
    sql`select methods from
       (select a.localStart, a.methods, a.cancelled, a.startAt from ${source} order by a.localStart desc limit ${LOOK_BACK}) a
     where methods <> '[]' and ${happenedBy(now)} order by localStart desc limit ${times}`,
  );
  return rows.flatMap(({ methods }): string[] => JSON.parse(methods));
}

export async function readUsedMethods(
  reader: Reader,
  contactIds: readonly string[],
  now: number,
): Promise<UsedMethods> {
  const [lately, ...withEach] = await Promise.all([
    usedIn(reader, sourceOf({}), LOOK_BACK, now),
    ...contactIds.map((contactId) => usedIn(reader, sourceOf({ contactId }), 1, now)),
  ]);
  return { withThem: [...new Set(withEach.flat())], lately: [...new Set(lately)] };
}

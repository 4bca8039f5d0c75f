import sql, { raw } from 'sql-template-tag';
import type { Reader } from '../store/access';

/** A contact's or tag's own id, or that of the one it was merged into, through any number of merges. Null if deleted. */
export async function findCurrentId(
  reader: Reader,
  table: 'contacts' | 'tags',
  id: string,
): Promise<string | null> {
  const [found] = await reader.query<{ id: string }>(
    sql`with recursive line(id) as (select ${id} union select intoId from line cross join absorbed using (id))
     select id from line cross join ${raw(table)} using (id) limit 1`,
  );
  return found?.id ?? null;
}

import sql from 'sql-template-tag';
import type { Reader } from './store/access';

/** Notes and photos belong to a contact, and ratings to an activity, so these three tables tell. */
export async function holdsAnything(reader: Reader): Promise<boolean> {
  const [row] = await reader.query<{ holds: number }>(sql`
    select coalesce(
      (select max(rowid) from activities), (select max(rowid) from contacts), (select max(rowid) from tests)
    ) is not null as holds`);
  return Boolean(row?.holds);
}

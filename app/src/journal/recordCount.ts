import sql from 'sql-template-tag';
import type { Reader } from './store/access';

export type RecordCounts = Record<'activities' | 'contacts' | 'tags' | 'notes' | 'tests', number>;

export async function countRecords(reader: Reader): Promise<RecordCounts> {
  const [counts] = await reader.query<RecordCounts>(
    sql`select (select count(*) from activities) activities, (select count(*) from contacts) contacts,
      (select count(*) from tags) tags, (select count(*) from notes) notes, (select count(*) from tests) tests`,
  );
  return counts!;
}

import sql from 'sql-template-tag';
import type { Reader } from './store/access';

const TABLES = ['activities', 'contacts', 'tags', 'notes', 'tests'] as const;

/** How many of each there are, and for the two kinds that have names, a sum that moves when one is edited. */
export type RecordCounts = Record<(typeof TABLES)[number] | 'contactsStamp' | 'tagsStamp', number>;

export async function countRecords(reader: Reader): Promise<RecordCounts> {
  const [counts] = await reader.query<RecordCounts>(
    sql`select (select count(*) from activities) activities, (select count(*) from contacts) contacts,
      (select count(*) from tags) tags, (select count(*) from notes) notes, (select count(*) from tests) tests,
      (select total(updatedAt) from contacts) contactsStamp, (select total(updatedAt) from tags) tagsStamp`,
  );
  return counts!;
}

/** Whether a record was deleted or merged away, or a contact or a tag may have lost its name. Adding does neither. */
export const anythingWent = (before: RecordCounts, after: RecordCounts): boolean =>
  TABLES.some((table) => after[table] < before[table]) ||
  (after.contacts === before.contacts && after.contactsStamp !== before.contactsStamp) ||
  (after.tags === before.tags && after.tagsStamp !== before.tagsStamp);

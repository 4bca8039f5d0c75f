import { Q } from '@nozbe/watermelondb';
import { Refusal } from '@/domain/failure';
import type { Rows } from './schema';
import type { Reader } from './store/access';

const NOUNS = { activities: 'activity', contacts: 'contact', tags: 'tag' };

/** The row that a write is about. Refuses when it was deleted meanwhile. */
export async function findRow<T extends keyof typeof NOUNS>(
  reader: Reader,
  table: T,
  id: string,
): Promise<Rows[T]> {
  const [row] = await reader.select(table, Q.where('id', id));
  if (!row) throw new Refusal(`This ${NOUNS[table]} is no longer in the journal.`);
  return row;
}

import { Refusal } from '@/domain/failure';
import type { JournalProblems } from './problems';
import type { Reader } from './store/access';
import type { Rows } from './tables';

/** The row that a write is about. Refuses when it was deleted meanwhile. */
export async function findRow<T extends JournalProblems['recordGone']['table']>(
  reader: Reader,
  table: T,
  id: string,
): Promise<Rows[T]> {
  const [row] = await reader.select(table, { id });
  if (!row) throw new Refusal({ code: 'recordGone', table });
  return row;
}

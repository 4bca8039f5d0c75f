import { BLANK_CONTACT } from '@/domain/records';
import type { ContactValues } from '@/domain/records';
import { contactColumns, newRow } from '@/journal/rows';
import type { Reader } from '@/journal/store/access';

/** Reads as a journal would that holds these contacts and nothing else. It needs no SQLite, which has to be compiled. */
export function readerOfContacts(contacts: Partial<ContactValues>[]): Reader {
  const rows = contacts.map((contact, index) => ({
    ...newRow(1, String(index + 1)),
    ...contactColumns({ ...BLANK_CONTACT, ...contact }, 1),
  }));
  return {
    select: async (table) => (table === 'contacts' ? rows : []) as never,
    // A count has a row even when there is nothing to count.
    all: async (sql) => (sql.includes('count(*)') ? [{ count: 0 }] : []) as never,
    query: async () => [],
  };
}

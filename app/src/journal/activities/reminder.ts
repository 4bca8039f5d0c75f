import type { Activity, Contact } from '@/domain/records';
import type { Reader } from '../store/access';
import { selectActivities } from './read';
import { happenedBy, sourceOf } from './filter';

interface Reminder {
  contact: Contact | undefined;
  /** The last time together that happened. */
  last: Activity | undefined;
}

export async function readReminder(reader: Reader, contactId: string, now: number): Promise<Reminder> {
  const [[contact], [last]] = await Promise.all([
    reader.select('contacts', { id: contactId }),
    selectActivities(reader, [happenedBy(now)], 'desc', 1, sourceOf({ contactId })),
  ]);
  return { contact, last };
}

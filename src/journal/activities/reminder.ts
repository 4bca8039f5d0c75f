import { Q } from '@nozbe/watermelondb';
import type { Activity, Contact } from '@/domain/records';
import type { Reader } from '../store/access';
import { happenedBy, selectActivities, sourceOf } from './read';

interface Reminder {
  contact: Contact | undefined;
  /** The last time together that happened. */
  last: Activity | undefined;
}

export async function readReminder(reader: Reader, contactId: string, now: number): Promise<Reminder> {
  const [[contact], [last]] = await Promise.all([
    reader.select('contacts', Q.where('id', contactId)),
    selectActivities(reader, [happenedBy(now)], 'desc', 1, sourceOf({ contactId })),
  ]);
  return { contact, last };
}

import sql from 'sql-template-tag';
import type { Activity, Contact, Day, Note } from '@/domain/records';
import { daysBetween } from '@/domain/time';
import { listFlags, listUnflagged } from '../notes/read';
import type { Reader } from '../store/access';
import { happenedBy, sourceOf } from './filter';
import { selectActivities } from './read';

const MOST_WRITTEN = 4;

/** A quick note, or the notes of one activity and its rating. */
interface Written {
  id: string;
  day: Day;
  place: string;
  text: string;
}

export interface Reminder {
  contact: Contact | undefined;
  flags: Note[];
  /** The last time together that happened. */
  last: Activity | undefined;
  /** The latest things that were written, over all their dates. Newest first, and without the flags. */
  written: Written[];
}

export async function readReminder(reader: Reader, contactId: string, now: number): Promise<Reminder> {
  const source = sourceOf({ contactId });
  const [[contact], flags, notes, [last], dates] = await Promise.all([
    reader.select('contacts', { id: contactId }),
    listFlags(reader, contactId),
    listUnflagged(reader, contactId, MOST_WRITTEN),
    selectActivities(reader, [happenedBy(now)], 'desc', 1, source),
    reader.query<Written>(
      sql`select a.id, a.day, a.place,
          trim(a.notes || char(10) || coalesce(r.note, ''), ' ' || char(10)) text
        from ${source} left join ratings r on r.activityId = a.id
        where ${happenedBy(now)} and text <> '' order by a.localStart desc limit ${MOST_WRITTEN}`,
    ),
  ]);
  const written = [...notes.map(({ id, day, text }) => ({ id, day, place: '', text })), ...dates].sort(
    (a, b) => daysBetween(a.day, b.day),
  );
  return { contact, flags, last, written: written.slice(0, MOST_WRITTEN) };
}

import { Refusal } from '@/domain/failure';
import { BLANK_CONTACT } from '@/domain/records';
import type { Journal } from '../journal';
import { contactColumns } from '../rows';
import type { Reader, Writer } from '../store/access';
import { inBulk } from '../summaries/triggers';
import type { Filling } from './details';

export interface PastImport {
  id: string;
  createdAt: number;
  activities: number;
  contacts: number;
}

/** The latest import of which anything is left. */
export async function lastImport(reader: Reader): Promise<PastImport | null> {
  const [last] = await reader.all<PastImport>(
    `select * from (
       select id, createdAt, rowid position,
         (select count(*) from activities where importId = i.id) activities,
         (select count(*) from contacts where importId = i.id) + json_array_length(filled) contacts
       from imports i
     ) where activities + contacts > 0 order by position desc limit 1`,
  );
  return last ?? null;
}

/** False when the contact was edited since, and so is left as it is. */
async function unfill(writer: Writer, filling: Filling, importedAt: number): Promise<boolean> {
  const { contactId, fields, notesLength, updatedAt, fingerprint } = filling;
  const [contact] = await writer.select('contacts', { id: contactId });
  if (!contact) return true;
  if (contact.updatedAt !== importedAt) return false;
  const emptied = Object.fromEntries(fields.map((field) => [field, BLANK_CONTACT[field]]));
  const before = { ...contact, ...emptied, notes: contact.notes.slice(0, notesLength) };
  await writer.update('contacts', contactId, { ...contactColumns(before, updatedAt), fingerprint });
  await writer.run([['delete from photos where contactId = ? and createdAt = ?', [[contactId, importedAt]]]]);
  return true;
}

const UNTOUCHED = 'importId = ? and updatedAt = createdAt';

const UNTOUCHED_CONTACTS = `select id from contacts c where ${UNTOUCHED}
  and not exists (select 1 from activityPeople where contactId = c.id)
  and not exists (select 1 from photos p where contactId = c.id and p.createdAt <> c.createdAt)`;

// In SQL and not through the models, which would first load every row that is to go.
const DELETIONS = [
  `delete from activities where ${UNTOUCHED} and not exists
     (select 1 from ratings where activityId = activities.id and ratedAt <> activities.createdAt)`,
  ...['ratings', 'activityPeople', 'activityTags'].map(
    (table) => `delete from ${table} where activityId not in (select id from activities)`,
  ),
  `delete from photos where contactId in (${UNTOUCHED_CONTACTS})`,
  `delete from contacts where id in (${UNTOUCHED_CONTACTS})`,
  `delete from tags where ${UNTOUCHED} and not exists (select 1 from activityTags where tagId = tags.id)`,
  'delete from imports where id = ?',
];

/** Takes out what an import added, but for what the owner has changed or used since. Returns how many records stay. */
export function undoImport(journal: Journal, id: string): Promise<number> {
  return journal.write(async (writer) => {
    const [found] = await writer.select('imports', { id });
    if (!found) throw new Refusal('That file has already been taken out.');
    let kept = 0;
    for (const filling of JSON.parse(found.filled) as Filling[]) {
      if (!(await unfill(writer, filling, found.createdAt))) kept++;
    }
    const [brought] = await writer.all<{ count: number }>(
      'select count(*) count from activities where importId = ?',
      [id],
    );
    await inBulk(writer, brought!.count, () =>
      writer.run(DELETIONS.map((sql) => [sql, [sql.includes('?') ? [id] : []]])),
    );
    const [left] = await writer.all<{ count: number }>(
      'select (select count(*) from activities where importId = ?) + (select count(*) from contacts where importId = ?) count',
      [id, id],
    );
    return kept + left!.count;
  });
}

import sql, { join, raw } from 'sql-template-tag';
import type { Sql } from 'sql-template-tag';
import { Refusal } from '@/domain/failure';
import { BLANK_CONTACT } from '@/domain/records';
import type { ContactValues } from '@/domain/records';
import type { Journal } from '../journal';
import { contactColumns } from '../rows';
import type { Reader, Writer } from '../store/access';
import { inBulk } from '../summaries/triggers';
import { undoChanges } from './changes';

/** How many records an import adds, and how many that were there already it changes. */
export type Tally = Record<'activities' | 'contacts' | 'notes' | 'tests' | 'changes', number>;

interface PastImport extends Tally {
  id: string;
  createdAt: number;
}

const TABLES = ['activities', 'contacts', 'notes', 'tests'] as const;

const countsOf = (importId: Sql): Sql[] =>
  TABLES.map((table) => sql`(select count(*) from ${raw(table)} where importId = ${importId}) ${raw(table)}`);

/** The latest import of which anything is left. */
export async function lastImport(reader: Reader): Promise<PastImport | null> {
  const [last] = await reader.query<PastImport>(
    sql`select * from (
          select id, createdAt, rowid position, ${join(countsOf(sql`i.id`))},
            (select count(*) from importChanges where importId = i.id) + json_array_length(filled) changes
          from imports i
        ) where activities + contacts + notes + tests + changes > 0 order by position desc limit 1`,
  );
  return last ?? null;
}

/** What an import by version 1.0.0 gave a contact who was there already. */
interface Filling {
  contactId: string;
  fields: (keyof ContactValues)[];
  notesLength: number;
  updatedAt: number;
  fingerprint: string | null;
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
  await writer.execute(sql`delete from photos where contactId = ${contactId} and createdAt = ${importedAt}`);
  return true;
}

// In SQL and not through the models, which would first load every row that is to go.
function deletionsOf(id: string): Sql[] {
  const untouched = sql`importId = ${id} and updatedAt = createdAt`;
  const untouchedContacts = sql`select id from contacts c where ${untouched}
    and not exists (select 1 from activityPeople where contactId = c.id)
    and not exists (select 1 from notes where contactId = c.id)
    and id not in (select value from tests, json_each(told))
    and not exists (select 1 from photos p where contactId = c.id and p.createdAt > c.createdAt)`;
  return [
    sql`delete from activities where ${untouched} and not exists
          (select 1 from ratings where activityId = activities.id and ratedAt <> activities.createdAt)`,
    ...['ratings', 'activityPeople', 'activityTags'].map(
      (table) => sql`delete from ${raw(table)} where activityId not in (select id from activities)`,
    ),
    sql`delete from notes where ${untouched}`,
    sql`delete from tests where ${untouched}`,
    sql`delete from photos where contactId in (${untouchedContacts})`,
    sql`delete from contacts where id in (${untouchedContacts})`,
    sql`delete from tags where ${untouched} and not exists (select 1 from activityTags where tagId = tags.id)`,
    sql`delete from imports where id = ${id}`,
  ];
}

/** Takes out what an import added, but for what the owner has changed or used since. Returns how many records stay. */
export function undoImport(journal: Journal, id: string): Promise<number> {
  return journal.write(async (writer) => {
    const [found] = await writer.select('imports', { id });
    if (!found) throw new Refusal({ code: 'importIsGone' });
    const countBrought = async (): Promise<Record<(typeof TABLES)[number], number>> =>
      (await writer.query<Tally>(sql`select ${join(countsOf(sql`${id}`))}`))[0]!;
    let kept = await undoChanges(writer, id);
    for (const filling of JSON.parse(found.filled) as Filling[]) {
      if (!(await unfill(writer, filling, found.createdAt))) kept++;
    }
    await inBulk(writer, (await countBrought()).activities, async () => {
      for (const deletion of deletionsOf(id)) await writer.execute(deletion);
    });
    return Object.values(await countBrought()).reduce((sum, count) => sum + count, kept);
  });
}

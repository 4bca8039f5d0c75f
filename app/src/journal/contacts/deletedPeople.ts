import sql from 'sql-template-tag';
import type { Sql } from 'sql-template-tag';
import { link } from '../links';
import { readMergedContacts } from '../merge/absorbed';
import { among } from '../sqlParts';
import type { Writer } from '../store/access';

// Neither is an edit of the activity: its time of change stays, so Restore and an import's undo see it as untouched.

const othersThan = (contactId: string): Sql =>
  sql`(select json_group_array(value) from json_each(deletedPeople) where value <> ${contactId})`;

export const addDeletedPerson = (
  writer: Writer,
  contactId: string,
  activityIds: readonly string[],
): Promise<void> =>
  writer.execute(sql`update activities set deletedPeople = json_insert(${othersThan(contactId)}, '$[#]', ${contactId})
    where id in ${among(activityIds)}`);

export const removeDeletedPerson = (
  writer: Writer,
  contactId: string,
  activityIds: readonly string[],
): Promise<void> =>
  writer.execute(
    sql`update activities set deletedPeople = ${othersThan(contactId)} where id in ${among(activityIds)}`,
  );

/** Gives their activities back to the deleted people who are contacts again, as after importing an export. */
export async function relinkDeletedPeople(writer: Writer): Promise<void> {
  const deleted = await writer.query<{ id: string; isBack: number; activityIds: string }>(
    sql`select value id, value in (select id from contacts) isBack, json_group_array(a.id) activityIds
        from activities a, json_each(deletedPeople) where deletedPeople <> '[]' group by value`,
  );
  if (deleted.length === 0) return;
  const merged = await readMergedContacts(writer);
  for (const { id, isBack, activityIds } of deleted) {
    const contactId = isBack ? id : merged.byId.get(id);
    if (!contactId) continue;
    await removeDeletedPerson(writer, id, JSON.parse(activityIds));
    await link(writer, 'activityPeople', contactId, JSON.parse(activityIds));
  }
}

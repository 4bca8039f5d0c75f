import sql from 'sql-template-tag';
import type { Sql } from 'sql-template-tag';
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

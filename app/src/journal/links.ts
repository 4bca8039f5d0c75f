import sql, { raw } from 'sql-template-tag';
import type { Sql } from 'sql-template-tag';
import { among } from './sqlParts';
import type { Writer } from './store/access';

// In SQL, not through the models: one tag or person may be on thousands of activities.

const OWNERS = { activityPeople: 'contactId', activityTags: 'tagId' } as const;

type LinkTable = keyof typeof OWNERS;

const linksOf = (table: LinkTable, ownerId: string): Sql =>
  sql`from ${raw(table)} where ${raw(OWNERS[table])} = ${ownerId}`;

/** Takes a contact or a tag off its activities, and returns which those were. */
export async function unlink(writer: Writer, table: LinkTable, ownerId: string): Promise<string[]> {
  const links = await writer.query<{ activityId: string }>(sql`select activityId ${linksOf(table, ownerId)}`);
  await writer.execute(sql`delete ${linksOf(table, ownerId)}`);
  return links.map(({ activityId }) => activityId);
}

/** Puts it on those of the activities that still exist and lack it, and returns which those were. */
export async function link(
  writer: Writer,
  table: LinkTable,
  ownerId: string,
  activityIds: readonly string[],
): Promise<string[]> {
  const lacking = await writer.query<{ id: string }>(
    sql`select id from activities a where id in ${among(activityIds)}
     and not exists (select 1 ${linksOf(table, ownerId)} and activityId = a.id)`,
  );
  const ids = lacking.map(({ id }) => id);
  await writer.execute(
    sql`insert into ${raw(table)} (id, _changed, _status, activityId, ${raw(OWNERS[table])})
       select lower(hex(randomblob(10))), '', 'created', value, ${ownerId} from ${among(ids)}`,
  );
  return ids;
}

/** Gives one contact's or tag's activities to another. Returns how to give them back. */
export async function moveLinks(
  writer: Writer,
  table: LinkTable,
  fromId: string,
  toId: string,
): Promise<(writer: Writer) => Promise<void>> {
  const had = await unlink(writer, table, fromId);
  const gained = await link(writer, table, toId, had);
  return async (undo) => {
    await undo.execute(sql`delete ${linksOf(table, toId)} and activityId in ${among(gained)}`);
    await link(undo, table, fromId, had);
  };
}

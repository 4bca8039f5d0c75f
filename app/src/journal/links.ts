import type { Writer } from './store/access';

// In SQL, not through the models: one tag or person may be on thousands of activities.

const OWNERS = { activityPeople: 'contactId', activityTags: 'tagId' } as const;

type LinkTable = keyof typeof OWNERS;

/** Takes a contact or a tag off its activities, and returns which those were. */
export async function unlink(writer: Writer, table: LinkTable, ownerId: string): Promise<string[]> {
  const owned = `from ${table} where ${OWNERS[table]} = ?`;
  const links = await writer.all<{ activityId: string }>(`select activityId ${owned}`, [ownerId]);
  await writer.run([[`delete ${owned}`, [[ownerId]]]]);
  return links.map(({ activityId }) => activityId);
}

/** Puts it on those of the activities that still exist and lack it, and returns which those were. */
export async function link(
  writer: Writer,
  table: LinkTable,
  ownerId: string,
  activityIds: readonly string[],
): Promise<string[]> {
  const lacking = await writer.all<{ id: string }>(
    `select id from activities a where id in (select value from json_each(?))
     and not exists (select 1 from ${table} where activityId = a.id and ${OWNERS[table]} = ?)`,
    [JSON.stringify(activityIds), ownerId],
  );
  const ids = lacking.map(({ id }) => id);
  await writer.run([
    [
      `insert into ${table} (id, _changed, _status, activityId, ${OWNERS[table]})
       select lower(hex(randomblob(10))), '', 'created', value, ? from json_each(?)`,
      [[ownerId, JSON.stringify(ids)]],
    ],
  ]);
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
    await undo.run([
      [
        `delete from ${table} where ${OWNERS[table]} = ? and activityId in (select value from json_each(?))`,
        [[toId, JSON.stringify(gained)]],
      ],
    ]);
    await link(undo, table, fromId, had);
  };
}

import sql from 'sql-template-tag';
import { moveLinks } from '../links';
import { movePhotos, photoIdsOf } from '../photos';
import { among } from '../sqlParts';
import type { Writer } from '../store/access';

type MoveBack = (writer: Writer) => Promise<void>;

async function moveNotes(writer: Writer, fromId: string, toId: string): Promise<MoveBack> {
  const notes = await writer.query<{ id: string }>(sql`select id from notes where contactId = ${fromId}`);
  const ids = among(notes.map(({ id }) => id));
  await writer.execute(sql`update notes set contactId = ${toId} where id in ${ids}`);
  return (undo) => undo.execute(sql`update notes set contactId = ${fromId} where id in ${ids}`);
}

async function moveTold(writer: Writer, fromId: string, toId: string): Promise<MoveBack> {
  const tests = await writer.query<{ id: string; told: string }>(
    sql`select id, told from tests where ${fromId} in (select value from json_each(told))`,
  );
  const changes = tests.map(({ id, told }) => {
    const moved = (JSON.parse(told) as string[]).map((each) => (each === fromId ? toId : each));
    return { id, before: told, after: JSON.stringify([...new Set(moved)]) };
  });
  for (const { id, after } of changes) await writer.update('tests', id, { told: after });
  return async (undo) => {
    // A list that was ticked again meanwhile keeps those ticks.
    for (const { id, before, after } of changes) {
      await undo.execute(sql`update tests set told = iif(told = ${after}, ${before}, json_insert(told, '$[#]', ${fromId}))
        where id = ${id}`);
    }
  };
}

/** Gives one contact all that speaks of another: activities, photos, notes and having been told of a test. */
export async function moveBelongings(writer: Writer, fromId: string, toId: string): Promise<MoveBack> {
  const photoIds = await photoIdsOf(writer, fromId);
  await movePhotos(writer, photoIds, toId);
  const moves = [
    await moveLinks(writer, 'activityPeople', fromId, toId),
    await moveNotes(writer, fromId, toId),
    await moveTold(writer, fromId, toId),
  ];
  return async (undo) => {
    await movePhotos(undo, photoIds, fromId);
    for (const moveBack of moves) await moveBack(undo);
  };
}

import sql, { raw } from 'sql-template-tag';
import type { Sql } from 'sql-template-tag';
import * as v from 'valibot';
import { Refusal } from '@/domain/failure';
import { MOST_PHOTOS } from '@/domain/photos';
import type { Photo } from '@/domain/photos';
import { randomId } from '@/platform/crypto/random';
import type { SqlValue } from '@/platform/database/driver';
import type { Journal } from './journal';
import { among } from './sqlParts';
import type { Reader, Writer } from './store/access';

const nextPlace = (contactId: string | null): Sql =>
  sql`(select coalesce(max(sortOrder) + 1, 0) from photos where contactId = ${contactId})`;

/** Adds a photo after the contact's others, and returns its id. With no contact it belongs to an editor's draft. */
export async function storePhoto(
  writer: Writer,
  contactId: string | null,
  { image, thumbnail }: Photo,
  now: number,
): Promise<string> {
  const id = randomId();
  await writer.execute(
    sql`insert into photos (id, contactId, sortOrder, createdAt, thumbnail, image)
      values (${id}, ${contactId}, ${nextPlace(contactId)}, ${now}, ${thumbnail}, ${image})`,
  );
  return id;
}

export const storeDraftPhotos = (journal: Journal, photos: Photo[], now: number): Promise<string[]> =>
  journal.write(async (writer) => {
    const ids: string[] = [];
    for (const photo of photos) ids.push(await storePhoto(writer, null, photo, now));
    return ids;
  });

export async function photoIdsOf(reader: Reader, contactId: string): Promise<string[]> {
  const rows = await reader.query<{ id: string }>(
    sql`select id from photos where contactId = ${contactId} order by sortOrder, id`,
  );
  return rows.map(({ id }) => id);
}

/** The thumbnail of each one's first photo, by the contact's id. */
export async function readCovers(
  reader: Reader,
  contactIds: readonly string[],
): Promise<Map<string, Uint8Array>> {
  const rows = await reader.query<{ contactId: string; thumbnail: Uint8Array }>(
    sql`select contactId, thumbnail from json_each(${JSON.stringify(contactIds)}) cross join photos
     on photos.rowid = (select rowid from photos where contactId = value order by sortOrder, id limit 1)`,
  );
  return new Map(rows.map(({ contactId, thumbnail }) => [contactId, thumbnail]));
}

export async function readPhotos(
  reader: Reader,
  size: keyof Photo,
  ids: readonly string[],
): Promise<Map<string, Uint8Array>> {
  const rows = await reader.query<{ id: string; jpeg: Uint8Array }>(
    sql`select id, ${raw(size)} jpeg from photos where id in ${among(ids)}`,
  );
  return new Map(rows.map(({ id, jpeg }) => [id, jpeg]));
}

/** Gives a contact these photos in this order, taken from their own and a draft's. Their others are deleted. */
export async function setPhotos(writer: Writer, contactId: string, ids: readonly string[]): Promise<void> {
  // A merge keeps every photo, so it may leave more than the limit.
  if (ids.length > Math.max(MOST_PHOTOS, (await photoIdsOf(writer, contactId)).length)) {
    throw new Refusal({ code: 'tooManyPhotos', most: MOST_PHOTOS });
  }
  await writer.execute(sql`delete from photos where contactId = ${contactId} and id not in ${among(ids)}`);
  await writer.execute(
    sql`update photos set contactId = ${contactId}, sortOrder = place.key from json_each(${JSON.stringify(ids)}) place
      where photos.id = place.value and (contactId is null or contactId = ${contactId} and sortOrder <> place.key)`,
  );
}

/** Puts these photos after the contact's own. */
export async function movePhotos(writer: Writer, ids: readonly string[], contactId: string): Promise<void> {
  for (const id of ids) {
    await writer.execute(
      sql`update photos set contactId = ${contactId}, sortOrder = ${nextPlace(contactId)} where id = ${id}`,
    );
  }
}

/** Deletes a contact's photos, and returns how to put them back. */
export async function deletePhotos(
  writer: Writer,
  contactId: string,
): Promise<(writer: Writer) => Promise<void>> {
  const columns = ['id', 'contactId', 'sortOrder', 'createdAt', 'thumbnail', 'image'];
  const theirs = sql`from photos where contactId = ${contactId}`;
  const photos = await writer.query<Record<string, SqlValue>>(sql`select ${raw(columns.join())} ${theirs}`);
  await writer.execute(sql`delete ${theirs}`);
  const insert = `insert into photos (${columns.join()}) values (${columns.map(() => '?').join()})`;
  return (undo) => undo.run([[insert, photos.map((photo) => columns.map((column) => photo[column]!))]]);
}

const WITH_PHOTOS = v.fallback(v.object({ photoIds: v.array(v.string()) }), { photoIds: [] });

/** Deletes the photos that were picked for a draft which no longer holds them. */
export async function sweepDraftPhotos(journal: Journal): Promise<void> {
  const unattached = await journal.all<{ id: string }>('select id from photos where contactId is null');
  const { routes, find } = journal.drafts;
  const held = new Set(routes().flatMap((route) => v.parse(WITH_PHOTOS, find(route)).photoIds));
  const stray = unattached.filter(({ id }) => !held.has(id)).map(({ id }) => id);
  if (stray.length === 0) return;
  await journal.write((writer) =>
    writer.execute(sql`delete from photos where id in ${among(stray)} and contactId is null`),
  );
}

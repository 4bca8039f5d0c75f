import * as v from 'valibot';
import { Refusal } from '@/domain/failure';
import { MOST_PHOTOS } from '@/domain/photos';
import type { Photo } from '@/domain/photos';
import { randomId } from '@/platform/crypto/random';
import type { Journal } from './journal';
import type { Reader, Writer } from './store/access';

const NEXT_PLACE = '(select coalesce(max(sortOrder) + 1, 0) from photos where contactId = ?)';

/** Adds a photo after the contact's others, and returns its id. With no contact it belongs to an editor's draft. */
export async function storePhoto(
  writer: Writer,
  contactId: string | null,
  { image, thumbnail }: Photo,
  now: number,
): Promise<string> {
  const id = randomId();
  await writer.run([
    [
      `insert into photos (id, contactId, sortOrder, createdAt, thumbnail, image)
       values (?, ?, ${NEXT_PLACE}, ?, ?, ?)`,
      [[id, contactId, contactId, now, thumbnail, image]],
    ],
  ]);
  return id;
}

export const storeDraftPhotos = (journal: Journal, photos: Photo[], now: number): Promise<string[]> =>
  journal.write(async (writer) => {
    const ids: string[] = [];
    for (const photo of photos) ids.push(await storePhoto(writer, null, photo, now));
    return ids;
  });

export async function photoIdsOf(reader: Reader, contactId: string): Promise<string[]> {
  const rows = await reader.all<{ id: string }>(
    'select id from photos where contactId = ? order by sortOrder, id',
    [contactId],
  );
  return rows.map(({ id }) => id);
}

/** The thumbnail of each one's first photo, by the contact's id. */
export async function readCovers(
  reader: Reader,
  contactIds: readonly string[],
): Promise<Map<string, Uint8Array>> {
  const rows = await reader.all<{ contactId: string; thumbnail: Uint8Array }>(
    `select contactId, thumbnail from json_each(?) cross join photos
     on photos.rowid = (select rowid from photos where contactId = value order by sortOrder, id limit 1)`,
    [JSON.stringify(contactIds)],
  );
  return new Map(rows.map(({ contactId, thumbnail }) => [contactId, thumbnail]));
}

export async function readPhotos(
  reader: Reader,
  size: keyof Photo,
  ids: readonly string[],
): Promise<Map<string, Uint8Array>> {
  const rows = await reader.all<{ id: string; jpeg: Uint8Array }>(
    `select id, ${size} jpeg from photos where id in (select value from json_each(?))`,
    [JSON.stringify(ids)],
  );
  return new Map(rows.map(({ id, jpeg }) => [id, jpeg]));
}

/** Gives a contact these photos in this order, taken from their own and a draft's. Their others are deleted. */
export async function setPhotos(writer: Writer, contactId: string, ids: readonly string[]): Promise<void> {
  // A merge keeps every photo, so it may leave more than the limit.
  if (ids.length > Math.max(MOST_PHOTOS, (await photoIdsOf(writer, contactId)).length)) {
    throw new Refusal({ code: 'tooManyPhotos', most: MOST_PHOTOS });
  }
  await writer.run([
    [
      'delete from photos where contactId = ? and id not in (select value from json_each(?))',
      [[contactId, JSON.stringify(ids)]],
    ],
    [
      `update photos set contactId = ?, sortOrder = ?
       where id = ? and (contactId is null or contactId = ? and sortOrder <> ?)`,
      ids.map((id, order) => [contactId, order, id, contactId, order]),
    ],
  ]);
}

/** Puts these photos after the contact's own. */
export const movePhotos = (writer: Writer, ids: readonly string[], contactId: string): Promise<void> =>
  writer.run([
    [
      `update photos set contactId = ?, sortOrder = ${NEXT_PLACE} where id = ?`,
      ids.map((id) => [contactId, contactId, id]),
    ],
  ]);

/** Deletes a contact's photos, and returns how to put them back. */
export async function deletePhotos(
  writer: Writer,
  contactId: string,
): Promise<(writer: Writer) => Promise<void>> {
  const columns = ['id', 'contactId', 'sortOrder', 'createdAt', 'thumbnail', 'image'];
  const photos = await writer.all(`select ${columns.join()} from photos where contactId = ?`, [contactId]);
  await writer.run([['delete from photos where contactId = ?', [[contactId]]]]);
  const insert = `insert into photos (${columns.join()}) values (${columns.map(() => '?').join()})`;
  return (undo) => undo.run([[insert, photos.map((photo) => columns.map((column) => photo[column]!))]]);
}

const WITH_PHOTOS = v.fallback(v.object({ photoIds: v.array(v.string()) }), { photoIds: [] });

/** Deletes the photos that were picked for a draft which no longer holds them. */
export async function sweepDraftPhotos(journal: Journal): Promise<void> {
  const unattached = await journal.all<{ id: string }>('select id from photos where contactId is null');
  const { routes, find } = journal.drafts;
  const held = new Set(routes().flatMap((route) => v.parse(WITH_PHOTOS, find(route)).photoIds));
  const stray = unattached.filter(({ id }) => !held.has(id)).map(({ id }) => [id]);
  if (stray.length === 0) return;
  await journal.write((writer) =>
    writer.run([['delete from photos where id = ? and contactId is null', stray]]),
  );
}

import { createHash } from 'node:crypto';
import { TRAVELLING_PREFERENCES } from '@/journal/preferences';
import { schema } from '@/journal/store/schema';
import type { Reader } from '@/journal/store/access';
import type { Row } from '@/platform/database/driver';

export const sha256 = (content: string | Uint8Array) => createHash('sha256').update(content).digest('hex');

export const inOrder = <T>(rows: T[]) =>
  rows
    .map((row) => JSON.stringify(row))
    .sort()
    .map((row) => JSON.parse(row) as T);

/**
 * Every column of every record, with pictures as hashes. It follows the schema, so a new table or column that
 * a backup leaves out fails the round trip. What stays on a device by design is left out here by name.
 */
export async function dumpOf(reader: Pick<Reader, 'all'>) {
  const dump: Record<string, Row[]> = {};
  for (const { name, columns } of Object.values(schema.tables)) {
    if (name === 'imports') continue;
    const isLink = name === 'activityPeople' || name === 'activityTags';
    const names = [...(isLink ? [] : ['id']), ...Object.keys(columns)];
    dump[name] = inOrder(await reader.all(`select ${names.join()} from ${name}`));
  }
  dump.preferences = await reader.all(
    'select * from preferences where name in (select value from json_each(?)) order by name',
    [JSON.stringify(TRAVELLING_PREFERENCES)],
  );
  dump.absorbed = await reader.all('select * from absorbed order by id');
  dump.photos = [];
  for (const { id } of await reader.all('select id from photos where contactId is not null order by id')) {
    const [photo] = await reader.all('select * from photos where id = ?', [id!]);
    const [thumbnail, image] = [photo!.thumbnail, photo!.image] as [Uint8Array, Uint8Array];
    dump.photos.push({ ...photo, thumbnail: sha256(thumbnail), image: sha256(image) });
  }
  return dump;
}

import { nextTagColor } from '@/domain/tags';
import { nameKey } from '@/domain/text';
import { newRow, tagColumns } from './rows';
import type { Rows } from './tables';
import type { Writer } from './store/access';

/** Makes the tags that do not exist yet, and returns how to get the id for any of the names. */
export async function ensureTags(
  writer: Writer,
  names: Iterable<string>,
  now: number,
  importId: string | null = null,
): Promise<(name: string) => string> {
  const existing = await writer.all<{ id: string; nameKey: string }>('select id, nameKey from tags');
  const ids = new Map(existing.map((tag) => [tag.nameKey, tag.id]));
  const added: Rows['tags'][] = [];
  for (const name of names) {
    if (ids.has(nameKey(name))) continue;
    const tag = { ...newRow(now), ...tagColumns({ name, color: nextTagColor(ids.size) }, now), importId };
    ids.set(tag.nameKey, tag.id);
    added.push(tag);
  }
  await writer.create('tags', added);
  return (name) => ids.get(nameKey(name))!;
}

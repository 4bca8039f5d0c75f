import { Refusal } from '@/domain/failure';
import type { Tag } from '@/domain/records';
import { findRow } from './findRow';
import type { Journal, Undo } from './journal';
import { link, moveLinks, unlink } from './links';
import { noteAbsorbed } from './merge/absorbed';
import { tagColumns } from './rows';
import type { Rows } from './tables';
import type { Reader, Writer } from './store/access';

export interface UsedTag extends Tag {
  activityCount: number;
}

export const listUsedTags = (reader: Reader): Promise<UsedTag[]> =>
  reader.all<UsedTag>(
    `select id, name, color, (select count(*) from activityTags where tagId = t.id) activityCount
     from tags t order by searchText, nameKey`,
  );

/** Brings a tag back, unless its name was used again meanwhile. Returns the id that now has the name. */
async function reinstate(writer: Writer, tag: Rows['tags']): Promise<string> {
  const [namesake] = await writer.select('tags', { nameKey: tag.nameKey });
  if (!namesake) await writer.create('tags', [tag]);
  return (namesake ?? tag).id;
}

export function saveTag(journal: Journal, tag: Tag, now: number): Promise<void> {
  return journal.write(async (writer) => {
    const columns = tagColumns(tag, now);
    const [namesake] = await writer.select('tags', { nameKey: columns.nameKey });
    if (namesake && namesake.id !== tag.id) throw new Refusal({ code: 'tagNameTaken', name: namesake.name });
    await writer.update('tags', (await findRow(writer, 'tags', tag.id)).id, columns);
  });
}

export function deleteTag(journal: Journal, id: string): Promise<Undo> {
  return journal.write(async (writer) => {
    const tag = await findRow(writer, 'tags', id);
    const activityIds = await unlink(writer, 'activityTags', id);
    await writer.destroy('tags', { id });
    return () =>
      journal.write(async (undo) => {
        await link(undo, 'activityTags', await reinstate(undo, tag), activityIds);
      });
  });
}

/** The kept tag takes over the other's activities, and the other goes. */
export function mergeTags(journal: Journal, keptId: string, otherId: string): Promise<Undo> {
  return journal.write(async (writer) => {
    if (keptId === otherId) throw new Refusal({ code: 'mergedWithItself' });
    await findRow(writer, 'tags', keptId);
    const other = await findRow(writer, 'tags', otherId);
    const moveBack = await moveLinks(writer, 'activityTags', otherId, keptId);
    await writer.destroy('tags', { id: otherId });
    const forget = await noteAbsorbed(writer, other, keptId);
    return () =>
      journal.write(async (undo) => {
        const id = await reinstate(undo, other);
        await moveBack(undo);
        await forget(undo);
        if (id !== otherId) await moveLinks(undo, 'activityTags', otherId, id);
      });
  });
}

import type { Rows } from '../tables';
import { keptIdsOf } from './absorbed';
import { isAsImported, laterOfEach } from './changes';
import type { Union } from './changes';
import type { Contents } from './contents';
import { byId } from './grouping';

type TagRow = Rows['tags'];

/** Merged tags stay merged, and each takes its later name. Then tags of one name become one, with the later colour. */
export function uniteTags(ours: Contents, theirs: Contents): Union<TagRow> {
  const keptIds = keptIdsOf([...ours.tags, ...theirs.tags], [...ours.absorbed, ...theirs.absorbed]);
  const keptId = (id: string): string => keptIds.get(id) ?? id;
  const later = [...laterOfEach(ours.tags, theirs.tags).values()].filter(({ id }) => keptId(id) === id);
  const unchanged = new Set(ours.tags);
  const byName = new Map<string, TagRow>();
  const namesakeIds = new Map<string, string>();

  // Of two that become one, the tag whose name was already here keeps its id, so a second restore finds it again.
  for (const tag of later.sort((a, b) => Number(unchanged.has(b)) - Number(unchanged.has(a)))) {
    const namesake = byName.get(tag.nameKey);
    if (namesake) namesakeIds.set(tag.id, namesake.id);
    if (!namesake) byName.set(tag.nameKey, tag);
    else if (isChosenLater(tag, namesake)) byName.set(tag.nameKey, { ...tag, id: namesake.id });
  }
  return { rows: byId([...byName.values()]), idOf: (id) => namesakeIds.get(keptId(id)) ?? keptId(id) };
}

/** A file holds only a tag's name, so the colour that an import gave it never wins over the owner's. */
const isChosenLater = (tag: TagRow, other: TagRow): boolean =>
  isAsImported(tag) === isAsImported(other) ? tag.updatedAt > other.updatedAt : isAsImported(other);

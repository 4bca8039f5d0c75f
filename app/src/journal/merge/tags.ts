import { byId } from '@/domain/grouping';
import type { Rows } from '../tables';
import { absorbedInto, keptIdsOf } from './absorbed';
import { isAsImported, laterOfEach } from './changes';
import type { Union } from './changes';
import type { Contents } from './contents';

type TagRow = Rows['tags'];

/** A file holds only a tag's name, so the colour that an import gave it never wins over the owner's. */
const isChosenLater = (tag: TagRow, other: TagRow): boolean =>
  isAsImported(tag) === isAsImported(other) ? tag.updatedAt > other.updatedAt : isAsImported(other);

/**
 * Each tag takes its later edit, and merged tags stay merged. Then tags of one name become one, with the later colour.
 * That is remembered as a merge too, so that both devices go on treating them alike.
 */
export function uniteTags(ours: Contents, theirs: Contents): Union<TagRow> {
  const made = [...ours.absorbed, ...theirs.absorbed];
  const keptIds = keptIdsOf([...ours.tags, ...theirs.tags], made);
  const keptId = (id: string): string => keptIds.get(id) ?? id;
  const later = laterOfEach(ours.tags, theirs.tags);
  const kept = byId([...later.values()].filter(({ id }) => keptId(id) === id));

  // An edit that the merge did not know of goes to the tag that was kept.
  for (const tag of later.values()) {
    const into = kept.get(keptId(tag.id))!;
    if (into.id === tag.id || !isChosenLater(tag, into)) continue;
    if (made.every(({ id, updatedAt }) => id !== tag.id || updatedAt < tag.updatedAt))
      kept.set(into.id, { ...tag, id: into.id });
  }

  const unchanged = new Set(ours.tags);
  const byName = new Map<string, TagRow>();
  const namesakeIds = new Map<string, string>();
  // Of two that become one, the tag whose name was already here keeps its id.
  for (const tag of [...kept.values()].sort((a, b) => Number(unchanged.has(b)) - Number(unchanged.has(a)))) {
    const namesake = byName.get(tag.nameKey);
    if (namesake) namesakeIds.set(tag.id, namesake.id);
    if (!namesake) byName.set(tag.nameKey, tag);
    else if (isChosenLater(tag, namesake)) byName.set(tag.nameKey, { ...tag, id: namesake.id });
  }

  const idOf = (id: string): string => namesakeIds.get(keptId(id)) ?? keptId(id);
  const merges = [...later.values()].flatMap((tag) =>
    idOf(tag.id) === tag.id ? [] : absorbedInto(idOf(tag.id), tag),
  );
  return { rows: byId([...byName.values()]), idOf, merges };
}

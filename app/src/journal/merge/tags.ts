import type { Rows } from '../tables';
import { mergeTargetsOf } from './absorbed';
import type { Absorbed } from './absorbed';
import { emptyUnion } from './changes';
import type { Union } from './changes';
import { byId } from './contents';

type TagRow = Rows['tags'];

/** A tag on both sides takes its later name. Then tags of one name become one, with the later colour. */
export function mergeTags(ours: TagRow[], backedUp: TagRow[], absorbed: Absorbed[]): Union<TagRow> {
  const mergeTargets = mergeTargetsOf(ours, backedUp, absorbed);
  const theirs = backedUp.filter(({ id }) => !mergeTargets.has(id));
  const union = emptyUnion<TagRow>();
  const here = byId(ours);
  const isLater = (tag: TagRow): boolean => tag.updatedAt > (here.get(tag.id)?.updatedAt ?? -Infinity);
  const arriving = byId(theirs.filter(isLater));
  // Of two that become one, the tag whose name was already here lives on, so a second restore finds it again.
  const byName = new Map(ours.filter(({ id }) => !arriving.has(id)).map((tag) => [tag.nameKey, tag]));

  for (const tag of theirs) {
    const namesake = arriving.has(tag.id) ? byName.get(tag.nameKey) : here.get(tag.id);
    union.idOf.set(tag.id, namesake?.id ?? tag.id);
    if (!arriving.has(tag.id)) continue;
    if (!namesake) byName.set(tag.nameKey, tag);
    else {
      if (tag.updatedAt > namesake.updatedAt) byName.set(tag.nameKey, { ...tag, id: namesake.id });
      if (here.has(tag.id)) union.successorOf.set(tag.id, namesake.id);
    }
  }

  for (const [id, target] of mergeTargets) union.idOf.set(id, union.successorOf.get(target) ?? target);
  for (const tag of byName.values()) {
    if (tag !== here.get(tag.id)) (here.has(tag.id) ? union.updated : union.added).push(tag);
  }
  return { ...union, removedIds: [...union.successorOf.keys()] };
}

import type { MergedActivities } from './activities';
import type { Union } from './changes';
import { LINK_TARGETS, TARGET_TABLES } from './contents';
import type { Contents, Link, LinkTable } from './contents';

export interface LinkChanges<T extends LinkTable> {
  added: Link<T>[];
  removed: Link<T>[];
}

/**
 * An activity takes the links of its later edit. It also keeps the other side's links to people or tags that the later
 * side lacks, so one that was deleted comes back with its links. `regained` are links that it must have besides.
 */
export function mergeLinks<T extends LinkTable>(
  table: T,
  [ours, theirs]: [Contents, Contents],
  { idOf }: Union<unknown>,
  { rows, winners, pairs, copies }: MergedActivities,
  regained: Link<T>[] = [],
): LinkChanges<T> {
  const target = LINK_TARGETS[table];
  const linksOn = (side: Contents): Link<T>[] => side[table] as Link<T>[];
  const wanted = new Map<string, Link<T>>();
  const added: Link<T>[] = [];
  const linkedHere = new Set(linksOn(ours).map(({ activityId }) => activityId));

  function want(link: Link<T>, activityId: string, targetId: string): void {
    const isSame = link.activityId === activityId && link[target] === targetId;
    const moved = isSame ? link : ({ activityId, [target]: targetId } as Link<T>);
    if (linkedHere.has(activityId)) wanted.set(`${activityId} ${targetId}`, moved);
    else added.push(moved);
  }

  function takeFrom(side: Contents, other: Contents, otherWins: 'ours' | 'theirs'): void {
    const knownToOther = new Set(other[TARGET_TABLES[table]].map(({ id }) => idOf(id)));
    const targetIds = new Map(side[TARGET_TABLES[table]].map(({ id }) => [id, idOf(id)]));
    for (const link of linksOn(side)) {
      if (copies.has(link.activityId)) continue;
      const activity = rows.get(link.activityId) ?? rows.get(pairs.get(link.activityId)!);
      const targetId = targetIds.get(link[target]);
      if (!activity || !targetId) continue;
      const hasLost = winners.get(activity.id) === otherWins;
      if (hasLost && (knownToOther.has(targetId) || (table === 'activityPeople' && activity.solo))) continue;
      want(link, activity.id, targetId);
    }
  }

  takeFrom(ours, theirs, 'theirs');
  takeFrom(theirs, ours, 'ours');
  for (const link of regained) want(link, link.activityId, link[target]);
  const removed = linksOn(ours).filter((link) => !wanted.delete(`${link.activityId} ${link[target]}`));
  return { added: added.concat([...wanted.values()]), removed };
}

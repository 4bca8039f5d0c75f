import type { ActivitySummary, Side } from './activities';
import { isAsImported } from './changes';
import { byId, groupBy } from './contents';
import type { Link } from './contents';

const MINUTE_MS = 60_000;

interface Candidate {
  activity: ActivitySummary;
  /** What a spreadsheet keeps of it. */
  likeness: string;
  isCopy: boolean;
}

function namesBy(
  links: Link[],
  targets: { id: string; nameKey: string }[],
): (activityId: string) => unknown[] {
  const [named, linked] = [byId(targets), groupBy(links, ({ activityId }) => activityId)];
  return (activityId) =>
    (linked.get(activityId) ?? []).map(({ targetId }) => named.get(targetId)?.nameKey).sort();
}

function candidatesOf(side: Side<ActivitySummary>, activities: ActivitySummary[]): Candidate[] {
  const peopleOf = namesBy(side.activityPeople, side.contacts);
  const tagsOf = namesBy(side.activityTags, side.tags);
  const ratings = groupBy(side.ratings, ({ activityId }) => activityId);
  return activities.map((activity) => {
    const { id, kind, startAt, durationMin, protection, cancelled, searchText } = activity;
    const rating = ratings.get(id)?.[0];
    const likeness = JSON.stringify([
      [kind, Math.floor(startAt / MINUTE_MS), durationMin, protection, Boolean(cancelled), searchText],
      [rating?.overall, rating?.chemistry, rating?.satisfaction, rating?.seeAgain, rating?.searchText],
      [peopleOf(id), tagsOf(id)],
    ]);
    return { activity, likeness, isCopy: isAsImported(activity) };
  });
}

export interface Twins {
  /** The id here of the backup's activities that are only copies. */
  originalOf: Map<string, string>;
  /** The ids of the copies here, which give way to the backup's. */
  replaced: Set<string>;
}

/**
 * An export that was imported again gives each activity a second id. Among those that only one side has, an unedited
 * import that equals one of the other side's is its copy.
 */
export function findTwins(
  ours: Side<ActivitySummary>,
  onlyHere: ActivitySummary[],
  theirs: Side<ActivitySummary>,
  onlyThere: ActivitySummary[],
): Twins {
  const twins: Twins = { originalOf: new Map(), replaced: new Set() };
  if (onlyHere.length === 0 || onlyThere.length === 0) return twins;
  const alikeHere = groupBy(candidatesOf(ours, onlyHere), ({ likeness }) => likeness);
  for (const { activity, likeness, isCopy } of candidatesOf(theirs, onlyThere)) {
    const alike = alikeHere.get(likeness) ?? [];
    const at = alike.findIndex((each) => each.isCopy || isCopy);
    const [twin] = at < 0 ? [] : alike.splice(at, 1);
    if (twin?.isCopy) twins.replaced.add(twin.activity.id);
    else if (twin) twins.originalOf.set(activity.id, twin.activity.id);
  }
  return twins;
}

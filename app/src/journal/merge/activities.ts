import { includesSex, isPlanned } from '@/domain/activity';
import type { ImportMarks, Rows, Stamps } from '../tables';
import { isAsImported, noChanges } from './changes';
import type { Changes, Union } from './changes';
import { byId, groupBy } from './contents';
import type { Contents, Link } from './contents';
import { findTwins } from './twins';

type ActivityRow = Rows['activities'];
type RatingRow = Rows['ratings'];

/** As much of an activity here as a merge needs. */
export type ActivitySummary = Pick<
  ActivityRow,
  'id' | 'kind' | 'startAt' | 'durationMin' | 'protection' | 'cancelled' | 'searchText'
> &
  Stamps &
  ImportMarks;

export interface Side<Activity> extends Omit<Contents, 'activities' | 'photos' | 'preferences'> {
  activities: Activity[];
}

interface Version {
  activity: ActivitySummary;
  editedAt: number;
  rating?: RatingRow;
  ratedAt: number;
}

type Winner = 'ours' | 'theirs' | 'both';

export interface ActivityChanges {
  activities: Changes<ActivityRow>;
  ratings: Changes<RatingRow>;
  /** For each of the backup's activities: its id after the merge, and whose people and tags it takes. */
  outcomes: Map<string, { id: string; winner: Winner }>;
}

/** Importing is no edit: a row that was imported again today must not win over last year's changes to it. */
function versionOf(
  activity: ActivitySummary,
  rating: RatingRow | undefined,
  importedTwice: boolean,
): Version {
  const cameWithImport = importedTwice && rating?.ratedAt === activity.createdAt;
  return {
    activity,
    editedAt: importedTwice && isAsImported(activity) ? 0 : activity.updatedAt,
    rating,
    ratedAt: !rating ? -1 : cameWithImport ? 0 : rating.ratedAt,
  };
}

/** The later edit and the later rating, each by its own time, unless the one was put off to after the other. */
function settle(ours: Version, theirs: Version): { winner: Winner; rating?: RatingRow } {
  const edited = theirs.editedAt > ours.editedAt ? theirs : ours;
  const rated = theirs.ratedAt > ours.ratedAt ? theirs : ours;
  const sideOf = (version: Version): Winner => (version === ours ? 'ours' : 'theirs');
  const lastChange = Math.max(edited.activity.updatedAt, rated.ratedAt);

  if (rated.rating && rated !== edited && isPlanned(edited.activity, lastChange)) {
    const later = rated.ratedAt > edited.editedAt ? rated : edited;
    return { winner: sideOf(later), rating: later.rating };
  }
  return { winner: ours.editedAt === theirs.editedAt ? 'both' : sideOf(edited), rating: rated.rating };
}

export function mergeActivities(ours: Side<ActivitySummary>, theirs: Side<ActivityRow>): ActivityChanges {
  const changes: ActivityChanges = { activities: noChanges(), ratings: noChanges(), outcomes: new Map() };
  const { activities, ratings, outcomes } = changes;
  const [here, there] = [byId(ours.activities), byId(theirs.activities)];
  const ratingsOf = (side: Side<unknown>): Map<string, RatingRow> =>
    new Map(side.ratings.map((rating) => [rating.activityId, rating]));
  const [ratingsHere, ratingsThere] = [ratingsOf(ours), ratingsOf(theirs)];
  const importedOnlyHere = groupBy(
    ours.activities.filter(({ id, fingerprint }) => fingerprint !== null && !there.has(id)),
    ({ fingerprint }) => fingerprint!,
  );

  const onlyThere: ActivityRow[] = [];
  const onlyHere = new Map(here);

  for (const activity of theirs.activities) {
    const same = here.get(activity.id) ?? importedOnlyHere.get(activity.fingerprint ?? '')?.shift();
    if (!same) {
      onlyThere.push(activity);
      continue;
    }

    onlyHere.delete(same.id);
    const theirRating = ratingsThere.get(activity.id);
    const { id } = same;
    const ourRating = ratingsHere.get(id);
    const { winner, rating } = settle(
      versionOf(same, ourRating, id !== activity.id),
      versionOf(activity, theirRating, id !== activity.id),
    );
    outcomes.set(activity.id, { id, winner });
    if (winner === 'theirs') activities.updated.push({ ...activity, id });

    const { kind } = winner === 'theirs' ? activity : same;
    const satisfaction = includesSex(kind) ? (rating?.satisfaction ?? null) : null;
    if (!rating) {
      if (ourRating) ratings.removedIds.push(ourRating.id);
    } else if (!ourRating) ratings.added.push({ ...rating, activityId: id, satisfaction });
    else if (rating !== ourRating || satisfaction !== rating.satisfaction)
      ratings.updated.push({ ...rating, id: ourRating.id, activityId: id, satisfaction });
  }

  const { originalOf, replaced } = findTwins(ours, [...onlyHere.values()], theirs, onlyThere);
  activities.removedIds = [...replaced];
  for (const id of replaced) if (ratingsHere.has(id)) ratings.removedIds.push(ratingsHere.get(id)!.id);
  for (const activity of onlyThere) {
    const original = originalOf.get(activity.id);
    outcomes.set(activity.id, { id: original ?? activity.id, winner: original ? 'ours' : 'theirs' });
    if (original) continue;
    activities.added.push(activity);
    if (ratingsThere.has(activity.id)) ratings.added.push(ratingsThere.get(activity.id)!);
  }
  return changes;
}

export interface LinkChanges {
  added: Link[];
  removed: Link[];
}

const keyOf = ({ activityId, targetId }: Link): string => `${activityId}\n${targetId}`;

/**
 * An activity takes the links of its later edit. It also keeps the other side's links to people or tags that
 * the later side lacks, so one that was deleted comes back with its links.
 */
export function mergeLinks(
  ours: Link[],
  theirs: Link[],
  targets: Union<{ id: string }>,
  { activities, outcomes }: ActivityChanges,
): LinkChanges {
  const replaced = new Set(activities.removedIds);
  const winners = new Map([...outcomes.values()].map(({ id, winner }) => [id, winner]));
  const knownThere = new Set(targets.idOf.values());
  const newHere = byId(targets.added);
  for (const id of targets.successorOf.values()) newHere.delete(id);

  const wanted = new Map<string, Link>();
  const want = (link: Link): unknown => wanted.set(keyOf(link), link);
  for (const link of ours) {
    if (replaced.has(link.activityId)) continue;
    const targetId = targets.successorOf.get(link.targetId) ?? link.targetId;
    if (winners.get(link.activityId) !== 'theirs' || !knownThere.has(targetId)) want({ ...link, targetId });
  }
  for (const link of theirs) {
    const { id: activityId, winner } = outcomes.get(link.activityId)!;
    const targetId = targets.idOf.get(link.targetId)!;
    if (winner !== 'ours' || newHere.has(targetId)) want({ activityId, targetId });
  }
  const removed = ours.filter((link) => !wanted.delete(keyOf(link)));
  return { added: [...wanted.values()], removed };
}

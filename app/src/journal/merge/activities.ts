import { includesSex, isPlanned } from '@/domain/activity';
import { byId, indexBy } from '@/domain/grouping';
import { byPart, sourcePart } from '../imports/fingerprints';
import type { Rows } from '../tables';
import { isAsImported, isExportedCopy } from './changes';
import type { Contents } from './contents';
import { findTwins } from './twins';

type ActivityRow = Rows['activities'];
type RatingRow = Rows['ratings'];

/** One side's activity and its rating, with the times by which they are compared. */
interface Version {
  activity: ActivityRow;
  rating: RatingRow | undefined;
  editedAt: number;
  ratedAt: number;
}

/** The side whose details, people and tags an activity keeps, or `both` when neither edited it. */
type Winner = 'ours' | 'theirs' | 'both';

export interface MergedActivities {
  rows: Map<string, ActivityRow>;
  ratings: RatingRow[];
  /** For each activity that both sides have, by its id after the merge. */
  winners: Map<string, Winner>;
  /** The two ids of each such activity, both ways round. Mostly they are the same. */
  pairs: Map<string, string>;
  /** The ids, on either side, of the activities that only repeated one of the other's. */
  copies: Set<string>;
}

const NEVER = -1;
const BEFORE_ANY_EDIT = 0;

const asStamped = (activity: ActivityRow, rating: RatingRow | undefined): Version => ({
  activity,
  rating,
  editedAt: activity.updatedAt,
  ratedAt: rating?.ratedAt ?? NEVER,
});

/** Importing is no edit, so what came straight from a file counts as older than the other side's version. */
function beforeAnyEdit(version: Version): Version {
  const { activity, rating, editedAt, ratedAt } = version;
  return {
    ...version,
    editedAt: isAsImported(activity) ? BEFORE_ANY_EDIT : editedAt,
    ratedAt: rating?.ratedAt === activity.createdAt ? BEFORE_ANY_EDIT : ratedAt,
  };
}

/** Whether this version is an imported copy of the other: from the same file, or from an export of the other. */
function cameFromFile(version: Version, other: Version): boolean {
  const { activity } = version;
  if (activity.id !== other.activity.id) return true;
  // An exported copy is stamped with the last change that its file knew of.
  return (
    isExportedCopy(activity, other.activity) && activity.createdAt <= Math.max(other.editedAt, other.ratedAt)
  );
}

/**
 * The details and the rating are settled apart: each comes from the side that changed it later. They clash when one side
 * rated the activity and the other moved it to a day still to come. Then the side that acted last keeps both.
 */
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

/** A rating as the merged activity has it: in place of the one here, and with no satisfaction for a plain date. */
function ratingFor(activity: ActivityRow, rating: RatingRow, ours: RatingRow | undefined): RatingRow {
  const satisfaction = includesSex(activity.kind) ? rating.satisfaction : null;
  if (rating === ours && satisfaction === rating.satisfaction) return rating;
  return { ...rating, id: (ours ?? rating).id, activityId: activity.id, satisfaction };
}

export function mergeActivities(ours: Contents, theirs: Contents): MergedActivities {
  const rows = byId(ours.activities);
  const ratings = indexBy(ours.ratings, 'activityId');
  const ratingsThere = indexBy(theirs.ratings, 'activityId');
  const [winners, pairs] = [new Map<string, Winner>(), new Map<string, string>()];
  const there = byId(theirs.activities);
  const onlyHere = new Set(ours.activities.filter(({ id }) => !there.has(id)));
  const bySourceRow = byPart([...onlyHere], sourcePart);
  const onlyThere: ActivityRow[] = [];

  for (const activity of theirs.activities) {
    const { fingerprint } = activity;
    const same =
      rows.get(activity.id) ?? (fingerprint ? bySourceRow.get(sourcePart(fingerprint))?.shift() : undefined);
    if (!same) {
      onlyThere.push(activity);
      continue;
    }
    const { id } = same;
    const [our, their] = [
      asStamped(same, ratings.get(id)),
      asStamped(activity, ratingsThere.get(activity.id)),
    ];
    const { winner, rating } = settle(
      cameFromFile(our, their) ? beforeAnyEdit(our) : our,
      cameFromFile(their, our) ? beforeAnyEdit(their) : their,
    );
    if (winner === 'theirs') rows.set(id, { ...activity, id });
    if (rating) ratings.set(id, ratingFor(rows.get(id)!, rating, our.rating));
    else ratings.delete(id);
    onlyHere.delete(same);
    winners.set(id, winner);
    pairs.set(id, activity.id).set(activity.id, id);
  }

  const copies = new Set<string>();
  for (const twins of findTwins(ours, [...onlyHere], theirs, onlyThere)) {
    pairs.set(twins.here.id, twins.there.id).set(twins.there.id, twins.here.id);
    copies.add(twins.copy.id);
    rows.delete(twins.copy.id);
    ratings.delete(twins.copy.id);
  }
  for (const activity of onlyThere) {
    const { id } = activity;
    if (copies.has(id)) continue;
    rows.set(id, activity);
    if (ratingsThere.has(id)) ratings.set(id, ratingsThere.get(id)!);
  }
  return { rows, ratings: [...ratings.values()], winners, pairs, copies };
}

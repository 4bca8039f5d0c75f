import { isPlanned } from '@/domain/activity';
import { byId, groupBy, indexBy } from '@/domain/grouping';
import { RATING } from '@/domain/records';
import type { RatingValues } from '@/domain/records';
import { fromStored } from '../tables';
import type { Rows, Values } from '../tables';
import { fieldsThatDiffer } from './changes';
import type { Changes } from './changes';
import { LINK_TARGETS, RECORD_TABLES, TARGET_TABLES, valueFieldsOf } from './contents';
import type { Contents, Link, LinkTable, RecordTable } from './contents';
import type { Plan } from './plan';

// A merge keeps the later edit, which may be a mistake that the owner came to undo. This finds where that could be.

type ShownTable = Exclude<RecordTable, 'ratings'>;

const SHOWN_TABLES = RECORD_TABLES.filter((table) => table !== 'ratings');

interface ActivityParts {
  people: string[];
  tags: string[];
  rating: RatingValues | null;
}

export type Shown<T extends ShownTable> = Values<T> & (T extends 'activities' ? ActivityParts : unknown);

/** A record that the journal would keep in another version than the backup's. */
export type Difference = {
  [T in ShownTable]: { table: T; id: string; ours: Shown<T>; theirs: Shown<T>; fields: string[] };
}[ShownTable];

/** A merge works these out from both sides, whichever version stays. */
const NOT_CHOSEN = ['told', 'deletedPeople', 'contactId'];

function after<Row extends { id: string }>(rows: Row[], changes: Changes<Row>): Map<string, Row> {
  const merged = byId([...rows, ...changes.updated, ...changes.added]);
  for (const id of changes.removedIds) merged.delete(id);
  return merged;
}

/** Gives the names on an activity as the merge leaves it, and as it would be in the backup's version. */
function namesIn<T extends LinkTable>(
  table: T,
  [ours, theirs]: [Contents, Contents],
  plan: Plan,
): (activityId: string) => [string[], string[]] {
  const target = LINK_TARGETS[table];
  const owners = TARGET_TABLES[table];
  const { added, removed } = plan[table] as { added: Link<T>[]; removed: Link<T>[] };
  const gone = new Set(removed);
  const staying = (ours[table] as Link<T>[]).filter((link) => !gone.has(link));
  const here = groupBy([...staying, ...added], ({ activityId }) => activityId);
  const there = groupBy(theirs[table] as Link<T>[], ({ activityId }) => activityId);
  const named = after<{ id: string; name: string }>(ours[owners], plan[owners]);
  const knownThere = new Set(theirs[owners].map(({ id }) => plan.idOf(id)));
  const idsOf = (links: Link<T>[] = []): string[] => links.map((link) => plan.idOf(link[target]));
  const namesOf = (ids: string[]): string[] =>
    [...new Set(ids)].map((id) => named.get(id)?.name ?? '').sort();
  return (activityId) => {
    const ids = idsOf(here.get(activityId));
    return [
      namesOf(ids),
      namesOf([...idsOf(there.get(activityId)), ...ids.filter((id) => !knownThere.has(id))]),
    ];
  };
}

export function findDifferences(ours: Contents, theirs: Contents, plan: Plan, now: number): Difference[] {
  const peopleOf = namesIn('activityPeople', [ours, theirs], plan);
  const tagsOf = namesIn('activityTags', [ours, theirs], plan);
  const ratingsHere = indexBy([...after(ours.ratings, plan.ratings).values()], 'activityId');
  const ratingsThere = indexBy(theirs.ratings, 'activityId');

  function partsOf(activity: Rows['activities']): ActivityParts[] {
    const [people, tags] = [peopleOf(activity.id), tagsOf(activity.id)];
    const ourRating = ratingsHere.get(activity.id);
    // A rating that the backup merely lacks stays in either case, unless its version is still to come.
    const theirRating = ratingsThere.get(activity.id) ?? (isPlanned(activity, now) ? undefined : ourRating);
    return [ourRating, theirRating].map((rating, side) => ({
      people: people[side]!,
      tags: tags[side]!,
      rating: rating ? fromStored(RATING, rating) : null,
    }));
  }

  return SHOWN_TABLES.flatMap((table) => {
    const merged = after<{ id: string }>(ours[table], plan[table]);
    const here = byId<{ id: string }>(ours[table]);
    return theirs[table].flatMap((row) => {
      const kept = here.has(row.id) && merged.get(row.id);
      if (!kept) return [];
      const parts = table === 'activities' ? partsOf(row as Rows['activities']) : [{}, {}];
      const [ourParts, theirParts] = parts as [object, object];
      const fields = [
        ...fieldsThatDiffer(table, kept, row).filter((name) => !NOT_CHOSEN.includes(name)),
        ...Object.keys(ourParts).filter(
          (name) =>
            JSON.stringify(Reflect.get(ourParts, name)) !== JSON.stringify(Reflect.get(theirParts, name)),
        ),
      ];
      if (fields.length === 0) return [];
      const shown = (version: object, more: object): object => ({
        ...fromStored(valueFieldsOf(table), version as never),
        ...more,
      });
      return {
        table,
        id: row.id,
        ours: shown(kept, ourParts),
        theirs: shown(row, theirParts),
        fields,
      } as Difference;
    });
  });
}

/** The backup's contents with these records stamped as edited last, so that they win here and on other devices. */
export function preferring(
  ids: ReadonlySet<string>,
  theirs: Contents,
  ours: Contents,
  now: number,
): Contents {
  if (ids.size === 0) return theirs;
  let stamp = now;
  for (const side of [ours, theirs]) {
    for (const table of SHOWN_TABLES)
      for (const { id, updatedAt } of side[table]) if (ids.has(id)) stamp = Math.max(stamp, updatedAt + 1);
    for (const { activityId, ratedAt } of side.ratings)
      if (ids.has(activityId)) stamp = Math.max(stamp, ratedAt + 1);
  }
  const stamped = SHOWN_TABLES.map((table) => [
    table,
    theirs[table].map((row) => (ids.has(row.id) ? { ...row, updatedAt: stamp } : row)),
  ]);
  const ratings = theirs.ratings.map((row) => (ids.has(row.activityId) ? { ...row, ratedAt: stamp } : row));
  return { ...theirs, ...Object.fromEntries(stamped), ratings };
}

import { isPlanned } from '@/domain/activity';
import { differences, mapFields, pickFields } from '@/domain/fields';
import type { Fields, ValuesOf } from '@/domain/fields';
import { isBlank, keysOf, withLinesOf } from '@/domain/imported';
import type { ActivityContent, ImportedActivity } from '@/domain/imported';
import { ACTIVITY, checkActivity, RATING } from '@/domain/records';
import type { Activity, Start } from '@/domain/records';
import { nameKey } from '@/domain/text';
import type { Directory } from './directory';
import { hasOwnId } from './fingerprints';
import type { StoredActivity } from './storedActivities';

/** What a record in a file would do to the activity that it is a version of. */
export interface ActivityChange {
  id: string;
  before: ActivityContent;
  after: ActivityContent;
  /** It replaces no value, and only gives those that were missing. */
  onlyAdds: boolean;
  /** Taking it undoes nothing that the owner did. */
  isSafe: boolean;
}

export const contentOf = (activity: Activity): ActivityContent => ({
  ...pickFields(ACTIVITY, activity),
  people: activity.people,
  tags: activity.tags.map(({ name }) => name),
  rating: activity.rating,
});

const over = <F extends Fields>(fields: F, old: ValuesOf<F>, given: ValuesOf<F>): ValuesOf<F> =>
  mapFields(fields, (field, name) => (isBlank(given[name], field) ? old[name] : given[name]));

/** A file has no seconds, and a row or an event with no zone is another instant on another device. */
function startOf(before: Start, record: ImportedActivity): Start {
  const isSameClock = record.day === before.day && record.time === before.time;
  const stays = record.identity
    ? isSameClock && Math.abs(record.startAt - before.startAt) < 60_000
    : isSameClock || (record.day === before.day && record.time === null && !record.event);
  const { startAt, day, time } = stays ? before : record;
  return { startAt, day, time };
}

/** Another app's file says nothing by an empty cell, and its notes never replace the owner's. */
function withFileOver(
  before: ActivityContent,
  record: ImportedActivity,
  isAsImported: boolean,
): ActivityContent {
  const tags = new Set(before.tags.map(nameKey));
  const rating = before.rating && record.rating ? over(RATING, before.rating, record.rating) : null;
  return {
    ...over(ACTIVITY, before, record),
    ...(record.event && { kind: before.kind, cancelled: record.cancelled }),
    notes: isAsImported ? record.notes || before.notes : withLinesOf(before.notes, record.notes),
    people: before.people.length > 0 || before.solo || record.event ? before.people : record.people,
    tags: [...before.tags, ...record.tags.filter((tag) => !tags.has(nameKey(tag)))],
    rating: rating ?? record.rating ?? before.rating,
  };
}

const onlyAddsTo = <F extends Fields>(fields: F, before: ValuesOf<F>, after: ValuesOf<F>): boolean =>
  differences(fields, before, after).every((name) => {
    const [old, given] = [before[name], after[name]];
    if (name === 'startAt' || isBlank(old, fields[name]!)) return true;
    return typeof old === 'string' && /notes?/.test(name) && withLinesOf(given as string, old) === given;
  });

/** Null when the record changes nothing, and undefined when it cannot be this activity. */
export function changeOf(
  stored: StoredActivity,
  record: ImportedActivity,
  directory: Directory,
  now: number,
): ActivityChange | null | undefined {
  const before = contentOf(stored);
  const { identity, people, tags, rating } = record;
  const after = {
    ...(identity
      ? { ...pickFields(ACTIVITY, record), people, tags, rating }
      : withFileOver(before, record, stored.isAsImported)),
    ...startOf(before, record),
  };
  // What was rated took place, so a later event of its UID is another.
  if (checkActivity(after, now) || (after.rating && isPlanned(after, now))) return undefined;

  const linksOf = (content: ActivityContent): string =>
    JSON.stringify([
      [
        ...new Set(content.people.map(({ id, name }) => directory.byId.get(id ?? '')?.id ?? id ?? name)),
      ].sort(),
      keysOf(content.tags),
    ]);
  const isSameRating =
    before.rating && after.rating
      ? differences(RATING, before.rating, after.rating).length === 0
      : before.rating === after.rating;
  if (isSameRating && differences(ACTIVITY, before, after).length === 0 && linksOf(before) === linksOf(after))
    return null;

  const onlyAdds =
    onlyAddsTo(ACTIVITY, before, after) &&
    (!before.rating || (after.rating !== null && onlyAddsTo(RATING, before.rating, after.rating)));
  const isSafe = identity
    ? identity.changedAt > stored.changedAt ||
      (identity.changedAt === stored.changedAt && stored.isAsImported && hasOwnId(stored.fingerprint))
    : onlyAdds || stored.isAsImported;
  return { id: stored.id, before, after, onlyAdds, isSafe };
}

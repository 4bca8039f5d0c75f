import { differences } from '@/domain/fields';
import type { ActivityContent, Named, OnProgress } from '@/domain/imported';
import { RATING } from '@/domain/records';
import { randomId } from '@/platform/crypto/random';
import type { Statement } from '@/platform/database/driver';
import { JSON_ROWS_AT_ONCE } from '../batches';
import { inserting } from '../inserts';
import { isAsImported } from '../merge/changes';
import { writeBehind } from '../overlap';
import { activityColumns, ratingColumns } from '../rows';
import type { Rows } from '../tables';
import { ensureTags } from '../tagsByName';
import type { ActivityChange } from './activityChange';
import { changeRecord, stampFor } from './changes';
import type { Batch } from './changes';
import { hasOwnId, marked } from './fingerprints';
import type { ActivityMatch } from './matchActivities';

interface Links {
  contactIdsOf(activity: ActivityContent): string[];
  tagIdsOf(activity: ActivityContent): string[];
}

/** Random ids in rising order, which SQLite adds at the end of an index and not all over it. */
function risingIds(count: number): () => string {
  const ids = Array.from({ length: count }, randomId).sort().reverse();
  return () => ids.pop() ?? randomId();
}

function creating(
  { importId, now }: Batch,
  activities: ActivityMatch[],
  links: Links,
  nextId: () => string,
): Statement[] {
  const rows: Rows['activities'][] = [];
  const ratings: Rows['ratings'][] = [];
  const people: Rows['activityPeople'][] = [];
  const tags: Rows['activityTags'][] = [];
  for (const activity of activities) {
    const { identity, rating } = activity;
    // Each table has its own ids, so one serves for the activity, its rating and, with a number, its links.
    const fresh = nextId();
    const stamp = identity?.changedAt ?? now;
    const row = activityColumns(activity, now) as Rows['activities'];
    const activityId = (row.id = identity?.id ?? fresh);
    row.createdAt = row.updatedAt = stamp;
    row.importId = importId;
    row.fingerprint = marked(activity.fingerprint, Boolean(identity));
    rows.push(row);
    if (rating) {
      const rated = ratingColumns(rating, row, now) as Rows['ratings'];
      rated.id = fresh;
      rated.ratedAt = stamp;
      ratings.push(rated);
    }
    links
      .contactIdsOf(activity)
      .forEach((contactId, at) => people.push({ id: fresh + at, activityId, contactId }));
    links.tagIdsOf(activity).forEach((tagId, at) => tags.push({ id: fresh + at, activityId, tagId }));
  }
  return [
    ...inserting('activities', rows),
    ...inserting('ratings', ratings),
    ...inserting('activityPeople', people),
    ...inserting('activityTags', tags),
  ];
}

async function change(
  batch: Batch,
  record: ActivityMatch,
  { id, before, after }: ActivityChange,
  links: Links,
): Promise<void> {
  const { writer, now } = batch;
  const ofActivity = { activityId: id };
  const [row] = await writer.select('activities', { id });
  if (!row) return;
  const [rating] = await writer.select('ratings', ofActivity);
  const changedAt = Math.max(row.updatedAt, rating?.ratedAt ?? 0);
  const stamp = stampFor(row, record.identity, now, changedAt);
  const staysImported = isAsImported(row) && changedAt === row.updatedAt;

  const isSameRating =
    before.rating && after.rating && differences(RATING, before.rating, after.rating).length === 0;
  const keepsRating = isSameRating && !staysImported && before.kind === after.kind;
  const ratings = keepsRating ? undefined : await writer.destroy('ratings', ofActivity);

  const [contactIds, tagIds] = [links.contactIdsOf(after), links.tagIdsOf(after)];
  const [people, tags] = [
    await writer.select('activityPeople', ofActivity),
    await writer.select('activityTags', ofActivity),
  ];
  const added = {
    activityPeople: contactIds
      .filter((each) => !people.some(({ contactId }) => contactId === each))
      .map((contactId) => ({ id: randomId(), activityId: id, contactId })),
    activityTags: tagIds
      .filter((each) => !tags.some(({ tagId }) => tagId === each))
      .map((tagId) => ({ id: randomId(), activityId: id, tagId })),
  };
  const removedLinks = {
    activityPeople: people.filter(({ contactId }) => !contactIds.includes(contactId)),
    activityTags: tags.filter(({ tagId }) => !tagIds.includes(tagId)),
  };
  const idsOf = (rows: { id: string }[]): string[] => rows.map((each) => each.id);
  for (const table of ['activityPeople', 'activityTags'] as const) {
    if (removedLinks[table].length > 0) await writer.destroy(table, { id: idsOf(removedLinks[table]) });
    await writer.create(table, added[table]);
  }

  const fingerprint = marked(record.fingerprint, hasOwnId(row.fingerprint) || record.identity?.id === id);
  await changeRecord(
    batch,
    'activities',
    row,
    { ...activityColumns(after, now), updatedAt: stamp, fingerprint },
    {
      ratings,
      ratedAt: keepsRating ? rating?.ratedAt : after.rating ? stamp : undefined,
      addedLinks: { activityPeople: idsOf(added.activityPeople), activityTags: idsOf(added.activityTags) },
      removedLinks,
    },
    staysImported,
  );
  if (after.rating && !keepsRating) {
    const columns = ratingColumns(after.rating, { ...after, id }, now);
    await writer.create('ratings', [{ ...columns, id: rating?.id ?? randomId(), ratedAt: stamp }]);
  }
}

export async function addActivities(
  batch: Batch,
  activities: ActivityMatch[],
  contactIdOf: (person: Named) => string | undefined,
  onProgress: OnProgress,
): Promise<void> {
  const tagNames = new Set<string>();
  for (const activity of activities)
    for (const name of (activity.change?.after ?? activity).tags) tagNames.add(name);
  const tagIdOf = await ensureTags(batch.writer, tagNames, batch.now, batch.importId);
  const tagIds = new Map([...tagNames].map((name) => [name, tagIdOf(name)]));
  // Rows that name the same people or tags share one list.
  const found = new Map<unknown[], string[]>();
  const idsFor = <T>(list: T[], idOf: (item: T) => string | undefined): string[] =>
    found.get(list) ?? found.set(list, [...new Set(list.flatMap((item) => idOf(item) ?? []))]).get(list)!;
  const links: Links = {
    contactIdsOf: ({ people }) => idsFor(people, contactIdOf),
    tagIdsOf: ({ tags }) => idsFor(tags, (name) => tagIds.get(name)),
  };
  const added = activities.filter((activity) => !activity.change);
  const nextId = risingIds(added.length);
  async function* batches(): AsyncGenerator<Statement[]> {
    for (let from = 0; from < added.length; from += JSON_ROWS_AT_ONCE) {
      const some = added.slice(from, from + JSON_ROWS_AT_ONCE);
      yield creating(batch, some, links, nextId);
      await onProgress((from + some.length) / activities.length);
    }
  }
  await writeBehind(batch.writer, batches());
  let done = added.length;
  for (const activity of activities) {
    if (!activity.change) continue;
    await onProgress(done++ / activities.length);
    await change(batch, activity, activity.change, links);
  }
}

import { BLANK_CONTACT } from '@/domain/records';
import type { ActivityEntry, RatingValues } from '@/domain/records';
import { randomId } from '@/platform/crypto/random';
import { findRow } from '../findRow';
import type { Journal, Undo } from '../journal';
import { settleCurrency } from '../preferences';
import { activityColumns, contactColumns, newRow, ratingColumns } from '../rows';
import type { Rows } from '../tables';
import type { Writer } from '../store/access';
import { ensureTags } from '../tagsByName';

async function addPeople(
  writer: Writer,
  activityId: string,
  people: ActivityEntry['people'],
  now: number,
): Promise<void> {
  const ids = [...new Set(people.map(({ id }) => id))];
  const known = await writer.select('contacts', { id: ids });
  await writer.create(
    'contacts',
    people
      .filter((person) => !known.some(({ id }) => id === person.id))
      .map(({ id, name, howMet = '' }) => ({
        ...newRow(now, id),
        ...contactColumns({ ...BLANK_CONTACT, name, howMet }, now),
      })),
  );
  await writer.create(
    'activityPeople',
    ids.map((contactId) => ({ id: randomId(), activityId, contactId })),
  );
}

async function addTags(writer: Writer, activityId: string, names: string[], now: number): Promise<void> {
  if (names.length === 0) return;
  const ids = new Set(names.map(await ensureTags(writer, names, now)));
  await writer.create(
    'activityTags',
    [...ids].map((tagId) => ({ id: randomId(), activityId, tagId })),
  );
}

async function setRating(
  writer: Writer,
  activity: Pick<Rows['activities'], 'id' | 'kind' | 'startAt'>,
  rating: RatingValues | null,
  now: number,
): Promise<void> {
  const ofActivity = { activityId: activity.id };
  if (!rating) return void (await writer.destroy('ratings', ofActivity));
  const columns = ratingColumns(rating, activity, now);
  const [stored] = await writer.select('ratings', ofActivity);
  if (!stored) return writer.create('ratings', [{ id: randomId(), ...columns }]);
  // Restore keeps the later rating, so one that did not change keeps its time.
  const changed = Object.entries(columns).some(
    ([column, value]) => column !== 'ratedAt' && stored[column as keyof typeof columns] !== value,
  );
  if (changed) await writer.update('ratings', stored.id, columns);
}

/** `currency` is the one that its cost was shown in. */
export function saveActivity(
  journal: Journal,
  entry: ActivityEntry,
  now: number,
  currency?: string,
): Promise<void> {
  return journal.write(async (writer) => {
    // An Undo may have brought a deleted person back while the editor was open.
    const back =
      entry.deletedPeople.length > 0 ? await writer.select('contacts', { id: entry.deletedPeople }) : [];
    const deletedPeople = entry.deletedPeople.filter((id) => !back.some((contact) => contact.id === id));
    const columns = activityColumns({ ...entry, deletedPeople }, now);
    const wasStored = await writer.update('activities', entry.id, columns);
    if (wasStored) {
      await writer.destroy('activityPeople', { activityId: entry.id });
      await writer.destroy('activityTags', { activityId: entry.id });
    } else {
      await writer.create('activities', [{ ...newRow(now, entry.id), ...columns }]);
    }
    await addPeople(writer, entry.id, [...entry.people, ...back], now);
    await addTags(writer, entry.id, entry.tagNames, now);
    if (wasStored || entry.rating) await setRating(writer, entry, entry.rating, now);
    if (currency && entry.cost !== null) await settleCurrency(writer, currency);
  });
}

export function rateActivity(journal: Journal, id: string, rating: RatingValues, now: number): Promise<void> {
  return journal.write(async (writer) =>
    setRating(writer, await findRow(writer, 'activities', id), rating, now),
  );
}

function setFlag(
  journal: Journal,
  id: string,
  flag: 'cancelled' | 'ratingSkipped',
  on: boolean,
  now: number,
): Promise<Undo> {
  return journal.write(async (writer) => {
    const before = await findRow(writer, 'activities', id);
    await writer.update('activities', id, { [flag]: on, updatedAt: now });
    return () =>
      journal.write(async (undo) => {
        const { updatedAt } = await findRow(undo, 'activities', id);
        // An edit made in the meantime keeps its own time.
        await undo.update('activities', id, {
          [flag]: before[flag],
          updatedAt: updatedAt === now ? before.updatedAt : updatedAt,
        });
      });
  });
}

export const setCancelled = (journal: Journal, id: string, cancelled: boolean, now: number): Promise<Undo> =>
  setFlag(journal, id, 'cancelled', cancelled, now);

/** It stays unrated, and is no longer counted among those that await a rating. */
export const skipRating = (journal: Journal, id: string, now: number): Promise<Undo> =>
  setFlag(journal, id, 'ratingSkipped', true, now);

export function deleteActivity(journal: Journal, id: string): Promise<Undo> {
  return journal.write(async (writer) => {
    const ofActivity = { activityId: id };
    const ratings = await writer.destroy('ratings', ofActivity);
    const people = await writer.destroy('activityPeople', ofActivity);
    const tags = await writer.destroy('activityTags', ofActivity);
    const activities = await writer.destroy('activities', { id });

    return () =>
      journal.write(async (undo) => {
        // A person or a tag may have gone in the meantime, and must leave no loose link.
        const stillThere = async (table: 'contacts' | 'tags', ids: string[]): Promise<Set<string>> =>
          new Set((await undo.select(table, { id: ids })).map((row) => row.id));
        const contactIds = await stillThere(
          'contacts',
          people.map((link) => link.contactId),
        );
        const tagIds = await stillThere(
          'tags',
          tags.map((link) => link.tagId),
        );
        await undo.create('activities', activities);
        await undo.create('ratings', ratings);
        await undo.create(
          'activityPeople',
          people.filter((link) => contactIds.has(link.contactId)),
        );
        await undo.create(
          'activityTags',
          tags.filter((link) => tagIds.has(link.tagId)),
        );
      });
  });
}

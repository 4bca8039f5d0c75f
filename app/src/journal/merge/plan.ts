import type { Rows } from '../tables';
import type { Reader } from '../store/access';
import { readAbsorbed } from './absorbed';
import { mergeActivities, mergeLinks } from './activities';
import type { LinkChanges, ActivitySummary } from './activities';
import type { Changes } from './changes';
import { uniteContacts, mergePhotos } from './contacts';
import { LINK_TARGETS } from './contents';
import { rowsOf } from '../batches';
import type { Contents, Link, LinkTable, PhotoEntry, PreferenceRow } from './contents';
import { mergeTags } from './tags';

export const MERGED_TABLES = ['contacts', 'tags', 'activities', 'ratings'] as const;
export type MergedTable = (typeof MERGED_TABLES)[number];

/** All that a merge would change. */
export type Plan = { [T in MergedTable]: Changes<Rows[T]> } & Record<LinkTable, LinkChanges> & {
    photos: Changes<PhotoEntry>;
    preferences: PreferenceRow[];
  };

const SUMMARY =
  'id, kind, startAt, durationMin, protection, cancelled, searchText, createdAt, updatedAt, importId, fingerprint';
const RATING = 'id, activityId, overall, chemistry, satisfaction, seeAgain, note, searchText, ratedAt';

export async function planMerge(reader: Reader, theirs: Contents): Promise<Plan> {
  const photos = await reader.all<PhotoEntry>(
    'select id, contactId, sortOrder, createdAt from photos where contactId is not null',
  );
  const absorbed = await readAbsorbed(reader);
  const linksIn = (table: LinkTable): Promise<Link[]> =>
    rowsOf(reader, table, `activityId, ${LINK_TARGETS[table]} targetId`);
  const ours = {
    contacts: await reader.select('contacts'),
    activities: await rowsOf<ActivitySummary>(reader, 'activities', SUMMARY),
    ratings: await rowsOf<Rows['ratings']>(reader, 'ratings', RATING),
    tags: await reader.select('tags'),
    activityPeople: await linksIn('activityPeople'),
    activityTags: await linksIn('activityTags'),
  };
  const contacts = uniteContacts(ours.contacts, theirs.contacts, [...photos, ...theirs.photos], absorbed);
  const tags = mergeTags(ours.tags, theirs.tags, absorbed);
  const merged = mergeActivities(ours, theirs);
  const { activities, ratings } = merged;
  const activityPeople = mergeLinks(ours.activityPeople, theirs.activityPeople, contacts, merged);
  const activityTags = mergeLinks(ours.activityTags, theirs.activityTags, tags, merged);

  const preferences = await reader.all<PreferenceRow>('select name, updatedAt from preferences');
  const setAt = new Map(preferences.map(({ name, updatedAt }) => [name, updatedAt]));

  return {
    contacts,
    tags,
    activities,
    ratings,
    activityPeople,
    activityTags,
    photos: mergePhotos(photos, theirs.photos, contacts),
    preferences: theirs.preferences.filter(({ name, updatedAt }) => updatedAt > (setAt.get(name) ?? -1)),
  };
}

/** A plan as its owner is told it. */
export interface MergeSummary {
  newPeople: string[];
  changedPeople: string[];
  newActivities: number;
  /** Those already here whose details, rating, people or tags change. */
  changedActivities: number;
  newPhotos: number;
  newTags: number;
  changedTags: number;
  preferences: number;
}

export function summarise(plan: Plan): MergeSummary {
  const { contacts, tags, activities, ratings, activityPeople, activityTags, photos } = plan;
  const namesOf = (rows: Rows['contacts'][]): string[] =>
    [...rows].sort((a, b) => (a.searchText < b.searchText ? -1 : 1)).map(({ name }) => name);
  const parts = [ratings.added, ratings.updated, activityPeople.added, activityTags.added].flat();
  const touched = new Set([
    ...activities.updated.map(({ id }) => id),
    ...parts.map((part) => part.activityId),
  ]);
  for (const { id } of activities.added) touched.delete(id);
  return {
    newPeople: namesOf(contacts.added),
    changedPeople: namesOf(contacts.updated),
    // One that takes the place of its own copy is not new.
    newActivities: activities.added.length - activities.removedIds.length,
    changedActivities: touched.size + activities.removedIds.length,
    newPhotos: photos.added.length,
    newTags: tags.added.length,
    changedTags: tags.updated.length + tags.removedIds.length,
    preferences: plan.preferences.length,
  };
}

export const changesNothing = ({ newPeople, changedPeople, ...counts }: MergeSummary): boolean =>
  [newPeople.length, changedPeople.length, ...Object.values(counts)].every((count) => count === 0);

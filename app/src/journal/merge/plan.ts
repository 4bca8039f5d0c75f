import type { Rows } from '../tables';
import { newMerges } from './absorbed';
import type { Absorbed } from './absorbed';
import { mergeActivities } from './activities';
import { changesTo } from './changes';
import type { Changes } from './changes';
import { uniteContacts } from './contacts';
import type { LineFor } from './contacts';
import type { Contents, LinkTable, PhotoEntry, PreferenceRow, RecordTable } from './contents';
import { reinstatePeople } from './deletedPeople';
import { mergeLinks } from './links';
import type { LinkChanges } from './links';
import { mergePhotos } from './photos';
import { mergeSimpleRecords } from './simpleRecords';
import { uniteTags } from './tags';

/** All that a merge would change. */
export type Plan = { [T in RecordTable]: Changes<Rows[T]> } & { [T in LinkTable]: LinkChanges<T> } & {
  photos: Changes<PhotoEntry>;
  preferences: PreferenceRow[];
  absorbed: Absorbed[];
  /** What the id of a contact, tag or activity of either side becomes. */
  idOf: (id: string) => string;
};

export function planMerge(ours: Contents, theirs: Contents, lineFor: LineFor): Plan {
  const sides: [Contents, Contents] = [ours, theirs];
  const activities = mergeActivities(ours, theirs);
  const contacts = uniteContacts(ours, theirs, activities.pairs, lineFor);
  const tags = uniteTags(ours, theirs);
  const regained = reinstatePeople(activities.rows, contacts);
  const idOf = (id: string): string =>
    activities.rows.has(id) ? id : (activities.pairs.get(id) ?? tags.idOf(contacts.idOf(id)));
  const setAt = new Map(ours.preferences.map(({ name, updatedAt }) => [name, updatedAt]));

  return {
    contacts: changesTo(ours.contacts, contacts.rows.values()),
    tags: changesTo(ours.tags, tags.rows.values()),
    activities: changesTo(ours.activities, activities.rows.values()),
    ratings: changesTo(ours.ratings, activities.ratings),
    ...mergeSimpleRecords(sides, idOf),
    activityPeople: mergeLinks('activityPeople', sides, contacts, activities, regained),
    activityTags: mergeLinks('activityTags', sides, tags, activities),
    photos: mergePhotos(ours, theirs, contacts),
    preferences: theirs.preferences.filter(({ name, updatedAt }) => updatedAt > (setAt.get(name) ?? -1)),
    absorbed: newMerges(ours.absorbed, [...theirs.absorbed, ...contacts.merges, ...tags.merges]),
    idOf,
  };
}

import { byId } from '@/domain/grouping';
import type { Rows } from '../tables';
import { fieldsThatDiffer } from './changes';
import { RECORD_TABLES } from './contents';
import type { Contents, RecordTable } from './contents';
import type { Plan } from './plan';

/** A rating counts as a part of its activity. */
export type Counted = Exclude<RecordTable, 'ratings'> | 'photos' | 'preferences';

/** A plan as its owner is told it. */
export interface MergeSummary {
  added: Record<Counted, number>;
  /** Of those already here. */
  changed: Record<Counted, number>;
  newPeople: string[];
  changedPeople: string[];
  /** Contacts here who become one with another. */
  mergedPeople: { name: string; into: string }[];
}

const namesOf = (rows: Rows['contacts'][]): string[] =>
  [...rows].sort((a, b) => (a.searchText < b.searchText ? -1 : 1)).map(({ name }) => name);

/** Those whose values change, and not only what the app noted beside them. */
function visiblyUpdated<T extends RecordTable>(table: T, ours: Contents, plan: Plan): Rows[T][] {
  const updated = plan[table].updated as Rows[T][];
  const here = byId<{ id: string }>(updated.length > 0 ? ours[table] : []);
  return updated.filter((row) => fieldsThatDiffer(table, row, here.get(row.id)!).length > 0);
}

function changedActivities(ours: Contents, plan: Plan): number {
  const { activities, ratings, activityPeople, activityTags } = plan;
  if (ours.activities.length === 0) return 0;
  const links = [activityPeople.added, activityPeople.removed, activityTags.added, activityTags.removed];
  const parts = [ratings.added, visiblyUpdated('ratings', ours, plan), ...links].flat();
  const touched = new Set([
    ...visiblyUpdated('activities', ours, plan).map(({ id }) => id),
    ...parts.map(({ activityId }) => activityId),
    ...activities.removedIds,
  ]);
  for (const { id } of activities.added) touched.delete(id);
  return touched.size;
}

export function summarise(ours: Contents, plan: Plan): MergeSummary {
  const added = { photos: plan.photos.added.length, preferences: 0 } as MergeSummary['added'];
  const changed = { photos: 0, preferences: plan.preferences.length } as MergeSummary['changed'];
  for (const table of RECORD_TABLES) {
    if (table === 'ratings') continue;
    // A record that takes the place of one here is not new.
    const successors = new Set(plan[table].removedIds.map(plan.idOf));
    added[table] = plan[table].added.filter(({ id }) => !successors.has(id)).length;
    changed[table] = visiblyUpdated(table, ours, plan).length + plan[table].removedIds.length;
  }
  changed.activities = changedActivities(ours, plan);

  const { contacts } = plan;
  const [before, after] = [
    byId(ours.contacts),
    byId([...ours.contacts, ...contacts.updated, ...contacts.added]),
  ];
  const successors = new Set(contacts.removedIds.map(plan.idOf));
  const pairs = contacts.removedIds.map((id) => ({
    name: before.get(id)!.name,
    into: after.get(plan.idOf(id))!.name,
  }));
  const newPeople = contacts.added.filter(({ id }) => !successors.has(id));
  const touched = new Set([
    ...visiblyUpdated('contacts', ours, plan).map(({ id }) => id),
    ...plan.photos.added.map(({ contactId }) => contactId).filter((id) => before.has(id)),
  ]);
  const changedPeople = namesOf([...touched].map((id) => after.get(id)!));
  return {
    added,
    changed: { ...changed, contacts: changedPeople.length },
    newPeople: namesOf(newPeople),
    changedPeople,
    mergedPeople: pairs,
  };
}

export const changesNothing = ({ added, changed, mergedPeople }: MergeSummary): boolean =>
  [...Object.values(added), ...Object.values(changed), mergedPeople.length].every((count) => count === 0);

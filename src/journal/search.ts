import type { Activity, Person } from '@/domain/records';
import { fold } from '@/domain/text';
import { localStartOf } from '@/domain/time';
import { selectActivities } from './activities/read';
import type { Condition } from './activities/read';
import type { Reader } from './store/access';

// instr, unlike LIKE, has no wildcards: what was typed matches only itself.

export interface FoundPerson extends Person {
  nickname: string;
  howMet: string;
  phone: string;
  email: string;
  notes: string;
}

/** Where a page of activities ended. */
export type SearchCursor = readonly [localStart: string, position: number];

export interface FoundActivities {
  activities: Activity[];
  next: SearchCursor | null;
}

const PAGE_SIZE = 30;

/** By name, and first those whose own name holds a word. */
export async function searchPeople(reader: Reader, terms: readonly string[]): Promise<FoundPerson[]> {
  const people = await reader.all<FoundPerson>(
    `select id, name, nickname, howMet, phone, email, notes from contacts
     where ${terms.map(() => 'instr(searchText, ?)').join(' and ')} order by searchText, id`,
    terms,
  );
  const named = new Set(people.filter(({ name }) => terms.some((term) => fold(name).includes(term))));
  return [...named, ...people.filter((person) => !named.has(person))];
}

function mentioning(term: string): Condition {
  // A contact's searchable text has their name as its first line.
  return [
    `instr(a.searchText, ?)
     or a.id in (select activityId from ratings where instr(searchText, ?))
     or a.id in (select activityId from activityTags
                 where tagId in (select id from tags where instr(searchText, ?)))
     or a.id in (select activityId from activityPeople where contactId in (
                   select id from contacts
                   where instr(searchText, ?) between 1 and instr(searchText || char(10), char(10))))`,
    term,
    term,
    term,
    term,
  ];
}

/** Newest first, a page at a time. */
export async function searchActivities(
  reader: Reader,
  terms: readonly string[],
  after: SearchCursor | null,
): Promise<FoundActivities> {
  const conditions = terms.map(mentioning);
  if (after) conditions.unshift(['(a.localStart, a.rowid) < (?, ?)', ...after]);
  const activities = await selectActivities(reader, conditions, 'desc', PAGE_SIZE);
  const last = activities[PAGE_SIZE - 1];
  return { activities, next: last ? [localStartOf(last), last.position] : null };
}

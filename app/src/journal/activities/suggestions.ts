import sql from 'sql-template-tag';
import type { Sql } from 'sql-template-tag';
import type { Repeatable } from '@/domain/activityChanges';
import type { Identified } from '@/domain/people';
import type { Activity, Contact, Person, Tag } from '@/domain/records';
import { fold, nameKey } from '@/domain/text';
import { DISTINCTION, withDistinction } from '../contacts/distinction';
import { HAS_PHOTO } from '../contacts/listed';
import { among } from '../sqlParts';
import type { Reader } from '../store/access';
import { happenedBy } from './filter';
import { selectActivities } from './read';

export type PersonChoice = Identified & Pick<Contact, 'status'> & { hasPhoto: boolean };

export interface Suggestions {
  people: PersonChoice[];
  places: string[];
  /** Every tag, the recently used first. */
  tags: Tag[];
  /** Of how the latest contacts were met, the commonest first. */
  howMet: string[];
  /** Of what happened with a contact, unless the owner has ended it or said no. */
  repeatable: Repeatable;
}

const LATEST = sql`latest as (select id, localStart, place from activities order by localStart desc limit 100)`;

const CHOICE = sql`c.id, c.name, c.nickname, c.howMet, c.status, ${HAS_PHOTO}, ${DISTINCTION}`;

const choicesOf = async (reader: Reader, query: Sql): Promise<PersonChoice[]> =>
  (await reader.query<PersonChoice>(query)).map((row) => ({
    ...withDistinction(row),
    hasPhoto: Boolean(row.hasPhoto),
  }));

const NEW_CONTACT_MS = 14 * 24 * 60 * 60 * 1000;
const MOST_MATCHES = 8;
// Three kinds with each of four people.
const MOST_BY_PERSON = 12;

/** Those last seen, after any who were just added and are yet to be met. */
const recentPeople = (reader: Reader, now: number): Promise<PersonChoice[]> =>
  choicesOf(
    reader,
    sql`with ${LATEST},
       seen as (select contactId, max(localStart) at
                from latest cross join activityPeople on activityId = latest.id group by contactId)
     select ${CHOICE} from contacts c left join seen on seen.contactId = c.id
     where c.status <> 'ended'
     order by c.createdAt > ${now - NEW_CONTACT_MS} and c.importId is null
                and not exists (select 1 from activityPeople where contactId = c.id) desc,
              seen.at desc, c.rowid desc
     limit 6`,
  );

async function readRepeatable(reader: Reader, now: number): Promise<Repeatable> {
  const lastOfEachKind = sql`(with ${LATEST} select id from
    (select a.id, max(a.localStart || printf('%12d', a.rowid)) from latest cross join activities a on a.id = latest.id
     where ${happenedBy(now)} and exists (select 1 from activityPeople where activityId = a.id) group by a.kind))`;
  const lastWithEach = sql`(with ${LATEST} select id from
    (select a.id, max(a.localStart || printf('%12d', a.rowid)) at
     from latest cross join activities a on a.id = latest.id cross join activityPeople p on p.activityId = a.id
     where ${happenedBy(now)} group by p.contactId, a.kind order by at desc limit ${MOST_BY_PERSON}))`;
  const stillOn = sql`not exists (select 1 from activityPeople p cross join contacts c on c.id = p.contactId
    left join contactSums s on s.contactId = c.id
    where p.activityId = a.id and (c.status = 'ended' or s.lastAnswer = 'no'))`;
  const select = (ids: Sql): Promise<Activity[]> =>
    selectActivities(reader, [sql`a.id in ${ids}`, stillOn], 'desc');
  const [latest, byPerson] = await Promise.all([select(lastOfEachKind), select(lastWithEach)]);
  return { latest, byPerson };
}

async function readUsedWords(reader: Reader): Promise<Pick<Suggestions, 'places' | 'howMet'>> {
  const rows = await reader.query<{ word: string; isPlace: number }>(
    sql`with ${LATEST},
       places as (select place word, max(localStart) at from latest where place <> '' group by place),
       answers as (select howMet word, count(*) uses, max(rowid) at
                   from (select rowid, howMet from contacts order by rowid desc limit 100)
                   where howMet <> '' group by howMet order by uses desc, at desc limit 6)
     select word, 1 isPlace, 0 uses, at from places
     union all select word, 0, uses, at from answers
     order by uses desc, at desc`,
  );
  const words = (isPlace: number): string[] =>
    rows.filter((row) => row.isPlace === isPlace).map(({ word }) => word);
  return { places: words(1), howMet: words(0) };
}

export async function readSuggestions(reader: Reader, now: number): Promise<Suggestions> {
  const [people, words, tags, repeatable] = await Promise.all([
    recentPeople(reader, now),
    readUsedWords(reader),
    listTags(reader),
    readRepeatable(reader, now),
  ]);
  return { people, ...words, tags, repeatable };
}

export const listTags = (reader: Reader): Promise<Tag[]> =>
  reader.query(
    sql`with ${LATEST},
       used as (select tagId, max(localStart) at
                from latest cross join activityTags on activityId = latest.id group by tagId)
     select id, name, color from tags left join used on tagId = id order by used.at desc, nameKey`,
  );

export const listPersonChoices = (reader: Reader): Promise<PersonChoice[]> =>
  choicesOf(reader, sql`select ${CHOICE} from contacts c order by c.status = 'ended', c.searchText`);

export const findPersonChoices = (reader: Reader, ids: readonly string[]): Promise<PersonChoice[]> =>
  choicesOf(reader, sql`select ${CHOICE} from contacts c where c.id in ${among(ids)}`);

/** Everyone of exactly this name, then a few whose name or nickname holds it: first those that start with it. */
export function matchPeople(reader: Reader, typed: string): Promise<PersonChoice[]> {
  const key = nameKey(typed);
  // The first line of a contact's search text is their name and nickname.
  const at = sql`instr(searchText, ${fold(typed.trim())})`;
  const order = sql`order by nameKey <> ${key}, status = 'ended', ${at} > 1, searchText`;
  return choicesOf(
    reader,
    sql`select ${CHOICE} from contacts c where c.nameKey = ${key} or c.rowid in
       (select rowid from contacts where ${at} between 1 and instr(searchText || char(10), char(10))
        ${order} limit ${MOST_MATCHES})
     ${order}`,
  );
}

export async function findPerson(reader: Reader, id: string): Promise<Person | null> {
  const [person] = await reader.query<Person>(sql`select id, name from contacts where id = ${id}`);
  return person ?? null;
}

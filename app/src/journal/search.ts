import sql, { join, raw } from 'sql-template-tag';
import type { Sql } from 'sql-template-tag';
import type { Person } from '@/domain/records';
import { allOf, anyOf } from './sqlParts';
import { picking } from './activities/read';
import type { Entry } from './activities/read';
import type { Reader } from './store/access';

export interface FoundPerson extends Person {
  nickname: string;
  howMet: string;
  phone: string;
  email: string;
  notes: string;
}

export interface FoundPeople {
  people: FoundPerson[];
  count: number;
}

/** As many people as are read until all are asked for. More would push the activities out of sight. */
export const FIRST_PEOPLE = 5;

// GLOB scans text faster than instr. Its wildcards go in brackets, so that they match only themselves.
const holds = (term: string): Sql => sql`+searchText glob ${`*${term.replace(/[*?[]/g, '[$&]')}*`}`;

// That index is a third of the table's size, and a rare word reads all of it.
const BY_TEXT = sql`activities a indexed by activities_by_text`;

// A contact's searchable text has their name and nickname as its first line.
const inName = (term: string): Sql =>
  sql`instr(searchText, ${term}) between 1 and instr(searchText || char(10), char(10))`;

/** By name, and first those whose own name holds a word. `count` is of all who match, whatever the limit. */
export async function searchPeople(
  reader: Reader,
  terms: readonly string[],
  limit = -1,
): Promise<FoundPeople> {
  const matching = sql`from contacts where ${allOf(terms.map(holds))}`;
  const people = await reader.query<FoundPerson & { count: number }>(
    sql`select id, name, nickname, howMet, phone, email, notes, (select count(*) ${matching}) count ${matching}
     order by ${anyOf(terms.map(inName))} desc, searchText, id limit ${limit}`,
  );
  return { people, count: people[0]?.count ?? 0 };
}

/** The rows through which an activity is found, beside its own text. */
const mentionsOf = (term: string): { table: Sql; where: Sql }[] => [
  { table: raw('ratings'), where: sql`searchText <> '' and instr(searchText, ${term})` },
  { table: raw('activityTags'), where: sql`tagId in (select id from tags where instr(searchText, ${term}))` },
  { table: raw('activityPeople'), where: sql`contactId in (select id from contacts where ${inName(term)})` },
];

const MANY = raw('200');

/**
 * A few such rows are listed beforehand, which spares a look-up for every activity in the journal.
 * Where there are many, looking up fills a page sooner than listing them would.
 */
async function mentioning(reader: Reader, term: string): Promise<Sql> {
  const mentions = mentionsOf(term);
  const lists = await reader.query<{ count: number; ids: string | null }>(
    join(
      mentions.map(
        ({ table, where }) =>
          sql`select count(*) count, iif(count(*) < ${MANY}, json_group_array(activityId), null) ids
           from (select activityId from ${table} where ${where} limit ${MANY})`,
      ),
      ' union all ',
    ),
  );
  const ways = mentions.flatMap(({ table, where }, index): Sql[] => {
    const { count, ids } = lists[index]!;
    // The + keeps SQLite from trying each tag or person in turn.
    if (!ids) return [sql`exists (select 1 from ${table} where activityId = a.id and +${where})`];
    return count
      ? [sql`+a.rowid in (select rowid from activities where id in (select value from json_each(${ids})))`]
      : [];
  });
  return anyOf([holds(term), ...ways]);
}

/** The newest `count` that hold every word. */
export async function searchActivities(
  reader: Reader,
  terms: readonly string[],
  count: number,
): Promise<Entry[]> {
  const conditions = await Promise.all(terms.map((term) => mentioning(reader, term)));
  return reader.query<Entry>(sql`select a.rowid position ${picking(conditions, 'desc', count, BY_TEXT)}`);
}

/** Has SQLite decrypt the text that a rare word is looked for in, which takes several times as long as the looking. */
export const warmUpSearch = (reader: Reader): Promise<unknown> => searchActivities(reader, ['\uffff'], 1);

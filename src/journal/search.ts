import type { Person } from '@/domain/records';
import { anyOf, picking } from './activities/read';
import type { Condition, Entry } from './activities/read';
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
const HOLDS = '+searchText glob ?';
const anywhere = (term: string): string => `*${term.replace(/[*?[]/g, '[$&]')}*`;

// That index is a third of the table's size, and a rare word reads all of it.
const BY_TEXT: Condition = ['activities a indexed by activities_by_text'];

// A contact's searchable text has their name as its first line.
const IN_NAME = 'instr(searchText, ?) between 1 and instr(searchText || char(10), char(10))';

/** By name, and first those whose own name holds a word. `count` is of all who match, whatever the limit. */
export async function searchPeople(
  reader: Reader,
  terms: readonly string[],
  limit = -1,
): Promise<FoundPeople> {
  const matching = `from contacts where ${terms.map(() => HOLDS).join(' and ')}`;
  const people = await reader.all<FoundPerson & { count: number }>(
    `select id, name, nickname, howMet, phone, email, notes, (select count(*) ${matching}) count ${matching}
     order by ${terms.map(() => IN_NAME).join(' or ')} desc, searchText, id limit ?`,
    [...terms.map(anywhere), ...terms.map(anywhere), ...terms, limit],
  );
  return { people, count: people[0]?.count ?? 0 };
}

/** The rows through which an activity is found, beside its own text. */
const MENTIONS = [
  { table: 'ratings', where: "searchText <> '' and instr(searchText, ?)" },
  { table: 'activityTags', where: 'tagId in (select id from tags where instr(searchText, ?))' },
  { table: 'activityPeople', where: `contactId in (select id from contacts where ${IN_NAME})` },
];

const MANY = 200;

/**
 * A few such rows are listed beforehand, which spares a look-up for every activity in the journal.
 * Where there are many, looking up fills a page sooner than listing them would.
 */
async function mentioning(reader: Reader, term: string): Promise<Condition> {
  const lists = await reader.all<{ count: number; ids: string | null }>(
    MENTIONS.map(
      ({ table, where }) =>
        `select count(*) count, iif(count(*) < ${MANY}, json_group_array(activityId), null) ids
         from (select activityId from ${table} where ${where} limit ${MANY})`,
    ).join(' union all '),
    MENTIONS.map(() => term),
  );
  const ways = MENTIONS.flatMap(({ table, where }, index): Condition[] => {
    const { count, ids } = lists[index]!;
    // The + keeps SQLite from trying each tag or person in turn.
    if (!ids) return [[`exists (select 1 from ${table} where activityId = a.id and +${where})`, term]];
    return count
      ? [['+a.rowid in (select rowid from activities where id in (select value from json_each(?)))', ids]]
      : [];
  });
  return anyOf([[HOLDS, anywhere(term)], ...ways]);
}

/** The newest `count` that hold every word. */
export async function searchActivities(
  reader: Reader,
  terms: readonly string[],
  count: number,
): Promise<Entry[]> {
  const conditions = await Promise.all(terms.map((term) => mentioning(reader, term)));
  const [picked, ...args] = picking(conditions, 'desc', count, BY_TEXT);
  return reader.all<Entry>(`select a.rowid position ${picked}`, args);
}

/** Has SQLite decrypt the text that a rare word is looked for in, which takes several times as long as the looking. */
export const warmUpSearch = (reader: Reader): Promise<unknown> => searchActivities(reader, ['\uffff'], 1);

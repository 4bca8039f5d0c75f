import sql, { join, raw } from 'sql-template-tag';
import type { Sql } from 'sql-template-tag';
import type { Identified } from '@/domain/people';
import { TEST } from '@/domain/records';
import type { Contact, Test } from '@/domain/records';
import { picking } from './activities/read';
import type { Entry } from './activities/read';
import { DISTINCTION, withDistinction } from './contacts/distinction';
import { HAS_PHOTO } from './contacts/listed';
import { allOf, anyOf, columnList } from './sqlParts';
import type { Reader } from './store/access';
import { fromStored } from './tables';

/** Ways to find more than the records that hold every word. */
export interface Widening {
  /** One word is enough. */
  anyWord?: boolean;
  /** Also finds those whose phone has these digits. */
  number?: string;
  /** For a word, the stored methods and infections whose names hold it in the owner's language. */
  codes?: ReadonlyMap<string, readonly string[]>;
}

export interface FoundPerson extends Identified, Pick<Contact, 'phone' | 'email' | 'notes'> {
  hasPhoto: boolean;
  /** The latest of the notes on them that hold a word. */
  quickNotes: string[];
}

export interface FoundPeople {
  people: FoundPerson[];
  count: number;
}

/** As many people as are read until all are asked for. More would push the activities out of sight. */
export const FIRST_PEOPLE = 5;

// GLOB scans text faster than instr. Its wildcards go in brackets, so that they match only themselves.
const holds = (term: string): Sql => sql`+searchText glob ${`*${term.replace(/[*?[]/g, '[$&]')}*`}`;

const enoughOf = (conditions: Sql[], { anyWord }: Widening): Sql => (anyWord ? anyOf : allOf)(conditions);

const codesIn = (column: Sql, term: string, { codes }: Widening): Sql[] =>
  (codes?.get(term) ?? []).map((code) => sql`instr(${column}, ${JSON.stringify(code)})`);

// That index is a third of the table's size, and a rare word reads all of it.
const BY_TEXT = sql`activities a indexed by activities_by_text`;

// A contact's searchable text has their name and nickname as its first line.
const inName = (term: string): Sql =>
  sql`instr(searchText, ${term}) between 1 and instr(searchText || char(10), char(10))`;

const ofPerson = (term: string): Sql =>
  sql`${holds(term)} or id in (select contactId from notes where ${holds(term)})`;

/** By name, and first those whose own name holds a word. `count` is of all who match, whatever the limit. */
export async function searchPeople(
  reader: Reader,
  terms: readonly string[],
  limit = -1,
  widening: Widening = {},
): Promise<FoundPeople> {
  const byNumber = widening.number ? [sql`phone <> '' and ${holds(widening.number)}`] : [];
  const matching = sql`from contacts where ${anyOf([enoughOf(terms.map(ofPerson), widening), ...byNumber])}`;
  const order = sql`order by ${anyOf(terms.map(inName))} desc, searchText, id`;
  const rows = await reader.query<Omit<FoundPerson, 'quickNotes'> & { quickNotes: string; count: number }>(
    sql`select id, name, nickname, howMet, phone, email, notes, ${DISTINCTION}, ${HAS_PHOTO},
       (select json_group_array(text) from (select text from notes
         where contactId = c.id and ${anyOf(terms.map(holds))} order by day desc limit 3)) quickNotes,
       (select count(*) ${matching}) count
     from contacts c where c.rowid in (select rowid ${matching} ${order} limit ${limit}) ${order}`,
  );
  const people = rows.map((row) => ({
    ...withDistinction(row),
    hasPhoto: Boolean(row.hasPhoto),
    quickNotes: JSON.parse(row.quickNotes),
  }));
  return { people, count: rows[0]?.count ?? 0 };
}

/** The nicknames through which an activity may have been found, by their owners' ids. */
export async function searchNicknames(
  reader: Reader,
  terms: readonly string[],
): Promise<Record<string, string>> {
  const rows = await reader.query<Pick<Contact, 'id' | 'nickname'>>(
    sql`select id, nickname from contacts where nickname <> ''
      and ${anyOf(terms.map((term) => sql`${inName(term)} and instr(searchText, ${term}) > instr(searchText, char(9))`))}`,
  );
  return Object.fromEntries(rows.map(({ id, nickname }) => [id, nickname]));
}

/** Newest first. */
export async function searchTests(
  reader: Reader,
  terms: readonly string[],
  widening: Widening = {},
): Promise<Test[]> {
  const conditions = terms.map((term) => anyOf([holds(term), ...codesIn(sql`results`, term, widening)]));
  const rows = await reader.query<Test>(
    sql`select id, ${columnList(TEST, 't')} from tests t where ${enoughOf(conditions, widening)} order by day desc`,
  );
  return rows.map((row) => ({ id: row.id, ...fromStored(TEST, row) }));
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
async function mentioning(reader: Reader, term: string, widening: Widening): Promise<Sql> {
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
  return anyOf([holds(term), ...ways, ...codesIn(sql`a.methods`, term, widening)]);
}

/** The newest `count` that hold every word. */
export async function searchActivities(
  reader: Reader,
  terms: readonly string[],
  count: number,
  widening: Widening = {},
  signal?: AbortSignal,
): Promise<Entry[]> {
  const conditions = await Promise.all(terms.map((term) => mentioning(reader, term, widening)));
  // Quick typing must not queue a pass over all activities for each letter.
  if (signal?.aborted) throw new Error('A later search took over');
  return reader.query<Entry>(
    sql`select a.rowid position ${picking([enoughOf(conditions, widening)], 'desc', count, BY_TEXT)}`,
  );
}

/** Has SQLite decrypt the text that a rare word is looked for in, which takes several times as long as the looking. */
export const warmUpSearch = (reader: Reader): Promise<unknown> => searchActivities(reader, ['\uffff'], 1);

import sql from 'sql-template-tag';
import type { Sql } from 'sql-template-tag';
import type { SqlRunner } from '@/platform/database/driver';
import { columnsOf as tableColumnsOf } from '../tables';
import { columnsOf, CONTACT_SUMS, DAY_SUMS, linkJoin, LINKS, RATING_JOIN, TRAIT_SUMS } from './sums';
import type { Feed, Sums } from './sums';

// What no index can give, since it spans tables. Triggers keep it, so no write can forget to: a row's share is
// taken out before it changes or goes, and put in after it changes or arrives. `insert or replace` would skip them.

const ALIASES = { activities: 'a', ratings: 'r', ...LINKS } as const;

type Source = keyof typeof ALIASES;
type Change = 'add' | 'remove';

/** Something kept from activities and the tables joined to them. */
interface Upkeep {
  sources: Source[];
  /** For the one row of a source that meets the condition. */
  change: (change: Change, source: Source, where: string) => string;
  /** For every row of `SHARES`, into an empty table. */
  fill: string;
}

const join = (table: Source | undefined): string =>
  table ? `join ${table} ${ALIASES[table]} on ${ALIASES[table]}.activityId = a.id` : '';

const ALL_SUMS = [DAY_SUMS, TRAIT_SUMS, CONTACT_SUMS];
const TERMS = [...new Set(ALL_SUMS.flatMap(({ terms }) => Object.values(terms)))];
const shareOf = (term: string): string => `share${TERMS.indexOf(term)}`;

/** For a recount: each activity with its share of every sum, so that ratings are joined and terms worked out once. */
const SHARES = `create temp table shares as
  select a.id, day, time, localStart, cancelled, solo, place, durationMin, r.seeAgain,
    ${TERMS.map((term) => `coalesce(${term}, 0) ${shareOf(term)}`)}
  from activities a ${RATING_JOIN}`;

const fromShares = (link: Feed['link']): string => `from temp.shares a ${linkJoin(link)}`;

function summing({ table, keys, terms }: Sums, { keys: values, link, counted }: Feed): Upkeep {
  const all = Object.keys(terms);
  const adding = (names: string[], amountOf: (term: string) => string, rows: string): string =>
    `insert into ${table} (${keys}, ${names}) select ${values}, ${names.map((name) => amountOf(terms[name]!))}
      ${rows} and ${counted}
      on conflict do update set ${names.map((name) => `${name} = ${name} + excluded.${name}`)}`;
  return {
    sources: ['activities', 'ratings', ...(link ? [link] : [])],
    change(change, source, where) {
      const ofRating = source === 'ratings';
      return adding(
        ofRating ? all.filter((name) => /\br\./.test(terms[name]!)) : all,
        (term) => `${change === 'add' ? '' : '-'}coalesce(${term}, 0)`,
        // An inner join, which SQLite is free to start from the row that changed.
        `from activities a ${join(link)} ${ofRating ? join('ratings') : RATING_JOIN} where ${where}`,
      );
    },
    // Adding row by row is quicker than sorting them into groups.
    fill: adding(all, shareOf, `${fromShares(link)} where true`),
  };
}

type Link = NonNullable<Feed['link']>;
type Joins = [Link] | [Link, 'ratings'];

/** Kept from activities and these tables. Each statement is given the from and where of the rows that changed. */
function following(joins: Joins, statements: Record<Change, (rows: string) => string>): Upkeep {
  const change: Upkeep['change'] = (change, _, where) =>
    statements[change](`from activities a ${joins.map(join).join(' ')} where ${where}`);
  // A row of shares stands for its rating too.
  const fill = statements.add(`${fromShares(joins[0])} where true`).replace(/\br\./g, 'a.');
  return { sources: ['activities', ...joins], change, fill };
}

const takeOut = (table: string, owner: string) => (rows: string) =>
  `delete from ${table} where (ownerId, localStart, activityId) in (select ${owner}, a.localStart, a.id ${rows})`;

const ordering = (table: string, link: Link, owner: string): Upkeep =>
  following([link], {
    add: (rows) => `insert into ${table} select ${owner}, a.localStart, a.id ${rows}`,
    remove: takeOut(table, owner),
  });

/** The day of a contact's latest activity `a` that meets the condition. */
export const latestDayOf = (contactId: Sql, where: Sql): Sql =>
  sql`(select a.day from peopleByTime o cross join activities a on a.id = o.activityId
    where o.ownerId = ${contactId} and ${where} order by o.localStart desc limit 1)`;

const ANSWERED = 'r.seeAgain is not null and not a.cancelled';

/** A column of `contactSums` that is looked up again for the people whose rows changed and meet the condition. */
function lookingUp(assignment: string, joins: Joins, condition: string): Upkeep {
  const fill = `update contactSums set ${assignment}`;
  const again = (rows: string): string =>
    `${fill} where contactId in (select p.contactId ${rows} and ${condition})`;
  return { ...following(joins, { add: again, remove: again }), fill };
}

const LAST_DAY = `lastDay = ${latestDayOf(sql`contactSums.contactId`, sql`not a.cancelled`).sql}`;
const LAST_ANSWER = `lastAnswer = (select answer from answersByTime
  where ownerId = contactSums.contactId order by localStart desc, activityId desc limit 1)`;

const UPKEEP: Upkeep[] = [
  ...ALL_SUMS.flatMap((sums) => sums.feeds.map((feed) => summing(sums, feed))),
  ordering('tagsByTime', 'activityTags', 't.tagId'),
  ordering('peopleByTime', 'activityPeople', 'p.contactId'),
  following(['activityPeople', 'ratings'], {
    add: (rows) =>
      `insert into answersByTime select p.contactId, a.localStart, a.id, r.seeAgain ${rows} and ${ANSWERED}`,
    remove: takeOut('answersByTime', 'p.contactId'),
  }),
  // Last, since they read the orders.
  lookingUp(LAST_DAY, ['activityPeople'], 'true'),
  lookingUp(LAST_ANSWER, ['activityPeople', 'ratings'], ANSWERED),
];

const tidy = (statement: string): string => statement.replace(/\s+/g, ' ');

/** The columns of a table that a trigger's statements name. An update of any other leaves the summaries as they are. */
const columnsRead = (source: Source, body: string): string[] =>
  Object.keys(tableColumnsOf(source)).filter((column) => new RegExp(`\\b${column}\\b`).test(body));

const MOMENTS = ['after insert', 'before update', 'after update', 'before delete'];

const KEEPERS = (Object.keys(ALIASES) as Source[]).flatMap((source) =>
  MOMENTS.map((moment) => {
    const name = `${source}_${moment.replace(' ', '_')}`;
    const [change, row] = moment.startsWith('before')
      ? (['remove', 'old'] as const)
      : (['add', 'new'] as const);
    const body = UPKEEP.filter(({ sources }) => sources.includes(source))
      .map((upkeep) => `${upkeep.change(change, source, `${ALIASES[source]}.rowid = ${row}.rowid`)};`)
      .join(' ');
    const event = moment.endsWith('update') ? `${moment} of ${columnsRead(source, body)}` : moment;
    return { name, create: tidy(`create trigger ${name} ${event} on ${source} begin ${body} end`) };
  }),
);

function sumsTable(sums: Sums, ...alsoColumns: string[]): string {
  const { table, keys } = sums;
  const columns = columnsOf(sums).map((name) => `${name} integer not null default 0`);
  const isOneKey = keys.length === 1;
  return tidy(`create table ${table} (${isOneKey ? `${keys} text primary key` : keys},
    ${[...columns, ...alsoColumns]}${isOneKey ? '' : `, primary key (${keys})`}) without rowid`);
}

// A row of zeros would still tell of a day, a place or a person that was deleted.
const SWEEPERS = ALL_SUMS.flatMap((sums) =>
  ['insert', 'update'].map((event) => {
    const { table, keys } = sums;
    const name = `${table}_emptied_by_${event}`;
    const isEmpty = columnsOf(sums).map((column) => `new.${column} = 0`);
    const create = `create trigger ${name} after ${event} on ${table} when ${isEmpty.join(' and ')}
      begin delete from ${table} where ${keys.map((key) => `${key} = new.${key}`).join(' and ')}; end`;
    return { name, create: tidy(create) };
  }),
);

const TRIGGERS = [...SWEEPERS, ...KEEPERS];

const ORDER_TABLES = ['peopleByTime', 'tagsByTime'];

const orderTable = (table: string): string =>
  `create table ${table} (ownerId text, localStart text, activityId text,
     primary key (ownerId, localStart, activityId)) without rowid`;

/** No index or record rests on these, so a recount makes them anew, in today's shape. */
const REMADE = [DAY_SUMS, TRAIT_SUMS];

export const SUMMARIES = [
  ...REMADE.map((sums) => sumsTable(sums)),
  sumsTable(CONTACT_SUMS, 'lastDay text'),
  ...ORDER_TABLES.map(orderTable),
  ...TRIGGERS.map(({ create }) => create),
]
  .map((statement) => `${tidy(statement)};`)
  .join('');

const BULK_FROM = 1000;

/**
 * Wraps work that changes about this many activities. For thousands, one recount costs less than the triggers.
 * If the work fails, the rollback brings them back.
 */
export async function inBulk<T>(
  writer: Pick<SqlRunner, 'run'>,
  activities: number,
  work: () => Promise<T>,
): Promise<T> {
  if (activities < BULK_FROM) return work();
  return recounting(writer, work);
}

/** Does the work with no triggers, then counts everything again and puts today's triggers in place. */
export async function recounting<T>(writer: Pick<SqlRunner, 'run'>, work: () => Promise<T>): Promise<T> {
  const run = (statements: string[]): Promise<void> =>
    writer.run(statements.map((statement) => [statement, [[]]]));
  await run(TRIGGERS.map(({ name }) => `drop trigger if exists ${name}`));
  const result = await work();
  await run([
    ...REMADE.flatMap((sums) => [`drop table if exists ${sums.table}`, sumsTable(sums)]),
    ...[CONTACT_SUMS.table, ...ORDER_TABLES, 'answersByTime'].map((table) => `delete from ${table}`),
    SHARES,
    ...UPKEEP.map(({ fill }) => fill),
    'drop table temp.shares',
    ...TRIGGERS.map(({ create }) => create),
  ]);
  return result;
}

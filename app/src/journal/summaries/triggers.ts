import sql from 'sql-template-tag';
import type { Sql as Query } from 'sql-template-tag';
import type { Sql } from '@/platform/database/driver';
import { columnsOf as tableColumnsOf } from '../tables';
import { columnsOf, CONTACT_SUMS, DAY_SUMS } from './sums';
import type { Sums } from './sums';

// What no index can give, since it spans tables. Triggers keep it, so no write can forget to: a row's share is
// taken out before it changes or goes, and put in after it changes or arrives. `insert or replace` would skip them.

const ALIASES = { activities: 'a', ratings: 'r', activityPeople: 'p', activityTags: 't' } as const;

type Source = keyof typeof ALIASES;

/** Something kept from activities and the tables joined to them. `rows` is the from and where of those that changed. */
interface Upkeep {
  joins: Source[];
  add: (rows: string) => string;
  remove: (rows: string) => string;
}

function summing({ table, key, counted }: Sums, terms: Record<string, string>, joins: Source[]): Upkeep {
  const names = Object.keys(terms);
  const by = (sign: string) => (rows: string) =>
    `insert into ${table} (${key}, ${names.join()})
     select ${key}, ${Object.values(terms).map((term) => `${sign}coalesce(${term}, 0)`)} ${rows} and ${counted}
     on conflict do update set ${names.map((name) => `${name} = ${name} + excluded.${name}`)}`;
  return { joins, add: by(''), remove: by('-') };
}

const ordering = (table: string, link: Source, owner: string): Upkeep => ({
  joins: [link],
  add: (rows) => `insert into ${table} select ${owner}, a.localStart, a.id ${rows}`,
  remove: (rows) =>
    `delete from ${table} where (ownerId, localStart, activityId) in (select ${owner}, a.localStart, a.id ${rows})`,
});

/** The day of a contact's latest activity `a` that meets the condition. */
export const latestDayOf = (contactId: Query, where: Query): Query =>
  sql`(select a.day from peopleByTime o cross join activities a on a.id = o.activityId
    where o.ownerId = ${contactId} and ${where} order by o.localStart desc limit 1)`;

const findLastDay = (rows: string): string =>
  `update contactSums set lastDay = ${latestDayOf(sql`contactSums.contactId`, sql`not a.cancelled`).sql}
   where contactId in (select p.contactId ${rows})`;

const ANSWERED = 'r.seeAgain is not null and not a.cancelled';

const ANSWERS: Upkeep = {
  joins: ['activityPeople', 'ratings'],
  add: (rows) =>
    `insert into answersByTime select p.contactId, a.localStart, a.id, r.seeAgain ${rows} and ${ANSWERED}`,
  remove: (rows) => ordering('answersByTime', 'activityPeople', 'p.contactId').remove(rows),
};

const findLastAnswer = (rows: string): string =>
  `update contactSums set lastAnswer = (select answer from answersByTime
     where ownerId = contactSums.contactId order by localStart desc, activityId desc limit 1)
   where contactId in (select p.contactId ${rows} and ${ANSWERED})`;

const UPKEEP: Upkeep[] = [
  summing(DAY_SUMS, DAY_SUMS.ofActivity, []),
  summing(DAY_SUMS, DAY_SUMS.ofRating, ['ratings']),
  summing(CONTACT_SUMS, CONTACT_SUMS.ofActivity, ['activityPeople']),
  summing(CONTACT_SUMS, CONTACT_SUMS.ofRating, ['activityPeople', 'ratings']),
  ordering('tagsByTime', 'activityTags', 't.tagId'),
  ordering('peopleByTime', 'activityPeople', 'p.contactId'),
  ANSWERS,
  // Last, since they read the orders.
  { joins: ['activityPeople'], add: findLastDay, remove: findLastDay },
  { joins: ANSWERS.joins, add: findLastAnswer, remove: findLastAnswer },
];

function rowsOf({ joins }: Upkeep, where: string): string {
  const joined = joins.map(
    (table) => `join ${table} ${ALIASES[table]} on ${ALIASES[table]}.activityId = a.id`,
  );
  return `from activities a ${joined.join(' ')} where ${where}`;
}

const tidy = (statement: string): string => statement.replace(/\s+/g, ' ');

/** The columns of a table that a trigger's statements name. An update of any other leaves the summaries as they are. */
const columnsRead = (source: Source, body: string): string[] =>
  Object.keys(tableColumnsOf(source)).filter((column) => new RegExp(`\\b${column}\\b`).test(body));

const MOMENTS = ['after insert', 'before update', 'after update', 'before delete'];

const TRIGGERS = (Object.keys(ALIASES) as Source[]).flatMap((source) =>
  MOMENTS.map((moment) => {
    const name = `${source}_${moment.replace(' ', '_')}`;
    const [change, row] = moment.startsWith('before')
      ? (['remove', 'old'] as const)
      : (['add', 'new'] as const);
    const body = UPKEEP.filter(({ joins }) => source === 'activities' || joins.includes(source))
      .map((upkeep) => `${upkeep[change](rowsOf(upkeep, `${ALIASES[source]}.rowid = ${row}.rowid`))};`)
      .join(' ');
    const event = moment.endsWith('update') ? `${moment} of ${columnsRead(source, body)}` : moment;
    return { name, create: tidy(`create trigger ${name} ${event} on ${source} begin ${body} end`) };
  }),
);

function sumsTable(sums: Sums, ...alsoColumns: string[]): string[] {
  const { table, key } = sums;
  const columns = columnsOf(sums);
  return [
    `create table ${table} (${key} text primary key,
       ${[...columns.map((name) => `${name} integer not null default 0`), ...alsoColumns]}) without rowid`,
    // A row of zeros would still tell of a day or a person that was deleted.
    ...['insert', 'update'].map(
      (event) => `create trigger ${table}_emptied_by_${event} after ${event} on ${table}
        when ${columns.map((name) => `new.${name} = 0`).join(' and ')}
        begin delete from ${table} where ${key} = new.${key}; end`,
    ),
  ];
}

const ORDER_TABLES = ['peopleByTime', 'tagsByTime'];

const orderTable = (table: string): string =>
  `create table ${table} (ownerId text, localStart text, activityId text,
     primary key (ownerId, localStart, activityId)) without rowid`;

export const SUMMARIES = [
  ...sumsTable(DAY_SUMS),
  ...sumsTable(CONTACT_SUMS, 'lastDay text'),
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
  writer: Pick<Sql, 'run'>,
  activities: number,
  work: () => Promise<T>,
): Promise<T> {
  if (activities < BULK_FROM) return work();
  return recounting(writer, work);
}

/** Does the work with no triggers, then counts everything again and puts today's triggers in place. */
export async function recounting<T>(writer: Pick<Sql, 'run'>, work: () => Promise<T>): Promise<T> {
  const run = (statements: string[]): Promise<void> =>
    writer.run(statements.map((statement) => [statement, [[]]]));
  await run(TRIGGERS.map(({ name }) => `drop trigger ${name}`));
  const result = await work();
  await run([
    ...[DAY_SUMS.table, CONTACT_SUMS.table, ...ORDER_TABLES, 'answersByTime'].map(
      (table) => `delete from ${table}`,
    ),
    ...UPKEEP.map((upkeep) => upkeep.add(rowsOf(upkeep, 'true'))),
    ...TRIGGERS.map(({ create }) => create),
  ]);
  return result;
}

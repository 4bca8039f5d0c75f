import sql, { join, raw } from 'sql-template-tag';
import type { Sql } from 'sql-template-tag';
import type { Day } from '@/domain/records';
import { dayOf, shiftDay, shiftMonths } from '@/domain/time';
import type { Weekday } from '@/domain/time';
import type { CountsBy } from '@/domain/trends/rhythm';
import type { PersonTotals } from '@/domain/trends/sources';
import type { DayTotals } from '@/domain/trends/totals';
import { sourceOf } from '../activities/filter';
import type { Reader } from '../store/access';
import { columnsOf, DAY_SUMS, OWNERS, shares, totalsOf, TRAIT_SUMS, TRAITS } from '../summaries/sums';
import { matching } from './scope';
import type { Scope } from './scope';

// Stored sums hold planned activities too. So they are read only for days that are surely over, and the rest is
// counted afresh, as is all of a scope that no stored sum describes.

const TOTALS = columnsOf(DAY_SUMS);
const COUNTS = columnsOf(TRAIT_SUMS);

const later = (a: Day, b: Day): Day => (a > b ? a : b);
const monthStart = (day: Day): Day => `${day.slice(0, 8)}01`;
const unionOf = (selects: Sql[]): Sql => join(selects, ' union all ', '(', ')');

/** No zone's day is over two from another's, so all before this day has happened. */
const firstUnsettled = ({ happenedBy }: Scope): Day => shiftDay(dayOf(happenedBy), -2);

function ownerOf({ contactId, tagId, solo }: Scope): string | null {
  const owners = [contactId, tagId, solo && OWNERS.solo].filter(Boolean);
  return owners.length > 1 ? null : owners[0] || OWNERS.everyone;
}

const settledIn = (scope: Scope): Sql =>
  sql`day between ${scope.from} and ${scope.to} and day < ${firstUnsettled(scope)}`;

const unsettled = (scope: Scope): Scope => ({ ...scope, from: later(scope.from, firstUnsettled(scope)) });

/** Rows of a `day` and its totals, or a share of them. */
export function daysIn(scope: Scope): Sql {
  const owner = ownerOf(scope);
  const afresh = (part: Scope): Sql => shares(DAY_SUMS, 'a.day', sourceOf(part), matching(part));
  if (owner === null) return unionOf([afresh(scope)]);
  return unionOf([
    sql`select day, ${raw(TOTALS.join())} from daySums where ownerId = ${owner} and ${settledIn(scope)}`,
    afresh(unsettled(scope)),
  ]);
}

export const BY_DAY = sql`day`;
export const BY_MONTH = sql`substr(day, 1, 8) || '01'`;
export const byWeek = (startsOn: Weekday): Sql => sql`date(day, '-6 days', ${`weekday ${startsOn}`})`;

/** Each under its first day, oldest first. */
export const readTotals = (reader: Reader, scope: Scope, firstDay: Sql): Promise<DayTotals[]> =>
  reader.query(sql`select ${firstDay} day, ${totalsOf(TOTALS)} from ${daysIn(scope)} group by 1 order by 1`);

export const readByWeekday = (reader: Reader, scope: Scope): Promise<CountsBy<Weekday>> =>
  reader.query(
    sql`select cast(strftime('%w', day) as integer) value, ${totalsOf(COUNTS)} from ${daysIn(scope)}
      group by 1 order by 1`,
  );

/** Selects each `value` of a trait with its counts, in order. */
export function countsBy(trait: keyof typeof TRAITS, scope: Scope): Sql {
  const { value, link } = TRAITS[trait];
  const afresh = (part: Scope): Sql =>
    shares(TRAIT_SUMS, `${value} value`, sourceOf(part), matching(part), link);
  const first = shiftMonths(monthStart(shiftDay(scope.from, -1)), 1);
  const [afterScope, afterSettled] = [shiftDay(scope.to, 1), firstUnsettled(scope)];
  const before = monthStart(afterScope < afterSettled ? afterScope : afterSettled);
  const rows =
    ownerOf(scope) !== OWNERS.everyone || first >= before
      ? [afresh(scope)]
      : [
          sql`select value, ${raw(COUNTS.join())} from traitSums
            where trait = ${trait} and month >= ${first.slice(0, 7)} and month < ${before.slice(0, 7)}`,
          afresh({ ...scope, to: shiftDay(first, -1) }),
          afresh({ ...scope, from: before }),
        ];
  return sql`select value, ${totalsOf(COUNTS)} from ${unionOf(rows)} where value is not null group by 1 order by 1`;
}

/** Selects the `id` and these totals of everyone on the scope's activities. */
export function totalsByPerson(scope: Scope, columns: readonly string[]): Sql {
  const afresh = (part: Scope): Sql =>
    sql`select id, ${raw(columns.join())}
      from (${shares(DAY_SUMS, 'p.contactId id', sourceOf(part), matching(part), 'activityPeople')})`;
  const rows =
    ownerOf(scope) === OWNERS.everyone
      ? [
          sql`select c.id, ${totalsOf(columns)} from contacts c cross join daySums on ownerId = c.id
            where ${settledIn(scope)} group by c.id`,
          afresh(unsettled(scope)),
        ]
      : [afresh(scope)];
  return sql`select id, ${totalsOf(columns)} from ${unionOf(rows)} group by 1`;
}

export const readPersonTotals = (reader: Reader, scope: Scope): Promise<PersonTotals[]> =>
  reader.query(
    sql`select sums.*, c.name, c.nickname, c.howMet from (${totalsByPerson(scope, TOTALS)}) sums
      cross join contacts c on c.id = sums.id order by c.createdAt, c.id`,
  );

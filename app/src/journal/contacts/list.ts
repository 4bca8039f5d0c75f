import sql from 'sql-template-tag';
import type { Sql } from 'sql-template-tag';
import type { ListedPerson, PeopleOrder } from '@/domain/people';
import type { Status } from '@/domain/records';
import type { Reader } from '../store/access';
import { selectListed } from './listed';

export interface Sorting {
  order: Exclude<PeopleOrder, 'next'>;
  /** Null for everyone. */
  status: Status | null;
}

// The searchable text starts with the name, without case or accents.
export const BY_NAME = sql`substr(searchText, 1, 80), id`;

/** What an order goes by: as it is shown, and as it is stored with planned activities counted in. */
const FIGURES = {
  lastSeen: { shown: sql`lastSeen`, stored: sql`lastDay` },
  rating: { shown: sql`averageRating`, stored: sql`1.0 * overallSum / rated` },
};

/** The first `count` people, or with -1 all. Those with no such figure come last, and names settle a tie. */
export async function listPeople(
  reader: Reader,
  { order, status }: Sorting,
  count: number,
  now: number,
): Promise<ListedPerson[]> {
  const hasStatus = sql`status = coalesce(${status}, status)`;
  const select = (where: Sql, orderBy: Sql, limit: number): Promise<ListedPerson[]> =>
    selectListed(reader, sql`where ${hasStatus} and ${where} order by ${orderBy} limit ${limit}`, now);
  if (order === 'name') return select(sql`true`, BY_NAME, count);

  // An index has the right order for all but the few with a plan, whose figures depend on the clock.
  const { shown, stored } = FIGURES[order];
  const withPlans = sql`select contactId from activities a indexed by activities_by_instant
    cross join activityPeople on activityId = a.id where a.startAt > ${now}`;
  const firstWithoutPlans = sql`select contactId from contactSums cross join contacts on id = contactId
    where ${stored} > 0 and ${hasStatus} and contactId not in (${withPlans})
    order by ${stored} desc, ${BY_NAME} limit ${count}`;
  const first = await select(
    sql`c.id in (select * from (${firstWithoutPlans}) union all ${withPlans}) and ${shown} is not null`,
    sql`${shown} desc, ${BY_NAME}`,
    count,
  );
  if (first.length === count) return first;
  return first.concat(await select(sql`${shown} is null`, BY_NAME, count - first.length));
}

export const listEveryone = (reader: Reader, now: number): Promise<ListedPerson[]> =>
  listPeople(reader, { order: 'name', status: null }, -1, now);

import sql, { join } from 'sql-template-tag';
import type { Sql } from 'sql-template-tag';
import { QUIET_MONTHS } from '@/domain/people';
import type { ListedPerson, Section } from '@/domain/people';
import type { Status } from '@/domain/records';
import { DAY_MS, dayOf, shiftMonths } from '@/domain/time';
import { among } from '../sqlParts';
import type { Reader } from '../store/access';
import { BY_NAME } from './list';
import { selectListed } from './listed';

/** How long someone who was added by hand, and has no activity yet, is listed first among the rest. */
const NEW_FOR_MS = 14 * DAY_MS;

/** Without a plan, a person's stored last day is the day that they were last seen. */
const withPlans = (now: number): Sql =>
  sql`with planned as materialized (
    select contactId, min(a.localStart) soonest from activities a indexed by activities_by_instant
    cross join activityPeople on activityId = a.id where a.startAt > ${now} and not a.cancelled group by contactId)`;

const NO_PLAN = sql`id not in (select contactId from planned)`;
const NEVER_SEEN = sql`not exists (select 1 from contactSums where contactId = id)`;
const WANTED_AGAIN = sql`lastAnswer is 'yes' and +status = 'active'`;

/** The from, where and order of each stretch of the list. Each is read from an index, as far as it is needed. */
function stretchesOf(statuses: readonly Status[], now: number): [Section, Sql][] {
  const open = among(statuses.filter((status) => status !== 'ended'));
  const isNew = sql`createdAt > ${now - NEW_FOR_MS} and importId is null`;
  const seen = (where: Sql, order: Sql): Sql =>
    sql`from contactSums cross join contacts on id = contactId
      where lastDay > '' and ${where} and ${NO_PLAN} order by ${order}, ${BY_NAME}`;
  const unseen = (where: Sql, order: Sql): Sql =>
    sql`from contacts indexed by contacts_by_status where ${where} and ${NEVER_SEEN} order by ${order}`;
  return [
    ['again', seen(sql`${WANTED_AGAIN} and +status in ${open}`, sql`lastDay`)],
    ['rest', unseen(sql`status in ${open} and ${isNew}`, sql`createdAt desc, id`)],
    ['rest', seen(sql`+status in ${open} and not (${WANTED_AGAIN})`, sql`lastDay desc`)],
    ['rest', unseen(sql`status in ${open} and not (${isNew})`, BY_NAME)],
    ['ended', seen(sql`+status = 'ended'`, sql`lastDay desc`)],
    ['ended', unseen(sql`status = 'ended'`, BY_NAME)],
  ];
}

export interface Shown {
  statuses: readonly Status[];
  /** False folds away those who are ended and have no plan. */
  withEnded: boolean;
}

/** Those with a plan, soonest first; those to see again, longest wait first; the rest, and the ended, by last seen. */
export async function listWhoIsNext(
  reader: Reader,
  { statuses, withEnded }: Shown,
  count: number,
  now: number,
): Promise<(ListedPerson & { section: Section })[]> {
  const planned = sql`from planned cross join contacts on id = contactId
    where +status in ${among(statuses)} order by soonest, ${BY_NAME}`;
  const stretches = [['planned', planned] as const, ...stretchesOf(statuses, now)]
    .filter(([section]) => section !== 'ended' || (withEnded && statuses.includes('ended')))
    .map(([section, from]) => sql`select * from (select id, ${section} section ${from} limit ${count})`);
  const places = await reader.query<{ id: string; section: Section }>(
    sql`${withPlans(now)} ${join(stretches, ' union all ')} limit ${count}`,
  );
  const people = await selectListed(reader, sql`where id in ${among(places.map(({ id }) => id))}`, now);
  const byId = new Map(people.map((person) => [person.id, person]));
  // One may have been deleted between the two queries.
  return places.flatMap(({ id, section }) => (byId.has(id) ? [{ ...byId.get(id)!, section }] : []));
}

const quiet = (now: number): Sql =>
  sql`from contacts indexed by contacts_by_status cross join contactSums on contactId = id
    where status = 'active' and lastDay <= ${shiftMonths(dayOf(now), -QUIET_MONTHS)}`;

export interface PeopleCounts {
  /** With no plan. */
  ended: number;
  quiet: number;
}

export async function countPeople(reader: Reader, now: number): Promise<PeopleCounts> {
  const [counts] = await reader.query<PeopleCounts>(
    sql`${withPlans(now)} select (select count(*) ${quiet(now)}) quiet,
      (select count(*) from contacts where status = 'ended' and ${NO_PLAN}) ended`,
  );
  return counts!;
}

/** Active people who have not been seen for three months and have no plan, the longest unseen first. */
export const listQuiet = (reader: Reader, now: number): Promise<ListedPerson[]> =>
  selectListed(reader, sql`where c.id in (select id ${quiet(now)}) order by lastSeen, ${BY_NAME}`, now);

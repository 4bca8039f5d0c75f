import type { ListedPerson, PeopleOrder } from '@/domain/people';
import type { Status } from '@/domain/records';
import type { Condition } from '../activities/read';
import type { Reader } from '../store/access';
import { selectTogether } from './read';

export interface Arrangement {
  order: PeopleOrder;
  /** Null for everyone. */
  status: Status | null;
}

// The searchable text starts with the name, without case or accents.
const BY_NAME = 'substr(searchText, 1, 80), id';

/** What an order goes by: as it is shown, and as it is stored with planned activities counted in. */
const FIGURES = {
  lastSeen: { shown: 'lastSeen', stored: 'lastDay' },
  rating: { shown: 'averageRating', stored: '1.0 * overallSum / rated' },
};

const HAS_STATUS = 'status = coalesce(?, status)';

const WITH_PLANS = `select contactId from activities a indexed by activities_by_instant
  cross join activityPeople on activityId = a.id where a.startAt > ?`;

/** The first `count` people, or with -1 all. Those with no such figure come last, and names settle a tie. */
export async function listPeople(
  reader: Reader,
  { order, status }: Arrangement,
  count: number,
  now: number,
): Promise<ListedPerson[]> {
  function select([where, ...args]: Condition, orderBy: string, limit: number): Promise<ListedPerson[]> {
    const [together, ...clock] = selectTogether('id, name, nickname, howMet, status', now);
    return reader.all(`${together} where ${HAS_STATUS} and ${where} order by ${orderBy} limit ?`, [
      ...clock,
      status,
      ...args,
      limit,
    ]);
  }
  if (order === 'name') return select(['true'], BY_NAME, count);

  // An index has the right order for all but the few with a plan, whose figures depend on the clock.
  const { shown, stored } = FIGURES[order];
  const firstWithoutPlans = `select contactId from contactSums cross join contacts on id = contactId
    where ${stored} > 0 and ${HAS_STATUS} and contactId not in (${WITH_PLANS})
    order by ${stored} desc, ${BY_NAME} limit ?`;
  const candidates = `c.id in (select * from (${firstWithoutPlans}) union all ${WITH_PLANS})`;
  const first = await select(
    [`${candidates} and ${shown} is not null`, status, now, count, now],
    `${shown} desc, ${BY_NAME}`,
    count,
  );
  if (first.length === count) return first;
  return first.concat(await select([`${shown} is null`], BY_NAME, count - first.length));
}

export const listEveryone = (reader: Reader, now: number): Promise<ListedPerson[]> =>
  listPeople(reader, { order: 'name', status: null }, -1, now);

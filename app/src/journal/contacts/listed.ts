import sql from 'sql-template-tag';
import type { Sql } from 'sql-template-tag';
import type { ListedPerson } from '@/domain/people';
import { dayOf, shiftDay } from '@/domain/time';
import { happenedBy } from '../activities/filter';
import type { Reader } from '../store/access';
import { CONTACT_SUMS, joinPlanned, soFar } from '../summaries/sums';
import { latestDayOf } from '../summaries/triggers';
import { DISTINCTION, withDistinction } from './distinction';

/** More than one line of a row can show. */
const CUE_LENGTH = 160;

export const HAS_PHOTO = sql`exists (select 1 from photos where contactId = c.id) hasPhoto`;

/** Columns of a contact's next plan `a`. No zone's day is over two from another's, so the search starts there. */
export const nextPlanOf = (columns: Sql, now: number): Sql =>
  sql`(select ${columns} from peopleByTime o cross join activities a on a.id = o.activityId
    where o.ownerId = c.id and o.localStart >= ${shiftDay(dayOf(now), -2)} and a.startAt > ${now} and not a.cancelled
    order by o.localStart limit 1)`;

/** Selects these columns of `contacts c`, and what their activities add up to. */
export const selectTogether = (columns: Sql, now: number): Sql =>
  sql`select ${columns}, s.lastAnswer, coalesce(${soFar('activityCount')}, 0) activityCount,
    ${soFar('overallSum')} / ${soFar('rated')} averageRating,
    iif(planned.contactId is null, s.lastDay, ${latestDayOf(sql`c.id`, happenedBy(now))}) lastSeen
  from contacts c left join contactSums s on s.contactId = c.id ${joinPlanned(CONTACT_SUMS, now)}`;

/** People as their rows show them. `rest` is the query's where, order and limit. */
export async function selectListed(reader: Reader, rest: Sql, now: number): Promise<ListedPerson[]> {
  const columns = sql`id, name, nickname, howMet, status, ${DISTINCTION}, ${HAS_PHOTO},
    iif(planned.contactId is null, null, ${nextPlanOf(sql`a.day`, now)}) nextDay,
    (select json_object('text', substr(text, 1, ${CUE_LENGTH}), 'flag', flag) from notes
     where contactId = c.id order by day desc, createdAt desc limit 1) latestNote`;
  const rows = await reader.query<Omit<ListedPerson, 'latestNote'> & { latestNote: string | null }>(
    sql`${selectTogether(columns, now)} ${rest}`,
  );
  return rows.map((row) => ({
    ...withDistinction(row),
    hasPhoto: Boolean(row.hasPhoto),
    latestNote: row.latestNote ? JSON.parse(row.latestNote) : null,
  }));
}

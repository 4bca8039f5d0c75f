import sql from 'sql-template-tag';
import type { Day, SeeAgain } from '@/domain/records';
import { rank } from '@/domain/trends/compatibility';
import type { RankedContact, RatedContact } from '@/domain/trends/compatibility';
import { mergePlaces, standoutsOf } from '@/domain/trends/standouts';
import type { Standouts, Trait } from '@/domain/trends/standouts';
import { sumOf } from '@/domain/trends/figures';
import { sourceOf } from '../activities/filter';
import type { Reader } from '../store/access';
import { CONTACT_SUMS, joinPlanned, soFar } from '../summaries/sums';
import { counted } from './scope';

const RATING = sql`cross join ratings r on r.activityId = a.id`;

export async function readRanking(reader: Reader, now: number): Promise<RankedContact[]> {
  const contacts = await reader.query<RatedContact>(
    sql`select c.id, c.name, c.nickname, c.howMet, c.status, ${soFar('rated')} rated,
       ${soFar('overallSum')} / ${soFar('rated')} overall,
       ${soFar('chemistrySum')} / ${soFar('ratedChemistry')} chemistry,
       ${soFar('satisfactionSum')} / ${soFar('ratedSatisfaction')} satisfaction
     from contactSums s join contacts c on c.id = s.contactId ${joinPlanned(CONTACT_SUMS, now)}`,
  );
  return rank(contacts);
}

export async function readStandouts(reader: Reader, now: number): Promise<Standouts | null> {
  const where = counted({ kinds: ['date', 'both'] }, now);
  const places = await reader.query<Trait>(
    sql`select a.place name, count(*) count, sum(r.overall) sum from activities a ${RATING}
     where ${where} group by a.place`,
  );
  const tags = await reader.query<Trait>(
    sql`select t.name, sums.*
     from (select l.tagId, count(*) count, sum(r.overall) sum
           from activities a cross join activityTags l on l.activityId = a.id ${RATING}
           where ${where} group by l.tagId) sums
     join tags t on t.id = sums.tagId order by t.nameKey`,
  );
  return standoutsOf([...tags, ...mergePlaces(places.filter(({ name }) => name))], {
    count: sumOf(places, ({ count }) => count),
    sum: sumOf(places, ({ sum }) => sum),
  });
}

export interface DatedRating {
  day: Day;
  overall: number;
  seeAgain: SeeAgain | null;
}

/** One person's latest ratings, oldest first. */
export async function readLatestRatings(
  reader: Reader,
  contactId: string,
  limit: number,
  now: number,
): Promise<DatedRating[]> {
  const source = sourceOf({ contactId });
  const where = counted({}, now);
  const latest = await reader.query<DatedRating>(
    sql`select a.day, r.overall, r.seeAgain from ${source} ${RATING}
     where ${where} order by a.localStart desc, a.rowid desc limit ${limit}`,
  );
  return latest.reverse();
}

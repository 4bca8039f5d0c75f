import type { Day, SeeAgain } from '@/domain/records';
import { rank } from '@/domain/trends/compatibility';
import type { RankedContact, RatedContact } from '@/domain/trends/compatibility';
import { mergePlaces, standoutsOf } from '@/domain/trends/standouts';
import type { Standouts, Trait } from '@/domain/trends/standouts';
import { sumOf } from '@/domain/trends/figures';
import type { Reader } from '../store/access';
import { counted } from './scope';

const RATED = 'activities a join ratings r on r.activityId = a.id';

export async function readRanking(reader: Reader, now: number): Promise<RankedContact[]> {
  const [where, ...args] = counted({}, now);
  const contacts = await reader.all<RatedContact>(
    `select c.id, c.name, c.nickname, c.howMet, c.status, means.*
     from (select p.contactId, count(*) rated, avg(r.overall) overall, avg(r.chemistry) chemistry,
             avg(r.satisfaction) satisfaction
           from ${RATED} join activityPeople p on p.activityId = a.id
           where ${where} group by p.contactId) means
     join contacts c on c.id = means.contactId`,
    args,
  );
  return rank(contacts);
}

export async function readStandouts(reader: Reader, now: number): Promise<Standouts | null> {
  const [where, ...args] = counted({ kinds: ['date', 'both'] }, now);
  const places = await reader.all<Trait>(
    `select a.place name, count(*) count, sum(r.overall) sum from ${RATED} where ${where} group by a.place`,
    args,
  );
  const tags = await reader.all<Trait>(
    `select t.name, sums.*
     from (select l.tagId, count(*) count, sum(r.overall) sum
           from ${RATED} join activityTags l on l.activityId = a.id
           where ${where} group by l.tagId) sums
     join tags t on t.id = sums.tagId order by t.nameKey`,
    args,
  );
  return standoutsOf([...tags, ...mergePlaces(places.filter(({ name }) => name))], {
    count: sumOf(places, ({ count }) => count),
    sum: sumOf(places, ({ sum }) => sum),
  });
}

export interface DatedRating {
  day: Day;
  overall: number;
  seeAgain: SeeAgain;
}

/** One person's latest ratings, oldest first. */
export async function readLatestRatings(
  reader: Reader,
  contactId: string,
  limit: number,
  now: number,
): Promise<DatedRating[]> {
  const [where, ...args] = counted({ contactId }, now);
  const latest = await reader.all<DatedRating>(
    `select a.day, r.overall, r.seeAgain from ${RATED}
     where ${where} order by a.localStart desc, a.rowid desc limit ?`,
    [...args, limit],
  );
  return latest.reverse();
}

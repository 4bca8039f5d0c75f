import type { Day } from '@/domain/records';
import { dayOf } from '@/domain/time';
import type { Weekday } from '@/domain/time';
import type { Timeframe } from '@/domain/trends/timeframes';
import type { DayTotals } from '@/domain/trends/totals';
import { reachOf, trendsOf } from '@/domain/trends/trends';
import type { Trends } from '@/domain/trends/trends';
import type { ActivityFilter } from '../activities/read';
import type { Reader } from '../store/access';
import { counted } from './scope';

/** The sums of each day on which something happened, oldest first. */
export function readDayTotals(reader: Reader, filter: ActivityFilter, now: number): Promise<DayTotals[]> {
  const [where, ...args] = counted(filter, now);
  return reader.all<DayTotals>(
    `select a.day,
       count(*) filter (where a.kind <> 'sex') dates,
       count(r.overall) filter (where a.kind <> 'sex') ratedDates,
       total(r.overall) filter (where a.kind <> 'sex') overallSum,
       total(r.overall * r.overall) filter (where a.kind <> 'sex') overallSquares,
       count(*) filter (where a.kind <> 'date') sex,
       count(r.satisfaction) filter (where a.kind <> 'date') ratedSex,
       total(r.satisfaction) filter (where a.kind <> 'date') satisfactionSum
     from activities a left join ratings r on r.activityId = a.id
     where ${where} group by a.day order by a.day`,
    args,
  );
}

/** The day of the first activity that happened, or today if that is earlier or there is none. */
export async function readFirstDay(reader: Reader, filter: ActivityFilter, now: number): Promise<Day> {
  const today = dayOf(now);
  const [where, ...args] = counted({ ...filter, to: today }, now);
  const [first] = await reader.all<{ day: Day }>(
    `select a.day from activities a where ${where} order by a.localStart limit 1`,
    args,
  );
  return first?.day ?? today;
}

export interface TrendsQuery {
  timeframe: Timeframe;
  weekStartsOn: Weekday;
  filter?: Pick<ActivityFilter, 'contactId' | 'tagId'>;
}

export async function readTrends(
  reader: Reader,
  { timeframe, weekStartsOn, filter = {} }: TrendsQuery,
  now: number,
): Promise<Trends> {
  const calendar = { today: dayOf(now), weekStartsOn };
  const firstDay = await readFirstDay(reader, filter, now);
  const days = await readDayTotals(reader, { ...filter, ...reachOf(timeframe, firstDay, calendar) }, now);
  return trendsOf(days, timeframe, firstDay, calendar);
}

import sql, { join, raw } from 'sql-template-tag';
import type { Day } from '@/domain/records';
import { dayOf } from '@/domain/time';
import type { Weekday } from '@/domain/time';
import type { Timeframe } from '@/domain/trends/timeframes';
import type { DayTotals, Period } from '@/domain/trends/totals';
import { frameOf, stretchesOf, trendsOf } from '@/domain/trends/trends';
import type { Frame, Trends } from '@/domain/trends/trends';
import { sourceOf } from '../activities/filter';
import type { ActivityFilter } from '../activities/filter';
import type { Reader } from '../store/access';
import { columnsOf, DAY_SUMS, joinPlanned, recount, soFar } from '../summaries/sums';
import { counted } from './scope';

type Whose = Pick<ActivityFilter, 'contactId' | 'tagId' | 'solo'>;

const isEveryone = ({ contactId, tagId, solo }: Whose): boolean => !contactId && !tagId && !solo;

/** The sums of each day on which something happened, oldest first. */
export function readDayTotals(
  reader: Reader,
  filter: Whose & Partial<Period>,
  now: number,
): Promise<DayTotals[]> {
  if (isEveryone(filter)) {
    return reader.query<DayTotals>(
      sql`select s.day, ${join(columnsOf(DAY_SUMS).map((column) => sql`${soFar(column)} ${raw(column)}`))}
       from daySums s ${joinPlanned(DAY_SUMS, now)}
       where s.day between ${filter.from ?? ''} and ${filter.to ?? '9'} and ${soFar('dates')} + ${soFar('sex')} > 0 order by s.day`,
    );
  }
  return reader.query<DayTotals>(
    sql`${recount(DAY_SUMS, sourceOf(filter), counted(filter, now))} order by day`,
  );
}

/** A few dozen rows, where ten years have thousands of days. Each stands under its first day. */
function readStretchTotals(reader: Reader, frame: Frame, now: number): Promise<DayTotals[]> {
  return reader.query<DayTotals>(
    sql`with stretch as materialized (select value ->> 0 first, value ->> 1 before from json_each(${JSON.stringify(stretchesOf(frame))}))
     select first day, ${join(columnsOf(DAY_SUMS).map((column) => sql`total(${soFar(column)}) ${raw(column)}`))}
     from stretch cross join daySums s on s.day >= first and s.day < before ${joinPlanned(DAY_SUMS, now)}
     group by first order by first`,
  );
}

/** The day of the first activity that happened, or today if that is earlier or there is none. */
export async function readFirstDay(reader: Reader, filter: ActivityFilter, now: number): Promise<Day> {
  const today = dayOf(now);
  const where = counted({ ...filter, to: today }, now);
  const [first] = await reader.query<{ day: Day }>(
    sql`select a.day from ${sourceOf(filter)} where ${where} order by a.localStart limit 1`,
  );
  return first?.day ?? today;
}

export interface TrendsQuery {
  timeframe: Timeframe;
  weekStartsOn: Weekday;
  filter?: Whose;
}

export async function readTrends(
  reader: Reader,
  { timeframe, weekStartsOn, filter = {} }: TrendsQuery,
  now: number,
): Promise<Trends> {
  const frame = frameOf(timeframe, await readFirstDay(reader, filter, now), {
    today: dayOf(now),
    weekStartsOn,
  });
  const days = await (isEveryone(filter)
    ? readStretchTotals(reader, frame, now)
    : readDayTotals(reader, { ...filter, from: frame.span.from, to: frame.periods.at(-1)!.to }, now));
  return trendsOf(days, frame);
}

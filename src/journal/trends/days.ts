import type { Day } from '@/domain/records';
import { dayOf } from '@/domain/time';
import type { Weekday } from '@/domain/time';
import { reachOf } from '@/domain/trends/timeframes';
import type { Timeframe } from '@/domain/trends/timeframes';
import type { DayTotals, Period } from '@/domain/trends/totals';
import { trendsOf } from '@/domain/trends/trends';
import type { Trends } from '@/domain/trends/trends';
import { sourceOf } from '../activities/read';
import type { ActivityFilter } from '../activities/read';
import type { Reader } from '../store/access';
import { columnsOf, DAY_SUMS, joinPlanned, recount, soFar } from '../summaries/sums';
import { counted } from './scope';

type Whose = Pick<ActivityFilter, 'contactId' | 'tagId'>;

/** The sums of each day on which something happened, oldest first. */
export function readDayTotals(
  reader: Reader,
  filter: Whose & Partial<Period>,
  now: number,
): Promise<DayTotals[]> {
  if (!filter.contactId && !filter.tagId) {
    return reader.all<DayTotals>(
      `select s.day, ${columnsOf(DAY_SUMS).map((column) => `${soFar(column)} ${column}`)}
       from daySums s ${joinPlanned(DAY_SUMS)}
       where s.day between ? and ? and ${soFar('dates')} + ${soFar('sex')} > 0 order by s.day`,
      [now, filter.from ?? '', filter.to ?? '9'],
    );
  }
  const [source, ...owner] = sourceOf(filter);
  const [where, ...args] = counted(filter, now);
  return reader.all<DayTotals>(`${recount(DAY_SUMS, source, where)} order by day`, [...owner, ...args]);
}

/** The day of the first activity that happened, or today if that is earlier or there is none. */
export async function readFirstDay(reader: Reader, filter: ActivityFilter, now: number): Promise<Day> {
  const today = dayOf(now);
  const [source, ...owner] = sourceOf(filter);
  const [where, ...args] = counted({ ...filter, to: today }, now);
  const [first] = await reader.all<{ day: Day }>(
    `select a.day from ${source} where ${where} order by a.localStart limit 1`,
    [...owner, ...args],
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
  const calendar = { today: dayOf(now), weekStartsOn };
  const firstDay = await readFirstDay(reader, filter, now);
  const days = await readDayTotals(reader, { ...filter, ...reachOf(timeframe, firstDay, calendar) }, now);
  return trendsOf(days, timeframe, firstDay, calendar);
}

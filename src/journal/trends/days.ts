import type { Day } from '@/domain/records';
import { dayOf } from '@/domain/time';
import type { Weekday } from '@/domain/time';
import type { Timeframe } from '@/domain/trends/timeframes';
import type { DayTotals, Period } from '@/domain/trends/totals';
import { frameOf, stretchesOf, trendsOf } from '@/domain/trends/trends';
import type { Frame, Trends } from '@/domain/trends/trends';
import { sourceOf } from '../activities/read';
import type { ActivityFilter } from '../activities/read';
import type { Reader } from '../store/access';
import { columnsOf, DAY_SUMS, joinPlanned, recount, soFar } from '../summaries/sums';
import { counted } from './scope';

type Whose = Pick<ActivityFilter, 'contactId' | 'tagId'>;

const isEveryone = ({ contactId, tagId }: Whose): boolean => !contactId && !tagId;

/** The sums of each day on which something happened, oldest first. */
export function readDayTotals(
  reader: Reader,
  filter: Whose & Partial<Period>,
  now: number,
): Promise<DayTotals[]> {
  if (isEveryone(filter)) {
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

/** A few dozen rows, where ten years have thousands of days. Each stands under its first day. */
function readStretchTotals(reader: Reader, frame: Frame, now: number): Promise<DayTotals[]> {
  return reader.all<DayTotals>(
    `with stretch as materialized (select value ->> 0 first, value ->> 1 before from json_each(?))
     select first day, ${columnsOf(DAY_SUMS).map((column) => `total(${soFar(column)}) ${column}`)}
     from stretch cross join daySums s on s.day >= first and s.day < before ${joinPlanned(DAY_SUMS)}
     group by first order by first`,
    [JSON.stringify(stretchesOf(frame)), now],
  );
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
  const frame = frameOf(timeframe, await readFirstDay(reader, filter, now), {
    today: dayOf(now),
    weekStartsOn,
  });
  const days = await (isEveryone(filter)
    ? readStretchTotals(reader, frame, now)
    : readDayTotals(reader, { ...filter, from: frame.span.from, to: frame.periods.at(-1)!.to }, now));
  return trendsOf(days, frame);
}

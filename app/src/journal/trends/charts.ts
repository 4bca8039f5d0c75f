import sql from 'sql-template-tag';
import { searchedFor } from '@/domain/trends/frame';
import { WEEK_SUMS } from '@/domain/trends/history';
import type { WeekTotals } from '@/domain/trends/history';
import { trendsOf } from '@/domain/trends/trends';
import type { Trends } from '@/domain/trends/trends';
import type { Reader } from '../store/access';
import { totalsOf } from '../summaries/sums';
import { readFrame } from './scope';
import type { Scope, TrendsQuery } from './scope';
import { BY_DAY, BY_MONTH, byWeek, daysIn, readTotals } from './totals';

const readWeeks = (reader: Reader, scope: Scope): Promise<WeekTotals[]> =>
  reader.query(
    sql`select cast(julianday(${scope.to}) - julianday(day) as integer) / 7 ago, ${totalsOf(WEEK_SUMS)}
      from ${daysIn(scope)} group by 1`,
  );

export type ScopedTrends = Trends & { scope: Scope };

export async function readTrends(reader: Reader, query: TrendsQuery, now: number): Promise<ScopedTrends> {
  const { frame, scope } = await readFrame(reader, query, now);
  const grouping = { day: BY_DAY, week: byWeek(query.weekStartsOn), month: BY_MONTH, quarter: BY_MONTH };
  const [days, weeks] = await Promise.all([
    readTotals(reader, scope, grouping[frame.unit]),
    readWeeks(reader, { ...scope, ...searchedFor(frame) }),
  ]);
  return { ...trendsOf(frame, days, weeks), scope };
}

import sql, { join, raw } from 'sql-template-tag';
import type { Sql } from 'sql-template-tag';
import { shiftDay } from '@/domain/time';
import { rhythmOf } from '@/domain/trends/rhythm';
import type { CountsBy, Rhythm } from '@/domain/trends/rhythm';
import { CHARTS } from '@/domain/trends/totals';
import type { Chart, Period } from '@/domain/trends/totals';
import type { Reader } from '../store/access';
import { endDay, KINDS_IN, readFrame } from './scope';
import type { Scope, TrendsQuery } from './scope';
import { countsBy, daysIn, readByWeekday } from './totals';

/** Of the gaps that ended in the scope, wherever they began. Of equals it is the latest. */
function longestGap(chart: Chart, scope: Scope): Sql {
  const earlier = { ...scope, kinds: KINDS_IN[chart], from: '', to: shiftDay(scope.from, -1) };
  return sql`select * from (
    select ${chart} chart, * from (
      select lag(day) over (order by day) "from", day "to"
      from (select day from ${daysIn(scope)} where ${raw(chart)} > 0 union all select ${endDay(earlier, 'last')})
    ) where "from" < "to" order by julianday("to") - julianday("from") desc, "to" desc limit 1)`;
}

export type Rhythms = Record<Chart, Rhythm | null> & { scope: Scope };

export async function readRhythms(reader: Reader, query: TrendsQuery, now: number): Promise<Rhythms> {
  const { frame, scope } = await readFrame(reader, query, now);
  const gapsSoFar = CHARTS.map((chart) => longestGap(chart, { ...scope, to: frame.today }));
  const [byWeekday, byHour, gaps] = await Promise.all([
    readByWeekday(reader, scope),
    reader.query<CountsBy<number>[number]>(countsBy('hour', scope)),
    reader.query<Period & { chart: Chart }>(join(gapsSoFar, ' union all ')),
  ]);
  function rhythm(chart: Chart): Rhythm | null {
    const gap = gaps.find((found) => found.chart === chart);
    return rhythmOf(chart, { frame, byWeekday, byHour, gap: gap && { from: gap.from, to: gap.to } });
  }
  return { scope, dates: rhythm('dates'), sex: rhythm('sex') };
}

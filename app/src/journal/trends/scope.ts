import sql from 'sql-template-tag';
import type { Sql } from 'sql-template-tag';
import type { Day } from '@/domain/records';
import { dayOf } from '@/domain/time';
import type { Weekday } from '@/domain/time';
import { frameOf } from '@/domain/trends/frame';
import type { Ends, Frame } from '@/domain/trends/frame';
import type { Timeframe } from '@/domain/trends/timeframes';
import type { Chart, Period } from '@/domain/trends/totals';
import { conditionsOf, sourceOf } from '../activities/filter';
import type { ActivityFilter } from '../activities/filter';
import { allOf } from '../sqlParts';
import type { Reader } from '../store/access';

export type Whose = Pick<ActivityFilter, 'contactId' | 'tagId' | 'solo'>;

export interface TrendsQuery {
  timeframe: Timeframe;
  weekStartsOn: Weekday;
  filter?: Whose;
  /** Of that filter, where they have been read already. */
  ends?: Ends;
}

/** The activities that some figures are taken over. As a filter, it lists exactly those. */
export interface Scope extends Whose, Period {
  solo: boolean;
  happenedBy: number;
}

export const isNarrowed = ({ contactId, tagId, solo }: Whose): boolean => Boolean(contactId || tagId || solo);

export const KINDS_IN = { dates: ['date', 'both'], sex: ['sex', 'both'] } as const;

/** What every statistic counts: the activities that match and happened, and solo ones only when they are asked for. */
export const scopeOf = (whose: Whose, { from, to }: Period, now: number): Scope => ({
  ...whose,
  solo: whose.solo ?? false,
  happenedBy: now,
  from,
  to,
});

/** The activities behind a chart's mean. A solo entry's one rating stands for its satisfaction. */
export const ratedIn = (scope: Scope, chart: Chart): ActivityFilter => ({
  ...scope,
  kinds: KINDS_IN[chart],
  given: chart === 'sex' && !scope.solo ? 'satisfaction' : 'overall',
});

export const matching = (filter: ActivityFilter): Sql => allOf(conditionsOf(filter));

export const counted = (filter: ActivityFilter, now: number): Sql =>
  matching({ ...filter, solo: filter.solo ?? false, happenedBy: now });

/** The day of the first or the last activity that matches. */
export const endDay = (filter: ActivityFilter, end: 'first' | 'last'): Sql =>
  sql`(select a.day from ${sourceOf(filter)} where ${matching(filter)}
    order by a.localStart ${end === 'first' ? sql`asc` : sql`desc`} limit 1)`;

export async function readEnds(reader: Reader, whose: Whose, now: number): Promise<Ends> {
  const today = dayOf(now);
  const soFar = scopeOf(whose, { from: '', to: today }, now);
  const last = (chart: Chart): Sql => endDay({ ...soFar, kinds: KINDS_IN[chart] }, 'last');
  const [ends] = await reader.query<Record<'first' | Chart, Day | null>>(
    sql`select ${endDay(soFar, 'first')} first, ${last('dates')} dates, ${last('sex')} sex`,
  );
  const { first, ...lastDays } = ends!;
  return { firstDay: first ?? today, lastDays };
}

export async function readFrame(
  reader: Reader,
  { timeframe, weekStartsOn, filter = {}, ends }: TrendsQuery,
  now: number,
): Promise<{ frame: Frame; scope: Scope }> {
  ends ??= await readEnds(reader, filter, now);
  const frame = frameOf(timeframe, ends, { today: dayOf(now), weekStartsOn });
  return { frame, scope: scopeOf(filter, frame.span, now) };
}

import sql from 'sql-template-tag';
import { dayOf } from '@/domain/time';
import { addUp } from '@/domain/trends/totals';
import type { Totals } from '@/domain/trends/totals';
import { monthsOf, twelveMonths } from '@/domain/trends/year';
import type { Month } from '@/domain/trends/year';
import type { Reader } from '../store/access';
import { readEnds, scopeOf } from './scope';
import type { Scope, TrendsQuery } from './scope';
import { BY_DAY, readTotals, totalsByPerson } from './totals';

export interface Year {
  /** Null for the last twelve months. */
  year: number | null;
  firstYear: number;
  scope: Scope;
  months: Month[];
  total: Totals;
  contactIds: string[];
}

export async function readYear(
  reader: Reader,
  year: number | null,
  { weekStartsOn, filter = {} }: Omit<TrendsQuery, 'timeframe'>,
  now: number,
): Promise<Year> {
  const today = dayOf(now);
  const scope = scopeOf(filter, twelveMonths(year, today), now);
  const [{ firstDay }, days, people] = await Promise.all([
    readEnds(reader, filter, now),
    readTotals(reader, scope, BY_DAY),
    reader.query<{ id: string }>(sql`select id from (${totalsByPerson(scope, ['dates'])})`),
  ]);
  const months = monthsOf(scope, days, { today, weekStartsOn });
  const contactIds = people.map(({ id }) => id);
  return { year, firstYear: Number(firstDay.slice(0, 4)), scope, months, total: addUp(months), contactIds };
}

import sql, { raw } from 'sql-template-tag';
import type { Contact } from '@/domain/records';
import { sumOf } from '@/domain/trends/figures';
import { periodsOver } from '@/domain/trends/timeframes';
import { totalsPer } from '@/domain/trends/totals';
import type { Period } from '@/domain/trends/totals';
import type { ActivityFilter } from '../activities/filter';
import type { Reader } from '../store/access';
import { readFrame } from './scope';
import type { TrendsQuery } from './scope';
import { BY_MONTH, readTotals, totalsByPerson } from './totals';

const MEASURES = {
  cost: { count: 'costed', sum: 'costMills', perUnit: 1000 },
  length: { count: 'timed', sum: 'minutes', perUnit: 1 },
} as const;

/** The activities that have a cost or a length, and its sum in money or minutes. */
export interface Amount {
  count: number;
  amount: number;
}

export interface Outlay extends Amount {
  entries: ActivityFilter;
  /** Newest first, from where the journal starts. The oldest begins with the timeframe, which may be in mid-month. */
  months: (Period & Amount)[];
  /** Most first. An activity with several people counts in full for each. */
  people: (Pick<Contact, 'id' | 'name' | 'nickname' | 'howMet'> & Amount)[];
}

async function readOutlay(
  reader: Reader,
  query: TrendsQuery,
  measure: keyof typeof MEASURES,
  now: number,
): Promise<Outlay> {
  const { count, sum, perUnit } = MEASURES[measure];
  const { frame, scope } = await readFrame(reader, query, now);
  const [totals, people] = await Promise.all([
    readTotals(reader, scope, BY_MONTH),
    reader.query<Outlay['people'][number]>(
      sql`select c.id, c.name, c.nickname, c.howMet, ${raw(count)} count, ${raw(sum)} / ${perUnit} amount
        from (${totalsByPerson(scope, [count, sum])}) sums cross join contacts c on c.id = sums.id
        where count > 0 order by amount desc, c.nameKey, c.id`,
    ),
  ]);
  // An entry made in a zone that is already in next month has happened too.
  const lastMonth = totals.at(-1)?.day ?? '';
  const shown = { from: frame.recorded.from, to: lastMonth > frame.today ? lastMonth : frame.today };
  const months = totalsPer(periodsOver(shown, 'month', { ...query, today: frame.today }), totals);
  return {
    entries: { ...scope, given: measure },
    count: sumOf(months, (month) => month[count]),
    amount: sumOf(months, (month) => month[sum]) / perUnit,
    months: months.reverse().map((month) => ({
      from: month.from < scope.from ? scope.from : month.from,
      to: month.to > scope.to ? scope.to : month.to,
      count: month[count],
      amount: month[sum] / perUnit,
    })),
    people,
  };
}

export const readSpending = (reader: Reader, query: TrendsQuery, now: number): Promise<Outlay> =>
  readOutlay(reader, query, 'cost', now);

export const readTimeTogether = (reader: Reader, query: TrendsQuery, now: number): Promise<Outlay> =>
  readOutlay(reader, query, 'length', now);

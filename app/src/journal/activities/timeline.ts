import sql from 'sql-template-tag';
import type { Sql } from 'sql-template-tag';
import type { Month } from '@/domain/calendar';
import { dayOf, shiftDay } from '@/domain/time';
import type { Reader } from '../store/access';
import { picking } from './read';
import { conditionsOf, sourceOf } from './filter';
import type { Entry } from './read';
import type { ActivityFilter } from './filter';

export interface TimelineEntry extends Entry {
  /** Null while it is upcoming. */
  month: Month | null;
}

/** The first `count` in the journal's order: upcoming activities soonest first, then past ones newest first. */
export async function readTimeline(
  reader: Reader,
  filter: ActivityFilter,
  count: number,
  now: number,
): Promise<TimelineEntry[]> {
  function part(month: Sql, when: Sql, order: 'asc' | 'desc'): Promise<TimelineEntry[]> {
    const picked = picking([when, ...conditionsOf(filter)], order, count, sourceOf(filter));
    return reader.query(sql`select a.rowid position, ${month} month ${picked}`);
  }

  // No zone's day is over two from another's, so the index that gives the order settles all but these days.
  const [from, until] = [-2, 3].map((days) => shiftDay(dayOf(now), days)) as [string, string];
  const ahead = sql`a.localStart >= ${from} and +a.startAt > ${now}`;
  const behind = sql`a.localStart < ${until} and (+a.localStart < ${from} or +a.startAt <= ${now})`;

  const [upcoming, past] = await Promise.all([
    part(sql`null`, ahead, 'asc'),
    part(sql`substr(a.localStart, 1, 7)`, behind, 'desc'),
  ]);
  return upcoming.concat(past).slice(0, count);
}

import type { Month } from '@/domain/calendar';
import { dayOf, shiftDay } from '@/domain/time';
import type { Reader } from '../store/access';
import { conditionsOf, picking, sourceOf } from './read';
import type { ActivityFilter, Condition, Entry } from './read';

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
  function part(month: string, when: Condition, order: 'asc' | 'desc'): Promise<TimelineEntry[]> {
    const [picked, ...args] = picking([when, ...conditionsOf(filter)], order, count, sourceOf(filter));
    return reader.all(`select a.rowid position, ${month} month ${picked}`, args);
  }

  // No zone's day is over two from another's, so the index that gives the order settles all but these days.
  const [from, until] = [-2, 3].map((days) => shiftDay(dayOf(now), days)) as [string, string];
  const ahead: Condition = ['a.localStart >= ? and +a.startAt > ?', from, now];
  const behind: Condition = ['a.localStart < ? and (+a.localStart < ? or +a.startAt <= ?)', until, from, now];

  const [upcoming, past] = await Promise.all([
    part('null', ahead, 'asc'),
    part('substr(a.localStart, 1, 7)', behind, 'desc'),
  ]);
  return upcoming.concat(past).slice(0, count);
}

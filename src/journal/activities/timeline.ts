import type { Activity } from '@/domain/records';
import { dayOf, localStartOf, shiftDay } from '@/domain/time';
import type { Reader } from '../store/access';
import { beyond, conditionsOf, selectActivities, sourceOf } from './read';
import type { ActivityFilter, Condition, ListedActivity } from './read';

/** Where a page ended. It carries the first page's `now`, so that no activity is listed twice or never. */
export interface TimelineCursor {
  now: number;
  after?: { upcoming: boolean; localStart: string; position: number };
}

export interface TimelinePage {
  activities: Activity[];
  next: TimelineCursor | null;
}

const PAGE_SIZE = 40;

/** Upcoming activities soonest first, then past ones newest first, a page at a time. */
export async function readTimeline(
  reader: Reader,
  filter: ActivityFilter,
  { now, after }: TimelineCursor,
): Promise<TimelinePage> {
  function part(upcoming: boolean, limit: number): Promise<ListedActivity[]> {
    // The + keeps SQLite on the index that gives the order. No zone's day is over two from another's.
    const conditions: Condition[] = upcoming
      ? [['+a.startAt > ? and a.localStart >= ?', now, shiftDay(dayOf(now), -2)]]
      : [['+a.startAt <= ? and a.localStart < ?', now, shiftDay(dayOf(now), 3)]];
    const order = upcoming ? 'asc' : 'desc';
    if (after?.upcoming === upcoming) conditions.unshift(beyond([after.localStart, after.position], order));
    return selectActivities(reader, [...conditions, ...conditionsOf(filter)], order, limit, sourceOf(filter));
  }

  const activities = after?.upcoming === false ? [] : await part(true, PAGE_SIZE);
  if (activities.length < PAGE_SIZE) activities.push(...(await part(false, PAGE_SIZE - activities.length)));

  const last = activities[PAGE_SIZE - 1];
  if (!last) return { activities, next: null };
  const end = { upcoming: last.startAt > now, localStart: localStartOf(last), position: last.position };
  return { activities, next: { now, after: end } };
}

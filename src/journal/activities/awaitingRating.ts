import type { Activity } from '@/domain/records';
import { dayOf, shiftDay } from '@/domain/time';
import type { Reader } from '../store/access';
import { allOf, conditionsOf, happenedBy, selectActivities } from './read';
import type { Condition } from './read';

const RECENT_DAYS = 30;

const recentAndUnrated = (now: number): Condition[] => [
  ...conditionsOf({ from: shiftDay(dayOf(now), -RECENT_DAYS) }),
  happenedBy(now),
  ['not exists (select 1 from ratings where activityId = a.id)'],
];

export async function countAwaitingRating(reader: Reader, now: number): Promise<number> {
  const [where, ...args] = allOf(recentAndUnrated(now));
  const [row] = await reader.all<{ count: number }>(
    `select count(*) count from activities a where ${where}`,
    args,
  );
  return row?.count ?? 0;
}

/** Newest first, while it is best remembered. */
export const listAwaitingRating = (reader: Reader, now: number): Promise<Activity[]> =>
  selectActivities(reader, recentAndUnrated(now), 'desc');

import sql from 'sql-template-tag';
import type { Sql } from 'sql-template-tag';
import type { Activity } from '@/domain/records';
import { dayOf, shiftDay } from '@/domain/time';
import type { Reader } from '../store/access';
import { selectActivities } from './read';
import { allOf } from '../sqlParts';
import { conditionsOf, happenedBy } from './filter';

const RECENT_DAYS = 30;

const recentAndUnrated = (now: number): Sql[] => [
  ...conditionsOf({ from: shiftDay(dayOf(now), -RECENT_DAYS) }),
  happenedBy(now),
  sql`not a.ratingSkipped`,
  sql`not exists (select 1 from ratings where activityId = a.id)`,
];

export async function countAwaitingRating(reader: Reader, now: number): Promise<number> {
  const [row] = await reader.query<{ count: number }>(
    sql`select count(*) count from activities a where ${allOf(recentAndUnrated(now))}`,
  );
  return row?.count ?? 0;
}

/** Newest first, while it is best remembered. */
export const listAwaitingRating = (reader: Reader, now: number): Promise<Activity[]> =>
  selectActivities(reader, recentAndUnrated(now), 'desc');

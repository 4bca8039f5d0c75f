import { allOf, conditionsOf, happenedBy } from '../activities/read';
import type { ActivityFilter, Condition } from '../activities/read';

/** What every statistic counts: the activities that match, less the planned and the cancelled. */
export const counted = (filter: ActivityFilter, now: number): Condition =>
  allOf([happenedBy(now), ...conditionsOf(filter)]);

import type { Sql } from 'sql-template-tag';
import { conditionsOf } from '../activities/filter';
import type { ActivityFilter } from '../activities/filter';
import { allOf } from '../sqlParts';

/** What every statistic counts: the activities that match and happened, and solo ones only when they are asked for. */
export const counted = (filter: ActivityFilter, now: number): Sql =>
  allOf(conditionsOf({ ...filter, solo: filter.solo ?? false, happenedBy: now }));

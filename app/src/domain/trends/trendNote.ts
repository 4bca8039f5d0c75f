import type { Day } from '../records';
import { sumOf, TOLERANCE } from './figures';
import { meanOverall } from './totals';
import type { Period, Totals } from './totals';

export interface TrendNote {
  verdict: 'up' | 'down' | 'steady';
  latest: { period: Period; value: number };
  before: { periods: Period[]; mean: number };
}

/** A change in a mean rating of this much, or less, is steady. */
export const STEADY_STARS = 0.3;
const STEADY_SHARE = 0.1;
const COMPARED = 3;

type Bucket = Period & Totals;

function compare(
  buckets: readonly Bucket[],
  valueOf: (bucket: Bucket) => number,
  steadyWithin: (mean: number) => number,
): TrendNote | null {
  if (buckets.length <= COMPARED) return null;
  const period = buckets.at(-1)!;
  const periods = buckets.slice(-1 - COMPARED, -1);
  const value = valueOf(period);
  const mean = sumOf(periods, valueOf) / COMPARED;
  const steady = Math.abs(value - mean) <= steadyWithin(mean) + TOLERANCE;
  return {
    verdict: steady ? 'steady' : value > mean ? 'up' : 'down',
    latest: { period, value },
    before: { periods, mean },
  };
}

/** Skips the buckets that have no rating. Null is no verdict. */
export const ratingNote = (buckets: readonly Bucket[], today: Day): TrendNote | null =>
  compare(
    buckets.filter(({ to, ratedDates }) => to < today && ratedDates > 0),
    (bucket) => meanOverall(bucket)!,
    () => STEADY_STARS,
  );

/** Takes an empty bucket as 0, unless it is from before the journal began. Null is no verdict. */
export const countNote = (buckets: readonly Bucket[], today: Day, firstDay: Day): TrendNote | null =>
  compare(
    buckets.filter(({ to }) => to < today && to >= firstDay),
    (bucket) => bucket.sex,
    (mean) => mean * STEADY_SHARE,
  );

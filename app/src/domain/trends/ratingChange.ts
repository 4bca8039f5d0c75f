import { periodOf } from './history';
import type { Change, History } from './history';
import { latestShift, runningSum, strongestCut } from './latestShift';
import type { Run } from './latestShift';
import { STEADY_STARS } from './trendNote';

export interface RatingLevel {
  count: number;
  mean: number;
}

const FEWEST_A_SIDE = 4;
export const FEWEST_RATINGS = 2 * FEWEST_A_SIDE;

/** A longer run has more places at which chance could look like a change. */
const barFor = (ratings: number, weeks: number): number =>
  3 + 0.35 * Math.log(ratings) + 0.45 * Math.log(Math.min(ratings, weeks));

/** The latest clear change in the dates' overall ratings. With `leeway`, one that falls short by up to that much. */
export function ratingChange(history: History, leeway = 0): Change<RatingLevel> | null {
  const count = runningSum(history.ratedDates);
  const sum = runningSum(history.overallSum);
  const squares = runningSum(history.overallSquares);
  const mean = (from: number, before: number): number => sum(from, before) / count(from, before);

  function cut(run: Run, extra: number): number | null {
    const [from, before] = run;
    const all = count(from, before);
    const variance = (squares(from, before) - sum(from, before) ** 2 / all) / (all - 1);
    if (all < FEWEST_RATINGS || variance <= 0) return null;
    const best = strongestCut(run, (at) => {
      const earlier = count(from, at);
      const later = all - earlier;
      // The later level starts in a week that has a rating.
      if (earlier < FEWEST_A_SIDE || later < FEWEST_A_SIDE || !history.ratedDates[at]) return -Infinity;
      const step = mean(at, before) - mean(from, at);
      if (Math.abs(step) <= STEADY_STARS) return -Infinity;
      const balance = (earlier * later) / all;
      // The mean of a few ratings strays most easily, so the logarithm takes evidence off a cut near either end.
      return (step ** 2 * balance) / variance + 3 * Math.log((4 * balance) / all);
    });
    return best.evidence > barFor(all, before - from) + extra - leeway ? best.at : null;
  }

  const shift = latestShift({ length: history.days.length, level: (run) => mean(...run), cut });
  if (!shift) return null;
  const [earlier, later] = [shift.earlier, shift.later].map((run) => ({
    ...periodOf(history, run),
    count: count(...run),
    mean: mean(...run),
  }));
  return { direction: later!.mean > earlier!.mean ? 'up' : 'down', earlier: earlier!, later: later! };
}

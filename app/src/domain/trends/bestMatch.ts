import type { RankedContact } from './compatibility';
import { tenths } from './figures';

/** Nobody "suits you" at less. */
export const LOWEST_BEST_SCORE = 3.5;

/** "Best" compares, so it takes a ranking of this many. */
export const FEWEST_RANKED = 2;

/** The best of those whom the owner has not ended or last answered No about. Scores that are shown alike tie. */
export function bestMatches(ranking: readonly RankedContact[]): RankedContact[] {
  if (ranking.length < FEWEST_RANKED) return [];
  const wanted = ranking.filter(({ status, lastAnswer }) => status !== 'ended' && lastAnswer !== 'no');
  const highest = tenths(wanted[0]?.score ?? 0);
  return highest < LOWEST_BEST_SCORE ? [] : wanted.filter(({ score }) => tenths(score) === highest);
}

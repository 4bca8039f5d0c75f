/** Fewer ratings than this show no direction. */
export const FEWEST_FOR_DRIFT = 5;

const LEAST_SPREAD = 1.5;
const SPREADS_IN_ALL = 10;

/** Each rating averaged with its neighbours, the nearer weighing more. The more there are, the further it reaches. */
export function driftOf(ratings: readonly number[]): number[] {
  const spread = Math.max(LEAST_SPREAD, ratings.length / SPREADS_IN_ALL);
  const weights = ratings.map((_, distance) => Math.exp(-0.5 * (distance / spread) ** 2));
  return ratings.map((_, at) => {
    let [sum, total] = [0, 0];
    for (let other = 0; other < ratings.length; other++) {
      const weight = weights[at > other ? at - other : other - at]!;
      sum += weight * ratings[other]!;
      total += weight;
    }
    return sum / total;
  });
}

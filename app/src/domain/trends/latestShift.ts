/** Weeks by their index: the first, and the one after the last. */
export type Run = readonly [from: number, before: number];

export interface Shift {
  earlier: Run;
  later: Run;
}

/** What a search for a change must know of a weekly series. */
export interface WeeklySeries {
  length: number;
  level(run: Run): number;
  /** The week that parts a run into two levels, if the evidence passes the usual bar by this much. */
  cut(run: Run, extra: number): number | null;
}

// Each further look is one more chance to be fooled, and must not undo a change that was found.
const FURTHER_LOOK = 3;

/** Cuts, then cuts what is left after the cut, for as long as it can. */
function lastCut(series: WeeklySeries, [from, before]: Run, extra: number): Shift | null {
  const at = series.cut([from, before], extra);
  if (at === null) return null;
  return lastCut(series, [at, before], FURTHER_LOOK) ?? { earlier: [from, at], later: [at, before] };
}

/** The level that holds now and the one just before it, so that an end is not hidden by the start before it. */
export function latestShift(series: WeeklySeries): Shift | null {
  const shift = lastCut(series, [0, series.length], 0);
  if (!shift) return null;
  const { earlier, later } = shift;
  const nearer = lastCut(series, earlier, FURTHER_LOOK)?.later ?? earlier;
  const step = (run: Run): number => series.level(later) - series.level(run);
  return { earlier: step(nearer) / step(earlier) >= 0.5 ? nearer : earlier, later };
}

/** The sum of any run of the values, at no cost for its length. */
export function runningSum(values: readonly number[]): (from: number, before: number) => number {
  const sums = [0];
  for (let at = 0; at < values.length; at++) sums.push(sums[at]! + values[at]!);
  return (from, before) => sums[before]! - sums[from]!;
}

/** The cut with the most evidence. Of equals it is the earliest. */
export function strongestCut(
  [from, before]: Run,
  evidence: (at: number) => number,
): { at: number; evidence: number } {
  const best = { at: from, evidence: -Infinity };
  for (let at = from + 1; at < before; at++) {
    const found = evidence(at);
    if (found > best.evidence) Object.assign(best, { at, evidence: found });
  }
  return best;
}

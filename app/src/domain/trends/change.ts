import type { Day } from '../records';
import { daysBetween, shiftDay } from '../time';
import { sumOf } from './figures';
import { addUp, meanOverall, totalsPer } from './totals';
import type { DayTotals, Period, Totals } from './totals';

export interface Change {
  /** `unclear` could well be chance. `tooFew` has too little to compare. */
  verdict: 'up' | 'down' | 'unclear' | 'tooFew';
  earlier: Period & Totals;
  later: Period & Totals;
}

/** In standard errors. Chance alone goes further about 1 time in 17. */
const CLEAR = 1.9;
export const FEWEST_RATINGS = 3;
export const FEWEST_DAYS = 14;
const SLICES = 16;

const lengthOf = ({ from, to }: Period): number => daysBetween(from, to) + 1;

/** The first day of each part, and the day after the last. Spare days go to later parts, since today is not over yet. */
function cuts(span: Period, parts: number): Day[] {
  const days = lengthOf(span);
  return Array.from({ length: parts + 1 }, (_, part) =>
    shiftDay(span.from, Math.floor((part * days) / parts)),
  );
}

function split(span: Period, parts: number): Period[] {
  const starts = cuts(span, parts);
  return starts.slice(1).map((next, part) => ({ from: starts[part]!, to: shiftDay(next, -1) }));
}

const slicesIn = (span: Period): number => Math.min(SLICES, lengthOf(span));

/** The days at which the comparisons over this span start or end a part. */
export const cutsFor = (span: Period): Day[] => [...cuts(span, 2), ...cuts(span, slicesIn(span))];

function halves(days: readonly DayTotals[], span: Period): Omit<Change, 'verdict'> {
  const [earlier, later] = totalsPer(split(span, 2), days);
  return { earlier: earlier!, later: later! };
}

function verdictOn(difference: number, variance: number): Change['verdict'] {
  if (variance <= 0 || Math.abs(difference) <= CLEAR * Math.sqrt(variance)) return 'unclear';
  return difference > 0 ? 'up' : 'down';
}

const sampleVariance = (count: number, sum: number, squares: number): number =>
  (squares - sum ** 2 / count) / (count - 1);

/** Whether the later half's dates are rated differently, beyond what shuffling the ratings would give. */
export function ratingChange(days: readonly DayTotals[], span: Period): Change {
  const { earlier, later } = halves(days, span);
  if (Math.min(earlier.ratedDates, later.ratedDates) < FEWEST_RATINGS)
    return { verdict: 'tooFew', earlier, later };
  const { ratedDates, overallSum, overallSquares } = addUp([earlier, later]);
  const spread = sampleVariance(ratedDates, overallSum, overallSquares);
  const verdict = verdictOn(
    meanOverall(later)! - meanOverall(earlier)!,
    spread * (1 / earlier.ratedDates + 1 / later.ratedDates),
  );
  return { verdict, earlier, later };
}

/** Whether the later half has more or less than its share of the sex. */
export function frequencyChange(days: readonly DayTotals[], span: Period): Change {
  const { earlier, later } = halves(days, span);
  const total = earlier.sex + later.sex;
  const length = lengthOf(span);
  if (total === 0 || length < FEWEST_DAYS) return { verdict: 'tooFew', earlier, later };

  // Sex comes in spells, and one busy holiday is no trend. The slices measure how uneven it is.
  const slices = totalsPer(split(span, slicesIn(span)), days);
  const squares = sumOf(slices, ({ sex }) => sex ** 2);
  const spread = Math.max(total, slices.length * sampleVariance(slices.length, total, squares));
  const share = lengthOf(later) / length;
  const excess = later.sex - total * share;
  // Counts are whole, so half of one is no evidence.
  const beyondRounding = Math.sign(excess) * Math.max(0, Math.abs(excess) - 0.5);
  return { verdict: verdictOn(beyondRounding, spread * share * (1 - share)), earlier, later };
}

import { nameKey } from '../text';
import { TOLERANCE } from './figures';
import { STEADY_STARS } from './trendNote';

/** Some rated dates, and the sum of their overall ratings. */
export interface RatedDates {
  count: number;
  sum: number;
}

/** The dates that share a tag, or a place under any of its spellings. */
export interface Trait extends RatedDates {
  name: string;
  tagId?: string;
  spellings?: string[];
}

export interface Standout extends Trait {
  mean: number;
}

export interface Standouts {
  /** Of all rated dates. */
  mean: number;
  count: number;
  better: Standout[];
  worse: Standout[];
}

export const FEWEST_DATES = 3;
const MOST_LISTED = 8;

/** `The Bell` and `the bell` are one place, named as it was most often written. */
export function mergePlaces(places: readonly Trait[]): Trait[] {
  const merged = new Map<string, Trait & { spellings: string[] }>();
  for (const { name, count, sum } of [...places].sort((a, b) => b.count - a.count)) {
    const place = merged.get(nameKey(name)) ?? { name, count: 0, sum: 0, spellings: [] };
    place.count += count;
    place.sum += sum;
    place.spellings.push(name);
    merged.set(nameKey(name), place);
  }
  return [...merged.values()];
}

/** Null when no date is rated. */
export function standoutsOf(traits: readonly Trait[], all: RatedDates): Standouts | null {
  if (all.count === 0) return null;
  const usual = all.sum / all.count;
  const candidates = traits
    .filter(({ count }) => count >= FEWEST_DATES)
    .map((trait) => ({ ...trait, mean: trait.sum / trait.count }));
  // A gap that many dates show is surer than a wider one from three.
  const evidence = ({ mean, count }: Standout): number => Math.abs(mean - usual) * Math.sqrt(count);
  const side = (sign: number): Standout[] =>
    candidates
      .filter(({ mean }) => sign * (mean - usual) > STEADY_STARS + TOLERANCE)
      .sort((a, b) => evidence(b) - evidence(a))
      .slice(0, MOST_LISTED)
      .sort((a, b) => sign * (b.mean - a.mean));
  return { mean: usual, count: all.count, better: side(1), worse: side(-1) };
}

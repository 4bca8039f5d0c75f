import { groupBy } from '../grouping';
import { nameKey } from '../text';
import type { Weekday } from '../time';
import { sumOf, TOLERANCE } from './figures';
import type { CountsBy } from './rhythm';
import type { Chart, Counts } from './totals';
import { STEADY_STARS } from './trendNote';

/** The shortest length of each band, in minutes. A change here needs a new journal version. */
export const LENGTH_BANDS = [0, 30, 60, 120, 240] as const;

/** Something that entries have in common. */
export type Trait =
  | { type: 'tag'; id: string; name: string }
  | { type: 'place'; name: string; spellings: string[] }
  | { type: 'weekday'; weekday: Weekday }
  | { type: 'length'; least: number; before: number | null };

export interface RatedTrait {
  trait: Trait;
  /** Of the rated entries that have it. */
  count: number;
  mean: number;
  /** Too few to go by. */
  thin: boolean;
  standsOut: 'better' | 'worse' | null;
}

export interface Traits {
  /** Of all rated entries. */
  count: number;
  mean: number;
  /** Tags and places best first, with the thin ones last. Weekdays and lengths in their own order. */
  traits: RatedTrait[];
}

export interface TraitCounts {
  tags: (Counts & { value: string; name: string })[];
  places: CountsBy<string>;
  weekdays: CountsBy<Weekday>;
  lengths: CountsBy<number>;
}

const FEWEST_TO_GO_BY = 5;
/** In standard errors, taking ratings to spread by one star. */
const CLEAR = 2.5;

interface Stars {
  count: number;
  sum: number;
}

const STARS: Record<Chart, (counts: Counts) => Stars> = {
  dates: ({ ratedDates, overallSum }) => ({ count: ratedDates, sum: overallSum }),
  sex: ({ ratedSex, satisfactionSum }) => ({ count: ratedSex, sum: satisfactionSum }),
};

const together = (parts: Stars[]): Stars => ({
  count: sumOf(parts, ({ count }) => count),
  sum: sumOf(parts, ({ sum }) => sum),
});

/** Groups what differs only in case, in the order given. */
export function bySpelling<T>(items: readonly T[], nameOf: (item: T) => string): T[][] {
  return [...groupBy(items, (item) => nameKey(nameOf(item))).values()];
}

function rate(trait: Trait, { count, sum }: Stars, all: Stars): RatedTrait {
  const [mean, others] = [sum / count, all.count - count];
  const thin = count < FEWEST_TO_GO_BY;
  const gap = mean - (all.sum - sum) / others;
  const clear =
    !thin &&
    others >= FEWEST_TO_GO_BY &&
    Math.abs(gap) > Math.max(STEADY_STARS, CLEAR * Math.sqrt(1 / count + 1 / others)) + TOLERANCE;
  return { trait, count, mean, thin, standsOut: clear ? (gap > 0 ? 'better' : 'worse') : null };
}

const bestFirst = (a: RatedTrait, b: RatedTrait): number =>
  Number(a.thin) - Number(b.thin) || b.mean - a.mean || b.count - a.count;

/** What goes with dates, or with sex. Null when none is rated. */
export function traitsOf(chart: Chart, { tags, places, weekdays, lengths }: TraitCounts): Traits | null {
  const starsOf = STARS[chart];
  const all = together(weekdays.map(starsOf));
  if (all.count === 0) return null;
  const rated = (trait: Trait, ...rows: Counts[]): RatedTrait[] => {
    const stars = together(rows.map(starsOf));
    return stars.count ? [rate(trait, stars, all)] : [];
  };
  // A place is named as it was most often written.
  const mostUsedFirst = [...places].sort((a, b) => b[chart] - a[chart]);
  const named = [
    ...tags.flatMap((row) => rated({ type: 'tag', id: row.value, name: row.name }, row)),
    ...bySpelling(mostUsedFirst, ({ value }) => value).flatMap((rows) =>
      rated({ type: 'place', name: rows[0]!.value, spellings: rows.map(({ value }) => value) }, ...rows),
    ),
  ];
  const traits = [
    ...named.sort(bestFirst),
    ...weekdays.flatMap((row) => rated({ type: 'weekday', weekday: row.value }, row)),
    ...lengths.flatMap((row) => {
      const before = LENGTH_BANDS.find((least) => least > row.value) ?? null;
      return rated({ type: 'length', least: row.value, before }, row);
    }),
  ];
  return { count: all.count, mean: all.sum / all.count, traits };
}

/** Those that stand out one way, the surest first: a gap that many entries show is surer than a wider one from five. */
export function standouts({ mean: usual, traits }: Traits, way: 'better' | 'worse'): RatedTrait[] {
  const evidence = ({ mean, count }: RatedTrait): number => Math.abs(mean - usual) * Math.sqrt(count);
  return traits.filter(({ standsOut }) => standsOut === way).sort((a, b) => evidence(b) - evidence(a));
}

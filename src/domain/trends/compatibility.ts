import type { Contact } from '../records';
import { fold } from '../text';
import { sumOf, TOLERANCE } from './figures';

export const WEIGHTS = { overall: 0.5, chemistry: 0.3, satisfaction: 0.2 } as const;
export const FEWEST_TO_RANK = 2;

export type Part = keyof typeof WEIGHTS;

/** Each part is the mean of the ratings that have it. */
export type Parts = Record<Part, number | null>;

export type RatedContact = Pick<Contact, 'id' | 'name' | 'nickname' | 'howMet' | 'status'> &
  Parts & { rated: number };

export type RankedContact = RatedContact & { score: number };

const PARTS = Object.keys(WEIGHTS) as Part[];

/** A part with no ratings weighs nothing, and the others are rescaled. */
export function scoreOf(parts: Parts): number {
  let sum = 0;
  let weights = 0;
  PARTS.forEach((part) => {
    const mean = parts[part];
    if (mean === null) return;
    sum += mean * WEIGHTS[part];
    weights += WEIGHTS[part];
  });
  return sum / weights;
}

/** Each part's share of the score. */
export function weightsOf(parts: Parts): { part: Part; mean: number | null; weight: number }[] {
  const weightOf = (part: Part): number => (parts[part] === null ? 0 : WEIGHTS[part]);
  const total = sumOf(PARTS, weightOf);
  return PARTS.map((part) => ({ part, mean: parts[part], weight: weightOf(part) / total }));
}

function byRank(a: RankedContact, b: RankedContact): number {
  const lead = b.score - a.score;
  if (lead > TOLERANCE || lead < -TOLERANCE) return lead;
  return b.rated - a.rated || fold(a.name).localeCompare(fold(b.name));
}

export const rank = (contacts: readonly RatedContact[]): RankedContact[] =>
  contacts
    .filter(({ rated }) => rated >= FEWEST_TO_RANK)
    .map((contact) => ({ score: scoreOf(contact), ...contact }))
    .sort(byRank);

export const withoutEnded = (ranking: readonly RankedContact[]): RankedContact[] =>
  ranking.filter(({ status }) => status !== 'ended');

import type { Contact, SeeAgain } from '../records';
import { fold } from '../text';
import { TOLERANCE } from './figures';

const WEIGHTS = { overall: 0.5, chemistry: 0.3, satisfaction: 0.2 } as const;
const FEWEST_TO_RANK = 2;

export type Part = keyof typeof WEIGHTS;

/** Each part is the mean of the ratings that have it. */
export type Parts = Record<Part, number | null>;

export type RatedContact = Pick<Contact, 'id' | 'name' | 'nickname' | 'howMet' | 'status'> &
  Parts & {
    rated: number;
    /** To "Would see again", of those that were given. */
    lastAnswer: SeeAgain | null;
  };

export type RankedContact = RatedContact & { score: number };

const PARTS = Object.keys(WEIGHTS) as Part[];

/** A part with no ratings weighs nothing, and the others are rescaled. */
const totalWeight = ({ overall, chemistry, satisfaction }: Parts): number =>
  (overall === null ? 0 : WEIGHTS.overall) +
  (chemistry === null ? 0 : WEIGHTS.chemistry) +
  (satisfaction === null ? 0 : WEIGHTS.satisfaction);

// Spelled out, since a phone has no JIT to make a loop cheap for a thousand people.
export const scoreOf = (parts: Parts): number =>
  ((parts.overall ?? 0) * WEIGHTS.overall +
    (parts.chemistry ?? 0) * WEIGHTS.chemistry +
    (parts.satisfaction ?? 0) * WEIGHTS.satisfaction) /
  totalWeight(parts);

/** Each part's share of the score. */
export const weightsOf = (parts: Parts): { part: Part; mean: number | null; weight: number }[] =>
  PARTS.map((part) => {
    const mean = parts[part];
    return { part, mean, weight: mean === null ? 0 : WEIGHTS[part] / totalWeight(parts) };
  });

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

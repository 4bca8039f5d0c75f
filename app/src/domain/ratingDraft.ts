import * as v from 'valibot';
import { includesSex } from './activity';
import { checkNotes } from './checks';
import type { MaybeProblem } from './failure';
import { blankOf, draftShapesOf } from './fields';
import { RATING } from './records';
import type { Activity, RatingValues } from './records';

declare module './failure' {
  interface ProblemValues {
    noStars: { score: Score };
  }
}

export interface RatingDraft extends Omit<RatingValues, 'overall'> {
  overall: number | null;
}

export const SCORES = ['overall', 'chemistry', 'satisfaction'] as const;

export type Score = (typeof SCORES)[number];

export type StarsDraft = Pick<RatingDraft, Score>;

export const RATING_DRAFT = v.object({ ...draftShapesOf(RATING), overall: v.nullable(v.number()) });

export const BLANK_RATING: RatingDraft = { ...blankOf(RATING), overall: null };

type Rated = Pick<Activity, 'kind' | 'solo'>;

export function scoresFor({ kind, solo }: Rated): Score[] {
  if (solo) return ['overall'];
  return includesSex(kind) ? [...SCORES] : ['overall', 'chemistry'];
}

/** An editor asks for every score, except one that the stored rating has always been without. */
export function checkStarsGiven(
  stars: StarsDraft,
  activity: Rated,
  stored: (Rated & Pick<Activity, 'rating'>) | null,
): Partial<Record<Score, MaybeProblem>> {
  const neverHad = (score: Score): boolean =>
    stored?.rating?.[score] === null && scoresFor(stored).includes(score);
  const missing = scoresFor(activity).filter((score) => !stars[score] && !neverHad(score));
  return Object.fromEntries(missing.map((score) => [score, { code: 'noStars', score }]));
}

export const checkRatingDraft = (
  draft: RatingDraft,
  activity: Activity,
): Partial<Record<keyof RatingDraft, MaybeProblem>> => ({
  ...checkStarsGiven(draft, activity, activity),
  note: checkNotes(draft.note),
});

import * as v from 'valibot';
import { includesSex } from './activity';
import { checkNotes } from './checks';
import type { MaybeProblem } from './failure';
import { draftShapesOf } from './fields';
import { RATING } from './records';
import type { Activity, Kind, RatingValues } from './records';

export interface RatingDraft extends Omit<RatingValues, 'overall'> {
  overall: number | null;
}

export type Score = 'overall' | 'chemistry' | 'satisfaction';

export type StarsDraft = Pick<RatingDraft, Score>;

export const RATING_DRAFT = v.object({ ...draftShapesOf(RATING), overall: v.nullable(v.number()) });

export const BLANK_RATING: RatingDraft = {
  overall: null,
  chemistry: null,
  satisfaction: null,
  seeAgain: null,
  note: '',
};

/** An editor asks for every score, except one that the stored rating has always been without. */
export function checkStarsGiven(
  { overall, chemistry, satisfaction }: StarsDraft,
  kind: Kind,
  stored: Pick<Activity, 'kind' | 'rating'> | null,
): Record<keyof StarsDraft, MaybeProblem> {
  const neverHadChemistry = stored?.rating?.chemistry === null;
  const neverHadSatisfaction = stored?.rating?.satisfaction === null && includesSex(stored.kind);
  return {
    overall: overall ? undefined : 'Choose 1 to 5 stars for overall.',
    chemistry: chemistry || neverHadChemistry ? undefined : 'Choose 1 to 5 stars for chemistry.',
    satisfaction:
      satisfaction || !includesSex(kind) || neverHadSatisfaction
        ? undefined
        : 'Choose 1 to 5 stars for satisfaction.',
  };
}

export const checkRatingDraft = (
  draft: RatingDraft,
  activity: Pick<Activity, 'kind' | 'rating'>,
): Partial<Record<keyof RatingDraft, MaybeProblem>> => ({
  ...checkStarsGiven(draft, activity.kind, activity),
  note: checkNotes(draft.note),
});

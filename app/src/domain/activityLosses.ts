import { includesSex } from './activity';
import { canBeRated, hasStars } from './activityDraft';
import type { ActivityDraft } from './activityDraft';
import type { Activity } from './records';

export type Lost =
  'rating' | 'ratingAndNote' | 'chemistry' | 'satisfaction' | 'seeAgain' | 'protection' | 'methods';

export interface Loss {
  /** Null when the owner cleared it. */
  cause: 'future' | 'cancelled' | 'noSex' | 'solo' | null;
  lost: Lost[];
}

const those = (had: Partial<Record<Lost, unknown>>): Lost[] =>
  (Object.keys(had) as Lost[]).filter((name) => had[name]);

/** What saving would throw away. */
export function lossesFromSaving(draft: ActivityDraft, stored: Activity | null, now: number): Loss[] {
  const rating = stored?.rating?.note ? 'ratingAndNote' : 'rating';
  const keepsRating = hasStars(draft) && canBeRated(draft, stored, now);
  const losses: Loss[] = [];
  if (!hasStars(draft)) {
    if (stored?.rating) losses.push({ cause: null, lost: [rating] });
  } else if (!keepsRating) {
    losses.push({ cause: draft.cancelled && !stored?.rating ? 'cancelled' : 'future', lost: [rating] });
  }

  const ofSex = {
    satisfaction: keepsRating && draft.satisfaction,
    protection: (draft.protection ?? 'unknown') !== 'unknown',
    methods: draft.methods.length > 0 || draft.typedMethod.trim(),
  };
  if (draft.solo && !stored?.solo) {
    const ofPartner = { chemistry: draft.chemistry, seeAgain: stored?.rating?.seeAgain };
    losses.push({ cause: 'solo', lost: those({ ...(keepsRating && ofPartner), ...ofSex }) });
  } else if (!includesSex(draft.kind)) losses.push({ cause: 'noSex', lost: those(ofSex) });
  return losses.filter(({ lost }) => lost.length > 0);
}

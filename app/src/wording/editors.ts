import { t } from '@lingui/core/macro';
import type { Loss, Lost } from '@/domain/activityLosses';
import type { Words } from './words';

export const EDITOR_WORDS: Words<'noStars' | 'nobodyChosen' | 'nameNotChosen' | 'noTime'> = {
  noStars: ({ score }) =>
    ({
      overall: t`Choose 1 to 5 stars for overall.`,
      chemistry: t`Choose 1 to 5 stars for chemistry.`,
      satisfaction: t`Choose 1 to 5 stars for satisfaction.`,
    })[score],
  nobodyChosen: () => t`Choose at least one person.`,
  nameNotChosen: ({ name }) => t`Choose who “${name}” is, or clear the name.`,
  noTime: () => t`Choose a time.`,
};

const CAUSES: Record<NonNullable<Loss['cause']>, () => string> = {
  future: () => t`This is now in the future.`,
  cancelled: () => t`This is marked as cancelled.`,
  noSex: () => t`This is now a date without sex.`,
  solo: () => t`This is now just you.`,
};

const LOST: Record<Lost, () => string> = {
  rating: () => t`The rating will be removed.`,
  ratingAndNote: () => t`The rating and its note will be removed.`,
  chemistry: () => t`The chemistry that you recorded will be removed.`,
  satisfaction: () => t`The satisfaction that you recorded will be removed.`,
  seeAgain: () => t`Your answer to “Would see again” will be removed.`,
  protection: () => t`Your answer about protection will be removed.`,
  methods: () => t`The methods that you chose will be removed.`,
};

/** A sentence a line, and a paragraph for each cause. */
export const lossesInWords = (losses: Loss[]): string =>
  losses
    .map(({ cause, lost }) =>
      [...(cause ? [CAUSES[cause]()] : []), ...lost.map((each) => LOST[each]())].join('\n'),
    )
    .join('\n\n');

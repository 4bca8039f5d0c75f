import { t } from '@lingui/core/macro';
import type { Activity, Kind, Person, Protection, SeeAgain } from '@/domain/records';
import type { Score } from '@/domain/ratingDraft';
import { withCommas } from './lists';
import { formatNumber } from './numbers';

const KIND_NAMES: Record<Kind, () => string> = {
  date: () => t({ message: 'Date', context: 'a romantic meeting' }),
  sex: () => t({ message: 'Sex', context: 'sexual activity' }),
  both: () => t`Date with sex`,
};

export const kindName = (kind: Kind): string => KIND_NAMES[kind]();

const ANSWER_NAMES: Record<Protection | SeeAgain, () => string> = {
  yes: () => t`Yes`,
  no: () => t`No`,
  unknown: () => t({ message: 'Unknown', comment: 'Whether protection was used' }),
  unsure: () => t({ message: 'Unsure', comment: 'Whether one would see someone again' }),
};

export const answerName = (answer: Protection | SeeAgain): string => ANSWER_NAMES[answer]();

const SCORE_NAMES: Record<Score, () => string> = {
  overall: () => t({ message: 'Overall', comment: 'A score of 1 to 5 stars' }),
  chemistry: () => t({ message: 'Chemistry', comment: 'A score of 1 to 5 stars for attraction' }),
  satisfaction: () => t({ message: 'Satisfaction', comment: 'A score of 1 to 5 stars for sex' }),
};

export const scoreName = (score: Score): string => SCORE_NAMES[score]();

export const justMe = (): string => t({ message: 'Just me', comment: 'Who an activity was with: nobody' });

export const someoneElse = (): string =>
  t({ message: 'Someone else', comment: 'A partner who is not named' });

type Company = Partial<Pick<Activity, 'solo' | 'someoneElse'>> & {
  people: readonly Pick<Person, 'name'>[];
};

/** Who an activity was with. */
export function whoOf(company: Company): string {
  const names = withCommas(company.people.map(({ name }) => name));
  if (names) return company.someoneElse ? t`${names} and someone else` : names;
  if (company.solo) return justMe();
  return company.someoneElse ? someoneElse() : t`unknown person`;
}

export function durationOf(total: number): string {
  const hours = formatNumber(Math.floor(total / 60));
  const minutes = formatNumber(total % 60);
  if (total < 60) return t`${minutes} min`;
  return total % 60 ? t`${hours} h ${minutes} min` : t`${hours} h`;
}

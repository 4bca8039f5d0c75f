import { t } from '@lingui/core/macro';
import type { CheckProblems, TextKind } from '@/domain/checks';
import { withCommas } from './lists';
import { formatNumber } from './numbers';
import type { Words } from './words';

const TOO_LONG: Record<TextKind, (most: string) => string> = {
  name: (most) => t`A name can have up to ${most} characters. Shorten it.`,
  tag: (most) => t`A tag can have up to ${most} characters. Shorten it.`,
  place: (most) => t`A place can have up to ${most} characters. Shorten it.`,
  nickname: (most) => t`A nickname can have up to ${most} characters. Shorten it.`,
  howMet: (most) => t`How you met can have up to ${most} characters. Shorten it.`,
  note: (most) => t`A note can have up to ${most} characters. Shorten it.`,
};

export const CHECK_WORDS: Words<keyof CheckProblems> = {
  tooLong: ({ kind, most }) => TOO_LONG[kind](formatNumber(most)),
  notText: () => t`This holds a character that is not text. Type it again.`,
  notAChoice({ value, choices }) {
    const allowed = withCommas(choices);
    return t`“${value}” must be one of ${allowed}.`;
  },
  notStars: ({ score }) =>
    ({
      overall: t`Overall must be 1 to 5 whole stars.`,
      chemistry: t`Chemistry must be 1 to 5 whole stars.`,
      satisfaction: t`Satisfaction must be 1 to 5 whole stars.`,
    })[score],
  noName: () => t`Enter a name.`,
  noTagName: () => t`Enter a name for the tag.`,
  noNoteText: () => t`Write a line, or go back.`,
  noteAhead: () => t`Choose today or an earlier day.`,
  notAColor: () => t`A colour must look like #0B7A75.`,
  phoneLength: () => t`Enter a number of 6 to 20 digits.`,
  phoneCharacters: () => t`Use only digits, spaces, brackets and dashes, with + at the start.`,
  twoPhones: () => t`That looks like two numbers. Keep one here, and put the other in the notes.`,
  notAnEmail: () => t`Enter one address, like name@example.com.`,
  notABirthday: () => t`That birthday is not a real day.`,
  halfABirthday: () => t`Give both the day and the month.`,
  notABirthYear: () => t`Write the year like 1994, or leave it empty.`,
  birthdayAhead: () => t`That birthday is in the future.`,
  notADuration: () => t`Enter whole minutes from 1 to 1440.`,
  notADay: () => t`Choose a real day.`,
  notATime: () => t`Choose a real time.`,
  before1970: () => t`Choose a day from 1970 on.`,
  tooFarAhead: () => t`Choose a day within the next 2 years.`,
  startOffItsDay: () => t`The start is not on its day.`,
};

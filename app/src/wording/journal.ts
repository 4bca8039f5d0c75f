import { plural, t } from '@lingui/core/macro';
import type { JournalProblems } from '@/journal/problems';
import type { Words } from './words';

export const JOURNAL_WORDS: Words<keyof JournalProblems> = {
  journalMissing: () => t`The journal’s file is missing from this device.`,
  journalTooNew: () => t`This journal was saved by a newer version of the app. Update the app to open it.`,
  notAJournal: () => t`The journal’s file is damaged, or is not a journal.`,
  ratedTooEarly: () => t`A planned activity cannot be rated yet.`,
  mergedWithItself: () => t`Choose another one to merge with.`,
  editedAfterMerge: () => t`This contact was edited after the merge, and undoing would lose that.`,
  photoGone: () => t`This photo is no longer in the journal.`,
  tagNameTaken: ({ name }) => t`There is already a tag “${name}”.`,
  tooManyPhotos: ({ most }) =>
    plural(most, {
      one: 'A contact can have up to # photo. Remove some.',
      other: 'A contact can have up to # photos. Remove some.',
    }),
  recordGone: ({ table }) =>
    ({
      activities: t`This activity is no longer in the journal.`,
      contacts: t`This contact is no longer in the journal.`,
      tags: t`This tag is no longer in the journal.`,
      notes: t`This note is no longer in the journal.`,
      tests: t`This test is no longer in the journal.`,
    })[table],
};

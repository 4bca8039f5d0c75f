import { plural, t } from '@lingui/core/macro';
import type { BackupProblems } from '@/transfer/backup/problems';
import type { Words } from './words';

export const BACKUP_WORDS: Words<keyof BackupProblems> = {
  notABackup: () =>
    t`This file is not a Diary backup. Choose the one whose name ends in .bak. A spreadsheet or contacts open with Import.`,
  cutOrForeign: () =>
    t`This file is cut short, or is not a Diary backup. Copy the backup again, or choose another.`,
  wrongBackupPassphrase: () =>
    t`Wrong passphrase. Check its capitals, dashes and spaces. If it is right, the file is damaged or is not a backup.`,
  damagedBackup: () =>
    t`This backup is damaged: it was cut short or altered. Copy it again, or choose another.`,
  backupTooNew: () => t`This backup was made by a newer version of the app. Update the app to restore it.`,
  noBackupChosen: () => t`Choose the backup’s file first.`,
  noBackupPassphrase: () => t`Enter the passphrase that this backup was made with.`,
  nothingToExport: () => t`There is nothing of this kind to export yet.`,
  nothingRestored({ cause }, say) {
    const why = say(cause);
    return t`Nothing was changed. ${why}`;
  },

  badRow({ table, row, cause }, say) {
    const why = say(cause);
    return t`Row ${row} of “${table}” in this backup is not valid. ${why}`;
  },
  wrongKindOfValue: ({ column }) => t`The row’s ${column} is the wrong kind of value.`,
  notAnId: () => t`The row’s id is not a valid one.`,
  repeatedRow: () => t`The row repeats an earlier one.`,
  missingRecord: () => t`The row belongs to a record that is missing.`,
  noPicture: () => t`The row holds no picture.`,

  failedReadBack({ cause }, say) {
    const why = say(cause);
    return t`The file failed its check. ${why}`;
  },
  incompleteReadBack: () => t`The file did not read back whole. Try again.`,

  shortBackupPassphrase: ({ least }) =>
    plural(least, { one: 'Use at least # character.', other: 'Use at least # characters.' }),
  spaceAroundPassphrase: () => t`Remove the space at the start or end: it is easily missed later.`,
  untypablePassphrase: () => t`This holds a character that cannot be typed. Type it again.`,
  passphraseLikeAKey: () => t`Start with something other than “raw:” or “x'”.`,
};

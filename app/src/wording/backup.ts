import { t } from '@lingui/core/macro';
import type { BackupProblems } from '@/transfer/backup/problems';
import type { Words } from './words';

export const BACKUP_WORDS: Words<keyof BackupProblems> = {
  badRow({ table, row, cause }, say) {
    const why = say(cause);
    return t`Row ${row} of “${table}” in this backup is not valid. ${why}`;
  },
  failedReadBack({ cause }, say) {
    const why = say(cause);
    return t`The file failed its check. ${why}`;
  },
};

import { Refusal } from '@/domain/failure';
import type { Problem } from '@/domain/failure';

type PlainProblem =
  | 'notABackup'
  | 'cutOrForeign'
  | 'wrongBackupPassphrase'
  | 'damagedBackup'
  | 'backupTooNew'
  | 'incompleteReadBack'
  | 'noBackupChosen'
  | 'noBackupPassphrase'
  | 'nothingToExport'
  | 'notAnId'
  | 'repeatedRow'
  | 'missingRecord'
  | 'noPicture'
  | 'spaceAroundPassphrase'
  | 'untypablePassphrase'
  | 'passphraseLikeAKey';

export interface BackupProblems extends Record<PlainProblem, object> {
  badRow: { table: string; row: number; cause: Problem };
  wrongKindOfValue: { column: string };
  failedReadBack: { cause: Problem };
  nothingRestored: { cause: Problem };
  shortBackupPassphrase: { least: number };
}

declare module '@/domain/failure' {
  interface ProblemValues extends BackupProblems {}
}

export const refusal = (code: PlainProblem): Refusal => new Refusal({ code });

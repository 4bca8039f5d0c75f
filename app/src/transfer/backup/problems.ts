import type { Problem } from '@/domain/failure';

export interface BackupProblems {
  badRow: { table: string; row: number; cause: Problem | string };
  failedReadBack: { cause: Problem | string };
}

declare module '@/domain/failure' {
  interface ProblemValues extends BackupProblems {}
}

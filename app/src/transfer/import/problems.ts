import type { Problem } from '@/domain/failure';

export interface ImportProblems {
  badRecord: { record: string; cause: Problem | string };
}

declare module '@/domain/failure' {
  interface ProblemValues extends ImportProblems {}
}

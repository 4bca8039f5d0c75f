import type { Problem } from '@/domain/failure';

export interface LockProblems {
  couldNotOpen: { cause: Problem | string };
}

declare module '@/domain/failure' {
  interface ProblemValues extends LockProblems {}
}

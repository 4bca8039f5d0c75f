import type { Problem, ProblemCode, ProblemValues } from '@/domain/failure';

/** Whole sentences for some problems: each names the cause, and says what to do. */
export type Words<Code extends ProblemCode> = {
  [C in Code]: (values: ProblemValues[C], say: (cause: Problem) => string) => string;
};

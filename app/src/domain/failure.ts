/**
 * Everything that can be wrong, by its code, with the values that tell of it. Each part of the app adds its own by
 * declaring this interface again, and wording/problems.ts does not compile until it has words for them.
 */
export interface ProblemValues {
  outOfSpace: object;
  damagedFile: { detail: string };
  deviceFailed: { detail: string };
}

export type ProblemCode = keyof ProblemValues;

export type Problem<Code extends ProblemCode = ProblemCode> = {
  [C in Code]: { code: C } & ProblemValues[C];
}[Code];

/** What a check finds: undefined when all is well. */
export type MaybeProblem = Problem | undefined;

/** An error that the journal's owner can be told of. */
export class Refusal extends Error {
  override name = 'Refusal';
  readonly problem: Problem;

  constructor(problem: Problem) {
    super(problem.code);
    this.problem = problem;
  }
}

export function refuseIf(problem: MaybeProblem): void {
  if (problem) throw new Refusal(problem);
}

/** What to tell the owner about any error. */
export function problemOf(error: unknown): Problem {
  if (error instanceof Refusal) return error.problem;
  const detail = error instanceof Error ? error.message : String(error);
  if (/disk is full|SQLITE_FULL|quota|ENOSPC|no space/i.test(detail)) return { code: 'outOfSpace' };
  return { code: /malformed|not a database/i.test(detail) ? 'damagedFile' : 'deviceFailed', detail };
}

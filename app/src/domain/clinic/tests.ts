import type { MaybeProblem } from '../failure';
import type { Day, TestResult, TestValues } from '../records';
import { isDay } from '../time';

/** In months. */
export const TEST_INTERVALS = [1, 2, 3, 6, 12] as const;

export type TestInterval = (typeof TEST_INTERVALS)[number];

export interface HealthProblems {
  dayToCome: object;
}

declare module '../failure' {
  interface ProblemValues extends HealthProblems {}
}

export function checkPastDay(day: Day, today: Day): MaybeProblem {
  if (!isDay(day)) return { code: 'notADay' };
  if (day < '1970') return { code: 'before1970' };
  return day > today ? { code: 'dayToCome' } : undefined;
}

export const infectionsWith = (wanted: TestResult, { results }: Pick<TestValues, 'results'>): string[] =>
  results.filter(({ result }) => result === wanted).map(({ infection }) => infection);

export const isPositive = (test: Pick<TestValues, 'results'>): boolean =>
  infectionsWith('positive', test).length > 0;

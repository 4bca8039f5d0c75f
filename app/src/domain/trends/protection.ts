import type { MaybeProblem } from '../failure';
import type { Day, Protection } from '../records';
import { isDay } from '../time';

export type ProtectionCounts = Record<Protection, number>;

export const timesOf = ({ yes, no, unknown }: ProtectionCounts): number => yes + no + unknown;

/**
 * In whole percent of the times for which it is recorded, and null when there are none.
 * It is 100 or 0 only when that is exact: one time in 300 matters at a clinic.
 */
export function protectedPercent({ yes, no }: ProtectionCounts): number | null {
  if (yes + no === 0) return null;
  const percent = Math.round((100 * yes) / (yes + no));
  return yes && no ? Math.min(99, Math.max(1, percent)) : percent;
}

export function checkTestDay(day: Day, today: Day): MaybeProblem {
  if (!isDay(day) || day < '1970') return 'Choose a real day, from 1970 on.';
  return day > today ? 'Choose today or an earlier day.' : undefined;
}

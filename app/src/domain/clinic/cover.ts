import { BARRIERS, isMethod } from '../health';
import type { ActivityValues } from '../records';

export const COVERS = ['barrier', 'noBarrier', 'unspecified', 'unknown'] as const;

/** What an entry says about a barrier. `unspecified` is Yes to protection, with no method that tells. */
export type BarrierUse = (typeof COVERS)[number];

export const isBarrier = (method: string): boolean => (BARRIERS as readonly string[]).includes(method);

export function coverOf({ protection, methods }: Pick<ActivityValues, 'protection' | 'methods'>): BarrierUse {
  // "No" beside a condom may be one that broke, so the answer outweighs the method.
  if (protection === 'no') return 'noBarrier';
  if (methods.some(isBarrier)) return 'barrier';
  if (protection !== 'yes') return 'unknown';
  // A method in the owner's own words may or may not be a barrier.
  return methods.length > 0 && methods.every(isMethod) ? 'noBarrier' : 'unspecified';
}

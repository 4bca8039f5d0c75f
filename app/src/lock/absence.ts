import type { Clock } from './parts';

/** A spell in the background. */
export interface Absence {
  wallMs: number;
  monotonicMs: number;
  /** How long one of the app's own trips out may keep it away. */
  allowanceMs: number;
}

export const absenceFrom = (clock: Clock, allowanceMs: number): Absence => ({
  wallMs: clock.wallMs(),
  monotonicMs: clock.monotonicMs(),
  allowanceMs,
});

/** Either clock may tell: the monotonic one stops while a phone sleeps, and the other can be set back. */
export function isTooLong(absence: Absence, clock: Clock, timeoutSec: number): boolean {
  const limit = Math.max(timeoutSec * 1000, absence.allowanceMs);
  const byWall = clock.wallMs() - absence.wallMs;
  return byWall < 0 || byWall >= limit || clock.monotonicMs() - absence.monotonicMs >= limit;
}

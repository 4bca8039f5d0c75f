import type { Clock } from './parts';

/** How long a journal stays open with no touch, key or progress. */
export const IDLE_MINUTES = 5;

/** One instant, by both clocks. */
export interface Moment {
  wallMs: number;
  monotonicMs: number;
}

/** When the app went to the background. */
export interface Absence extends Moment {
  /** How long a picker, the camera or a share sheet that the app opened may keep it there. */
  allowanceMs: number;
}

export const momentOn = (clock: Clock): Moment => ({
  wallMs: clock.wallMs(),
  monotonicMs: clock.monotonicMs(),
});

/** By whichever clock shows more: the monotonic one stops while a device sleeps, and the other can be set back. */
const msSince = (moment: Moment, clock: Clock): number =>
  Math.max(clock.wallMs() - moment.wallMs, clock.monotonicMs() - moment.monotonicMs);

export const isAwayTooLong = (absence: Absence, clock: Clock, timeoutSec: number): boolean =>
  clock.wallMs() < absence.wallMs ||
  msSince(absence, clock) >= Math.max(timeoutSec * 1000, absence.allowanceMs);

export const isIdleTooLong = (lastUse: Moment, clock: Clock): boolean =>
  msSince(lastUse, clock) >= IDLE_MINUTES * 60_000;

import * as v from 'valibot';
import type { Day, Test } from '../records';
import { isDay, shiftMonths } from '../time';

export const LOOK_BACK_MONTHS = [3, 6, 12] as const;

/** Since the last test, a number of months, or from a day. */
export const LOOK_BACK = v.union([
  v.literal('lastTest'),
  v.picklist(LOOK_BACK_MONTHS),
  v.object({ from: v.pipe(v.string(), v.check(isDay)) }),
]);

export type LookBack = v.InferOutput<typeof LOOK_BACK>;

export const USUAL_LOOK_BACK = 3;

export interface LookBackPeriod {
  /** The chosen one, or the usual one where that has no start. */
  lookBack: LookBack;
  /** Included, since a test cannot show what happened on its own day. */
  from: Day;
  /** The day that it is counted back from. */
  anchor: Day;
  /** The day of the last test before that. */
  lastTestDay: Day | null;
}

/** A test on the anchor's own day is not "the last test", so recording today's empties nothing. Tests come newest first. */
export function periodOf(
  lookBack: LookBack,
  anchor: Day,
  tests: readonly Pick<Test, 'day'>[],
): LookBackPeriod {
  const lastTestDay = tests.find(({ day }) => day < anchor)?.day ?? null;
  const from =
    lookBack === 'lastTest'
      ? lastTestDay
      : typeof lookBack === 'number'
        ? shiftMonths(anchor, -lookBack)
        : lookBack.from;
  return from && from <= anchor
    ? { lookBack, from, anchor, lastTestDay }
    : periodOf(USUAL_LOOK_BACK, anchor, tests);
}

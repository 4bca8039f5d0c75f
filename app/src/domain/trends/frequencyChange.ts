import { periodOf } from './history';
import type { Change, History } from './history';
import { latestShift, runningSum, strongestCut } from './latestShift';
import type { Run } from './latestShift';

export interface FrequencyLevel {
  count: number;
  days: number;
}

/** On each side of a change. Anything shorter is a holiday, or a week with a cold. */
const FEWEST_WEEKS = 4;
export const FEWEST_DAYS = 2 * 7 * FEWEST_WEEKS;
/** Two weeks away can touch this many. */
const HOLIDAY_WEEKS = 3;
/** The lower rate is at most this share of the higher. */
const CLOSEST_RATES = 0.75;
/** Deviances. Simulated journals set them, as change.test.ts shows. */
const BAR = 8.5;
const BAR_WITHOUT_HOLIDAY = 3;
/** A few spells measure their own unevenness poorly, so it counts for more than it seems. */
const SPELL_MARGIN = 1.5;

const surprise = (count: number, days: number): number => (count ? count * Math.log(count / days) : 0);

/** Twice the log of how much likelier two counts are with a rate each than with one rate, as Poisson has it. */
const devianceOf = (a: number, aDays: number, b: number, bDays: number): number =>
  2 * (surprise(a, aDays) + surprise(b, bDays) - surprise(a + b, aDays + bDays));

/** The latest clear change in how often there is sex. */
export function frequencyChange(history: History): Change<FrequencyLevel> | null {
  const count = runningSum(history.sex);
  const days = runningSum(history.days);
  const rate = ([from, before]: Run): number => count(from, before) / days(from, before);

  /**
   * How many times more uneven the counts are than independent days would make them, as when sex comes in spells.
   * Each fortnight is compared with one a week later on its own side, so that the change does not count as noise.
   */
  function unevenness(sides: Run[]): number {
    let [squares, total] = [0, 0];
    for (const [from, before] of sides) {
      for (let at = from; at + 5 <= before; at++) {
        const first = count(at, at + 2);
        const second = count(at + 3, at + 5);
        squares += (first - second) ** 2;
        total += first + second;
      }
    }
    return total ? 1 + SPELL_MARGIN * Math.max(0, squares / total - 1) : 1;
  }

  /** The evidence that is left once the busier side has lost its busiest few weeks. */
  function withoutHoliday([from, before]: Run, quieter: Run): number {
    const busiest = strongestCut([from - 1, before - HOLIDAY_WEEKS + 1], (at) =>
      count(at, at + HOLIDAY_WEEKS),
    );
    const left = count(from, before) - busiest.evidence;
    const leftDays = days(from, before) - days(busiest.at, busiest.at + HOLIDAY_WEEKS);
    return left / leftDays > rate(quieter)
      ? devianceOf(left, leftDays, count(...quieter), days(...quieter))
      : 0;
  }

  function cut(run: Run, extra: number): number | null {
    const [from, before] = run;
    const { at, evidence } = strongestCut(run, (week) =>
      week - from < FEWEST_WEEKS || before - week < FEWEST_WEEKS
        ? -Infinity
        : devianceOf(count(from, week), days(from, week), count(week, before), days(week, before)),
    );
    if (evidence <= BAR) return null;
    const sides: [Run, Run] = [
      [from, at],
      [at, before],
    ];
    const [quieter, busier] = sides.sort((a, b) => rate(a) - rate(b));
    const noise = unevenness(sides);
    const clear =
      rate(quieter) <= CLOSEST_RATES * rate(busier) &&
      evidence / noise > BAR + extra &&
      withoutHoliday(busier, quieter) / noise > BAR_WITHOUT_HOLIDAY;
    return clear ? at : null;
  }

  const shift = latestShift({ length: history.days.length, level: rate, cut });
  if (!shift) return null;
  const [earlier, later] = [shift.earlier, shift.later].map((run) => ({
    ...periodOf(history, run),
    count: count(...run),
    days: days(...run),
  }));
  return {
    direction: rate(shift.later) > rate(shift.earlier) ? 'up' : 'down',
    earlier: earlier!,
    later: later!,
  };
}

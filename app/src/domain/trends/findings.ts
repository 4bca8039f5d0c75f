import { sumOf } from './figures';
import { lengthOf } from './frame';
import type { Frame } from './frame';
import { FEWEST_DAYS, frequencyChange } from './frequencyChange';
import type { FrequencyLevel } from './frequencyChange';
import type { Change, History } from './history';
import { FEWEST_RATINGS, ratingChange } from './ratingChange';
import type { RatingLevel } from './ratingChange';
import type { Totals } from './totals';

/** What can be said in answer to a question. A `level` is that of the timeframe. */
export type Finding<Level> =
  | ({ verdict: 'changed' } & Change<Level>)
  /** `lean` is a difference that the owner may see in the chart, but that could be chance. */
  | { verdict: 'unchanged'; level: Level; lean: Change<Level> | null }
  /** So many more ratings, or days, and a change could be found. */
  | { verdict: 'tooEarly'; level: Level; missing: number }
  | { verdict: 'nothing' };

const LEAN_LEEWAY = 3;

const withoutChange = <Level>(
  level: Level,
  missing: number,
  lean: Change<Level> | null = null,
): Finding<Level> =>
  missing > 0 ? { verdict: 'tooEarly', level, missing } : { verdict: 'unchanged', level, lean };

/** Are dates getting better? With none rated in the timeframe, an old change says nothing of now. */
export function ratingFinding(history: History, { ratedDates, overallSum }: Totals): Finding<RatingLevel> {
  if (ratedDates === 0) return { verdict: 'nothing' };
  const change = ratingChange(history);
  if (change) return { verdict: 'changed', ...change };
  const level = { count: ratedDates, mean: overallSum / ratedDates };
  return withoutChange(
    level,
    FEWEST_RATINGS - sumOf(history.ratedDates, Number),
    ratingChange(history, LEAN_LEEWAY),
  );
}

/** Is sex less frequent? With none in the timeframe, it is never called more frequent. */
export function frequencyFinding(history: History, { sex }: Totals, frame: Frame): Finding<FrequencyLevel> {
  const change = frequencyChange(history);
  if (change && (sex > 0 || change.direction === 'down')) return { verdict: 'changed', ...change };
  if (sex === 0) return { verdict: 'nothing' };
  return withoutChange({ count: sex, days: lengthOf(frame.recorded) }, FEWEST_DAYS - lengthOf(history));
}

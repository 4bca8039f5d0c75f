import { frequencyFinding, ratingFinding } from './findings';
import type { Finding } from './findings';
import { searchedFor } from './frame';
import type { Frame } from './frame';
import type { FrequencyLevel } from './frequencyChange';
import { historyOf } from './history';
import type { WeekTotals } from './history';
import type { RatingLevel } from './ratingChange';
import { addUp, totalsPer } from './totals';
import type { DayTotals, Period, Totals } from './totals';
import { countNote, ratingNote } from './trendNote';
import type { TrendNote } from './trendNote';

interface Series<Level> {
  /** Whether two buckets or more have something to draw. */
  enough: boolean;
  note: TrendNote | null;
  finding: Finding<Level>;
}

export interface Trends extends Frame {
  buckets: (Period & Totals)[];
  total: Totals;
  dates: Series<RatingLevel>;
  sex: Series<FrequencyLevel>;
}

const FEWEST_POINTS = 2;

/** `days` cover the frame's span, and `weeks` the period that is searched for it. */
export function trendsOf(frame: Frame, days: readonly DayTotals[], weeks: readonly WeekTotals[]): Trends {
  const { periods, firstDay, today } = frame;
  const buckets = totalsPer(periods, days);
  const total = addUp(buckets);
  const history = historyOf(searchedFor(frame), weeks);
  return {
    ...frame,
    buckets,
    total,
    dates: {
      enough: buckets.filter(({ ratedDates }) => ratedDates > 0).length >= FEWEST_POINTS,
      note: ratingNote(buckets, today),
      finding: ratingFinding(history, total),
    },
    sex: {
      enough: buckets.filter(({ sex }) => sex > 0).length >= FEWEST_POINTS,
      note: countNote(buckets, today, firstDay),
      finding: frequencyFinding(history, total, frame),
    },
  };
}

import type { Day } from '@/domain/records';
import { countOf } from '@/domain/text';
import { FEWEST_DAYS, FEWEST_RATINGS } from '@/domain/trends/change';
import type { Change } from '@/domain/trends/change';
import { FEWEST_TO_RANK } from '@/domain/trends/compatibility';
import type { RankedContact } from '@/domain/trends/compatibility';
import { figure } from '@/domain/trends/figures';
import type { Unit } from '@/domain/trends/timeframes';
import { meanOverall } from '@/domain/trends/totals';
import type { Chart, Trends } from '@/domain/trends/trends';
import { nearDay, shortName } from './periodNames';

export interface Answer {
  headline: string;
  figures: string;
}

const RATING_HEADLINES = {
  up: 'Your dates are getting better',
  down: 'Your dates are getting worse',
  unclear: 'Your dates show no clear change',
  tooFew: 'Too few rated dates to tell',
};

const FREQUENCY_HEADLINES = {
  up: 'Sex is becoming more frequent',
  down: 'Sex is becoming less frequent',
  unclear: 'Sex shows no clear change',
  tooFew: 'Too little recorded to tell',
};

/** Explains "no clear change" beside two figures that differ. */
const caveat = (verdict: Change['verdict'], earlier: unknown, later: unknown): string =>
  verdict === 'unclear' && earlier !== later ? ' That could be chance.' : '';

export function ratingAnswer({ verdict, earlier, later }: Change, today: Day): Answer {
  const [then, lately] = [earlier, later].map((half) => figure(meanOverall(half), 1));
  return {
    headline: RATING_HEADLINES[verdict],
    figures:
      verdict === 'tooFew'
        ? `It takes ${FEWEST_RATINGS} in each half of the timeframe. The earlier half has ${earlier.ratedDates}, the later ${later.ratedDates}.`
        : `Rated ${lately} over ${later.ratedDates} dates since ${nearDay(later.from, today)}, against ${then} over ${earlier.ratedDates} before.${caveat(verdict, then, lately)}`,
  };
}

export const frequencyAnswer = ({ verdict, earlier, later }: Change, today: Day): Answer => ({
  headline: FREQUENCY_HEADLINES[verdict],
  figures:
    verdict !== 'tooFew'
      ? `${countOf(later.sex, 'time')} since ${nearDay(later.from, today)}, against ${earlier.sex} in the same span before.${caveat(verdict, earlier.sex, later.sex)}`
      : earlier.sex + later.sex
        ? `How often you have sex shows once the journal spans ${FEWEST_DAYS} days.`
        : 'No sex is recorded in this timeframe.',
});

export const bestAnswer = (best: RankedContact | undefined): Answer =>
  best
    ? {
        headline: `${best.name} suits you best`,
        figures: `A score of ${figure(best.score, 1)} out of 5, from ${countOf(best.rated, 'rating')}.`,
      }
    : {
        headline: 'No best match yet',
        figures: `It takes ${FEWEST_TO_RANK} ratings with someone you have not ended things with.`,
      };

function during(days: Day[], unit: Unit): string {
  const names = days.map((day) => shortName(day, unit));
  const list = [names.slice(0, -1).join(', '), names.at(-1)].filter(Boolean).join(' and ');
  if (unit === 'week') return `in the ${days.length > 1 ? 'weeks' : 'week'} of ${list}`;
  return `${unit === 'day' ? 'on' : 'in'} ${list}`;
}

export function noteSentence({ unit, ...trends }: Trends, chart: Chart): string {
  const { note } = trends[chart];
  if (!note) {
    return `No verdict on the trend: it takes four finished ${unit}s ${chart === 'dates' ? 'with a rating' : 'in the journal'}.`;
  }
  const { verdict, latest, before } = note;
  const value = chart === 'dates' ? figure(latest.value, 2) : countOf(latest.value, 'time');
  const earlier = before.periods.map(({ from }) => from);
  const sentence = `Trend ${verdict}: ${value} ${during([latest.period.from], unit)}, against a mean of ${figure(before.mean, 2)} ${during(earlier, unit)}`;
  // Some regions end a date with a full stop of its own.
  return sentence.replace(/\.?$/, '.');
}

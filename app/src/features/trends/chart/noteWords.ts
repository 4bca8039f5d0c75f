import { plural, select } from '@lingui/core/macro';
import type { Day } from '@/domain/records';
import type { Chart } from '@/domain/trends/totals';

import type { Trends } from '@/domain/trends/trends';
import { formatDay } from '@/ui/dates';
import { formatList } from '@/wording/lists';
import { formatMean } from '../figureWords';
import { fullName, shortName } from '../periodNames';

function noVerdict({ unit }: Trends, chart: Chart): string {
  return chart === 'dates'
    ? select(unit, {
        day: 'No up or down to report until four past days have a rated date.',
        week: 'No up or down to report until four full weeks have a rated date.',
        month: 'No up or down to report until four full months have a rated date.',
        other: 'No up or down to report until four full quarters have a rated date.',
      })
    : select(unit, {
        day: 'No up or down to report until four days have passed.',
        week: 'No up or down to report until four full weeks have passed.',
        month: 'No up or down to report until four full months have passed.',
        other: 'No up or down to report until four full quarters have passed.',
      });
}

const nameInNote = ({ unit, today }: Trends, from: Day): string =>
  unit === 'month' && from.slice(0, 4) === today.slice(0, 4)
    ? formatDay(from, 'longMonth')
    : shortName(from, unit);

function latestName(trends: Trends, from: Day): string {
  const { unit, periods } = trends;
  if (from !== periods.at(-2)?.from) return fullName(from, unit);
  const name = nameInNote(trends, from);
  return select(unit, {
    day: `Yesterday (${name})`,
    week: `Last week (from ${name})`,
    month: `Last month (${name})`,
    other: `Last quarter (${name})`,
  });
}

/** The trend note, worded as what it is: one period against the three before it. */
export function noteSentence(trends: Trends, chart: Chart): string {
  const { note } = trends[chart];
  if (!note) return noVerdict(trends, chart);
  const { verdict, latest, before } = note;
  const [period, count, mean] = [
    latestName(trends, latest.period.from),
    latest.value,
    formatMean(before.mean),
  ];
  const figure = chart === 'dates' ? formatMean(count) : plural(count, { one: '# time', other: '# times' });
  const periods = formatList(before.periods.map(({ from }) => nameInNote(trends, from)));
  const sentence =
    trends.unit === 'week'
      ? select(verdict, {
          up: `${period}: up. ${figure}, against an average of ${mean} in the weeks of ${periods}.`,
          down: `${period}: down. ${figure}, against an average of ${mean} in the weeks of ${periods}.`,
          other: `${period}: steady. ${figure}, against an average of ${mean} in the weeks of ${periods}.`,
        })
      : select(verdict, {
          up: `${period}: up. ${figure}, against an average of ${mean} for ${periods}.`,
          down: `${period}: down. ${figure}, against an average of ${mean} for ${periods}.`,
          other: `${period}: steady. ${figure}, against an average of ${mean} for ${periods}.`,
        });
  // Some regions end a date with a full stop of its own.
  return sentence.replace(/\.\.$/, '.');
}

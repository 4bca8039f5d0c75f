import { t } from '@lingui/core/macro';
import { meanOverall } from '@/domain/trends/totals';
import { KINDS_IN, ratedIn } from '@/journal/trends/scope';
import type { Year } from '@/journal/trends/year';
import { formatDay } from '@/ui/dates';
import { formatNumber } from '@/wording/numbers';
import { chartName, formatLength, formatMean } from '../figureWords';
import type { Figure } from './Figures';

export const yearName = ({ year }: Year): string => (year === null ? t`The last 12 months` : String(year));

export function monthsName({ scope }: Year): string {
  const [first, last] = [formatDay(scope.from, 'monthAndYear'), formatDay(scope.to, 'monthAndYear')];
  return t({ message: `${first} – ${last}`, comment: 'From one day to another' });
}

/** Those for which there is something to count. The screen and the picture both show them, so none holds a name. */
export function yearFigures({ scope, total, months, contactIds }: Year): Figure[] {
  const busiest = months.reduce((most, month) =>
    month.dates + month.sex >= most.dates + most.sex ? month : most,
  );
  const figures: (Figure | false)[] = [
    total.dates > 0 && {
      name: chartName('dates'),
      value: formatNumber(total.dates),
      color: 'date',
      entries: { ...scope, kinds: KINDS_IN.dates },
    },
    total.sex > 0 && {
      name: chartName('sex'),
      value: formatNumber(total.sex),
      color: 'sex',
      entries: { ...scope, kinds: KINDS_IN.sex },
    },
    contactIds.length > 1 && {
      name: t`People`,
      value: formatNumber(contactIds.length),
      entries: { ...scope, contactIds },
    },
    total.ratedDates > 0 && {
      name: t`Date rating`,
      value: formatMean(meanOverall(total)),
      entries: ratedIn(scope, 'dates'),
    },
    total.timed > 0 &&
      !scope.solo && {
        name: t`Time together`,
        value: formatLength(total.minutes),
        entries: { ...scope, given: 'length' },
      },
    total.dates + total.sex > 0 && {
      name: t`Busiest month`,
      value: formatDay(busiest.from, 'month'),
      entries: { ...scope, from: busiest.from, to: busiest.to },
    },
  ];
  return figures.filter((figure) => figure !== false);
}

import { t } from '@lingui/core/macro';
import type { Contact } from '@/domain/records';
import { TOLERANCE } from '@/domain/trends/figures';
import type { Chart } from '@/domain/trends/totals';
import { durationOf } from '@/wording/activities';
import { formatNumber, numberFormat } from '@/wording/numbers';

export const NO_FIGURE = '–';

/** Halves round up, as on paper, whatever floating point made of them. */
export const formatMean = (mean: number | null, decimals = 1): string =>
  mean === null ? NO_FIGURE : formatNumber(mean + TOLERANCE, decimals);

/** "45 min", "4.3 h" or "84 h". */
export function formatLength(minutes: number): string {
  if (Math.round(minutes) < 60) return durationOf(Math.round(minutes));
  const hours = numberFormat({ maximumFractionDigits: minutes < 600 ? 1 : 0 }).format(minutes / 60);
  return t`${hours} h`;
}

export const chartName = (chart: Chart): string =>
  chart === 'dates'
    ? t({ message: 'Dates', context: 'romantic meetings' })
    : t({ message: 'Sex', context: 'sexual activity' });

export const CHART_COLORS = { dates: 'date', sex: 'sex' } as const;

type Named = Pick<Contact, 'id' | 'name' | 'nickname' | 'howMet'>;

/** What tells a person from another of the same name in a list, if there is one. */
export const apartFromNamesakes = (person: Named, everyone: readonly Named[]): string =>
  everyone.some(({ id, name }) => name === person.name && id !== person.id)
    ? person.nickname || person.howMet
    : '';

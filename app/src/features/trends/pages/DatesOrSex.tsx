import { t } from '@lingui/core/macro';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { CHARTS } from '@/domain/trends/totals';
import type { Chart } from '@/domain/trends/totals';
import { Segmented } from '@/ui/Segmented';
import { chartName } from '../figureWords';

interface Props<T> {
  /** Null for one that has nothing to show. */
  of: Record<Chart, T | null>;
  children: (figures: T, chart: Chart) => ReactNode;
}

/** Shows one at a time, at first the one with more entries, and offers the choice only if there is one. */
export function DatesOrSex<T extends { count: number }>({ of, children }: Props<T>): ReactNode {
  const [chosen, choose] = useState<Chart>((of.sex?.count ?? 0) > (of.dates?.count ?? 0) ? 'sex' : 'dates');
  const charts = CHARTS.filter((chart) => of[chart]?.count);
  const chart = charts.includes(chosen) ? chosen : charts[0];
  if (!chart) return null;
  const options = charts.map((value) => ({ value, label: chartName(value) }));
  return (
    <>
      {charts.length > 1 && (
        <Segmented role="button" label={t`Dates or sex`} options={options} value={chart} onChange={choose} />
      )}
      {children(of[chart]!, chart)}
    </>
  );
}

import type { Kind } from '@/domain/records';
import { meanOverall, meanSatisfaction } from '@/domain/trends/totals';
import type { Totals } from '@/domain/trends/totals';
import type { Chart } from '@/domain/trends/trends';
import type { ColorName } from '@/ui/palettes';

// What the screen and the drawing both know of a chart. It imports no Skia, which loads late.

export interface Measure {
  name: string;
  color: ColorName;
  of: (totals: Totals) => number | null;
}

interface Plot {
  title: string;
  kinds: Kind[];
  /** In stars, from 1 to 5. */
  line: Measure;
  bars?: Measure;
}

export const PLOTS: Record<Chart, Plot> = {
  dates: {
    title: 'Dates',
    kinds: ['date', 'both'],
    line: { name: 'Average rating', color: 'date', of: meanOverall },
  },
  sex: {
    title: 'Sex',
    kinds: ['sex', 'both'],
    bars: { name: 'Times', color: 'sex', of: ({ sex }) => sex },
    line: { name: 'Satisfaction', color: 'text', of: meanSatisfaction },
  },
};

export function legendOf(chart: Chart): { label: string; color: ColorName; shape: 'bar' | 'point' }[] {
  const { line, bars } = PLOTS[chart];
  if (!bars) return [{ label: `${line.name}, 1 to 5`, color: line.color, shape: 'point' }];
  return [
    { label: `${bars.name} (left)`, color: bars.color, shape: 'bar' },
    { label: `${line.name}, 1 to 5 (right)`, color: line.color, shape: 'point' },
  ];
}

export const CHART_HEIGHT = 176;

/** The room for the axes' labels. It is fixed, so that a touch can be placed without asking the drawing. */
export const GUTTERS = { left: 26, right: 18, top: 10, bottom: 26 };

export const columnWidth = (width: number, buckets: number): number =>
  (width - GUTTERS.left - GUTTERS.right) / buckets;

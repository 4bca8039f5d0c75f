import { t } from '@lingui/core/macro';
import type { Chart } from '@/domain/trends/totals';
import type { Trends } from '@/domain/trends/trends';
import { joined } from '@/parts/activity/wording';
import { palettes } from '@/ui/palettes';
import { dashes, disc, ground, rounded } from '../drawing/paths';
import type { Mark, Scene } from '../drawing/scene';
import { chartName } from '../figureWords';
import { spanName } from '../periodNames';
import { legendOf, plotMarks } from './plot';
import type { Key } from './plot';

const WIDTH = 540;
const PANEL_HEIGHT = 366;
const MARGIN = 24;
const INNER = WIDTH - 2 * MARGIN;
// Mail is mostly read, and printed, on white.
const colors = palettes.light;

const timeframeName = ({ timeframe, unit }: Trends): string =>
  ({
    '1M': t`1 month, by day`,
    '3M': t`3 months, by week`,
    '6M': t`6 months, by week`,
    '1Y': t`1 year, by month`,
    '2Y': t`2 years, by month`,
    All: unit === 'month' ? t`All time, by month` : t`All time, by quarter`,
  })[timeframe];

function keyMarks({ label, color, shape }: Key, x: number, y: number): Mark[] {
  const d = {
    bar: rounded({ left: x, top: y - 10, width: 10, height: 10 }, 2),
    point: disc(x + 5, y - 5, 4),
    dashes: dashes(x, x + 11, y - 5),
  }[shape];
  return [
    { type: 'shape', d, color: colors[color], stroke: shape === 'dashes' ? 1.25 : undefined },
    { type: 'label', text: label, x: x + 16, y, size: 13, color: colors.muted, room: INNER / 3 - 24 },
  ];
}

/** The charts one above the other, to be read on their own. It is made of sums, so no name can reach it. */
export function chartsPicture(trends: Trends, charts: readonly Chart[], filtered: boolean): Scene {
  const height = charts.length * PANEL_HEIGHT;
  const subtitle = joined(timeframeName(trends), spanName(trends.recorded), filtered && t`Filtered`);
  const panels = charts.flatMap((chart, index): Mark[] => {
    const top = index * PANEL_HEIGHT;
    const line = { type: 'label', x: MARGIN, room: INNER } as const;
    return [
      { ...line, text: chartName(chart), y: top + 42, size: 22, bold: true, color: colors.text },
      { ...line, text: subtitle, y: top + 64, size: 13, color: colors.muted },
      ...plotMarks(trends, chart, { left: MARGIN, top: top + 78, width: INNER, height: 240 }, colors),
      ...legendOf(chart).flatMap((key, at) => keyMarks(key, MARGIN + (at * INNER) / 3, top + 344)),
    ];
  });
  return { width: WIDTH, height, marks: [ground(WIDTH, height, colors.surface), ...panels] };
}

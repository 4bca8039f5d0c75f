import { Circle, Fill, Group, RoundedRect, Text } from '@shopify/react-native-skia';
import type { SkTypeface } from '@shopify/react-native-skia';
import type { ReactNode } from 'react';
import { sumOf } from '@/domain/trends/figures';
import type { Timeframe } from '@/domain/trends/timeframes';
import type { Chart, Trends } from '@/domain/trends/trends';
import { palettes } from '@/ui/palettes';
import { spanName } from '../periodNames';
import { legendOf, PLOTS } from '../plot';
import { drawable, fontOf, PlotDrawing, textWidth } from './PlotDrawing';
import { snapshot } from './snapshot';

/** It holds sums alone, so no name can reach the picture. */
export interface PictureContent {
  trends: Trends;
  charts: readonly Chart[];
  filtered: boolean;
}

const TIMEFRAME_NAMES: Record<Timeframe, string> = {
  '1M': '1 month',
  '3M': '3 months',
  '6M': '6 months',
  '1Y': '1 year',
  '2Y': '2 years',
  All: 'All time',
};

const WIDTH = 540;
const PANEL_HEIGHT = 340;
const PLOT_HEIGHT = 210;
const MARGIN = 24;
const SCALE = 2;
// Mail is mostly read, and printed, on white.
const colors = palettes.light;

function panel({ trends, filtered }: PictureContent, chart: Chart, typeface: SkTypeface): ReactNode {
  const [large, small] = [fontOf(typeface, 22), fontOf(typeface, 13)];
  const { timeframe, unit, span } = trends;
  const days = drawable(small, spanName(span), `${span.from} – ${span.to}`);
  const subtitle = `${TIMEFRAME_NAMES[timeframe]}, by ${unit} · ${days}${filtered ? ' · Filtered' : ''}`;
  const legend = legendOf(chart);
  return (
    <>
      <Text text={PLOTS[chart].title} x={0} y={42} font={large} color={colors.text} />
      <Text text={subtitle} x={0} y={64} font={small} color={colors.muted} />
      <Group transform={[{ translateY: 78 }]}>
        <PlotDrawing
          {...{ trends, chart, colors, typeface }}
          width={WIDTH - 2 * MARGIN}
          height={PLOT_HEIGHT}
        />
      </Group>
      {legend.map(({ label, color, shape }, index) => {
        const x = sumOf(legend.slice(0, index), (before) => textWidth(small, before.label) + 36);
        return (
          <Group key={label} transform={[{ translateX: x }, { translateY: 304 }]}>
            {shape === 'bar' ? (
              <RoundedRect x={0} y={0} width={10} height={10} r={2} color={colors[color]} />
            ) : (
              <Circle cx={5} cy={5} r={4} color={colors[color]} />
            )}
            <Text text={label} x={16} y={10} font={small} color={colors.muted} />
          </Group>
        );
      })}
    </>
  );
}

/** The charts one above the other, as a PNG that can be read on its own. */
export function chartsPng(content: PictureContent, typeface: SkTypeface): Promise<Uint8Array<ArrayBuffer>> {
  return snapshot(
    <Group>
      <Fill color={colors.surface} />
      {content.charts.map((chart, index) => (
        <Group key={chart} transform={[{ translateX: MARGIN }, { translateY: index * PANEL_HEIGHT }]}>
          {panel(content, chart, typeface)}
        </Group>
      ))}
    </Group>,
    { width: WIDTH, height: content.charts.length * PANEL_HEIGHT, scale: SCALE },
    (image) => new Uint8Array(image.encodeToBytes()),
  );
}

import { Skia, Text } from '@shopify/react-native-skia';
import type { SkFont, SkTypeface } from '@shopify/react-native-skia';
import { useMemo } from 'react';
import type { ReactNode } from 'react';
import { Bar, CartesianChart, Line, Scatter } from 'victory-native';
import { sumOf } from '@/domain/trends/figures';
import type { Chart, Trends } from '@/domain/trends/trends';
import type { Palette } from '@/ui/palettes';
import { shortName } from '../periodNames';
import { columnWidth, GUTTERS, PLOTS } from '../plot';

export interface PlotProps {
  trends: Trends;
  chart: Chart;
  width: number;
  height: number;
  /** Passed in, since React's contexts do not reach into a Skia drawing. */
  colors: Palette;
  typeface: SkTypeface;
}

// Stars and counts share five grid lines: 1 to 5 stars, and 0 to four times a round step.
const GRID = [0, 1, 2, 3, 4];
const LABEL_SIZE = 11;
const LABEL_SPACING = 72;
const WIDEST_BAR = 22;

function countStep(highest: number): number {
  const step = Math.max(1, Math.ceil(highest / 4));
  const round = step > 50 ? 25 : step > 6 ? 5 : 1;
  return Math.ceil(step / round) * round;
}

export function fontOf(typeface: SkTypeface, size: number): SkFont {
  const font = Skia.Font(typeface, size);
  // Else each letter's width is rounded to a whole point, which shows once the drawing is scaled.
  font.setLinearMetrics(true);
  return font;
}

export const textWidth = (font: SkFont, text: string): number =>
  sumOf(font.getGlyphWidths(font.getGlyphIDs(text)), Number);

/** The font has Latin, Greek and Cyrillic. A date in another script is drawn in digits. */
export const drawable = (font: SkFont, text: string, digits: string): string =>
  font.getGlyphIDs(text).includes(0) ? digits : text;

/** One chart as Skia elements, for a canvas or a picture to hold. */
export function PlotDrawing({ trends, chart, width, height, colors, typeface }: PlotProps): ReactNode {
  const { buckets, unit } = trends;
  const { line, bars } = PLOTS[chart];
  const font = useMemo(() => fontOf(typeface, LABEL_SIZE), [typeface]);
  const step = countStep(Math.max(...buckets.map((bucket) => bars?.of(bucket) ?? 0)));
  const data = buckets.map((bucket, index) => {
    const stars = line.of(bucket);
    return { index, line: stars && stars - 1, bars: (bars?.of(bucket) ?? 0) / step };
  });

  const column = columnWidth(width, buckets.length);
  const barWidth = Math.min(WIDEST_BAR, column * 0.66);
  const corner = Math.min(3, barWidth / 2);
  const radius = Math.max(2, Math.min(4, column / 3));
  const labelEvery = Math.ceil(LABEL_SPACING / column);

  function label(text: string, x: number, y: number, anchor: 0 | 0.5 | 1): ReactNode {
    const length = textWidth(font, text);
    const left = Math.max(0, Math.min(width - length, x - length * anchor));
    return <Text key={`${x} ${y}`} text={text} x={left} y={y} font={font} color={colors.muted} />;
  }

  return (
    <CartesianChart
      headless
      explicitSize={{ width, height }}
      padding={GUTTERS}
      data={data}
      xKey="index"
      yKeys={['line', 'bars']}
      domain={{ x: [-0.5, buckets.length - 0.5], y: [0, 4] }}
      xAxis={{ tickCount: 0, lineWidth: 0 }}
      yAxis={[{ tickValues: GRID, lineColor: colors.line, lineWidth: 1 }]}
      frame={{ lineColor: colors.line, lineWidth: { top: 1, bottom: 1, left: 0, right: 0 } }}
      // Outside the plot's clip, which would cut a point at 1 or 5 stars in half.
      renderOutside={({ points, xScale, yScale, chartBounds: { left, right, bottom } }) => (
        <>
          {GRID.map((at) => label(`${bars ? at * step : at + 1}`, left - 8, yScale(at) + 4, 1))}
          {bars && GRID.map((at) => label(`${at + 1}`, right + 8, yScale(at) + 4, 0))}
          {buckets.map(
            ({ from }, index) =>
              (buckets.length - 1 - index) % labelEvery === 0 &&
              label(drawable(font, shortName(from, unit), from), xScale(index), bottom + 20, 0.5),
          )}
          {bars && <Line points={points.line} color={colors.surface} strokeWidth={4} strokeJoin="round" />}
          <Line points={points.line} color={colors[line.color]} strokeWidth={2} strokeJoin="round" />
          <Scatter points={points.line} color={colors.surface} radius={radius + 1.25} />
          <Scatter points={points.line} color={colors[line.color]} radius={radius} />
        </>
      )}
    >
      {({ points, chartBounds }) =>
        bars && (
          <Bar
            points={points.bars}
            chartBounds={chartBounds}
            barWidth={barWidth}
            roundedCorners={{ topLeft: corner, topRight: corner }}
            color={colors[bars.color]}
          />
        )
      }
    </CartesianChart>
  );
}

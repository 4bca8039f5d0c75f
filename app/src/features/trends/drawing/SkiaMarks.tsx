import { i18n } from '@lingui/core';
import { FontWeight, Paragraph, Path, Skia } from '@shopify/react-native-skia';
import type { SkParagraph } from '@shopify/react-native-skia';
import type { ReactNode } from 'react';
import { Bar, CartesianChart, Line, Scatter } from 'victory-native';
import { ANCHORS, cornerOf, LINE } from './scene';
import type { Label, Scene, Series } from './scene';

/** Wider than any label, so that none wraps. */
const ONE_LINE = 4000;

/** A paragraph, unlike Skia's plain text, finds a system font for each letter. */
function paragraphOf({ text, size, color, bold }: Label): SkParagraph {
  const paragraph = Skia.ParagraphBuilder.Make()
    .pushStyle({
      fontSize: size,
      // Japanese and Chinese write some shared characters differently.
      locale: i18n.locale,
      color: Skia.Color(color),
      fontStyle: { weight: bold ? FontWeight.Bold : FontWeight.Normal },
    })
    .addText(text)
    .build();
  paragraph.layout(ONE_LINE);
  return paragraph;
}

function SkiaLabel({ label }: { label: Label }): ReactNode {
  const { x, y, size, anchor = 'start', room = Infinity } = label;
  const natural = paragraphOf(label);
  const excess = natural.getLongestLine() / room;
  const fitted = excess > 1 ? paragraphOf({ ...label, size: size / excess }) : natural;
  return (
    <Paragraph
      paragraph={fitted}
      x={x - fitted.getLongestLine() * ANCHORS[anchor]}
      y={y - (fitted.getLineMetrics()[0]?.baseline ?? 0)}
      width={ONE_LINE}
    />
  );
}

function SkiaSeries({ series, scene: { width, height } }: { series: Series; scene: Scene }): ReactNode {
  const { type, box, heights, size, color } = series;
  const { left, top } = box;
  const corner = cornerOf(series);
  return (
    <CartesianChart
      headless
      explicitSize={{ width, height }}
      padding={{ left, top, right: width - left - box.width, bottom: height - top - box.height }}
      data={heights.map((value, index) => ({ index, value }))}
      xKey="index"
      yKeys={['value']}
      domain={{ x: [-0.5, heights.length - 0.5], y: [0, 1] }}
      xAxis={{ tickCount: 0, lineWidth: 0 }}
      yAxis={[{ tickCount: 0, lineWidth: 0 }]}
      frame={{ lineWidth: 0 }}
      // Outside the plot's clip, which would cut a point at 1 or 5 stars in half.
      renderOutside={({ points }) =>
        type === 'line' && (
          <>
            <Line
              points={points.value}
              color={color}
              strokeWidth={LINE.stroke}
              opacity={LINE.opacity}
              strokeJoin="round"
            />
            <Scatter points={points.value} color={color} radius={size} />
          </>
        )
      }
    >
      {({ points, chartBounds }) =>
        type === 'bars' && (
          <Bar
            points={points.value}
            chartBounds={chartBounds}
            barWidth={size}
            roundedCorners={{ topLeft: corner, topRight: corner }}
            color={color}
          />
        )
      }
    </CartesianChart>
  );
}

/** A scene as Skia elements, for a canvas or a picture to hold. */
export function SkiaMarks({ scene }: { scene: Scene }): ReactNode {
  return scene.marks.map((mark, index) => {
    if (mark.type === 'label') return <SkiaLabel key={index} label={mark} />;
    if (mark.type !== 'shape') return <SkiaSeries key={index} series={mark} scene={scene} />;
    const { d, color, stroke, opacity = 1 } = mark;
    return (
      d !== '' && (
        <Path
          key={index}
          path={d}
          color={color}
          opacity={opacity}
          style={stroke ? 'stroke' : 'fill'}
          strokeWidth={stroke ?? 0}
        />
      )
    );
  });
}

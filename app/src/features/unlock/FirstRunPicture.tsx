/* eslint-disable lingui/no-unlocalized-strings -- The strings here are outlines, not words. */
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ColorName } from '@/ui/palettes';
import { Circle, Path, Polyline, Svg } from '@/ui/svg';
import { useColors } from '@/ui/theme';

const card = (x: number, y: number, width: number, height: number): string =>
  `M${x + 12} ${y}h${width - 24}q12 0 12 12v${height - 24}q0 12-12 12h${24 - width}q-12 0-12-12v${24 - height}q0-12 12-12z`;

const DAYS = Array.from({ length: 24 }, (_, day) => day);
const MARKED: Record<number, ColorName> = {
  2: 'date',
  5: 'date',
  9: 'both',
  13: 'sex',
  16: 'date',
  18: 'both',
};
const PLANNED = 21;
const RATINGS = [84, 72, 77, 58, 61, 42].map((y, at) => ({ x: 172 + at * 19, y }));

/** A month of entries and a rising chart, behind one padlock. */
export function FirstRunPicture(): ReactNode {
  const colors = useColors();
  const stroke = { fill: 'none', strokeLinecap: 'round', strokeLinejoin: 'round' } as const;
  return (
    <View aria-hidden style={styles.picture}>
      <Svg width="100%" height="100%" viewBox="0 0 288 132">
        <Path d={card(0, 0, 140, 112) + card(148, 0, 140, 112)} fill={colors.surface} />
        <Path d="M18 19h44M166 19h32" {...stroke} stroke={colors.outline} strokeWidth={5} />
        {DAYS.map((day) => (
          <Circle
            key={day}
            cx={20 + (day % 6) * 20}
            cy={40 + Math.floor(day / 6) * 18}
            r={MARKED[day] ? 6 : day === PLANNED ? 5 : 2.5}
            fill={day === PLANNED ? 'none' : colors[MARKED[day] ?? 'line']}
            stroke={day === PLANNED ? colors.date : 'none'}
            strokeWidth={2}
          />
        ))}
        <Path d="M166 44h106M166 69h106M166 94h106" {...stroke} stroke={colors.line} strokeWidth={1} />
        <Polyline
          points={RATINGS.map(({ x, y }) => `${x},${y}`).join(' ')}
          {...stroke}
          stroke={colors.date}
          strokeWidth={2.5}
        />
        {RATINGS.map(({ x, y }) => (
          <Circle key={x} cx={x} cy={y} r={3.5} fill={colors.date} />
        ))}
        <Circle cx={144} cy={106} r={23} fill={colors.accent} stroke={colors.ground} strokeWidth={5} />
        <Path
          d="M136 104h16v11h-16zM139 104v-4q0-5 5-5t5 5v4"
          {...stroke}
          stroke={colors.onAccent}
          strokeWidth={2.2}
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  picture: { alignSelf: 'center', width: '100%', maxWidth: 288, height: 132 },
});

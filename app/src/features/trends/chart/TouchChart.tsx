import { t } from '@lingui/core/macro';
import { memo, useRef } from 'react';
import type { KeyboardEvent, ReactNode } from 'react';
import { Platform, useWindowDimensions, View } from 'react-native';
import type { GestureResponderEvent } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Chart } from '@/domain/trends/totals';
import type { Trends } from '@/domain/trends/trends';
import { makeStyles, useColors } from '@/ui/theme';
import { COLUMN, radius, space } from '@/ui/tokens';
import { Drawing } from '../drawing/Drawing';
import { GUTTERS, PLOT_HEIGHTS, plotMarks, plotted } from './plot';

interface Props {
  trends: Trends;
  chart: Chart;
  /** An index among the plotted buckets. */
  selected: number | null;
  onSelect: (index: number | null) => void;
  /** What a screen reader says for the selection. */
  reading: string;
}

const KEY_STEPS: Record<string, number> = { ArrowLeft: -1, ArrowDown: -1, ArrowRight: 1, ArrowUp: 1 };
const ADJUSTMENTS = [{ name: 'increment' }, { name: 'decrement' }];
const DRAG = 8;
// eslint-disable-next-line lingui/no-unlocalized-strings -- the name of a key
const ESCAPE = 'Escape';

export const chartLabel = (chart: Chart): string => (chart === 'dates' ? t`Dates chart` : t`Sex chart`);

/** Inside the screen's margins and the card's. Worked out and not measured, so that a chart is there at first paint. */
function usePlotWidth(): number {
  const { left, right } = useSafeAreaInsets();
  return Math.floor(Math.min(COLUMN, useWindowDimensions().width - left - right) - 4 * space.lg);
}

const Plot = memo(function Plot({
  trends,
  chart,
  width,
}: Pick<Props, 'trends' | 'chart'> & { width: number }) {
  const size = { width, height: PLOT_HEIGHTS[chart] };
  return (
    <Drawing
      scene={{ ...size, marks: plotMarks(trends, chart, { left: 0, top: 0, ...size }, useColors()) }}
    />
  );
});

/** A chart in which a period is chosen by a tap, a sideways drag, the arrow keys or a screen reader. */
export function TouchChart({ trends, chart, selected, onSelect, reading }: Props): ReactNode {
  const styles = useStyles();
  const width = usePlotWidth();
  const touch = useRef({ left: 0, startX: 0, dragging: false });
  // A browser's scroll bar takes some of the width, and the drawing shrinks to fit.
  const scale = useRef(1);
  const last = plotted(trends).length - 1;
  const column = (width - GUTTERS.left) / (last + 1);
  const share = (length: number): `${number}%` => `${(100 * length) / width}%`;
  const within = (index: number): number => Math.max(0, Math.min(last, index));
  const step = (by: number): void => onSelect(selected === null ? last : within(selected + by));
  const indexAt = ({ nativeEvent }: GestureResponderEvent): number =>
    within(Math.floor(((nativeEvent.pageX - touch.current.left) / scale.current - GUTTERS.left) / column));

  function onKeyDown(event: KeyboardEvent): void {
    if (event.key === ESCAPE) onSelect(null);
    if (!KEY_STEPS[event.key]) return;
    event.preventDefault();
    step(KEY_STEPS[event.key]!);
  }

  return (
    <View
      accessible
      role="slider"
      tabIndex={0}
      aria-label={chartLabel(chart)}
      aria-valuemin={0}
      aria-valuemax={last}
      aria-valuenow={selected ?? last}
      aria-valuetext={reading}
      accessibilityActions={ADJUSTMENTS}
      onAccessibilityAction={({ nativeEvent }) => step(nativeEvent.actionName === 'increment' ? 1 : -1)}
      {...Platform.select<object>({ web: { onKeyDown } })}
      onLayout={({ nativeEvent }) => (scale.current = nativeEvent.layout.width / width || 1)}
      onStartShouldSetResponder={() => true}
      onResponderGrant={({ nativeEvent: { pageX, locationX } }) => {
        touch.current = { left: pageX - locationX, startX: pageX, dragging: false };
      }}
      onResponderMove={(event) => {
        touch.current.dragging ||= Math.abs(event.nativeEvent.pageX - touch.current.startX) > DRAG;
        if (touch.current.dragging) onSelect(indexAt(event));
      }}
      onResponderRelease={(event) => {
        if (!touch.current.dragging) onSelect(indexAt(event) === selected ? null : indexAt(event));
      }}
      style={[styles.chart, { height: PLOT_HEIGHTS[chart] }]}
    >
      {selected !== null && (
        <View
          style={[styles.band, { left: share(GUTTERS.left + selected * column), width: share(column) }]}
        />
      )}
      <View aria-hidden style={styles.picture}>
        <Plot trends={trends} chart={chart} width={width} />
      </View>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  chart: { borderRadius: radius.sm, userSelect: 'none' },
  picture: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  band: {
    position: 'absolute',
    top: 0,
    bottom: GUTTERS.bottom,
    minWidth: 2,
    pointerEvents: 'none',
    borderRadius: 3,
    backgroundColor: colors.fill,
  },
}));

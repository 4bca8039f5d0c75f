import { useEffect, useRef, useState } from 'react';
import type { KeyboardEvent, ReactNode } from 'react';
import { Platform, View } from 'react-native';
import type { GestureResponderEvent } from 'react-native';
import type { Chart, Trends } from '@/domain/trends/trends';
import { Loading } from '@/ui/states';
import { makeStyles, useColors } from '@/ui/theme';
import { radius } from '@/ui/tokens';
import { CannotDraw } from './CannotDraw';
import type { Drawing } from './drawing/drawing';
import { loadDrawing } from './loadDrawing';
import { CHART_HEIGHT, columnWidth, GUTTERS, PLOTS } from './plot';

interface Props {
  trends: Trends;
  chart: Chart;
  /** A bucket's index. */
  selected: number | null;
  onSelect: (index: number | null) => void;
  /** What a screen reader says for the selection. */
  reading: string;
}

const KEY_STEPS: Record<string, number> = { ArrowLeft: -1, ArrowDown: -1, ArrowRight: 1, ArrowUp: 1 };
const ADJUSTMENTS = [{ name: 'increment' }, { name: 'decrement' }];
const DRAG = 8;

/** A chart in which a period is chosen by a tap, a sideways drag, the arrow keys or a screen reader. */
export function TouchChart({ trends, chart, selected, onSelect, reading }: Props): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const [drawing, setDrawing] = useState<Drawing | 'failed' | null>(null);
  const [width, setWidth] = useState(0);
  const touch = useRef({ left: 0, startX: 0, dragging: false });
  useEffect(() => void loadDrawing().then(setDrawing, () => setDrawing('failed')), []);
  if (drawing === 'failed') return <CannotDraw />;

  const last = trends.buckets.length - 1;
  const column = columnWidth(width, last + 1);
  const within = (index: number): number => Math.max(0, Math.min(last, index));
  const step = (by: number): void => onSelect(selected === null ? last : within(selected + by));
  const indexAt = ({ nativeEvent }: GestureResponderEvent): number =>
    within(Math.floor((nativeEvent.pageX - touch.current.left - GUTTERS.left) / column));

  function onKeyDown(event: KeyboardEvent): void {
    if (event.key === 'Escape') onSelect(null);
    if (!KEY_STEPS[event.key]) return;
    event.preventDefault();
    step(KEY_STEPS[event.key]!);
  }

  return (
    <View
      accessible
      role="slider"
      tabIndex={0}
      aria-label={`${PLOTS[chart].title} chart`}
      aria-valuemin={0}
      aria-valuemax={last}
      aria-valuenow={selected ?? last}
      aria-valuetext={reading}
      accessibilityActions={ADJUSTMENTS}
      onAccessibilityAction={({ nativeEvent }) => step(nativeEvent.actionName === 'increment' ? 1 : -1)}
      {...Platform.select<object>({ web: { onKeyDown } })}
      // A screen under another has no width in a browser, and its chart need not be drawn again.
      onLayout={({ nativeEvent }) =>
        nativeEvent.layout.width && setWidth(Math.floor(nativeEvent.layout.width))
      }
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
      style={styles.chart}
    >
      <View aria-hidden style={styles.picture}>
        {selected !== null && (
          <View style={[styles.band, { left: GUTTERS.left + selected * column, width: column }]} />
        )}
        <View style={styles.picture}>
          {drawing && width ? (
            <drawing.Canvas {...{ trends, chart, width, colors }} height={CHART_HEIGHT} />
          ) : (
            <Loading />
          )}
        </View>
      </View>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  chart: { height: CHART_HEIGHT, borderRadius: radius.sm, userSelect: 'none' },
  picture: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  band: {
    position: 'absolute',
    top: 0,
    bottom: GUTTERS.bottom,
    minWidth: 2,
    borderRadius: 3,
    backgroundColor: colors.line,
  },
}));

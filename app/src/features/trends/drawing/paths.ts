/* eslint-disable lingui/no-unlocalized-strings -- the strings are SVG paths */
import type { Kind } from '@/domain/records';
import type { DayCell } from '@/domain/trends/year';
import { cornerOf, LINE } from './scene';
import type { Rect, Label, Mark, Series, Shape } from './scene';

export const disc = (x: number, y: number, r: number): string =>
  `M${x - r} ${y}a${r} ${r} 0 1 0 ${2 * r} 0a${r} ${r} 0 1 0 ${-2 * r} 0`;

export function rounded({ left, top, width, height }: Rect, r: number): string {
  const turn = (x: number, y: number): string => `a${r} ${r} 0 0 1 ${x * r} ${y * r}`;
  const [across, down] = [width - 2 * r, height - 2 * r];
  return `M${left + r} ${top}h${across}${turn(1, 1)}v${down}${turn(-1, 1)}h${-across}${turn(-1, -1)}v${-down}${turn(1, -1)}z`;
}

export const ground = (width: number, height: number, color: string): Shape => ({
  type: 'shape',
  d: `M0 0H${width}V${height}H0z`,
  color,
});

export const rule = (from: number, to: number, y: number): string => `M${from} ${y}H${to}`;

export function dashes(from: number, to: number, y: number): string {
  let d = '';
  for (let x = from; x < to; x += 7) d += rule(x, Math.min(to, x + 4), y);
  return d;
}

/** The shapes of the calendar's dots, in a square cell. A day with nothing has a speck. */
export function dayShape(kind: Kind | null, x: number, y: number, cell: number): string {
  const [tip, half] = [0.44 * cell, 0.27 * cell];
  if (kind === 'sex') return `M${x} ${y - tip}l${tip} ${tip}l${-tip} ${tip}l${-tip} ${-tip}z`;
  if (kind === 'both')
    return rounded({ left: x - 0.47 * cell, top: y - half, width: 0.94 * cell, height: 2 * half }, half);
  return disc(x, y, (kind ? 0.36 : 0.14) * cell);
}

/** A month's days of one kind. */
export const dayShapes = (cells: DayCell[], kind: Kind | null, cell: number, left = 0, top = 0): string =>
  cells
    .filter((day) => day.kind === kind)
    .map(({ row, column }) => dayShape(kind, left + (column + 0.5) * cell, top + (row + 0.5) * cell, cell))
    .join('');

function shapesOf(series: Series): Shape[] {
  const { type, box, heights, size, color } = series;
  const bottom = box.top + box.height;
  let [line, points] = ['', ''];
  heights.forEach((height, index) => {
    if (height === null) return;
    const [x, y] = [box.left + ((index + 0.5) * box.width) / heights.length, bottom - height * box.height];
    if (type === 'line') {
      line += `${heights[index - 1] == null ? 'M' : 'L'}${x} ${y}`;
      points += disc(x, y, size);
    } else if (height > 0) {
      const r = Math.min(cornerOf(series), bottom - y);
      points += `M${x - size / 2} ${bottom}V${y + r}q0 ${-r} ${r} ${-r}h${size - 2 * r}q${r} 0 ${r} ${r}V${bottom}z`;
    }
  });
  const filled: Shape = { type: 'shape', d: points, color };
  return line ? [{ type: 'shape', d: line, color, ...LINE }, filled] : [filled];
}

/** For a browser, which has no victory-native to draw a series. */
export const withoutSeries = (marks: Mark[]): (Shape | Label)[] =>
  marks.flatMap((mark): (Shape | Label)[] => ('heights' in mark ? shapesOf(mark) : [mark]));

import { palettes } from '@/ui/palettes';

/** RGBA, row by row. */
export interface Pixels {
  width: number;
  height: number;
  data: ArrayLike<number>;
}

/** Whether a pixel is close to a colour of the light theme. */
export function matcher({ width, data }: Pixels, color: keyof typeof palettes.light) {
  const wanted = [1, 3, 5].map((at) => parseInt(palettes.light[color].slice(at, at + 2), 16));
  return (x: number, y: number) => {
    const at = 4 * (y * width + x);
    return data[at + 3] > 60 && wanted.every((value, channel) => Math.abs(data[at + channel] - value) < 8);
  };
}

const upTo = (end: number) => Array.from({ length: end }, (_, at) => at);

/** Each pane's first and last grid line, counted from the top of a picture that has both charts. */
const PANES = { ratings: [0, 4], satisfaction: [5, 7], times: [8, 10] };

/** Reads a pane as an eye would: it finds the grid, then looks in the middle of each bucket's column. */
export function readPane(pixels: Pixels, buckets: number, pane: keyof typeof PANES) {
  const isGrid = matcher(pixels, 'line');
  const across = (y: number) => upTo(pixels.width).filter((x) => isGrid(x, y));
  const lines = upTo(pixels.height)
    .filter((y) => across(y).length > pixels.width / 3)
    .filter((y, at, rows) => rows[at + 1] !== y + 1);
  const [top, bottom] = PANES[pane].map((line) => lines[line]);
  if (bottom === undefined) return null;
  const [left, right] = [across(bottom)[0], across(bottom).at(-1)! + 1];
  const has = matcher(pixels, ({ ratings: 'date', satisfaction: 'muted', times: 'sex' } as const)[pane]);
  const toHalves = (value: number) => Math.round(value * 2) / 2;

  return upTo(buckets).map((bucket) => {
    const x = Math.floor(left + ((bucket + 0.5) * (right - left)) / buckets);
    const heights = upTo(bottom + 10)
      .filter((y) => y > top - 10 && has(x, y))
      .map((y) => (bottom - y - 0.5) / (bottom - top));
    // A bar in grid lines, or a point in stars.
    if (pane === 'times') return toHalves(2 * (heights[0] ?? 0));
    return heights.length ? toHalves(1 + 2 * (heights[0] + heights.at(-1)!)) : null;
  });
}

/** One value for each of `length` buckets: those given by index, and `rest` elsewhere. */
export const byBucket = (length: number, values: Record<number, number>, rest: number | null = null) =>
  upTo(length).map((bucket) => values[bucket] ?? rest);

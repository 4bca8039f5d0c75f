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

/** Reads one chart as an eye would: it finds the grid, then looks in the middle of each bucket's column. */
export function readChart(pixels: Pixels, buckets: number, chart = 0) {
  const isGrid = matcher(pixels, 'line');
  const across = (y: number) => upTo(pixels.width).filter((x) => isGrid(x, y));
  const lines = upTo(pixels.height)
    .filter((y) => across(y).length > pixels.width / 3)
    .filter((y, at, rows) => rows[at + 1] !== y + 1);
  const [top, bottom] = [lines[5 * chart], lines[5 * chart + 4]];
  if (bottom === undefined) return null;
  const [left, right] = [across(top)[0], across(top).at(-1)! + 1];

  /** The heights of a colour's pixels in each column, from 0 on the lowest grid line to 4 on the highest. */
  const heights = (color: keyof typeof palettes.light) => {
    const has = matcher(pixels, color);
    return upTo(buckets).map((bucket) => {
      const x = Math.floor(left + ((bucket + 0.5) * (right - left)) / buckets);
      const rows = upTo(bottom + 10).filter((y) => y > top - 10 && has(x, y));
      return rows.map((y) => (4 * (bottom - y - 0.5)) / (bottom - top));
    });
  };
  const toHalves = (value: number) => Math.round(value * 2) / 2;
  return {
    /** Each bucket's point, to the nearest half star, or null. */
    stars: (color: 'date' | 'text') =>
      heights(color).map((found) => (found.length ? toHalves(1 + (found[0] + found.at(-1)!) / 2) : null)),
    /** Each bucket's bar, in grid lines. */
    bars: () => heights('sex').map((found) => toHalves(found[0] ?? 0)),
  };
}

/** One value for each of `length` buckets: those given by index, and `rest` elsewhere. */
export const byBucket = (length: number, values: Record<number, number>, rest: number | null = null) =>
  upTo(length).map((bucket) => values[bucket] ?? rest);

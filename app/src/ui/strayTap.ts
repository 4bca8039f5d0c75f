/** What a press says of itself. Keys and screen readers give no place, and only a browser counts clicks. */
interface Tap {
  pageX?: number;
  pageY?: number;
  detail?: number;
}

const DOUBLE_TAP_MS = 350;
const SAME_SPOT = 10;

let last: { control: string; at: number; x: number; y: number } | undefined;

/**
 * Whether this is the second half of a double tap whose first half put another control under the thumb,
 * such as the next activity's "It didn't happen".
 */
export function isStrayTap(
  control: string,
  { pageX: x = NaN, pageY: y = NaN, detail: clicks = 2 }: Tap,
  at: number,
): boolean {
  const stray =
    last !== undefined &&
    last.control !== control &&
    clicks > 1 &&
    at - last.at < DOUBLE_TAP_MS &&
    Math.hypot(x - last.x, y - last.y) < SAME_SPOT;
  if (!stray) last = { control, at, x, y };
  return stray;
}

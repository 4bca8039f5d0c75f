/** Far below any real difference between means of stars, and far above floating point's error. */
export const TOLERANCE = 1e-9;

export const sumOf = <T>(items: readonly T[], value: (item: T) => number): number =>
  items.reduce((sum, item) => sum + value(item), 0);

export const meanOf = (sum: number, count: number): number | null => (count ? sum / count : null);

/** Halves round up, as on paper, whatever floating point made of them. */
export const tenths = (value: number): number => Math.round((value + TOLERANCE) * 10) / 10;

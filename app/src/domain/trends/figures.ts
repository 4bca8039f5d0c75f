/** Far below any real difference between means of stars, and far above floating point's error. */
export const TOLERANCE = 1e-9;

export const sumOf = <T>(items: readonly T[], value: (item: T) => number): number =>
  items.reduce((sum, item) => sum + value(item), 0);

export const meanOf = (sum: number, count: number): number | null => (count ? sum / count : null);

/** Halves round up, as on paper: `toFixed` alone gives 4.3 for 4.35. A missing figure is a dash. */
export const figure = (value: number | null, decimals: number): string =>
  value === null ? '–' : (value + TOLERANCE).toFixed(decimals);

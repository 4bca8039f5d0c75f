export interface Dice {
  /** From 0 up to, but not including, 1. */
  next(): number;
  chance(share: number): boolean;
  /** Both ends included. */
  between(least: number, most: number): number;
  pick<T>(items: readonly T[]): T;
  /** Favours the first items, as a life favours a few people and places. */
  favourite<T>(items: readonly T[]): T;
  id(): string;
}

/** The same seed gives the same throws. */
export function seeded(seed: number): Dice {
  let state = Math.imul(seed + 1, 0x9e3779b1) || 1;
  function next(): number {
    state ^= state << 13;
    state ^= state >>> 17;
    state ^= state << 5;
    return (state >>> 0) / 2 ** 32;
  }
  const between = (least: number, most: number): number => least + Math.floor(next() * (most - least + 1));
  return {
    next,
    between,
    chance: (share) => next() < share,
    pick: (items) => items[between(0, items.length - 1)]!,
    favourite: (items) => items[Math.floor(next() ** 3 * items.length)]!,
    id: () => Array.from({ length: 5 }, () => between(0x10000, 0x1ffff).toString(16).slice(1)).join(''),
  };
}

import type { QueryKey } from '@tanstack/react-query';
import type { Reader } from '@/journal/store/access';

// A read's key is its function and its arguments, so no key can be misspelt, shared or short of an argument.

type Joined<Args, Following extends unknown[]> = Args extends [...infer Given]
  ? [...Given, ...Following]
  : never;

/** A read that takes these arguments, and may take those that follow. The arguments decide the types, not the read. */
export type ReadWith<Args extends unknown[], Following extends unknown[], T> = (
  reader: Reader,
  ...rest: Joined<Args, Following>
) => Promise<T>;

const numbers = new Map<object, number>();

function numberOf(read: object): number {
  if (!numbers.has(read)) numbers.set(read, numbers.size);
  return numbers.get(read)!;
}

/** For a read that follows the journal. */
export const liveKey = (read: object, args: readonly unknown[]): QueryKey => [
  'live',
  numberOf(read),
  ...args,
];

/** For a read that no write changes. */
export const fixedKey = (read: object, args: readonly unknown[]): QueryKey => [
  'fixed',
  numberOf(read),
  ...args,
];

export const ALL_LIVE: QueryKey = ['live'];

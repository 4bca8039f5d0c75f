import { useDeferredValue } from 'react';

const AT_ONCE = 8;

/** For rows that begin low on a screen: its first frame has the top ones, and the rest follow when there is time. */
export function useTopFirst<T>(rows: readonly T[]): readonly T[] {
  const isWhole = useDeferredValue(true, rows.length > AT_ONCE ? false : undefined);
  return isWhole ? rows : rows.slice(0, AT_ONCE);
}

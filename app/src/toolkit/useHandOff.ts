import { useRef } from 'react';

/** Longer than a double tap, and than another app takes to cover this one. */
const OPENING_MS = 1000;

/** Runs work that opens another app, unless a tap just did. It goes by time, since some apps never report back. */
export function useHandOff(): (open: () => unknown) => void {
  const openedAt = useRef(-Infinity);
  return (open) => {
    if (performance.now() - openedAt.current < OPENING_MS) return;
    openedAt.current = performance.now();
    open();
  };
}

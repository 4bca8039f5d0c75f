import { useCallback, useLayoutEffect, useRef } from 'react';

/** A handler that stays the same function from render to render, so that a memoised child is left alone. */
export function useSteady<Args extends unknown[]>(handler: (...args: Args) => void): (...args: Args) => void {
  const latest = useRef(handler);
  useLayoutEffect(() => {
    latest.current = handler;
  });
  return useCallback((...args) => latest.current(...args), []);
}

import { useSyncExternalStore } from 'react';

const MINUTE = 60_000;

const thisMinute = (): number => Math.floor(Date.now() / MINUTE) * MINUTE;

// Asked each second, since a timer set for the next minute would miss a sleep or a change of the clock.
function subscribe(listener: () => void): () => void {
  const timer = setInterval(listener, 1000);
  return () => clearInterval(timer);
}

/** Now, to the minute. The component renders again as it moves. */
export const useNow = (): number => useSyncExternalStore(subscribe, thisMinute);

import { useSyncExternalStore } from 'react';
import { region, watchRegion } from '@/platform/region/region';

const MINUTE = 60_000;

const thisMinute = (): number => Math.floor(Date.now() / MINUTE) * MINUTE;

const listeners = new Set<() => void>();
let timer: ReturnType<typeof setInterval> | undefined;

// Asked each second, since a timer set for the next minute would miss a sleep or a change of the clock.
function subscribe(listener: () => void): () => void {
  if (listeners.size === 0) timer = setInterval(() => listeners.forEach((tell) => tell()), 1000);
  listeners.add(listener);
  return () => {
    listeners.delete(listener);
    if (listeners.size === 0) clearInterval(timer);
  };
}

/** Now, to the minute. The component renders again as it moves, and when the device changes its zone. */
export function useNow(): number {
  useSyncExternalStore(watchRegion, region);
  return useSyncExternalStore(subscribe, thisMinute);
}

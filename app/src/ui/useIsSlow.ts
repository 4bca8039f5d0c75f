import { useEffect, useState } from 'react';

/** Most work ends sooner. A spinner would only flash, and its frames would hold up what it waits for. */
const SLOW_MS = 400;

/** Whether it is time for a spinner. */
export function useIsSlow(busy = false): boolean {
  const [isSlow, setIsSlow] = useState(false);
  useEffect(() => {
    if (!busy) return;
    const timer = setTimeout(() => setIsSlow(true), SLOW_MS);
    return () => {
      clearTimeout(timer);
      setIsSlow(false);
    };
  }, [busy]);
  return busy && isSlow;
}

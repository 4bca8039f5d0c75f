import { useDeferredValue } from 'react';
import type { ReactNode } from 'react';

/** For what lies below the edge of a phone's screen. It is left out of the first frame, and follows when there is time. */
export function Later({ children }: { children: ReactNode }): ReactNode {
  return useDeferredValue(true, false) && children;
}

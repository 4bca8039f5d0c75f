import { createContext, use, useMemo, useSyncExternalStore } from 'react';
import type { Journal } from '@/journal/journal';
import type { Lock } from '@/lock/lock';
import type { LockState, LockSetup } from '@/lock/state';

export const LockContext = createContext<Lock<Journal> | null>(null);

/** `lockNow()` locks. `confirm(pin)` checks a typed PIN by the lock's rules, and rejects with what to show. */
export function useLock(): Lock<Journal> {
  const lock = use(LockContext);
  if (!lock) throw new Error('There is no lock above this screen');
  return lock;
}

/** One part of the lock's state, so that a running countdown redraws only what shows it. */
export function useLockState<T>(select: (state: LockState<Journal>) => T): T {
  const lock = useLock();
  return useSyncExternalStore(lock.subscribe, () => select(lock.state()));
}

export const openJournalOf = (state: LockState<Journal>): Journal | null =>
  state.name === 'open' ? state.journal : null;

/** True in the made-up journal of Look around, which has no PIN and is kept nowhere. */
export const useIsExample = (): boolean =>
  useLockState((state) => state.name === 'open' && state.protection === null);

/** Of the open journal. Null in the example. */
export function useProtection(): LockSetup | null {
  // The lock makes a new state at each step, which must not redraw whatever shows this.
  const text = useLockState((state) => JSON.stringify(state.name === 'open' ? state.protection : null));
  return useMemo(() => JSON.parse(text), [text]);
}

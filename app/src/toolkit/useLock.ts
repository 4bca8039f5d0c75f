import { createContext, use, useSyncExternalStore } from 'react';
import type { Journal } from '@/journal/journal';
import type { Lock } from '@/lock/lock';
import type { LockState } from '@/lock/state';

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

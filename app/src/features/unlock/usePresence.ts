import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import type { AppStateStatus } from 'react-native';
import { hideFromSwitcher } from '@/platform/privacy/switcher';
import { systemScreenAllowanceMs } from '@/platform/systemScreens/systemScreens';
import { useLock, useLockState } from '@/toolkit/useLock';

const TICK_MS = 1000;

/** Tells the lock when the app leaves, returns and when time passes. False whenever the app is not in front. */
export function usePresence(): boolean {
  const lock = useLock();
  const [active, setActive] = useState(true);
  const ticking = useLockState(({ name, waitSec }) => waitSec > 0 || name === 'open');

  useEffect(() => {
    function follow(status: AppStateStatus | null): void {
      // An iPhone is only "inactive" under its own Face ID and permission prompts: covered, but not away.
      if (status === 'background') lock.leave(systemScreenAllowanceMs());
      if (status === 'active') lock.comeBack();
      // The system may end the app without another word, and Android stops its timers meanwhile.
      const state = lock.state();
      if (status !== 'active' && state.name === 'open') void state.journal.drafts.flush();
      setActive(status !== 'background' && status !== 'inactive');
    }
    follow(AppState.currentState);
    const subscription = AppState.addEventListener('change', follow);
    return () => subscription.remove();
  }, [lock]);

  // Android refuses while the app has no window, so this is asked again at each return.
  useEffect(() => void (active && hideFromSwitcher().catch(() => undefined)), [active]);

  useEffect(() => {
    if (!ticking) return;
    const timer = setInterval(lock.tick, TICK_MS);
    return () => clearInterval(timer);
  }, [lock, ticking]);

  return active;
}

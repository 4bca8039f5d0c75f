import '@/wording/language';
import { t } from '@lingui/core/macro';
import { useEffect, useState } from 'react';
import type { ReactNode } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { LockGate } from '@/features/unlock/LockGate';
import type { Journal } from '@/journal/journal';
import { createLock } from '@/lock/lock';
import type { Lock } from '@/lock/lock';
import { sweepCache } from '@/platform/cache/cache';
import { storage } from '@/platform/database/storage';
import { createKeystore } from '@/platform/keystore/keystore';
import { INITIAL_SAFE_AREA } from '@/platform/screens/safeArea';
import { LockContext } from '@/toolkit/useLock';
import { KeyboardProvider } from '@/ui/keyboard';

// The router, the journal and every screen are left out of the launch, and load while the PIN is typed.
// No journal opens without them, so they are here by the time that one is drawn.
let behindLock: typeof import('./behindLock') | undefined;

const load = async (): Promise<NonNullable<typeof behindLock>> =>
  (behindLock ??= await import('./behindLock'));

/** Waits a moment, so that the first digit of the PIN is drawn first. If it fails, opening a journal tries again and says why. */
const loadAhead = (): void => void (behindLock || setTimeout(() => load().catch(() => undefined), 50));

const newLock = (): Lock<Journal> =>
  createLock({
    clock: { wallMs: () => Date.now(), monotonicMs: () => performance.now() },
    storage,
    keystore: createKeystore(() => t`Unlock Diary`),
    createJournal: async (...where) => (await load()).createJournal(...where),
    openJournal: async (...where) => (await load()).openJournal(...where),
    createExample: async () => (await load()).createExample(),
    sweepCache,
  });

const show = (journal: Journal): ReactNode => behindLock && <behindLock.OpenJournal journal={journal} />;

/** The lock stands above the router, so no route exists while it is locked and no navigation can reset it. */
export function Root(): ReactNode {
  const [lock] = useState(newLock);
  useEffect(() => {
    void lock.start();
    return () => void lock.stop().catch(() => undefined);
  }, [lock]);
  return (
    <SafeAreaProvider initialMetrics={INITIAL_SAFE_AREA}>
      <KeyboardProvider>
        <LockContext value={lock}>
          <LockGate onUse={loadAhead}>{show}</LockGate>
        </LockContext>
      </KeyboardProvider>
    </SafeAreaProvider>
  );
}

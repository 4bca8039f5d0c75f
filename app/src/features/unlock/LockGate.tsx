import { useEffect, useState } from 'react';
import type { ComponentType, ReactNode } from 'react';
import { createJournal, openJournal } from '@/journal/journal';
import type { Journal } from '@/journal/journal';
import { createLock } from '@/lock/lock';
import type { Lock } from '@/lock/lock';
import type { Stage } from '@/lock/state';
import { sweepCache } from '@/platform/cache/cache';
import { storage } from '@/platform/database/storage';
import { keystore } from '@/platform/keystore/keystore';
import { loadFirstScreen } from '@/platform/screens/screens';
import { UiProvider } from '@/ui/UiProvider';
import { Cover } from './Cover';
import { FailedScreen } from './FailedScreen';
import { FirstRunScreen } from './FirstRunScreen';
import { ForgetHistory } from './ForgetHistory';
import { LockScreen } from './LockScreen';
import { StrandedScreen } from './StrandedScreen';
import { UseDetector } from '@/platform/privacy/UseDetector';
import { LockContext, useLockState } from '@/toolkit/useLock';
import { PinRequestContext } from '@/parts/pin/usePinCheck';
import type { PinRequest } from '@/parts/pin/usePinCheck';
import { usePresence } from './usePresence';

interface Props {
  /** Mounted only while a journal is open, and afresh each time. */
  children: (journal: Journal) => ReactNode;
}

const SCREENS: Record<Exclude<Stage<Journal>['name'], 'open'>, ComponentType> = {
  starting: Cover,
  failed: FailedScreen,
  stranded: StrandedScreen,
  firstRun: FirstRunScreen,
  locked: LockScreen,
};

const clock = { wallMs: () => Date.now(), monotonicMs: () => performance.now() };

const openBesideScreen: typeof openJournal = async (...where) =>
  (await Promise.all([openJournal(...where), loadFirstScreen()]))[0];

const newLock = (): Lock<Journal> =>
  createLock({ clock, storage, keystore, createJournal, openJournal: openBesideScreen, sweepCache });

function Unlocked({ children }: { children: ReactNode }): ReactNode {
  return <PinRequestContext value={useState<PinRequest | null>(null)}>{children}</PinRequestContext>;
}

function Stages({ children }: Props): ReactNode {
  const name = useLockState((state) => state.name);
  const journal = useLockState((state) => (state.name === 'open' ? state.journal : null));
  const active = usePresence();
  const Screen = name !== 'open' && SCREENS[name];

  // These screens follow the system's theme: a journal's own choice would tell which was last open.
  return (
    <UiProvider>
      {journal && <Unlocked>{children(journal)}</Unlocked>}
      {Screen && <Screen />}
      {name !== 'open' && name !== 'starting' && <ForgetHistory />}
      {!active && <Cover />}
    </UiProvider>
  );
}

/** Stands in front of every route. */
export function LockGate({ children }: Props): ReactNode {
  const [lock] = useState(newLock);
  useEffect(() => {
    void lock.start();
    return () => void lock.stop().catch(() => undefined);
  }, [lock]);
  return (
    <LockContext value={lock}>
      <UseDetector onUse={lock.noteUse}>
        <Stages>{children}</Stages>
      </UseDetector>
    </LockContext>
  );
}

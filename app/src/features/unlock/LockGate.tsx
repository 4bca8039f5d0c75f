import { useCallback, useEffect, useSyncExternalStore } from 'react';
import type { ComponentType, ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import type { Journal } from '@/journal/journal';
import type { Stage } from '@/lock/state';
import { keepAddressAtHome } from '@/platform/privacy/address';
import { UseDetector } from '@/platform/privacy/UseDetector';
import { openJournalOf, useLock, useLockState } from '@/toolkit/useLock';
import { UiProvider } from '@/ui/UiProvider';
import { Cover } from './Cover';
import { CrashScreen } from './CrashScreen';
import { FailedScreen } from './FailedScreen';
import { FirstRunScreen } from './FirstRunScreen';
import { LockScreen } from './LockScreen';
import { PassphraseScreen } from './PassphraseScreen';
import { StrandedScreen } from './StrandedScreen';
import { usePresence } from './usePresence';
import { useStageToShow } from './useStageToShow';
import { InLanguage, Reworded } from '@/toolkit/InLanguage';

interface Props {
  /** At each touch or key. */
  onUse: () => void;
  /** Mounted only while a journal is open, and afresh each time. */
  children: (journal: Journal) => ReactNode;
}

const SCREENS: Record<Exclude<Stage<Journal>['name'], 'open'>, ComponentType> = {
  starting: Cover,
  failed: FailedScreen,
  stranded: StrandedScreen,
  firstRun: FirstRunScreen,
  locked: LockScreen,
  passphrase: PassphraseScreen,
};

const never = (): (() => void) => () => undefined;

/** Shows the open journal, or the screen that stands in front of it. */
export function LockGate({ onUse, children }: Props): ReactNode {
  const lock = useLock();
  const name = useStageToShow();
  const journal = useLockState(openJournalOf);
  const language = useSyncExternalStore(
    journal?.subscribe ?? never,
    () => journal?.preferences().language ?? null,
  );
  const active = usePresence();
  const Screen = name !== 'open' && SCREENS[name];
  const noteUse = useCallback(() => {
    lock.noteUse();
    onUse();
  }, [lock, onUse]);
  useEffect(() => (journal ? undefined : keepAddressAtHome()), [journal]);

  // These screens follow the system's theme and language: a journal's own choice would tell which was last open.
  return (
    <UseDetector onUse={noteUse}>
      <UiProvider>
        <ErrorBoundary key={name} FallbackComponent={CrashScreen}>
          <InLanguage choice={language}>
            {journal && children(journal)}
            {Screen && (
              <Reworded>
                <Screen />
              </Reworded>
            )}
          </InLanguage>
        </ErrorBoundary>
        {!active && <Cover />}
      </UiProvider>
    </UseDetector>
  );
}

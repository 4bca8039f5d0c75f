import { router, Stack, useNavigationContainerRef } from 'expo-router';
import { useEffect, useState } from 'react';
import type { ReactNode } from 'react';
import { useWaitingBackup } from '@/features/backup/chosenBackup';
import { ExampleFrame } from '@/features/unlock/ExampleFrame';
import { StoppedByLock } from '@/features/unlock/StoppedByLock';
import type { Journal } from '@/journal/journal';
import { PinPrompt } from '@/parts/pin/PinPrompt';
import { PinRequestContext } from '@/parts/pin/usePinCheck';
import type { PinRequest } from '@/parts/pin/usePinCheck';
import { Visited } from '@/toolkit/following';
import { isEditorRoute, routes } from '@/toolkit/routes';
import { useJournal, usePreferences } from '@/toolkit/useJournal';
import { useIsExample } from '@/toolkit/useLock';
import { useColors } from '@/ui/theme';
import { UiProvider } from '@/ui/UiProvider';
import { Reworded } from '@/toolkit/InLanguage';
import { stackView } from './navigatorViews';

// A browser's Back to a page from before the unlock mounts this layout again, and so does recovering from an error.
const resumed = new WeakSet<Journal>();

/** Opens again the editors that held something at the last lock or crash. */
function ReopenedDrafts(): ReactNode {
  const { drafts } = useJournal();
  useEffect(() => {
    for (const route of drafts.routes().filter(isEditorRoute)) router.push(route);
  }, [drafts]);
  return null;
}

function WaitingBackup(): ReactNode {
  useWaitingBackup();
  return null;
}

/** Starts at home, and then goes on with what was waiting for this journal. Once for each unlock. */
function Resume(): ReactNode {
  const journal = useJournal();
  const isExample = useIsExample();
  const navigation = useNavigationContainerRef();
  const [isHome, setIsHome] = useState(false);
  useEffect(() => {
    if (resumed.has(journal)) return;
    // Work that ended after the last lock may have left a step in the router's queue, meant for another journal.
    router.dismissTo(routes.home);
    let timer = setTimeout(() => {
      // A browser's first history entry has no route keys until the state is set. Back to it would mount all anew.
      navigation.resetRoot(navigation.getRootState());
      timer = setTimeout(() => {
        resumed.add(journal);
        setIsHome(true);
      });
    });
    return () => clearTimeout(timer);
  }, [journal, navigation]);
  if (!isHome || isExample) return null;
  return (
    <>
      <ReopenedDrafts />
      <WaitingBackup />
    </>
  );
}

function Screens(): ReactNode {
  return (
    <Stack
      layout={stackView}
      screenLayout={({ children }) => (
        <Visited>
          <Reworded>{children}</Reworded>
        </Visited>
      )}
      screenOptions={{
        headerShown: false,
        // From iOS 26 a drag across a chart would else go back, as one from the edge does.
        fullScreenGestureEnabled: false,
        contentStyle: { backgroundColor: useColors().ground },
      }}
    />
  );
}

function PinRequests({ children }: { children: ReactNode }): ReactNode {
  return <PinRequestContext value={useState<PinRequest | null>(null)}>{children}</PinRequestContext>;
}

/** The open journal's theme and dialogs, around the stack of its screens. */
export function StackLayout(): ReactNode {
  const { appearance } = usePreferences();
  const isExample = useIsExample();
  return (
    <PinRequests>
      <UiProvider appearance={appearance}>
        {isExample ? (
          <ExampleFrame>
            <Screens />
          </ExampleFrame>
        ) : (
          <Screens />
        )}
        <Resume />
        <PinPrompt />
        <StoppedByLock />
      </UiProvider>
    </PinRequests>
  );
}

import { router, Stack, usePathname } from 'expo-router';
import { useEffect, useState } from 'react';
import type { ReactNode } from 'react';
import type { Journal } from '@/journal/journal';
import { sweepDraftPhotos } from '@/journal/photos';
import { loadOtherScreens } from '@/platform/screens/screens';
import { useColors } from '@/ui/theme';
import { UiProvider } from '@/ui/UiProvider';
import { useWaitingBackup } from '../backup/chosenBackup';
import { PinPrompt } from '../unlock/PinPrompt';
import { JournalProvider } from './JournalProvider';
import { routes } from './routes';
import { useJournal, usePreferences } from './useJournal';
import { useLastingRoot } from './useLastingRoot';

/** Opens again the editors that held something at the last lock or crash. */
function useReopenedDrafts(): void {
  const journal = useJournal();
  const { drafts } = journal;
  const pathname = usePathname();
  const [start] = useState(() => ({
    waiting: drafts.routes().filter((route) => route.split('?')[0] !== pathname),
    inTurn: pathname === routes.rateInTurn,
  }));
  useEffect(() => {
    // Left beneath Rate, the queue would hold a second copy of its draft, and save that over the first.
    if (start.inTurn && start.waiting.length > 0) router.replace(routes.home);
    start.waiting.forEach((route) => router.push(route));
  }, [start]);
  // What cannot be swept now is swept at the next opening.
  useEffect(() => void sweepDraftPhotos(journal).catch(() => undefined), [journal]);
}

function Screens(): ReactNode {
  useLastingRoot();
  useReopenedDrafts();
  useWaitingBackup();
  useEffect(() => void loadOtherScreens(), []);
  return (
    <Stack
      screenOptions={{
        headerShown: false,
        // From iOS 26 a drag across a chart would else go back, as one from the edge does.
        fullScreenGestureEnabled: false,
        contentStyle: { backgroundColor: useColors().ground },
      }}
    />
  );
}

function Themed(): ReactNode {
  return (
    <UiProvider appearance={usePreferences().appearance}>
      <Screens />
      <PinPrompt />
    </UiProvider>
  );
}

/** Everything that shows a journal is inside this, so nothing of it is left once this is gone. */
export function OpenJournal({ journal }: { journal: Journal }): ReactNode {
  return (
    <JournalProvider journal={journal}>
      <Themed />
    </JournalProvider>
  );
}

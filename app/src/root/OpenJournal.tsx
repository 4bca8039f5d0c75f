import { router, Stack } from 'expo-router';
import { useEffect } from 'react';
import type { ReactNode } from 'react';
import type { Journal } from '@/journal/journal';
import { sweepDraftPhotos } from '@/journal/photos';
import { loadOtherScreens } from '@/platform/screens/screens';
import { useColors } from '@/ui/theme';
import { UiProvider } from '@/ui/UiProvider';
import { useWaitingBackup } from '@/features/backup/chosenBackup';
import { StoppedByLock } from '@/features/unlock/StoppedByLock';
import { PinPrompt } from '@/parts/pin/PinPrompt';
import { JournalProvider } from './JournalProvider';
import { isEditorRoute } from '@/toolkit/routes';
import { useJournal, usePreferences } from '@/toolkit/useJournal';
import { useLastingRoot } from './useLastingRoot';

/** Opens again the editors that held something at the last lock or crash. */
function useReopenedDrafts(): void {
  const journal = useJournal();
  useEffect(
    () =>
      journal.drafts
        .routes()
        .filter(isEditorRoute)
        .forEach((route) => router.push(route)),
    [journal],
  );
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
      <StoppedByLock />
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

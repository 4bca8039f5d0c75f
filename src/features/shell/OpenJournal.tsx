import { router, Stack, usePathname } from 'expo-router';
import { useEffect, useState } from 'react';
import type { ReactNode } from 'react';
import type { Journal } from '@/journal/journal';
import { useColors } from '@/ui/theme';
import { UiProvider } from '@/ui/UiProvider';
import { PinPrompt } from '../unlock/PinPrompt';
import { JournalProvider } from './JournalProvider';
import { useJournal, usePreferences } from './useJournal';

/** Opens again the editors that held something at the last lock or crash. */
function useReopenedDrafts(): void {
  const { drafts } = useJournal();
  const pathname = usePathname();
  const [waiting] = useState(() => drafts.routes().filter((route) => route.split('?')[0] !== pathname));
  useEffect(() => waiting.forEach((route) => router.push(route)), [waiting]);
}

function Screens(): ReactNode {
  useReopenedDrafts();
  return (
    <Stack screenOptions={{ headerShown: false, contentStyle: { backgroundColor: useColors().ground } }} />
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

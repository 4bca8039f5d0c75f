import { ExpoRoot } from 'expo-router';
import { memo, useEffect } from 'react';
import type { ReactNode } from 'react';
import { readSuggestions } from '@/journal/activities/suggestions';
import type { Journal } from '@/journal/journal';
import { sweepDraftPhotos } from '@/journal/photos';
import { prepareScreens, routeFiles } from '@/platform/screens/screens';
import { routes } from '@/toolkit/routes';
import { JournalProvider } from './JournalProvider';

/** Everything that shows a journal is inside this, the router too, so nothing of it is left once this is gone. */
export const OpenJournal = memo(function OpenJournal({ journal }: { journal: Journal }): ReactNode {
  // What cannot be swept now is swept at the next opening.
  useEffect(() => void sweepDraftPhotos(journal).catch(() => undefined), [journal]);
  // Adding an activity is the likeliest first tap, and most of its read is decrypting pages for the first time.
  useEffect(() => {
    void prepareScreens()
      .then(() => readSuggestions(journal, Date.now()))
      .catch(() => undefined);
  }, [journal]);
  return (
    <JournalProvider journal={journal}>
      <Router />
    </JournalProvider>
  );
});

/** Every journal opens at home, whatever link started the app. */
const Router = memo(function Router(): ReactNode {
  return <ExpoRoot context={routeFiles} location={routes.home} />;
});

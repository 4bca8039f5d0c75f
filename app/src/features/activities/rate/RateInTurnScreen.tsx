import { useState } from 'react';
import type { ReactNode } from 'react';
import { listAwaitingRating } from '@/journal/activities/awaitingRating';
import { Gone } from '@/toolkit/Loaded';
import { LoadedPage } from '@/toolkit/Page';
import { useJournalSnapshot } from '@/toolkit/useJournalQuery';
import { RateForm } from './RateForm';

export function RateInTurnScreen(): ReactNode {
  const query = useJournalSnapshot(listAwaitingRating);
  const [done, setDone] = useState(0);
  const next = (): void => setDone(done + 1);
  return (
    <LoadedPage query={query}>
      {(activities) => {
        const activity = activities[done];
        if (!activity) return <Gone />;
        return (
          <RateForm
            key={activity.id}
            title={`Rate ${done + 1} of ${activities.length}`}
            activity={activity}
            aside={{ label: 'Skip', go: next }}
            onRated={next}
            onCancelled={next}
          />
        );
      }}
    </LoadedPage>
  );
}

import { t } from '@lingui/core/macro';
import { useState } from 'react';
import type { ReactNode } from 'react';
import type { RatingDraft } from '@/domain/ratingDraft';
import type { Activity } from '@/domain/records';
import { listAwaitingRating } from '@/journal/activities/awaitingRating';
import { listNotEnded } from '@/journal/activities/page';
import { skipRating } from '@/journal/activities/write';
import { Gone } from '@/toolkit/Loaded';
import { LoadedPage } from '@/toolkit/Page';
import { useUndoable } from '@/toolkit/useAttempt';
import { useJournal } from '@/toolkit/useJournal';
import { useJournalSnapshot } from '@/toolkit/useJournalQuery';
import { useToast } from '@/ui/toast';
import { whoOf } from '@/wording/activities';
import { formatNumber } from '@/wording/numbers';
import { useMarkEnded } from '../useMarkEnded';
import { RateForm } from './RateForm';

export function RateInTurnScreen(): ReactNode {
  const journal = useJournal();
  const toast = useToast();
  const undoable = useUndoable();
  const markEnded = useMarkEnded();
  const query = useJournalSnapshot(listAwaitingRating);
  const [done, setDone] = useState(0);
  const next = (): void => setDone(done + 1);

  // The activity's page makes this offer too, but is not opened here.
  async function offerToEnd({ id }: Activity, { seeAgain }: RatingDraft): Promise<void> {
    const people = seeAgain === 'no' ? await listNotEnded(journal, id).catch(() => []) : [];
    if (people.length === 0) return;
    const names = whoOf({ people });
    toast({
      message: t`Not seeing ${names} again?`,
      action: { label: t`Mark ended`, onPress: () => void markEnded(people) },
    });
  }

  return (
    <LoadedPage query={query}>
      {(activities) => {
        const activity = activities[done];
        if (!activity) return <Gone />;
        const number = formatNumber(done + 1);
        const count = formatNumber(activities.length);
        const skip = (): Promise<boolean> =>
          undoable(t`You won’t be asked about that one again`, () =>
            skipRating(journal, activity.id, Date.now()),
          );
        return (
          <RateForm
            key={activity.id}
            title={t`Rate ${number} of ${count}`}
            activity={activity}
            aside={{ label: t`Skip`, write: skip, go: next }}
            later={{ label: t`Ask me later`, go: next }}
            onRated={(rating) => {
              next();
              void offerToEnd(activity, rating);
            }}
            onCancelled={next}
          />
        );
      }}
    </LoadedPage>
  );
}

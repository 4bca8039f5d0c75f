import { useQueryClient } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { createContext, use, useEffect, useState } from 'react';
import type { ReactNode } from 'react';
import { anythingWent, countRecords } from '@/journal/recordCount';
import type { RecordCounts } from '@/journal/recordCount';
import { ALL_LIVE } from './queryKeys';
import { useJournal } from './useJournal';

// A screen out of sight keeps its last result, and shows it for a moment when it is back. What was deleted must not
// be seen again, so after a deletion, a merge or a rename every screen reads at once, and what no screen holds is
// forgotten.

const CatchingUpContext = createContext(false);

/** Whether this screen's reads follow the journal now. */
export function useIsFollowing(): boolean {
  const focused = useIsFocused();
  // A screen in view is not drawn again for the sake of the others.
  return focused || use(CatchingUpContext);
}

export function CatchingUp({ children }: { children: ReactNode }): ReactNode {
  const journal = useJournal();
  const cache = useQueryClient();
  const [deletions, setDeletions] = useState(0);

  useEffect(() => {
    const count = (): Promise<RecordCounts | null> => countRecords(journal).catch(() => null);
    let last = count();
    return journal.subscribe(async () => {
      const [before, after] = await Promise.all([last, (last = count())]);
      if (!before || !after || anythingWent(before, after)) setDeletions((pending) => pending + 1);
    });
  }, [journal]);

  // The screens' own effects have run by now, so each of their reads has an observer.
  useEffect(() => {
    if (deletions === 0) return;
    cache.removeQueries({
      queryKey: ALL_LIVE,
      predicate: (query) => query.getObserversCount() === 0 && query.state.fetchStatus === 'idle',
    });
    void cache
      .refetchQueries({ queryKey: ALL_LIVE, type: 'active', stale: true }, { cancelRefetch: false })
      .then(() => setDeletions((pending) => (pending === deletions ? 0 : pending)));
  }, [cache, deletions]);

  return <CatchingUpContext value={deletions > 0}>{children}</CatchingUpContext>;
}

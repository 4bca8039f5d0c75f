import type { QueryClient } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { createContext, use, useLayoutEffect, useState } from 'react';
import type { ReactNode } from 'react';
import type { Journal } from '@/journal/journal';
import { anythingWent, countRecords } from '@/journal/recordCount';
import type { RecordCounts } from '@/journal/recordCount';
import { ALL_LIVE } from './queryKeys';
import { useJournal } from './useJournal';

/** A screen's time in view, from coming to the front until it is covered. */
interface Visit {
  isOn(): boolean;
  end(): void;
}

const newVisit = (isOn: boolean): Visit => ({ isOn: () => isOn, end: () => void (isOn = false) });

const VisitContext = createContext(newVisit(true));

/** Around each screen. Coming back draws those that read, so that they read again. Being covered draws nothing. */
export function Visited({ children }: { children: ReactNode }): ReactNode {
  const focused = useIsFocused();
  const [visit, setVisit] = useState(() => newVisit(focused));
  if (focused && !visit.isOn()) setVisit(newVisit(true));
  useLayoutEffect(() => {
    if (!focused) visit.end();
  }, [focused, visit]);
  return <VisitContext value={visit}>{children}</VisitContext>;
}

const catchingUp = new WeakSet<Journal>();

/** Returns how to ask whether this screen's reads follow the journal at that moment. */
export function useIsFollowing(): () => boolean {
  const journal = useJournal();
  const visit = use(VisitContext);
  return () => visit.isOn() || catchingUp.has(journal);
}

/** Long enough for a screen to draw what it read, and to ask for more, as a filter does after a merge. */
const QUIET_MS = 200;

/**
 * A screen out of sight keeps its last result, and shows it for a moment when it is back. What was deleted must not
 * be seen again, so after a deletion, a merge or a rename every screen reads at once, and what no screen holds is
 * forgotten. Returns how to stop.
 */
export function catchUpAfterLosses(journal: Journal, cache: QueryClient): () => void {
  const queries = cache.getQueryCache();
  let timer: ReturnType<typeof setTimeout> | undefined;

  function endWhenQuiet(): void {
    clearTimeout(timer);
    timer = setTimeout(() => (cache.isFetching() ? endWhenQuiet() : catchingUp.delete(journal)), QUIET_MS);
  }

  function catchUp(): void {
    catchingUp.add(journal);
    cache.removeQueries({
      queryKey: ALL_LIVE,
      predicate: (query) => query.getObserversCount() === 0 && query.state.fetchStatus === 'idle',
    });
    void cache.refetchQueries(
      { queryKey: ALL_LIVE, type: 'active', predicate: ({ state }) => state.isInvalidated },
      { cancelRefetch: false },
    );
    endWhenQuiet();
  }

  const count = (): Promise<RecordCounts | null> => countRecords(journal).catch(() => null);
  let last = count();
  const stops = [
    journal.subscribe(async () => {
      const [before, after] = await Promise.all([last, (last = count())]);
      if (!before || !after || anythingWent(before, after)) catchUp();
    }),
    queries.subscribe(({ type }) => type === 'updated' && catchingUp.has(journal) && endWhenQuiet()),
    () => clearTimeout(timer),
  ];
  return () => stops.forEach((stop) => stop());
}

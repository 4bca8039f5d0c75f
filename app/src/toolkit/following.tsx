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
/** Long enough for the screen that a write leads to, to ask for its own reads. */
const HEAD_START_MS = 30;

/** Runs `work` once no read is under way, a while after the last `start`. */
function whenQuiet(cache: QueryClient, ms: number, work: () => void): { start(): void; stop(): void } {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const stop = (): void => clearTimeout(timer);
  function start(): void {
    stop();
    timer = setTimeout(() => (cache.isFetching() ? start() : work()), ms);
  }
  return { start, stop };
}

/**
 * A screen out of sight keeps its last result, and shows it for a moment when it is back. What was deleted must not
 * be seen again, so after a deletion, a merge or a rename every screen reads, straight after the one in view, and
 * what no screen holds is forgotten. Returns how to stop.
 */
export function catchUpAfterLosses(journal: Journal, cache: QueryClient): () => void {
  const ending = whenQuiet(cache, QUIET_MS, () => catchingUp.delete(journal));
  const beginning = whenQuiet(cache, HEAD_START_MS, () => {
    catchingUp.add(journal);
    void cache.refetchQueries(
      { queryKey: ALL_LIVE, type: 'active', predicate: ({ state }) => state.isInvalidated },
      { cancelRefetch: false },
    );
    ending.start();
  });

  function catchUp(): void {
    cache.removeQueries({
      queryKey: ALL_LIVE,
      predicate: (query) => query.getObserversCount() === 0 && query.state.fetchStatus === 'idle',
    });
    beginning.start();
  }

  const count = (): Promise<RecordCounts | null> => countRecords(journal).catch(() => null);
  let last = count();
  const stops = [
    journal.subscribe(async () => {
      const [before, after] = await Promise.all([last, (last = count())]);
      if (!before || !after || anythingWent(before, after)) catchUp();
    }),
    cache
      .getQueryCache()
      .subscribe(({ type }) => type === 'updated' && catchingUp.has(journal) && ending.start()),
    beginning.stop,
    ending.stop,
  ];
  return () => stops.forEach((stop) => stop());
}

import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useLayoutEffect, useRef, useState } from 'react';
import type { ReactNode } from 'react';
import { dayOf } from '@/domain/time';
import { startsBetween } from '@/journal/activities/read';
import type { Journal } from '@/journal/journal';
import { catchUpAfterLosses } from '@/toolkit/following';
import { JournalContext } from '@/toolkit/useJournal';
import { useNow } from '@/toolkit/useNow';
import { ALL_LIVE } from '@/toolkit/queryKeys';
import { drawReadsTogether } from './drawReadsTogether';

const newCache = (): QueryClient =>
  new QueryClient({
    // Results go stale by a write or the clock, never by age, and no read needs a network.
    defaultOptions: { queries: { staleTime: Infinity, retry: false, networkMode: 'always' } },
  });

async function refresh(cache: QueryClient): Promise<void> {
  // A read still under way may be from before the change, and must not be kept as fresh.
  const live = { queryKey: ALL_LIVE };
  const cancelled = cache.cancelQueries(live);
  // At once, or a screen that comes back in the meantime would build on what is kept.
  void cache.invalidateQueries({ ...live, refetchType: 'none' });
  await cancelled;
  // Such a screen has begun its read by now, which need not begin again.
  await cache.refetchQueries({ ...live, type: 'active', stale: true }, { cancelRefetch: false });
}

/** Gives screens the open journal, and a cache of what they read that lasts until the lock. */
export function JournalProvider({ journal, children }: { journal: Journal; children: ReactNode }): ReactNode {
  const [cache] = useState(newCache);
  const now = useNow();
  const before = useRef(now);

  useLayoutEffect(() => drawReadsTogether(cache), [cache]);

  useEffect(() => {
    const stop = journal.subscribe(() => void refresh(cache));
    return () => {
      stop();
      cache.clear();
    };
  }, [journal, cache]);

  useEffect(() => catchUpAfterLosses(journal, cache), [journal, cache]);

  useEffect(() => {
    const then = before.current;
    before.current = now;
    if (then === now) return;
    const moved = dayOf(then) === dayOf(now) ? startsBetween(journal, then, now) : Promise.resolve(true);
    void moved.catch(() => true).then((stale) => (stale ? refresh(cache) : undefined));
  }, [journal, cache, now]);

  return (
    <JournalContext value={journal}>
      <QueryClientProvider client={cache}>{children}</QueryClientProvider>
    </JournalContext>
  );
}

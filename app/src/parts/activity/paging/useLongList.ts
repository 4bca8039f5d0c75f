import { keepPreviousData, useQuery, useQueryClient } from '@tanstack/react-query';
import type { QueryClient, UseQueryResult } from '@tanstack/react-query';
import { useCallback, useMemo, useState } from 'react';
import type { Activity } from '@/domain/records';
import { readActivitiesAt } from '@/journal/activities/read';
import type { Entry } from '@/journal/activities/read';
import { useIsFollowing } from '@/toolkit/following';
import type { ReadWith } from '@/toolkit/queryKeys';
import { useJournal } from '@/toolkit/useJournal';
import { loadCovers } from '../../person/usePhoto';
import type { Pages } from './Listed';
import { ALL, FIRST_RANGE, followRows, withinRange } from './readRange';
import { keptOrRead } from '@/toolkit/keptOrRead';
import { liveKey } from '@/toolkit/queryKeys';

/** The order of a list's first activities, with whatever else belongs to that reading of it. */
interface ListOrder {
  entries: Entry[];
}

export interface Listing {
  /** How many entries to list. */
  count: number;
  signal: AbortSignal;
  cache: QueryClient;
}

interface LongList<T> {
  outline: T;
  activities: Record<number, Activity>;
}

// A selected result keeps those of its parts that are as they were, also from one key to the next.
const asItIs = <T>(list: T): T => list;

/**
 * A list of activities that follows the journal. Its outline is as long as the owner has scrolled, but only the
 * activities around the drawn rows are read, so neither memory nor the wait after a save grows by much.
 */
export function useLongList<Args extends unknown[], T extends ListOrder>(
  readOutline: ReadWith<Args, [Listing], T>,
  args: [...Args],
  /** How many rows' photos can be seen at first, where that is few. */
  inSight?: number,
): { query: UseQueryResult<LongList<T>>; pages: Pages } {
  const journal = useJournal();
  const cache = useQueryClient();
  const key = liveKey(readOutline, args);
  const [near, setNear] = useState(FIRST_RANGE);
  const [whole, setWhole] = useState(false);
  const listAll = useCallback(() => setWhole(true), []);
  const range = whole ? { ...near, count: ALL } : near;
  const [noteDrawn] = useState(() => followRows(setNear));

  const query = useQuery({
    queryKey: [...key, range],
    async queryFn({ signal }): Promise<LongList<T>> {
      const { count } = range;
      const { outline } = await keptOrRead(
        { client: cache, signal },
        key,
        async () => ({
          count,
          outline: await readOutline(journal, ...([...args, { count, signal, cache }] as never)),
        }),
        (kept) => kept.count === count,
      );
      const entries = withinRange(outline.entries, range);
      const activities = entries.length > 0 ? await readActivitiesAt(journal, entries) : {};
      const pictured = entries.flatMap(({ position }) => activities[position]?.people[0] ?? []);
      if (range === FIRST_RANGE) await loadCovers(journal, cache, pictured.slice(0, inSight));
      return { outline, activities };
    },
    select: asItIs,
    placeholderData: keepPreviousData,
    ...(range !== FIRST_RANGE && { gcTime: 0 }),
    enabled: useIsFollowing(),
  });
  const activities = query.data?.activities;
  return {
    query,
    pages: useMemo(() => ({ activities, noteDrawn, listAll }), [activities, noteDrawn, listAll]),
  };
}

import { keepPreviousData, useQuery, useQueryClient } from '@tanstack/react-query';
import type { QueryKey, UseQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useMemo, useState } from 'react';
import type { Activity } from '@/domain/records';
import { readActivitiesAt } from '@/journal/activities/read';
import type { Entry } from '@/journal/activities/read';
import type { Reader } from '@/journal/store/access';
import { useJournal } from '../../shell/useJournal';
import type { Pages } from './Listed';
import { FIRST_REACH, followRows, withinReach } from './reach';

/** The order of a list's first activities, with whatever else belongs to that reading of it. */
interface Outline {
  entries: Entry[];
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
export function useLongList<T extends Outline>(
  key: QueryKey,
  readOutline: (reader: Reader, count: number, signal: AbortSignal) => Promise<T>,
): { query: UseQueryResult<LongList<T>>; pages: Pages } {
  const journal = useJournal();
  const cache = useQueryClient();
  const [reach, setReach] = useState(FIRST_REACH);
  const [noteDrawn] = useState(() => followRows(setReach));

  async function currentOutline(signal: AbortSignal): Promise<T> {
    const { count } = reach;
    const kept = cache.getQueryState<{ count: number; outline: T }>(key);
    if (kept?.data?.count === count && !kept.isInvalidated) return kept.data.outline;
    const outline = await readOutline(journal, count, signal);
    // A write calls off the reads that it overtook.
    if (!signal.aborted) cache.setQueryData(key, { count, outline });
    return outline;
  }

  const query = useQuery({
    queryKey: [...key, reach],
    async queryFn({ signal }): Promise<LongList<T>> {
      const outline = await currentOutline(signal);
      const activities = await readActivitiesAt(journal, withinReach(outline.entries, reach));
      return { outline, activities };
    },
    select: asItIs,
    placeholderData: keepPreviousData,
    ...(reach !== FIRST_REACH && { gcTime: 0 }),
    subscribed: useIsFocused(),
  });
  const activities = query.data?.activities;
  return { query, pages: useMemo(() => ({ activities, noteDrawn }), [activities, noteDrawn]) };
}

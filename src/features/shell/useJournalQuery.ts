import { keepPreviousData, useQuery } from '@tanstack/react-query';
import type { QueryKey, UseQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useId } from 'react';
import type { Reader } from '@/journal/store/access';
import { useJournal } from './useJournal';

type Read<T> = (reader: Reader, now: number) => Promise<T>;

interface Options {
  enabled?: boolean;
  /** Shows the last result while that of a new key is read. */
  keepPrevious?: boolean;
}

/**
 * A read that follows the journal: it runs again after each write, at midnight, and when a planned
 * activity turns past. A screen that is out of sight waits until it is back. `read` must not return undefined.
 */
export function useJournalQuery<T>(key: QueryKey, read: Read<T>, options: Options = {}): UseQueryResult<T> {
  const journal = useJournal();
  return useQuery({
    queryKey: key,
    queryFn: () => read(journal, Date.now()),
    subscribed: useIsFocused(),
    enabled: options.enabled,
    placeholderData: options.keepPrevious ? keepPreviousData : undefined,
  });
}

/** A read made once, as the screen opens, and never from the cache: what an editor starts from. */
export function useJournalSnapshot<T>(read: Read<T>): UseQueryResult<T> {
  const journal = useJournal();
  return useQuery({
    queryKey: ['snapshot', useId()],
    queryFn: () => read(journal, Date.now()),
    staleTime: 'static',
    gcTime: 0,
  });
}

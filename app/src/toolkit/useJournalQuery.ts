import { keepPreviousData, useQuery } from '@tanstack/react-query';
import type { QueryClient, UseQueryResult } from '@tanstack/react-query';
import { useId } from 'react';
import { useIsFollowing } from './following';
import { fixedKey, liveKey } from './queryKeys';
import type { ReadWith } from './queryKeys';
import { useJournal } from './useJournal';

type Read<Args extends unknown[], T> = ReadWith<Args, [now: number, cache: QueryClient], T>;

interface Options {
  enabled?: boolean;
  /** Shows the last result while that of a new key is read. */
  keepPrevious?: boolean;
}

/**
 * A read that follows the journal: it runs again after each write, at midnight, and when a planned
 * activity turns past. A screen that is out of sight waits until it is back. `read` is a function of a
 * module, since it is part of the key, and must not return undefined.
 */
export function useJournalQuery<Args extends unknown[], T>(
  read: Read<Args, T>,
  args: [...Args],
  options: Options = {},
): UseQueryResult<T> {
  const journal = useJournal();
  const isFollowing = useIsFollowing();
  return useQuery({
    queryKey: liveKey(read, args),
    queryFn: ({ client }) => read(journal, ...([...args, Date.now(), client] as never)),
    enabled: options.enabled !== false && isFollowing,
    placeholderData: options.keepPrevious ? keepPreviousData : undefined,
  });
}

/** A read made once, as the screen opens, and never from the cache: what an editor starts from. */
export function useJournalSnapshot<T>(read: Read<[], T>): UseQueryResult<T> {
  const journal = useJournal();
  return useQuery({
    queryKey: fixedKey(useJournalSnapshot, [useId()]),
    queryFn: ({ client }) => read(journal, Date.now(), client),
    staleTime: 'static',
    gcTime: 0,
  });
}

/** A read for what is being typed or chosen in an editor. No write repeats it, and the last result stays up meanwhile. */
export function useJournalLookup<Args extends unknown[], T>(
  read: Read<Args, T>,
  args: [...Args],
  enabled = true,
): UseQueryResult<T> {
  const journal = useJournal();
  return useQuery({
    queryKey: fixedKey(read, args),
    queryFn: ({ client }) => read(journal, ...([...args, Date.now(), client] as never)),
    enabled,
    placeholderData: keepPreviousData,
    staleTime: 'static',
    gcTime: 0,
  });
}

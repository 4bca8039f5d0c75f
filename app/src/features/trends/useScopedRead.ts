import { keepPreviousData, useQuery } from '@tanstack/react-query';
import type { UseQueryResult } from '@tanstack/react-query';
import type { Reader } from '@/journal/store/access';
import { readEnds } from '@/journal/trends/scope';
import type { TrendsQuery } from '@/journal/trends/scope';
import { useIsFollowing } from '@/toolkit/following';
import { keptOrRead } from '@/toolkit/keptOrRead';
import { liveKey } from '@/toolkit/queryKeys';
import { useJournal } from '@/toolkit/useJournal';
import { useTrendsQuery } from './choices';

export type ScopedRead<T> = (reader: Reader, query: TrendsQuery, now: number) => Promise<T>;

/** Follows the timeframe and filters. Where the activities begin and end is read once, for every timeframe and page. */
export function useScopedRead<T>(read: ScopedRead<T>): UseQueryResult<T> {
  const journal = useJournal();
  const query = useTrendsQuery();
  return useQuery({
    queryKey: liveKey(read, [query]),
    async queryFn(reading) {
      const [now, filter = {}] = [Date.now(), query.filter];
      const ends = await keptOrRead(reading, liveKey(readEnds, [filter]), () =>
        readEnds(journal, filter, now),
      );
      return read(journal, { ...query, ends }, now);
    },
    enabled: useIsFollowing(),
    placeholderData: keepPreviousData,
  });
}

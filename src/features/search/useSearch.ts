import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useState } from 'react';
import type { Activity } from '@/domain/records';
import { FIRST_PEOPLE, searchActivities, searchPeople } from '@/journal/search';
import type { FoundActivities, FoundPeople, SearchCursor } from '@/journal/search';
import type { LoadedProps } from '../shell/Loaded';
import { useJournal } from '../shell/useJournal';

export interface Results extends FoundPeople {
  /** The words that these results are for. They trail the field while a search is under way. */
  terms: readonly string[];
  activities: Activity[];
}

type ResultsPage = Results & FoundActivities;

const joinPages = ({ pages }: { pages: ResultsPage[] }): Results => ({
  ...pages[0]!,
  activities: pages.flatMap((page) => page.activities),
});

/** The first people who match, and the activities a page at a time. It follows each write. */
export function useSearch(terms: readonly string[]): {
  query: LoadedProps<Results>['query'];
  readMore: () => void;
  readAllPeople: () => void;
} {
  const journal = useJournal();
  const [unfolded, setUnfolded] = useState<string>();
  const limit = unfolded === terms.join(' ') ? undefined : FIRST_PEOPLE;
  const query = useInfiniteQuery({
    queryKey: ['search', terms, limit],
    async queryFn({ pageParam: after, signal }): Promise<ResultsPage> {
      const people = after ? { people: [], count: 0 } : await searchPeople(journal, terms, limit);
      // Quick typing must not queue a pass over all activities for each letter.
      if (signal.aborted) throw new Error('A later search took over');
      return { terms, ...people, ...(await searchActivities(journal, terms, after)) };
    },
    initialPageParam: null as SearchCursor | null,
    getNextPageParam: (page) => page.next,
    select: joinPages,
    placeholderData: keepPreviousData,
    subscribed: useIsFocused(),
  });
  return {
    query,
    readAllPeople: () => setUnfolded(terms.join(' ')),
    readMore: () => void (query.hasNextPage && query.fetchNextPage({ cancelRefetch: false })),
  };
}

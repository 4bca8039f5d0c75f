import { useState } from 'react';
import type { Entry } from '@/journal/activities/read';
import { FIRST_PEOPLE, searchActivities, searchPeople } from '@/journal/search';
import type { FoundPeople } from '@/journal/search';
import { useLongList } from '@/parts/activity/paging/useLongList';
import { loadCovers } from '@/parts/person/usePhoto';
import type { Reader } from '@/journal/store/access';
import type { Listing } from '@/parts/activity/paging/useLongList';

export interface Results extends FoundPeople {
  /** The words that these results are for. They trail the field while a search is under way. */
  terms: readonly string[];
  entries: Entry[];
}

async function readResults(
  reader: Reader,
  terms: readonly string[],
  limit: number | undefined,
  { count, signal, cache }: Listing,
): Promise<Results> {
  const found = await searchPeople(reader, terms, limit);
  // Quick typing must not queue a pass over all activities for each letter.
  if (signal.aborted) throw new Error('A later search took over');
  const [entries] = await Promise.all([
    searchActivities(reader, terms, count),
    loadCovers(reader, cache, found.people),
  ]);
  return { terms, ...found, entries };
}

/** The first people who match, and the activities a page at a time. It follows each write. */
export function useSearch(
  terms: readonly string[],
): ReturnType<typeof useLongList<[], Results>> & { readAllPeople: () => void } {
  const [unfolded, setUnfolded] = useState<string>();
  const limit = unfolded === terms.join(' ') ? undefined : FIRST_PEOPLE;
  const list = useLongList(readResults, [terms, limit]);
  return { ...list, readAllPeople: () => setUnfolded(terms.join(' ')) };
}

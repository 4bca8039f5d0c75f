import type { UseQueryResult, QueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import type { ListedPerson } from '@/domain/people';
import { PAGE_SIZE } from '@/journal/activities/read';
import { listPeople } from '@/journal/contacts/list';
import type { Arrangement } from '@/journal/contacts/list';
import { useJournalQuery } from '@/toolkit/useJournalQuery';
import { loadCovers } from '@/parts/person/usePhoto';
import type { Reader } from '@/journal/store/access';

/** The arrangement trails the one that was asked for, while that is read. */
export interface Arranged extends Arrangement {
  people: ListedPerson[];
}

async function readPeople(
  reader: Reader,
  arrangement: Arrangement,
  count: number,
  now: number,
  cache: QueryClient,
): Promise<Arrangement & { people: ListedPerson[] }> {
  const people = await listPeople(reader, arrangement, count, now);
  await loadCovers(reader, cache, people);
  return { ...arrangement, people };
}

/** The first people, and twice as many at each `readMore`. */
export function usePeople(arrangement: Arrangement): {
  query: UseQueryResult<Arranged>;
  readMore: () => void;
} {
  const [count, setCount] = useState(PAGE_SIZE);
  const query = useJournalQuery(readPeople, [arrangement, count], { keepPrevious: true });
  return { query, readMore: () => query.data?.people.length === count && setCount(2 * count) };
}

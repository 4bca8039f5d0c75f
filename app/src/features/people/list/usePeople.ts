import type { QueryClient, UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import type { ListedPerson, PeopleOrder, Section } from '@/domain/people';
import { STATUSES } from '@/domain/records';
import type { Status } from '@/domain/records';
import { listPeople } from '@/journal/contacts/list';
import { countPeople, listWhoIsNext } from '@/journal/contacts/whoIsNext';
import type { PeopleCounts } from '@/journal/contacts/whoIsNext';
import type { Reader } from '@/journal/store/access';
import { loadCovers } from '@/parts/person/usePhoto';
import { useJournalQuery } from '@/toolkit/useJournalQuery';

// More than a list draws ahead, or it would ask for the next page at once.
const FIRST_PAGE = 48;

export interface Arrangement {
  order: PeopleOrder;
  /** Null for everyone. */
  status: Status | null;
  unfolded: boolean;
}

/** The arrangement trails the one that was asked for, while that is read. */
export interface Arranged extends Arrangement {
  people: (ListedPerson & { section?: Section })[];
  /** False while there may be more to read. */
  complete: boolean;
  counts: PeopleCounts;
}

async function readPeople(
  reader: Reader,
  arrangement: Arrangement,
  count: number,
  now: number,
  cache: QueryClient,
): Promise<Arranged> {
  const { order, status, unfolded } = arrangement;
  const shown = { statuses: status ? [status] : STATUSES, withEnded: unfolded || status === 'ended' };
  const [people, counts] = await Promise.all([
    order === 'next'
      ? listWhoIsNext(reader, shown, count, now)
      : listPeople(reader, { order, status }, count, now),
    countPeople(reader, now),
  ]);
  await loadCovers(reader, cache, people);
  return { ...arrangement, people, complete: people.length < count, counts };
}

/** The first people, and twice as many at each `readMore`. */
export function usePeople(arrangement: Arrangement): {
  query: UseQueryResult<Arranged>;
  readMore: () => void;
} {
  const [count, setCount] = useState(FIRST_PAGE);
  const query = useJournalQuery(readPeople, [arrangement, count], { keepPrevious: true });
  return { query, readMore: () => query.data?.people.length === count && setCount(2 * count) };
}

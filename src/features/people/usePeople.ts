import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import type { ListedPerson } from '@/domain/people';
import { PAGE_SIZE } from '@/journal/activities/read';
import { listPeople } from '@/journal/contacts/list';
import type { Arrangement } from '@/journal/contacts/list';
import { useJournalQuery } from '../shell/useJournalQuery';
import { useFirstCovers } from './usePhoto';

/** The arrangement trails the one that was asked for, while that is read. */
export interface Arranged extends Arrangement {
  people: ListedPerson[];
}

/** The first people, and twice as many at each `readMore`. */
export function usePeople(arrangement: Arrangement): {
  query: UseQueryResult<Arranged>;
  readMore: () => void;
} {
  const readCovers = useFirstCovers();
  const [count, setCount] = useState(PAGE_SIZE);
  const query = useJournalQuery(
    ['people', arrangement, count],
    async (reader, now) => {
      const people = await listPeople(reader, arrangement, count, now);
      await readCovers(people);
      return { ...arrangement, people };
    },
    { keepPrevious: true },
  );
  return { query, readMore: () => query.data?.people.length === count && setCount(2 * count) };
}

import { useState } from 'react';
import { INFECTIONS, METHODS } from '@/domain/health';
import type { Test } from '@/domain/records';
import { fold } from '@/domain/text';
import type { Entry } from '@/journal/activities/read';
import { FIRST_PEOPLE, searchActivities, searchNicknames, searchPeople, searchTests } from '@/journal/search';
import type { FoundPeople } from '@/journal/search';
import type { Reader } from '@/journal/store/access';
import { useLongList } from '@/parts/activity/paging/useLongList';
import type { Listing } from '@/parts/activity/paging/useLongList';
import { loadCovers } from '@/parts/person/usePhoto';
import { useSteady } from '@/ui/useSteady';
import { infectionName, methodName } from '@/wording/health';

export interface Sought {
  terms: readonly string[];
  anyWord: boolean;
  number: string | undefined;
}

/** What it was for trails the field while a search is under way. */
export interface Results extends Sought, FoundPeople {
  tests: Test[];
  entries: Entry[];
  nicknames: Record<string, string>;
}

/** Methods and infections are stored in English. This finds them by their names on screen too. */
function codesOf(terms: readonly string[]): Map<string, string[]> {
  const named = [
    ...METHODS.map((code) => ({ code, name: methodName(code) })),
    ...INFECTIONS.map((code) => ({ code, name: infectionName(code) })),
  ];
  const codesFor = (term: string): string[] =>
    named
      .filter(({ code, name }) => fold(name).includes(term) && !fold(code).includes(term))
      .map(({ code }) => code);
  return new Map(terms.map((term) => [term, codesFor(term)]));
}

async function readResults(
  reader: Reader,
  sought: Sought,
  limit: number | undefined,
  { count, signal, cache }: Listing,
): Promise<Results> {
  const { terms } = sought;
  const widening = { ...sought, codes: codesOf(terms) };
  const people = searchPeople(reader, terms, limit, widening);
  const [found, entries, tests, nicknames] = await Promise.all([
    people,
    searchActivities(reader, terms, count, widening, signal),
    searchTests(reader, terms, widening),
    searchNicknames(reader, terms),
    people.then((first) => loadCovers(reader, cache, first.people)),
  ]);
  return { ...sought, ...found, tests, entries, nicknames };
}

/** The first people who match, the tests, and the activities a page at a time. It follows each write. */
export function useSearch(
  sought: Sought,
): ReturnType<typeof useLongList<[], Results>> & { readAllPeople: () => void } {
  const [unfolded, setUnfolded] = useState<string>();
  const words = sought.terms.join(' ');
  const list = useLongList(readResults, [sought, unfolded === words ? undefined : FIRST_PEOPLE]);
  return { ...list, readAllPeople: useSteady(() => setUnfolded(words)) };
}

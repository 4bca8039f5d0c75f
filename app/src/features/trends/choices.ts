import { useSyncExternalStore } from 'react';
import type { Timeframe } from '@/domain/trends/timeframes';
import { personFilter } from '@/journal/activities/filter';
import type { Journal } from '@/journal/journal';
import type { TrendsQuery } from '@/journal/trends/scope';
import { useJournal, useWeekStart } from '@/toolkit/useJournal';

// The timeframe and filters, which Trends and its pages share. The open journal holds them, so a lock forgets them.

interface Choices {
  timeframe: Timeframe;
  person?: string;
  tagId?: string;
}

const AT_FIRST: Choices = { timeframe: '6M' };
const chosen = new WeakMap<Journal, Choices>();
const listeners = new Set<() => void>();

function subscribe(listener: () => void): () => void {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

/** Draws again only when this one changes. */
export function useChoice<Name extends keyof Choices>(
  name: Name,
): [Choices[Name], (value: Choices[Name]) => void] {
  const journal = useJournal();
  const current = (): Choices => chosen.get(journal) ?? AT_FIRST;
  function choose(value: Choices[Name]): void {
    chosen.set(journal, { ...current(), [name]: value });
    for (const tell of listeners) tell();
  }
  return [useSyncExternalStore(subscribe, () => current()[name]), choose];
}

export function useTrendsQuery(): TrendsQuery {
  const [[timeframe], [person], [tagId]] = [useChoice('timeframe'), useChoice('person'), useChoice('tagId')];
  return { timeframe, weekStartsOn: useWeekStart(), filter: { ...personFilter(person), tagId } };
}

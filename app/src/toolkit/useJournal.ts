import { createContext, use, useSyncExternalStore } from 'react';
import type { Weekday } from '@/domain/time';
import type { Journal } from '@/journal/journal';
import type { Preferences } from '@/journal/preferences';
import { region } from '@/platform/region/region';

export const JournalContext = createContext<Journal | null>(null);

export function useJournal(): Journal {
  const journal = use(JournalContext);
  if (!journal) throw new Error('No journal is open');
  return journal;
}

export function usePreferences(): Preferences {
  const { subscribe, preferences } = useJournal();
  return useSyncExternalStore(subscribe, preferences);
}

/** Whether lists are to show nothing that would embarrass at a table. Other preferences do not redraw the caller. */
export function useDiscreet(): boolean {
  const { subscribe, preferences } = useJournal();
  return useSyncExternalStore(subscribe, () => preferences().discreet);
}

export const useWeekStart = (): Weekday => usePreferences().weekStartsOn ?? region().weekStartsOn;

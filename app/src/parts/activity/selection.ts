import { router } from 'expo-router';
import type { ActivityFilter } from '@/journal/activities/filter';
import { handOver } from '@/toolkit/handOver';
import { routes } from '@/toolkit/routes';
import { useJournal } from '@/toolkit/useJournal';

interface Selection {
  title: string;
  filter: ActivityFilter;
}

export const selection = handOver<Selection>();

/** Returns how to list some activities on a screen of their own, such as those behind a bar of a chart. */
export function useShowEntries(): (title: string, filter: ActivityFilter) => void {
  const journal = useJournal();
  return (title, filter) => {
    selection.give(journal, { title, filter });
    router.navigate(routes.selection);
  };
}

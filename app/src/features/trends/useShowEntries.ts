import type { ActivityFilter } from '@/journal/activities/filter';
import { showActivities } from '@/parts/activity/selection';
import { useJournal } from '@/toolkit/useJournal';

/** Opens the entries behind a figure. */
export function useShowEntries(): (title: string, filter: ActivityFilter) => void {
  const journal = useJournal();
  return (title, filter) => showActivities(journal, { title, filter });
}

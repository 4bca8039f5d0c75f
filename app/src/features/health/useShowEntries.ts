import { showActivities } from '@/parts/activity/selection';
import { useJournal } from '@/toolkit/useJournal';

/** Returns how to open the entries behind a count. */
export function useShowEntries(): (title: string, ids: readonly string[]) => void {
  const journal = useJournal();
  return (title, ids) => showActivities(journal, { title, filter: { ids, happenedBy: Date.now() } });
}

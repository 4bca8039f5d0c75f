import { useShowEntries } from '@/parts/activity/selection';

/** Returns how to open the entries behind a count. */
export function useShowCounted(): (title: string, ids: readonly string[]) => void {
  const showEntries = useShowEntries();
  return (title, ids) => showEntries(title, { ids, happenedBy: Date.now() });
}

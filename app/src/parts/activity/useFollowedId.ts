import { useEffect } from 'react';
import { findCurrentId } from '@/journal/activities/currentId';
import { useJournalQuery } from '@/toolkit/useJournalQuery';

/** Moves a chosen person or tag on to the one that it was merged into, and lets go of one that was deleted. */
export function useFollowedId(
  table: 'contacts' | 'tags',
  id: string | undefined,
  onChange: (id: string | undefined) => void,
): void {
  const {
    data: current,
    isStale,
    isEnabled,
  } = useJournalQuery(findCurrentId, [table, id ?? ''], {
    enabled: id !== undefined,
  });
  // What a covered screen holds is never called stale.
  const moved = isEnabled && !isStale && current !== undefined && current !== id;
  useEffect(() => {
    if (moved) onChange(current ?? undefined);
  }, [moved, current, onChange]);
}

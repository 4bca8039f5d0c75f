import { keysOf } from '@/domain/imported';
import type { ImportedActivity } from '@/domain/imported';
import type { StoredActivity } from './storedActivities';

/** Whether a row may be an activity of its day, told with more or fewer columns. Nothing that both give may differ. */
export function mayBeSame(row: ImportedActivity, stored: StoredActivity): boolean {
  const [rowNames, storedNames] = [row, stored].map(({ people }) => keysOf(people).join('\n'));
  if (row.time && stored.time && row.time !== stored.time) return false;
  if ((rowNames && storedNames && rowNames !== storedNames) || row.solo !== stored.solo) return false;
  const samePeople = rowNames !== '' && rowNames === storedNames;
  const isAlike = (['time', 'place', 'notes'] as const).some(
    (name) => row[name] && row[name] === stored[name],
  );
  if (row.kind === stored.kind) return samePeople || isAlike || (stored.importId !== null && !storedNames);
  // With no column for it, a row is a plain date.
  const kinds = [row.kind, stored.kind];
  return kinds.includes('date') && (isAlike || (samePeople && kinds.includes('both')));
}

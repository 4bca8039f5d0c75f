import { t } from '@lingui/core/macro';
import type { Person } from '@/domain/records';
import { setStatus } from '@/journal/contacts/write';
import { useUndoable } from '@/toolkit/useAttempt';
import { useJournal } from '@/toolkit/useJournal';
import { whoOf } from '@/wording/activities';

export function useMarkEnded(): (people: Person[]) => Promise<boolean> {
  const journal = useJournal();
  const undoable = useUndoable();
  return (people) => {
    const names = whoOf({ people });
    const ids = people.map(({ id }) => id);
    return undoable(t`Marked as ended: ${names}`, () => setStatus(journal, ids, 'ended', Date.now()));
  };
}

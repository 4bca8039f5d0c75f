import { t } from '@lingui/core/macro';
import type { ReactNode } from 'react';
import type { Status } from '@/domain/records';
import type { Profile } from '@/journal/contacts/read';
import { setStatus } from '@/journal/contacts/write';
import { useUndoable } from '@/toolkit/useAttempt';
import { useJournal } from '@/toolkit/useJournal';
import { Segmented } from '@/ui/Segmented';
import { statusOptions } from '@/parts/person/statusOptions';

const DONE: Record<Status, (name: string) => string> = {
  active: (name) => t`${name} is marked active`,
  paused: (name) => t`${name} is marked paused`,
  ended: (name) => t`${name} is marked ended`,
};

/** One tap changes it, and Undo changes it back. */
export function StatusControl({ profile: { id, name, status } }: { profile: Profile }): ReactNode {
  const journal = useJournal();
  const undoable = useUndoable();

  function change(to: Status): void {
    if (to !== status) void undoable(DONE[to](name), () => setStatus(journal, [id], to, Date.now()));
  }

  return <Segmented label={t`Status`} options={statusOptions()} value={status} onChange={change} />;
}

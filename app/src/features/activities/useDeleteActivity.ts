import { t } from '@lingui/core/macro';
import { deleteActivity } from '@/journal/activities/write';
import { useConfirm } from '@/ui/confirm';
import { useUndoable } from '@/toolkit/useAttempt';
import { useJournal } from '@/toolkit/useJournal';

/** Asks, deletes, and offers Undo. Resolves to whether the activity went. */
export function useDeleteActivity(id: string): () => Promise<boolean> {
  const journal = useJournal();
  const confirm = useConfirm();
  const undoable = useUndoable();
  return async () =>
    (await confirm({
      title: t`Delete this activity?`,
      message: t`Its notes and rating go with it.`,
      action: t`Delete`,
      destructive: true,
    })) && undoable(t`Activity deleted`, () => deleteActivity(journal, id));
}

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
      title: 'Delete this activity?',
      message: 'Its notes and rating go with it.',
      action: 'Delete',
      destructive: true,
    })) && undoable('Activity deleted', () => deleteActivity(journal, id));
}

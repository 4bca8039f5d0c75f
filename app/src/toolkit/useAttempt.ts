import { t } from '@lingui/core/macro';
import { explain } from '@/wording/problems';
import type { Undo } from '@/journal/journal';
import { useToast } from '@/ui/toast';
import type { ToastAction } from '@/ui/toast';

/** Runs a write. If it fails a toast says why, and the answer is false. */
export function useAttempt(): (write: () => Promise<unknown>) => Promise<boolean> {
  const toast = useToast();
  return async (write) => {
    try {
      await write();
      return true;
    } catch (error) {
      const cause = explain(error);
      toast({ message: t`Nothing was changed. ${cause}` });
      return false;
    }
  };
}

/** Runs a write that can be taken back, and offers that for as long as its toast shows. */
export function useUndoable(): (
  message: string,
  write: () => Promise<Undo>,
  offer?: ToastAction,
) => Promise<boolean> {
  const toast = useToast();
  const attempt = useAttempt();
  return (message, write, offer) =>
    attempt(async () => {
      const undo = await write();
      toast({ message, offer, action: { label: t`Undo`, onPress: () => void attempt(undo) } });
    });
}

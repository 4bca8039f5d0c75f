import { plural, t } from '@lingui/core/macro';
import { undoImport } from '@/journal/imports/undo';
import { useToast } from '@/ui/toast';
import { useAttempt } from '@/toolkit/useAttempt';
import { useJournal } from '@/toolkit/useJournal';

export function useUndoImport(): (id: string) => Promise<boolean> {
  const journal = useJournal();
  const attempt = useAttempt();
  const toast = useToast();
  return (id) =>
    attempt(async () => {
      const kept = await undoImport(journal, id);
      toast({
        message: kept
          ? plural(kept, {
              one: 'Taken out, but for # record that you changed or used since.',
              other: 'Taken out, but for # records that you changed or used since.',
            })
          : t`Taken out again.`,
      });
    });
}

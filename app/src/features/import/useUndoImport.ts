import { countOf } from '@/domain/text';
import { undoImport } from '@/journal/imports/undo';
import { useToast } from '@/ui/toast';
import { useAttempt } from '@/toolkit/useAttempt';
import { useJournal } from '@/toolkit/useJournal';

/** Such as `420 activities and 16 people`. */
export const recordsInWords = (activities: number, people: number): string =>
  [
    activities > 0 && countOf(activities, 'activity', 'activities'),
    people > 0 && countOf(people, 'person', 'people'),
  ]
    .filter(Boolean)
    .join(' and ');

export function useUndoImport(): (id: string) => Promise<boolean> {
  const journal = useJournal();
  const attempt = useAttempt();
  const toast = useToast();
  return (id) =>
    attempt(async () => {
      const kept = await undoImport(journal, id);
      toast({
        message: kept
          ? `Taken out, but for ${countOf(kept, 'record')} that you changed or used since.`
          : 'Taken out again.',
      });
    });
}

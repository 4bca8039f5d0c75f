import { router } from 'expo-router';
import { useEffect } from 'react';
import type { Journal } from '@/journal/journal';
import type { PickedFile } from '@/platform/files/pickedFile';
import { heldThroughLock } from '@/toolkit/handOver';
import { routes } from '@/toolkit/routes';
import { useJournal } from '@/toolkit/useJournal';
import { useLock } from '@/toolkit/useLock';
import { waitingBackup } from './waitingBackup';

const chosen = heldThroughLock<PickedFile | undefined>();

export const chosenBackup = chosen.take;

/** Lets go of the file that was chosen before. */
export function setChosenBackup(journal: Journal, file: PickedFile | undefined): void {
  chosen.take(journal)?.close();
  chosen.give(journal, file);
}

export function startRestore(journal: Journal, file: PickedFile): void {
  setChosenBackup(journal, file);
  router.navigate(routes.data('restore'));
}

/** Carries on with Restore as soon as the journal that it waited for is open. */
export function useWaitingBackup(): void {
  const lock = useLock();
  const journal = useJournal();
  useEffect(() => {
    const file = waitingBackup.get(lock);
    waitingBackup.delete(lock);
    if (file) startRestore(journal, file);
  }, [lock, journal]);
}

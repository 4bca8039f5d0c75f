import { router } from 'expo-router';
import { useEffect } from 'react';
import type { Journal } from '@/journal/journal';
import type { Lock } from '@/lock/lock';
import { pickFile } from '@/platform/files/pickFile';
import type { PickedFile } from '@/platform/files/pickedFile';
import { handOver } from '@/toolkit/handOver';
import { routes } from '@/toolkit/routes';
import { useAttempt } from '@/toolkit/useAttempt';
import { useJournal } from '@/toolkit/useJournal';
import { useLock } from '@/toolkit/useLock';

export const chosenBackup = handOver<PickedFile | undefined>();

/** A file that was chosen before any journal was open, and waits for a PIN to be set. */
export const waitingBackup = new WeakMap<Lock<Journal>, PickedFile>();

export function startRestore(journal: Journal, file: PickedFile): void {
  chosenBackup.give(journal, file);
  router.navigate(routes.data('restore'));
}

/** Opens the file chooser, and lets the file wait unless `goOn` answers no. */
export function useEarlyChoice(): (goOn?: () => Promise<boolean>) => Promise<unknown> {
  const lock = useLock();
  const attempt = useAttempt();
  return (goOn) =>
    attempt(async () => {
      const file = await pickFile();
      if (!file) return;
      waitingBackup.get(lock)?.close();
      // Held before the question, whose yes brings up First run.
      waitingBackup.set(lock, file);
      if ((await goOn?.()) === false && waitingBackup.delete(lock)) file.close();
    });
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

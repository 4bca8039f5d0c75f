import type { Journal } from '@/journal/journal';
import type { Lock } from '@/lock/lock';
import { pickFile } from '@/platform/files/pickFile';
import type { PickedFile } from '@/platform/files/pickedFile';
import { useAttempt } from '@/toolkit/useAttempt';
import { useLock } from '@/toolkit/useLock';

/** A file that was chosen before any journal was open, and waits for a PIN to be set. */
export const waitingBackup = new WeakMap<Lock<Journal>, PickedFile>();

export function dropWaitingBackup(lock: Lock<Journal>): void {
  waitingBackup.get(lock)?.close();
  waitingBackup.delete(lock);
}

/** Opens the file chooser, and lets the file wait unless `goOn` answers no. */
export function useEarlyChoice(): (goOn?: () => Promise<boolean>) => Promise<unknown> {
  const lock = useLock();
  const attempt = useAttempt();
  return (goOn) =>
    attempt(async () => {
      const file = await pickFile();
      if (!file) return;
      dropWaitingBackup(lock);
      // Held before the question, whose yes brings up First run.
      waitingBackup.set(lock, file);
      if ((await goOn?.()) === false) dropWaitingBackup(lock);
    });
}

import { t } from '@lingui/core/macro';
import { router } from 'expo-router';
import { useEffect, useRef } from 'react';
import { pickFile } from '@/platform/files/pickFile';
import type { PickedFile } from '@/platform/files/pickedFile';
import { explain } from '@/wording/problems';
import { useToast } from '@/ui/toast';
import { useSteady } from '@/ui/useSteady';
import { handOver } from '@/toolkit/handOver';
import { routes } from '@/toolkit/routes';
import { tellAfterUnlock } from '@/toolkit/stoppedByLock';
import { useJournal } from '@/toolkit/useJournal';
import { openJournalOf, useLock } from '@/toolkit/useLock';

export const chosenFile = handOver<PickedFile | undefined>();

/** For slow work, which may end after its screen has gone. */
export function useIsShown(): () => boolean {
  const isShown = useRef(false);
  useEffect(() => {
    isShown.current = true;
    return () => void (isShown.current = false);
  }, []);
  return () => isShown.current;
}

/** To call when a file is let go with nothing added. If a lock was the cause, the owner is told at the next unlock. */
export function useTellIfLocked(): () => void {
  const journal = useJournal();
  const lock = useLock();
  return useSteady(() => {
    if (openJournalOf(lock.state()) !== journal)
      tellAfterUnlock(journal, t`The import was stopped. Nothing was added.`);
  });
}

/** Opens the file chooser, and then the preview of what was chosen. */
export function useChooseFile(navigate: 'push' | 'replace'): () => Promise<void> {
  const journal = useJournal();
  const toast = useToast();
  const isShown = useIsShown();
  const tellIfLocked = useTellIfLocked();
  return async () => {
    try {
      const file = await pickFile();
      if (!file) return;
      if (!isShown()) {
        tellIfLocked();
        return file.close();
      }
      chosenFile.give(journal, file);
      router[navigate](routes.importPreview);
    } catch (error) {
      const why = explain(error);
      toast({ message: t`The file could not be opened. ${why}` });
    }
  };
}

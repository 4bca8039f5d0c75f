import { router } from 'expo-router';
import { useEffect, useRef } from 'react';
import { explain } from '@/wording/problems';
import { pickFile } from '@/platform/files/pickFile';
import type { PickedFile } from '@/platform/files/pickedFile';
import { useToast } from '@/ui/toast';
import { handOver } from '@/toolkit/handOver';
import { routes } from '@/toolkit/routes';
import { useJournal } from '@/toolkit/useJournal';

export const chosenFile = handOver<PickedFile | undefined>();

/** Opens the file chooser, and then the preview of what was chosen. */
export function useChooseFile(navigate: 'push' | 'replace'): () => Promise<void> {
  const journal = useJournal();
  const toast = useToast();
  const isShown = useRef(false);
  useEffect(() => {
    isShown.current = true;
    return () => void (isShown.current = false);
  }, []);
  return async () => {
    try {
      const file = await pickFile();
      // The journal may have locked while the chooser was open.
      if (!file || !isShown.current) return file?.close();
      chosenFile.give(journal, file);
      router[navigate](routes.importPreview);
    } catch (error) {
      toast({ message: `The file could not be opened. ${explain(error)}` });
    }
  };
}

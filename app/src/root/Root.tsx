import '@/wording/language';
import type { ReactNode } from 'react';
import { KeyboardProvider } from '@/ui/keyboard';
import { LockGate } from '@/features/unlock/LockGate';
import { OpenJournal } from './OpenJournal';

export function Root(): ReactNode {
  return (
    <KeyboardProvider>
      <LockGate>{(journal) => <OpenJournal journal={journal} />}</LockGate>
    </KeyboardProvider>
  );
}

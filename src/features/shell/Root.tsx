import type { ReactNode } from 'react';
import { KeyboardProvider } from '@/ui/keyboard';
import { UiProvider } from '@/ui/UiProvider';

export function Root(): ReactNode {
  return (
    <KeyboardProvider>
      <UiProvider>{null}</UiProvider>
    </KeyboardProvider>
  );
}

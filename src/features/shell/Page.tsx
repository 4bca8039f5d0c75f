import type { ReactNode } from 'react';
import { Screen } from '@/ui/Screen';
import type { ScreenProps } from '@/ui/Screen';
import { goBack } from './routes';

/** A screen on the stack, with Back. */
export function Page(props: Omit<ScreenProps, 'onBack' | 'aboveTabs'> & { title: string }): ReactNode {
  return <Screen onBack={goBack} {...props} />;
}

import { useNavigation } from 'expo-router';
import type { ReactNode } from 'react';
import { Screen } from '@/ui/Screen';
import type { ScreenProps } from '@/ui/Screen';
import { isReady, Loaded } from './Loaded';
import type { LoadedProps } from './Loaded';
import { goBack } from './routes';

/** A screen on the stack, with Back. */
export function Page(props: Omit<ScreenProps, 'onBack' | 'aboveTabs'> & { title: string }): ReactNode {
  const navigation = useNavigation();
  // A screen that is sliding away can still be tapped.
  return <Screen onBack={() => navigation.isFocused() && goBack()} {...props} />;
}

/** For a screen whose title depends on what it reads: it has Back while that loads, or if it fails. */
export function LoadedPage<T>({ query, children }: LoadedProps<T>): ReactNode {
  if (isReady(query)) return children(query.data);
  return (
    <Screen onBack={goBack}>
      <Loaded query={query}>{children}</Loaded>
    </Screen>
  );
}

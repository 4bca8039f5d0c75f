import { useNavigation } from 'expo-router';
import type { ReactNode } from 'react';
import { Screen } from '@/ui/Screen';
import type { ScreenProps } from '@/ui/Screen';
import { useIsSlow } from '@/ui/useIsSlow';
import { isReady, Loaded } from './Loaded';
import type { LoadedProps } from './Loaded';
import { goBack } from './routes';

/** A screen on the stack, with Back. */
export function Page(props: Omit<ScreenProps, 'onBack' | 'aboveTabs'> & { title: string }): ReactNode {
  const navigation = useNavigation();
  // A screen that is sliding away can still be tapped.
  return <Screen onBack={() => navigation.isFocused() && goBack()} {...props} />;
}

/** For a screen whose title depends on what it reads. It is drawn once, but has Back if the read is slow or fails. */
export function LoadedPage<T>({ query, children }: LoadedProps<T>): ReactNode {
  const isSlow = useIsSlow(!isReady(query));
  if (isReady(query)) return children(query.data);
  if (!isSlow && !query.error) return null;
  return (
    <Screen onBack={goBack}>
      <Loaded query={query}>{children}</Loaded>
    </Screen>
  );
}

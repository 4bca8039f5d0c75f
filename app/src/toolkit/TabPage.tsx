import { t } from '@lingui/core/macro';
import { router } from 'expo-router';
import Lock from 'lucide/dist/esm/icons/lock.mjs';
import Search from 'lucide/dist/esm/icons/search.mjs';
import Settings from 'lucide/dist/esm/icons/settings.mjs';
import type { ReactNode } from 'react';
import { IconButton } from '@/ui/Button';
import { Screen } from '@/ui/Screen';
import type { ScreenProps } from '@/ui/Screen';
import { useLock } from './useLock';
import { routes } from './routes';

/** One of the three tabs, with the buttons that they all have. */
export function TabPage(props: Pick<ScreenProps, 'title' | 'scroll' | 'children'>): ReactNode {
  const { lockNow } = useLock();
  return (
    <Screen
      {...props}
      aboveTabs
      actions={
        <>
          <IconButton label={t`Search`} icon={Search} onPress={() => router.navigate(routes.search)} />
          <IconButton label={t`Settings`} icon={Settings} onPress={() => router.navigate(routes.settings)} />
          <IconButton label={t`Lock now`} icon={Lock} onPress={lockNow} />
        </>
      }
    />
  );
}

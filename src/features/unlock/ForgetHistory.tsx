import { useNavigationContainerRef, usePathname } from 'expo-router';
import { useEffect, useRef } from 'react';
import type { ReactNode } from 'react';

const HOME = { routes: [{ name: '(tabs)', state: { routes: [{ name: 'index' }] } }] };

/**
 * Sends the router home at each lock, so that the next journal to open does not start where the last left off.
 * It stays there until then, whatever a link or a browser's Back button asks for.
 */
export function ForgetHistory({ open }: { open: boolean }): ReactNode {
  const navigation = useNavigationContainerRef();
  const pathname = usePathname();
  const wasOpen = useRef(false);

  useEffect(() => {
    wasOpen.current ||= open;
    if (open || !wasOpen.current) return;
    const root = navigation.getRootState();
    // The root keeps its key, or the lock itself would be mounted anew.
    const routes = root.routes.slice(0, 1).map(({ key, name }) => ({ key, name, state: HOME }));
    navigation.resetRoot({ ...root, index: 0, routes });
  }, [open, pathname, navigation]);

  return null;
}

import { useNavigationContainerRef, useUnstableGlobalHref } from 'expo-router';
import { useEffect } from 'react';
import type { ReactNode } from 'react';

const HOME = { routes: [{ name: '(tabs)', state: { routes: [{ name: 'index' }] } }] };

/**
 * Keeps the router at home, whatever a link, a reload or a browser's Back button asks for, so that the next journal
 * to open does not start where the last left off.
 */
export function ForgetHistory(): ReactNode {
  const navigation = useNavigationContainerRef();
  const href = useUnstableGlobalHref();

  useEffect(() => {
    const root = navigation.getRootState();
    // The root keeps its key, or the lock itself would be mounted anew.
    const routes = root.routes.slice(0, 1).map(({ key, name }) => ({ key, name, state: HOME }));
    navigation.resetRoot({ ...root, index: 0, routes });
  }, [href, navigation]);

  return null;
}

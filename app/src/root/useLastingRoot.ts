import { useNavigationContainerRef } from 'expo-router';
import { useEffect } from 'react';

type Container = NonNullable<ReturnType<typeof useNavigationContainerRef>['current']>;

/** Lends the key of the present root route to each that is to replace it. Returns how to stop. */
function keepRootKey(container: Container): () => void {
  const { resetRoot } = container;
  container.resetRoot = (state) => {
    const [root] = container.getRootState().routes;
    const routes = state?.routes.map((route) =>
      route.name === root?.name ? { ...route, key: root.key } : route,
    );
    resetRoot(state && ({ ...state, routes } as typeof state));
  };
  return () => void (container.resetRoot = resetRoot);
}

/**
 * When a browser's Back or Forward reaches a page from before a reload, the router resets to a root route
 * with a new key. That would mount the whole app anew, and so lock it.
 */
export function useLastingRoot(): void {
  const navigation = useNavigationContainerRef();
  useEffect(() => (navigation.current ? keepRootKey(navigation.current) : undefined), [navigation]);
}

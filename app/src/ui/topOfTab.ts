import { createContext, use, useEffect, useEffectEvent } from 'react';

/** The ways to scroll a tab back to its top, which pressing that tab again runs. */
export const TopOfTabContext = createContext<Set<() => void> | null>(null);

export function useTopOfTab(scrollToTop: () => void): void {
  const scrollers = use(TopOfTabContext);
  const scroll = useEffectEvent(scrollToTop);
  useEffect(() => {
    const scroller = (): void => scroll();
    scrollers?.add(scroller);
    return () => void scrollers?.delete(scroller);
  }, [scrollers]);
}

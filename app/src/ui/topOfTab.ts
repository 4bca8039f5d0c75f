import { createContext, use, useEffect, useEffectEvent, useImperativeHandle, useRef } from 'react';
import type { Ref, RefObject } from 'react';
import type { ScrollView } from 'react-native';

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

/** A ref for a ScrollView that returns to the top with its tab. `outer` gets the view too. */
export function useScroller(outer?: Ref<ScrollView>, animated = true): RefObject<ScrollView | null> {
  const scroller = useRef<ScrollView>(null);
  useImperativeHandle(outer, () => scroller.current!, []);
  useTopOfTab(() => scroller.current?.scrollTo({ y: 0, animated }));
  return scroller;
}

import { useEffect, useState } from 'react';
import type { RefObject } from 'react';

const AT_END = 0.995;
/** The scrollbar's arrow and half of its thumb. */
const TRACK_END = 32;
/** A drag's last steps arrive after the button is let go. */
const SETTLING_MS = 500;

const takesEndKey = (list: HTMLElement, { target }: KeyboardEvent): boolean =>
  target instanceof HTMLElement &&
  !target.closest('input,textarea,select,[role=dialog]') &&
  !list.closest('[aria-hidden=true]');

/**
 * True once End was pressed or the scrollbar was taken hold of. The list may then grow many times longer, and until
 * the owner does something else it stays as far along as they put it.
 */
export function useReachForEnd(scroller: RefObject<HTMLElement | null>): boolean {
  const [reached, setReached] = useState(false);

  useEffect(() => {
    const list = scroller.current!;
    let range = 0;
    let share: number | null = null;
    let heldAtY: number | null = null;
    let settledAt = 0;

    const sizes = new ResizeObserver(() => {
      const before = range;
      range = list.scrollHeight - list.clientHeight;
      if (share === null) return;
      // Short of the end, rows that turn out taller than guessed must not move what is being read.
      if (share >= AT_END) list.scroll(0, range);
      else if (range > before * 1.2) list.scroll(0, share * range);
    });
    sizes.observe(list.firstElementChild!);

    function onKey(event: KeyboardEvent): void {
      share = null;
      if (event.key !== 'End' || !takesEndKey(list, event)) return;
      event.preventDefault();
      share = 1;
      list.scroll(0, list.scrollHeight);
      setReached(true);
    }

    function onMouseDown({ target, clientY }: MouseEvent): void {
      share = null;
      // Everything but the scrollbar is covered by the content.
      heldAtY = target === list && list.scrollHeight > list.clientHeight ? clientY : null;
      if (heldAtY !== null) setReached(true);
    }

    // Chrome drops part of a drag whenever the list's length changes, so the thumb can lag behind the pointer.
    function onMouseUp({ clientY, timeStamp }: MouseEvent): void {
      if (heldAtY === null) return;
      const end = list.getBoundingClientRect().bottom - TRACK_END;
      if (heldAtY < end - TRACK_END && clientY >= end) {
        share = 1;
        list.scroll(0, list.scrollHeight);
      }
      settledAt = timeStamp + SETTLING_MS;
      heldAtY = null;
    }

    function onScroll({ timeStamp }: Event): void {
      if (heldAtY !== null) share = list.scrollTop / range;
      if (heldAtY !== null || share === null) return;
      if (timeStamp < settledAt && share >= AT_END) list.scroll(0, list.scrollHeight);
      // Something else has scrolled it, such as a search of the page.
      else if (Math.abs(list.scrollTop - share * range) > 4 * list.clientHeight) share = null;
    }

    const stop = new AbortController();
    const options = { signal: stop.signal, capture: true };
    const passive = { ...options, passive: true };
    addEventListener('keydown', onKey, options);
    addEventListener('mousedown', onMouseDown, options);
    addEventListener('mouseup', onMouseUp, options);
    for (const type of ['wheel', 'touchstart'])
      list.addEventListener(type, () => (share = heldAtY = null), passive);
    list.addEventListener('scroll', onScroll, passive);
    return () => {
      stop.abort();
      sizes.disconnect();
    };
  }, [scroller]);

  return reached;
}

import { useEffect } from 'react';
import type { ReactNode } from 'react';
import type { UseDetectorProps } from './UseDetector';

// A screen reader sends only clicks, and dictation only input.
const EVENTS = ['pointerdown', 'keydown', 'wheel', 'click', 'input'];

/** Listens on the window, since dialogs lie outside the app's own element. */
export function UseDetector({ onUse, children }: UseDetectorProps): ReactNode {
  useEffect(() => {
    const listening = new AbortController();
    const options = { capture: true, passive: true, signal: listening.signal };
    for (const type of EVENTS) window.addEventListener(type, onUse, options);
    return () => listening.abort();
  }, [onUse]);
  return children;
}

import { createContext, useRef } from 'react';
import type { ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';
import type { View } from 'react-native';
import { useSteady } from './useSteady';

type Reveal = (field: View, problem: string) => void;

export const announceOnly: Reveal = (_, problem) => AccessibilityInfo.announceForAccessibility(problem);

/** How a field asks the screen around it to scroll it into view, and to have its problem read out. */
export const RevealContext = createContext(announceOnly);

export const ROOM_ABOVE_FIELD = 120;

/** Of the fields inside it that go wrong together, the first is the one to show. */
export function Revealing({
  show,
  children,
}: {
  show: (field: View) => void;
  children: ReactNode;
}): ReactNode {
  const revealing = useRef(false);
  const reveal = useSteady((field: View, problem: string) => {
    if (revealing.current) return;
    revealing.current = true;
    queueMicrotask(() => (revealing.current = false));
    announceOnly(field, problem);
    show(field);
  });
  return <RevealContext value={reveal}>{children}</RevealContext>;
}

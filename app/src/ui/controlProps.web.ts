import type { KeyboardEvent } from 'react';
import type { Role } from 'react-native';

const STEPS: Record<string, number> = { ArrowRight: 1, ArrowDown: 1, ArrowLeft: -1, ArrowUp: -1 };

/** React Native Web gives the space bar to buttons only, and the arrow keys to nothing. */
export function controlProps(role: Role, onPress: () => void, pressed?: boolean): object {
  if (role === 'button') return { 'aria-pressed': pressed };
  return {
    onKeyDown(event: KeyboardEvent<HTMLElement>) {
      if (event.key === ' ') {
        event.preventDefault();
        onPress();
      }
      const step = STEPS[event.key];
      const group = event.currentTarget.closest('[role=radiogroup], [role=tablist]');
      if (!step || !group) return;
      event.preventDefault();
      const peers = [...group.querySelectorAll<HTMLElement>(`[role=${role}]`)];
      const next = peers[peers.indexOf(event.currentTarget) + step];
      next?.focus();
      next?.click();
    },
  };
}

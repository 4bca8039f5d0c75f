import { useEffect } from 'react';
import type { ReactNode } from 'react';
import { Modal } from 'react-native';
import type { OverlayProps } from './Overlay';

export const OverlayHost = ({ children }: { children: ReactNode }): ReactNode => children;

/** In a browser a Modal is part of the page, and it traps the focus and takes Escape. */
export function Overlay({ label, onClose, children }: OverlayProps): ReactNode {
  // A question must not outlive the screen that it is about.
  useEffect(() => {
    window.addEventListener('popstate', onClose);
    return () => window.removeEventListener('popstate', onClose);
  }, [onClose]);

  return (
    <Modal transparent aria-label={label} onRequestClose={onClose}>
      {children}
    </Modal>
  );
}

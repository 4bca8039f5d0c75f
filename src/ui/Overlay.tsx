import { Portal } from '@gorhom/portal';
import { useEffect } from 'react';
import type { ReactNode } from 'react';
import { BackHandler, Keyboard, StyleSheet, View } from 'react-native';

export interface OverlayProps {
  label: string;
  onClose: () => void;
  children: ReactNode;
}

/** Covers the app. It is no native modal, which the app switcher's cover would miss. */
export function Overlay({ onClose, children }: OverlayProps): ReactNode {
  useEffect(() => Keyboard.dismiss(), []);
  useEffect(() => {
    const back = BackHandler.addEventListener('hardwareBackPress', () => {
      onClose();
      return true;
    });
    return () => back.remove();
  }, [onClose]);

  return (
    <Portal>
      <View aria-modal onAccessibilityEscape={onClose} style={StyleSheet.absoluteFill}>
        {children}
      </View>
    </Portal>
  );
}

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

export interface UseDetectorProps {
  onUse: () => void;
  children: ReactNode;
}

/** Reports each touch and key inside it, and takes none of them. */
export function UseDetector({ onUse, children }: UseDetectorProps): ReactNode {
  // The system's keyboard and a screen reader send no touches, but a field's change and a click pass by here.
  // React Native's types leave these handlers out.
  const handlers = { onTouchStartCapture: onUse, onChangeCapture: onUse, onClickCapture: onUse };
  return (
    <View {...handlers} style={styles.fill}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });

import { useMemo } from 'react';
import type { ReactNode } from 'react';
import { PanResponder, Platform, View } from 'react-native';

const SIDEWAYS = 12;
const FAR_ENOUGH = 48;

// Else a browser takes a sideways drag for itself, to go back or to select text.
const OURS_SIDEWAYS = Platform.select<object>({ web: { touchAction: 'pan-y', userSelect: 'none' } });

/** Reports a swipe to the left as 1, onward, and one to the right as -1. Taps and scrolling pass through. */
export function Swipeable({
  onSwipe,
  children,
}: {
  onSwipe: (step: 1 | -1) => void;
  children: ReactNode;
}): ReactNode {
  const { panHandlers } = useMemo(
    () =>
      PanResponder.create({
        onMoveShouldSetPanResponderCapture: (_, { dx, dy }) =>
          Math.abs(dx) > SIDEWAYS && Math.abs(dx) > Math.abs(dy) * 2,
        onPanResponderTerminationRequest: () => false,
        onPanResponderRelease: (_, { dx }) => Math.abs(dx) > FAR_ENOUGH && onSwipe(dx < 0 ? 1 : -1),
      }),
    [onSwipe],
  );
  return (
    <View {...panHandlers} style={OURS_SIDEWAYS}>
      {children}
    </View>
  );
}

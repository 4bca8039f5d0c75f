import type { ComponentProps, ReactNode, Ref } from 'react';
import type { ScrollView, ScrollViewProps } from 'react-native';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

export { KeyboardProvider } from 'react-native-keyboard-controller';

// The height of a footer's button, with some air.
const ROOM_FOR_FOOTER = 104;

/** Scrolls the field in use clear of the keyboard. */
export function FormScrollView({ ref, ...rest }: ScrollViewProps & { ref?: Ref<ScrollView> }): ReactNode {
  return (
    <KeyboardAwareScrollView
      ref={ref as ComponentProps<typeof KeyboardAwareScrollView>['ref']}
      bottomOffset={ROOM_FOR_FOOTER}
      {...rest}
    />
  );
}

/** Rides on top of the keyboard. */
export function AboveKeyboard({ children }: { children: ReactNode }): ReactNode {
  const { bottom } = useSafeAreaInsets();
  return <KeyboardStickyView offset={{ opened: bottom }}>{children}</KeyboardStickyView>;
}

/** Fills the window, less the keyboard. A touch on nothing in it goes to what lies beneath. */
export function ClearOfKeyboard({ children }: { children: ReactNode }): ReactNode {
  return (
    <KeyboardAvoidingView behavior="padding" style={{ flex: 1, pointerEvents: 'box-none' }}>
      {children}
    </KeyboardAvoidingView>
  );
}

import { useId } from 'react';
import type { ComponentType, ReactElement, Ref } from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';
import type { AccessibilityProps, StyleProp, TextProps, ViewProps, ViewStyle } from 'react-native';
import { isStrayTap } from './strayTap';

type Common = AccessibilityProps & Pick<ViewProps, 'children' | 'id' | 'testID' | 'tabIndex'>;

export interface BoxProps extends Common {
  style?: StyleProp<ViewStyle>;
}

/** For a box whose place is asked for. In a browser the ref is a plain element. */
export type Measurable = Pick<ViewProps, 'collapsable'> & { ref?: Ref<View> };

export type WordsProps = Common &
  Pick<TextProps, 'style' | 'numberOfLines' | 'selectable' | 'maxFontSizeMultiplier' | 'allowFontScaling'>;

export interface TouchableProps extends BoxProps {
  onPress: () => void;
  disabled?: boolean;
  /** For a button that stays down, such as the chosen timeframe. */
  pressed?: boolean;
}

/**
 * A View that only lays out: it has no onLayout and no gestures, and so costs a browser far less. To hold an
 * absolute child, or to lie over one, it needs `position: 'relative'`.
 */
export const Box: ComponentType<BoxProps & Measurable> = View;

/** The element that `Text` draws. */
export const useWords = (props: WordsProps): ReactElement => <Text {...props} />;

/** The element that can be pressed. As a hook, it adds no component to the control that draws it. */
export function useTouchable({
  role = 'button',
  style,
  onPress,
  pressed,
  ...rest
}: TouchableProps): ReactElement {
  const id = useId();
  return (
    <Pressable
      role={role}
      onPress={(event) => isStrayTap(id, event?.nativeEvent ?? {}, performance.now()) || onPress()}
      // A phone calls a button that stays down selected.
      aria-selected={pressed}
      {...rest}
      style={(state) => [style, state.pressed && styles.down, rest.disabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({ down: { opacity: 0.55 }, disabled: { opacity: 0.45 } });

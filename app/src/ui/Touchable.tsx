import { useId } from 'react';
import type { ReactNode, Ref } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import type { PressableProps, StyleProp, View, ViewStyle } from 'react-native';
import { controlProps } from './controlProps';
import { isStrayTap } from './strayTap';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
  /** For a button that stays down, such as the chosen timeframe. */
  pressed?: boolean;
  ref?: Ref<View>;
}

/** The base of all that can be pressed. */
export function Touchable({ role = 'button', style, onPress, pressed, ...rest }: TouchableProps): ReactNode {
  const id = useId();
  return (
    <Pressable
      role={role}
      onPress={(event) => isStrayTap(id, event?.nativeEvent ?? {}, performance.now()) || onPress()}
      {...controlProps(role, onPress, pressed)}
      {...rest}
      style={(state) => [style, state.pressed && styles.down, rest.disabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({ down: { opacity: 0.55 }, disabled: { opacity: 0.45 } });

import type { ReactNode } from 'react';
import { Text as NativeText, StyleSheet } from 'react-native';
import type { TextProps } from 'react-native';
import type { ColorName } from './palettes';
import { useColors } from './theme';
import { typeScale } from './tokens';

interface Props extends TextProps {
  variant?: keyof typeof typeScale;
  color?: ColorName;
  strong?: boolean;
  centered?: boolean;
  /** Makes it a heading of this level. */
  heading?: 1 | 2 | 3;
}

export function Text({
  variant = 'body',
  color = 'text',
  strong,
  centered,
  heading,
  style,
  ...rest
}: Props): ReactNode {
  return (
    <NativeText
      {...(heading && { role: 'heading', 'aria-level': heading })}
      {...rest}
      style={[
        styles[variant],
        { color: useColors()[color] },
        strong && styles.strong,
        centered && styles.centered,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  ...typeScale,
  strong: { fontWeight: '600' },
  centered: { textAlign: 'center' },
});

import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useWords } from './elements';
import type { WordsProps } from './elements';
import type { ColorName } from './palettes';
import { makeStyles } from './theme';
import { typeScale } from './tokens';

interface Props extends WordsProps {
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
  return useWords({
    ...(heading && { role: 'heading', 'aria-level': heading }),
    ...rest,
    style: [styles[variant], useInks()[color], strong && styles.strong, centered && styles.centered, style],
  });
}

// A style from a sheet is a class in a browser. Any other is worked out again at each render.
const useInks = makeStyles((colors) =>
  Object.fromEntries(Object.entries(colors).map(([name, color]) => [name, { color }])),
);

const styles = StyleSheet.create({
  ...typeScale,
  strong: { fontWeight: '600' },
  centered: { textAlign: 'center' },
});

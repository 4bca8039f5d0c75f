import type { LucideIcon } from 'lucide-react-native';
import { memo } from 'react';
import type { ReactNode } from 'react';
import type { ColorName } from './palettes';
import { useColors } from './theme';

/** One of Lucide's, imported alone: `import Lock from 'lucide-react-native/icons/lock'`. */
export type IconShape = LucideIcon;

interface Props {
  shape: IconShape;
  size?: number;
  color?: ColorName;
  filled?: boolean;
}

/** Decoration only: whatever holds it carries the name. */
export const Icon = memo(function Icon({
  shape: Shape,
  size = 22,
  color = 'text',
  filled,
}: Props): ReactNode {
  const ink = useColors()[color];
  return (
    <Shape size={size} color={ink} fill={filled ? ink : 'none'} strokeWidth={1.9} style={FIXED} aria-hidden />
  );
});

const FIXED = { flexShrink: 0 };

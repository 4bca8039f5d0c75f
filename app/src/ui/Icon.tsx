import type { IconNode } from 'lucide';
import { memo } from 'react';
import type { ElementType, ReactNode } from 'react';
import type { ColorName } from './palettes';
import { Circle, Line, Path, Polyline, Rect, Svg } from './svg';
import { useColors } from './theme';

/** One of Lucide's, imported alone: `import Lock from 'lucide/dist/esm/icons/lock.mjs'`. */
export type IconShape = IconNode;

const PARTS: Record<string, ElementType> = { circle: Circle, line: Line, polyline: Polyline, rect: Rect };

/** A path's first move counts from the corner, even when it is written as relative. */
// eslint-disable-next-line lingui/no-unlocalized-strings -- path commands
const fromCorner = (path: string): string => path.replace(/^m/, 'M0,0m');

const drawn = new WeakMap<IconShape, ReactNode>();

/** Its paths become one, since each would be a view on a phone and an element in a browser. */
function partsOf(shape: IconShape): ReactNode {
  if (!drawn.has(shape)) {
    const d = shape.map(([tag, { d }]) => (tag === 'path' ? fromCorner(`${d}`) : '')).join('');
    const others = shape.map(([tag, attributes], at) => {
      const Part = PARTS[tag];
      return Part && <Part key={at} {...attributes} />;
    });
    drawn.set(shape, [d && <Path key="path" d={d} />, ...others]);
  }
  return drawn.get(shape);
}

interface Props {
  shape: IconShape;
  size?: number;
  color?: ColorName;
  filled?: boolean;
}

/** Decoration only: whatever holds it carries the name. */
export const Icon = memo(function Icon({ shape, size = 22, color = 'text', filled }: Props): ReactNode {
  const ink = useColors()[color];
  return (
    <Svg
      width={size}
      height={size}
      viewBox="0 0 24 24"
      color={ink}
      stroke={ink}
      fill={filled ? ink : 'none'}
      strokeWidth={1.9}
      strokeLinecap="round"
      strokeLinejoin="round"
      aria-hidden
    >
      {partsOf(shape)}
    </Svg>
  );
});

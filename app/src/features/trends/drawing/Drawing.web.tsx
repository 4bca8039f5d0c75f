import type { ReactNode } from 'react';
import { withoutSeries } from './paths';
import type { Scene } from './scene';
import { SYSTEM_FONT } from './systemFont.web';

export function Drawing({ scene: { width, height, marks } }: { scene: Scene }): ReactNode {
  return (
    <svg width="100%" height={height} viewBox={`0 0 ${width} ${height}`} fontFamily={SYSTEM_FONT} aria-hidden>
      {withoutSeries(marks).map((mark, index) =>
        mark.type === 'label' ? (
          <text
            key={index}
            x={mark.x}
            y={mark.y}
            fontSize={mark.size}
            textAnchor={mark.anchor}
            fill={mark.color}
          >
            {mark.text}
          </text>
        ) : (
          <path
            key={index}
            d={mark.d}
            fill={mark.stroke ? 'none' : mark.color}
            stroke={mark.stroke ? mark.color : undefined}
            strokeWidth={mark.stroke}
            strokeLinejoin="round"
            opacity={mark.opacity}
          />
        ),
      )}
    </svg>
  );
}

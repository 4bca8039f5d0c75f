import type { ReactNode } from 'react';
import { useColors, useScheme } from './theme';
import { radius, space, TARGET, typeScale } from './tokens';
import type { WhenInputProps } from './WhenInput';

export function WhenInput({ mode, label, value, onChange, wrong }: WhenInputProps): ReactNode {
  const colors = useColors();
  return (
    <input
      type={mode}
      aria-label={label}
      aria-invalid={wrong}
      autoComplete="off"
      max={mode === 'date' ? '9999-12-31' : undefined}
      value={value}
      onChange={(event) => onChange(event.target.value)}
      style={{
        boxSizing: 'border-box',
        width: '100%',
        minHeight: TARGET + 2,
        padding: `${space.sm}px ${space.md}px`,
        borderRadius: radius.sm + 2,
        border: `1px solid ${wrong ? colors.danger : colors.line}`,
        background: colors.ground,
        color: colors.text,
        colorScheme: useScheme(),
        fontFamily: '-apple-system, "Segoe UI", Roboto, Helvetica, Arial, sans-serif',
        fontSize: typeScale.body.fontSize,
      }}
    />
  );
}

import type { ComponentProps, ReactNode } from 'react';
import { plainDigits } from '@/domain/text';
import { TextField } from '@/ui/TextField';

// Marked as a one-time code so that no password manager offers to keep the PIN and fill it in.
export const SECRET_INPUT = {
  secureTextEntry: true,
  autoComplete: 'one-time-code',
  autoCorrect: false,
} as const;

/** It has no maximum length, which would silently cut a longer PIN to one that its owner never chose. */
export function PinField({ onChangeText, ...rest }: ComponentProps<typeof TextField>): ReactNode {
  return (
    <TextField
      {...SECRET_INPUT}
      inputMode="numeric"
      onChangeText={(typed) => onChangeText?.(plainDigits(typed))}
      {...rest}
    />
  );
}

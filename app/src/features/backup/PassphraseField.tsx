import type { ComponentProps, ReactNode } from 'react';
import { TextField } from '@/ui/TextField';
import { SECRET_INPUT } from '@/parts/pin/PinField';

/** Shown or hidden, the keyboard must neither correct what is typed nor learn it. */
export function PassphraseField({
  shown,
  ...rest
}: ComponentProps<typeof TextField> & { shown: boolean }): ReactNode {
  return <TextField {...SECRET_INPUT} secureTextEntry={!shown} autoCapitalize="none" {...rest} />;
}

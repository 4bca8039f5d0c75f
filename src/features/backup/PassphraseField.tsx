import type { ComponentProps, ReactNode } from 'react';
import { TextField } from '@/ui/TextField';

/** Shown or hidden, the keyboard must neither correct what is typed nor learn it. */
export function PassphraseField({
  shown,
  ...rest
}: ComponentProps<typeof TextField> & { shown: boolean }): ReactNode {
  return <TextField secureTextEntry={!shown} autoCapitalize="none" autoCorrect={false} {...rest} />;
}

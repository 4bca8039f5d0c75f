import type { ReactNode } from 'react';
import { Button } from '@/ui/Button';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';
import { useJob } from '@/toolkit/useJob';
import { NewPinFields, useNewPin } from './NewPinFields';
import { WaitNotice } from '@/parts/pin/WaitNotice';

export interface NewPin {
  title: string;
  message: string;
  label: string;
  save: (pin: string) => Promise<void>;
}

function NewPinForm({ label, save }: Pick<NewPin, 'label' | 'save'>): ReactNode {
  const { run: submit, busy, failure } = useJob();
  const typed = useNewPin();

  function send(): void {
    if (typed.check()) void submit(() => save(typed.pin));
  }

  return (
    <>
      <NewPinFields
        label={label}
        autoFocus
        hint="4 to 8 digits."
        typed={typed}
        refusal={failure}
        onSubmit={send}
      />
      <WaitNotice />
      <Button label="Save" busy={busy} onPress={send} />
    </>
  );
}

export function NewPinSheet({
  title,
  message,
  onClose,
  ...form
}: NewPin & { onClose: () => void }): ReactNode {
  return (
    <Sheet title={title} onClose={onClose}>
      <Text color="muted">{message}</Text>
      <NewPinForm {...form} />
    </Sheet>
  );
}

import { t } from '@lingui/core/macro';
import type { ReactNode } from 'react';
import { Button } from '@/ui/Button';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';
import { useJob } from '@/toolkit/useJob';
import { NewPinFields, useNewPin } from './NewPinFields';
import { WaitNotice } from '@/parts/pin/WaitNotice';

export interface NewPin {
  title: string;
  paragraphs: string[];
  label: string;
  save: (pin: string) => Promise<void>;
}

function NewPinForm({ label, save }: Pick<NewPin, 'label' | 'save'>): ReactNode {
  const { run: submit, busy, failure, clearFailure } = useJob();
  const typed = useNewPin(clearFailure);

  function send(): void {
    if (typed.check()) void submit(() => save(typed.pin));
  }

  return (
    <>
      <NewPinFields
        label={label}
        repeatLabel={t`Confirm PIN`}
        autoFocus
        hint={t`4 to 8 digits.`}
        typed={typed}
        refusal={failure}
        onSubmit={send}
      />
      <WaitNotice />
      <Button label={t`Save`} busy={busy} onPress={send} />
    </>
  );
}

export function NewPinSheet({
  title,
  paragraphs,
  onClose,
  ...form
}: NewPin & { onClose: () => void }): ReactNode {
  return (
    <Sheet title={title} onClose={onClose}>
      {paragraphs.map((paragraph) => (
        <Text key={paragraph} variant="detail" color="muted">
          {paragraph}
        </Text>
      ))}
      <NewPinForm {...form} />
    </Sheet>
  );
}

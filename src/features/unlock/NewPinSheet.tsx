import { useRef, useState } from 'react';
import type { ReactNode } from 'react';
import type { TextInput } from 'react-native';
import { checkPin, checkPinRepeat } from '@/lock/pin';
import { Button } from '@/ui/Button';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';
import { PinField } from './PinField';
import { useJob } from '../shell/useJob';
import { WaitNotice } from './WaitNotice';

export interface NewPin {
  title: string;
  message: string;
  label: string;
  save: (pin: string) => Promise<void>;
}

function NewPinForm({ label, save }: Pick<NewPin, 'label' | 'save'>): ReactNode {
  const { run: submit, busy, failure } = useJob();
  const [pin, setPin] = useState('');
  const [repeat, setRepeat] = useState('');
  const [tried, setTried] = useState(false);
  const repeatInput = useRef<TextInput>(null);
  const problems = [checkPin(pin), checkPinRepeat(repeat, pin)];
  const [pinProblem, repeatProblem] = tried ? problems : [];

  function send(): void {
    setTried(true);
    if (!problems.some(Boolean)) void submit(() => save(pin));
  }

  return (
    <>
      <PinField
        label={label}
        autoFocus
        hint="4 to 8 digits."
        problem={pinProblem ?? failure}
        value={pin}
        onChangeText={setPin}
        onSubmitEditing={() => repeatInput.current?.focus()}
        submitBehavior="submit"
        blurOnSubmit={false}
      />
      <PinField
        ref={repeatInput}
        label="Confirm PIN"
        problem={repeatProblem}
        value={repeat}
        onChangeText={setRepeat}
        onSubmitEditing={send}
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

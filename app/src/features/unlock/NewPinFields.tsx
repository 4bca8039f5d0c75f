import { useRef, useState } from 'react';
import type { ReactNode } from 'react';
import type { TextInput } from 'react-native';
import { checkPin, checkPinRepeat } from '@/lock/pin';
import type { FieldProps } from '@/ui/Field';
import { PinField } from '@/parts/pin/PinField';
import { say } from '@/wording/problems';

interface TypedTwice {
  pin: string;
  repeat: string;
  setPin: (pin: string) => void;
  setRepeat: (repeat: string) => void;
  /** Problems are shown only from the first try on. */
  tried: boolean;
  /** Counts as a try. Whether the PIN is fine, and the same both times. */
  check: () => boolean;
}

/** `onChange` is told when the PIN changes, so that a refusal of the last one can go. */
export function useNewPin(onChange: () => void): TypedTwice {
  const [pin, keepPin] = useState('');
  const [repeat, setRepeat] = useState('');
  const [tried, setTried] = useState(false);
  function setPin(typed: string): void {
    keepPin(typed);
    onChange();
  }
  function check(): boolean {
    setTried(true);
    return !checkPin(pin) && !checkPinRepeat(repeat, pin);
  }
  return { pin, repeat, setPin, setRepeat, tried, check };
}

interface Props extends Omit<FieldProps, 'problem'> {
  repeatLabel: string;
  typed: TypedTwice;
  /** Why a PIN that looked fine was not taken. */
  refusal?: string;
  autoFocus?: boolean;
  onSubmit: () => void;
}

export function NewPinFields({ repeatLabel, typed, refusal, onSubmit, ...first }: Props): ReactNode {
  const { pin, repeat, tried } = typed;
  const repeatInput = useRef<TextInput>(null);
  return (
    <>
      <PinField
        {...first}
        problem={tried ? (say(checkPin(pin)) ?? refusal) : undefined}
        value={pin}
        onChangeText={typed.setPin}
        onSubmitEditing={() => repeatInput.current?.focus()}
        submitBehavior="submit"
        blurOnSubmit={false}
      />
      <PinField
        ref={repeatInput}
        label={repeatLabel}
        problem={tried ? say(checkPinRepeat(repeat, pin)) : undefined}
        value={repeat}
        onChangeText={typed.setRepeat}
        onSubmitEditing={onSubmit}
      />
    </>
  );
}

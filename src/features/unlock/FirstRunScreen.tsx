import { useRef, useState } from 'react';
import type { ReactNode } from 'react';
import type { TextInput } from 'react-native';
import { checkDecoyPin, checkPin, checkPinRepeat } from '@/lock/pin';
import { Button } from '@/ui/Button';
import { Group } from '@/ui/Group';
import { Screen } from '@/ui/Screen';
import { Notice } from '@/ui/states';
import { FirstRunRestore } from '../backup/FirstRunRestore';
import { PinField } from './PinField';
import { useLock } from './useLock';
import { useJob } from '../shell/useJob';
import { WaitNotice } from './WaitNotice';
import { Welcome } from './Welcome';

export function FirstRunScreen(): ReactNode {
  const lock = useLock();
  const { run: submit, busy, failure } = useJob();
  const [pin, setPin] = useState('');
  const [repeat, setRepeat] = useState('');
  const [decoyPin, setDecoyPin] = useState('');
  const [tried, setTried] = useState(false);
  const repeatInput = useRef<TextInput>(null);
  const problems = [checkPin(pin), checkPinRepeat(repeat, pin), checkDecoyPin(decoyPin, pin)];
  const [pinProblem, repeatProblem, decoyProblem] = tried ? problems : [];

  function setUp(): void {
    setTried(true);
    if (!problems.some(Boolean)) void submit(() => lock.setUp(pin, decoyPin));
  }

  return (
    <Screen
      footer={
        <>
          {failure ? <Notice problem>{failure}</Notice> : null}
          <WaitNotice />
          <Button label="Set PIN" busy={busy} onPress={setUp} />
          <FirstRunRestore />
        </>
      }
    >
      <Welcome
        title="Welcome to Diary"
        message="Everything you write stays on this device, encrypted behind a PIN. There is no account, and nothing is sent anywhere."
      />
      <Group padded>
        <PinField
          label="PIN"
          hint="4 to 8 digits. If you forget it, nobody can reset it."
          problem={pinProblem}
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
          onSubmitEditing={setUp}
        />
      </Group>
      <Group padded>
        <PinField
          label="Decoy PIN"
          hint="Optional. It opens a separate, empty journal, for when someone insists on a look."
          problem={decoyProblem}
          value={decoyPin}
          onChangeText={setDecoyPin}
          onSubmitEditing={setUp}
        />
      </Group>
    </Screen>
  );
}

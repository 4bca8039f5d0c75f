import { useState } from 'react';
import type { ReactNode } from 'react';
import { checkDecoyPin } from '@/lock/pin';
import { Button } from '@/ui/Button';
import { Group } from '@/ui/Group';
import { Screen } from '@/ui/Screen';
import { Notice } from '@/ui/states';
import { FirstRunRestore } from '../backup/FirstRunRestore';
import { useJob } from '@/toolkit/useJob';
import { NewPinFields, useNewPin } from './NewPinFields';
import { PinField } from '@/parts/pin/PinField';
import { useLock } from '@/toolkit/useLock';
import { WaitNotice } from '@/parts/pin/WaitNotice';
import { Welcome } from './Welcome';
import { say } from '@/wording/problems';

export function FirstRunScreen(): ReactNode {
  const lock = useLock();
  const { run: submit, busy, failure } = useJob();
  const typed = useNewPin();
  const [decoyPin, setDecoyPin] = useState('');
  const decoyProblem = checkDecoyPin(decoyPin, typed.pin);

  function setUp(): void {
    if (typed.check() && !decoyProblem) void submit(() => lock.setUp(typed.pin, decoyPin));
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
        <NewPinFields
          label="PIN"
          hint="4 to 8 digits. If you forget it, nobody can reset it."
          typed={typed}
          onSubmit={setUp}
        />
      </Group>
      <Group padded>
        <PinField
          label="Decoy PIN"
          hint="Optional. It opens a separate, empty journal, for when someone insists on a look."
          problem={typed.tried ? say(decoyProblem) : undefined}
          value={decoyPin}
          onChangeText={setDecoyPin}
          onSubmitEditing={setUp}
        />
      </Group>
    </Screen>
  );
}

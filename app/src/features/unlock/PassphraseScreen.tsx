import { t } from '@lingui/core/macro';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { ShowTyping } from '@/parts/pin/ShowTyping';
import { WaitNotice } from '@/parts/pin/WaitNotice';
import { useJob } from '@/toolkit/useJob';
import { useLock } from '@/toolkit/useLock';
import { Button } from '@/ui/Button';
import { Group } from '@/ui/Group';
import { Screen } from '@/ui/Screen';
import { PassphraseField } from '../backup/PassphraseField';
import { ForgottenKey } from './ForgottenKey';
import { Welcome } from './Welcome';

/** Follows a right PIN, the first time that its journal is opened after a launch. */
export function PassphraseScreen(): ReactNode {
  const lock = useLock();
  const { run, busy, failure, clearFailure } = useJob();
  const [passphrase, setPassphrase] = useState('');
  const [shown, setShown] = useState(false);
  const open = (): Promise<void> => run(() => lock.givePassphrase(passphrase));
  return (
    <Screen
      onBack={lock.lockNow}
      footer={
        <>
          <WaitNotice />
          <Button label={t({ message: 'Open', comment: 'Opens the journal' })} busy={busy} onPress={open} />
        </>
      }
    >
      <Welcome
        title={t`Enter your passphrase`}
        message={t`Diary asks for it once each time that it starts.`}
      />
      <Group padded>
        <PassphraseField
          label={t`Passphrase`}
          autoFocus
          blurOnSubmit={false}
          shown={shown}
          problem={failure}
          value={passphrase}
          onChangeText={(typed) => {
            setPassphrase(typed);
            clearFailure();
          }}
          onSubmitEditing={open}
        />
      </Group>
      <Group>
        <ShowTyping shown={shown} onChange={setShown} />
      </Group>
      <ForgottenKey
        label={t`Forgot passphrase?`}
        why={t`Your passphrase is a key to your journal, so nobody can reset it.`}
      />
    </Screen>
  );
}

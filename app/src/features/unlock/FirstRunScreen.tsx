import { t } from '@lingui/core/macro';
import Plus from 'lucide/dist/esm/icons/plus.mjs';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { checkDecoyPin } from '@/lock/pin';
import { Waiting } from '@/lock/wait';
import { WaitNotice } from '@/parts/pin/WaitNotice';
import { useJob } from '@/toolkit/useJob';
import { useLock } from '@/toolkit/useLock';
import { Button } from '@/ui/Button';
import { Group } from '@/ui/Group';
import { Screen } from '@/ui/Screen';
import { Notice } from '@/ui/states';
import { Text } from '@/ui/Text';
import { space } from '@/ui/tokens';
import { say } from '@/wording/problems';
import { FirstRunRestore } from '../backup/FirstRunRestore';
import { wayBackFromDecoy, whatADecoyIs } from './decoyWords';
import { FirstRunPicture } from './FirstRunPicture';
import { NewPinFields, useNewPin } from './NewPinFields';
import { Welcome } from './Welcome';

/** It looks the same after a decoy was erased, when a journal survives behind it. */
export function FirstRunScreen(): ReactNode {
  const lock = useLock();
  const setting = useJob();
  const looking = useJob();
  const own = useNewPin(setting.clearFailure);
  const decoy = useNewPin(setting.clearFailure);
  const [decoyShown, setDecoyShown] = useState(false);
  // A wait on a new device would betray that it is not new, so it shows only once it has held up a PIN.
  const [heldUp, setHeldUp] = useState(false);
  const decoyPin = decoyShown ? decoy.pin : '';
  const decoyProblem = checkDecoyPin(decoyPin, own.pin);
  const failure = setting.failure ?? looking.failure;

  function setUp(): void {
    const wantsDecoy = decoyShown && (decoy.pin !== '' || decoy.repeat !== '');
    const fine = [own.check(), !wantsDecoy || decoy.check(), !decoyProblem];
    if (fine.includes(false) || looking.busy) return;
    void setting.run(() =>
      lock.setUp(own.pin, decoyPin).catch((error: unknown) => {
        setHeldUp(error instanceof Waiting);
        throw error;
      }),
    );
  }

  return (
    <Screen
      footer={
        <>
          {failure ? <Notice problem>{failure}</Notice> : null}
          {heldUp && <WaitNotice />}
          <Button label={t`Set PIN`} busy={setting.busy} onPress={setUp} />
        </>
      }
    >
      <Welcome
        picture={<FirstRunPicture />}
        title={t`Welcome to Diary`}
        message={t`Log your dates and sex life, and see how they are going. It all stays on this device.`}
      />
      <View style={styles.part}>
        <Group padded>
          <NewPinFields
            label={t`PIN`}
            repeatLabel={t`Confirm PIN`}
            hint={t`4 to 8 digits. If you forget it, nobody can reset it.`}
            typed={own}
            onSubmit={setUp}
          />
        </Group>
        {decoyShown ? (
          <Group padded>
            <Text variant="detail">{whatADecoyIs()}</Text>
            <Text variant="detail" color="muted">
              {wayBackFromDecoy()}
            </Text>
            <NewPinFields
              label={t`Decoy PIN`}
              repeatLabel={t`Confirm decoy PIN`}
              hint={t`Leave it empty for no decoy.`}
              autoFocus
              typed={decoy}
              refusal={say(decoyProblem)}
              onSubmit={setUp}
            />
          </Group>
        ) : (
          <Button label={t`Add a decoy PIN`} icon={Plus} look="plain" onPress={() => setDecoyShown(true)} />
        )}
      </View>
      <View style={[styles.part, styles.others]}>
        <Button
          label={t`Look around`}
          look="secondary"
          busy={looking.busy}
          onPress={() => setting.busy || looking.run(lock.lookAround)}
        />
        <FirstRunRestore />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({ part: { gap: space.sm }, others: { marginTop: 'auto' } });

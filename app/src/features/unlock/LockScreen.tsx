import { plural, t } from '@lingui/core/macro';
import { useEffect, useRef, useState } from 'react';
import type { ReactNode } from 'react';
import { AppState } from 'react-native';
import type { TextInput } from 'react-native';
import { plainDigits } from '@/domain/text';
import { Button } from '@/ui/Button';
import { Box } from '@/ui/elements';
import { Screen } from '@/ui/Screen';
import { Notice } from '@/ui/states';
import { Text } from '@/ui/Text';
import { Input } from '@/ui/TextField';
import { makeStyles } from '@/ui/theme';
import { radius, space, typeScale } from '@/ui/tokens';
import { useAnnounced } from '@/ui/useAnnounced';
import { useSteady } from '@/ui/useSteady';
import { ForgottenKey } from './ForgottenKey';
import { Keypad } from './Keypad';
import { SECRET_INPUT } from '@/parts/pin/PinField';
import { useLock, useLockState } from '@/toolkit/useLock';
import { useJob } from '@/toolkit/useJob';
import { WaitNotice } from '@/parts/pin/WaitNotice';
import { Welcome } from './Welcome';

const warning = (tries: number): string =>
  plural(tries, {
    one: 'Warning: all data will be erased after # more wrong PIN.',
    other: 'Warning: all data will be erased after # more wrong PINs.',
  });

/** It never submits by itself, which would tell the PIN's length. */
export function LockScreen(): ReactNode {
  const styles = useStyles();
  const lock = useLock();
  const waiting = useLockState((state) => state.waitSec > 0);
  const tries = useLockState((state) => (state.name === 'locked' ? state.triesBeforeErase : null));
  const biometrics = useLockState((state) => state.name === 'locked' && state.biometrics);
  const { run: submit, busy, failure, clearFailure } = useJob();
  const [pin, setPin] = useState('');
  const input = useRef<TextInput>(null);
  useAnnounced(failure);

  // A PIN that was typed and left would open the journal for whoever came next.
  useEffect(() => {
    const subscription = AppState.addEventListener(
      'change',
      (status) => status === 'background' && setPin(''),
    );
    return () => subscription.remove();
  }, []);

  function edit(change: (pin: string) => string): void {
    setPin(change);
    clearFailure();
    input.current?.focus();
  }

  const addDigit = useSteady((digit: string) => edit((before) => before + digit));
  const takeDigit = useSteady(() => edit((before) => before.slice(0, -1)));
  const askBiometrics = useSteady(() => submit(lock.unlockByBiometrics));

  function unlock(): void {
    // The second half of a double tap finds the field emptied, and must not replace the answer to the first.
    if (pin === '' && (failure || waiting)) return;
    void submit(() => {
      edit(() => '');
      return lock.unlock(pin);
    });
  }

  return (
    <Screen>
      <Box style={styles.column}>
        <Box style={styles.top}>
          <Welcome title={t`Enter your PIN`} />
          <Input
            ref={input}
            label={t`PIN`}
            {...SECRET_INPUT}
            // The keypad below stands in for the system's.
            inputMode="none"
            autoFocus
            submitBehavior="submit"
            blurOnSubmit={false}
            value={pin}
            wrong={Boolean(failure)}
            onChangeText={(typed) => edit(() => plainDigits(typed))}
            onSubmitEditing={unlock}
            style={styles.pin}
          />
          <Box style={styles.messages}>
            {failure && !waiting ? (
              <Text variant="detail" color="danger" centered role="alert" aria-live="assertive">
                {failure}
              </Text>
            ) : null}
            <WaitNotice />
            {tries !== null && <Notice problem>{warning(tries)}</Notice>}
          </Box>
        </Box>
        <Keypad
          onDigit={addDigit}
          onBackspace={takeDigit}
          onBiometrics={biometrics ? askBiometrics : undefined}
        />
        <Box style={styles.actions}>
          <Button label={t`Unlock`} look={waiting ? 'neutral' : 'primary'} busy={busy} onPress={unlock} />
          <ForgottenKey
            label={t`Forgot PIN?`}
            why={t`Your PIN is the key to your journal, so nobody can reset it.`}
          />
        </Box>
      </Box>
    </Screen>
  );
}

const useStyles = makeStyles((colors) => ({
  column: { flexGrow: 1, alignSelf: 'center', justifyContent: 'center', width: '100%', maxWidth: 340 },
  top: { gap: space.md },
  pin: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: 276,
    paddingVertical: space.xs,
    borderRadius: radius.md,
    backgroundColor: colors.surface,
    fontSize: typeScale.display.fontSize,
    letterSpacing: 6,
    textAlign: 'center',
  },
  // Room for a line, so that "Wrong PIN" does not move the keys from under a thumb.
  messages: { minHeight: 36, gap: space.sm, paddingBottom: space.lg },
  actions: { alignSelf: 'center', width: '100%', maxWidth: 276, gap: space.xs, paddingTop: space.xl },
}));

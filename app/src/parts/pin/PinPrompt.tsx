import { t } from '@lingui/core/macro';
import { use, useState } from 'react';
import type { ReactNode } from 'react';
import type { Owner } from '@/lock/owner';
import { Button } from '@/ui/Button';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';
import { PinField } from './PinField';
import { useLock } from '@/toolkit/useLock';
import { PinRequestContext } from './usePinCheck';
import { useJob } from '@/toolkit/useJob';
import { WaitNotice } from './WaitNotice';

function PinForm({ onProved }: { onProved: (owner: Owner) => void }): ReactNode {
  const lock = useLock();
  const { run: submit, busy, failure, clearFailure } = useJob();
  const [pin, setPin] = useState('');
  function check(): void {
    // The second half of a double tap finds the field emptied, and must not replace the answer to the first.
    if (pin === '' && failure) return;
    void submit(async () => {
      setPin('');
      onProved(await lock.confirm(pin));
    });
  }
  return (
    <>
      <PinField
        label={t`PIN`}
        autoFocus
        submitBehavior="submit"
        blurOnSubmit={false}
        problem={failure}
        value={pin}
        onChangeText={(typed) => {
          setPin(typed);
          clearFailure();
        }}
        onSubmitEditing={check}
      />
      <WaitNotice />
      <Button label={t`Continue`} busy={busy} onPress={check} />
    </>
  );
}

/** Shows what `usePinCheck` asks for. It belongs inside the open journal's theme. */
export function PinPrompt(): ReactNode {
  const [request, setRequest] = use(PinRequestContext);
  if (!request) return null;
  const close = (owner: Owner | null): void => {
    setRequest(null);
    request.answer(owner);
  };
  return (
    <Sheet title={t`Is it you?`} onClose={() => close(null)}>
      <Text color="muted">{request.reason}</Text>
      <PinForm onProved={close} />
    </Sheet>
  );
}

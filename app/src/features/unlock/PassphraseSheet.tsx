import { plural, t } from '@lingui/core/macro';
import { useState } from 'react';
import type { ReactNode } from 'react';
import type { Owner } from '@/lock/owner';
import { ShowTyping } from '@/parts/pin/ShowTyping';
import { useOwner } from '@/parts/pin/usePinCheck';
import { useAttempt } from '@/toolkit/useAttempt';
import { useJob } from '@/toolkit/useJob';
import { useProtection } from '@/toolkit/useLock';
import { checkPassphrase, SHORTEST_PASSPHRASE } from '@/transfer/backup/passphrase';
import { Button } from '@/ui/Button';
import { useConfirm } from '@/ui/confirm';
import { Sheet } from '@/ui/Sheet';
import { Notice } from '@/ui/states';
import { Text } from '@/ui/Text';
import { useToast } from '@/ui/toast';
import { say } from '@/wording/problems';
import { PassphraseField } from '../backup/PassphraseField';

function PassphraseForm({ save }: { save: (passphrase: string) => Promise<void> }): ReactNode {
  const { run, busy, failure } = useJob();
  const [typed, setTyped] = useState({ first: '', again: '', tried: false });
  const [shown, setShown] = useState(false);
  const weak = say(checkPassphrase(typed.first));
  const differs = typed.again === typed.first ? undefined : t`The two passphrases differ. Type it again.`;

  function send(): void {
    setTyped({ ...typed, tried: true });
    if (!weak && !differs) void run(() => save(typed.first));
  }

  return (
    <>
      <PassphraseField
        label={t`Passphrase`}
        hint={plural(SHORTEST_PASSPHRASE, {
          one: 'At least # character, such as four unrelated words. If you forget it, nobody can reset it.',
          other:
            'At least # characters, such as four unrelated words. If you forget it, nobody can reset it.',
        })}
        autoFocus
        shown={shown}
        problem={typed.tried ? weak : undefined}
        value={typed.first}
        onChangeText={(first) => setTyped({ ...typed, first })}
      />
      <PassphraseField
        label={t`Confirm passphrase`}
        shown={shown}
        problem={typed.tried ? differs : undefined}
        value={typed.again}
        onChangeText={(again) => setTyped({ ...typed, again })}
        onSubmitEditing={send}
      />
      <ShowTyping shown={shown} onChange={setShown} />
      {failure ? <Notice problem>{failure}</Notice> : null}
      <Button label={t`Save`} busy={busy} onPress={send} />
    </>
  );
}

function PassphraseSheet({ owner, onClose }: { owner: Owner; onClose: () => void }): ReactNode {
  const toast = useToast();
  const confirm = useConfirm();
  const attempt = useAttempt();
  const [isSet] = useState(useProtection()?.passphrase);

  async function change(passphrase: string | null): Promise<void> {
    await owner.setPassphrase(passphrase);
    onClose();
    toast({ message: passphrase === null ? t`Passphrase removed` : t`Passphrase set` });
  }

  async function remove(): Promise<void> {
    const sure = await confirm({
      title: t`Remove the passphrase?`,
      message: t`Anyone who copies this browser’s files could then open your journal by trying every PIN.`,
      action: t`Remove`,
      destructive: true,
    });
    if (sure) await attempt(() => change(null));
  }

  return (
    <Sheet title={isSet ? t`Change passphrase` : t`Add a passphrase`} onClose={onClose}>
      <Text variant="detail" color="muted">
        {t`Someone who copies this browser’s files can try every PIN. A passphrase stops them. You type it after your PIN, once each time that Diary starts.`}
      </Text>
      <PassphraseForm save={change} />
      {isSet && <Button label={t`Remove passphrase`} look="danger" onPress={remove} />}
    </Sheet>
  );
}

/** `open` asks for the PIN, and then `sheet` takes a new passphrase for the open journal. */
export function usePassphraseSheet(): { open: () => Promise<void>; sheet: ReactNode } {
  const askOwner = useOwner();
  const [owner, setOwner] = useState<Owner | null>(null);
  return {
    open: async () => setOwner(await askOwner(t`Enter your PIN to choose a passphrase.`)),
    sheet: owner && <PassphraseSheet owner={owner} onClose={() => setOwner(null)} />,
  };
}

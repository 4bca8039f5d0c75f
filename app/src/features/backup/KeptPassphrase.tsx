import { t } from '@lingui/core/macro';
import KeyRound from 'lucide/dist/esm/icons/key-round.mjs';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { setPreference } from '@/journal/preferences';
import { Button } from '@/ui/Button';
import { Group } from '@/ui/Group';
import { Row } from '@/ui/Row';
import { useUndoable } from '@/toolkit/useAttempt';
import { useJournal } from '@/toolkit/useJournal';
import { usePinCheck } from '@/parts/pin/usePinCheck';

export function KeptPassphrase({ passphrase, busy }: { passphrase: string; busy: boolean }): ReactNode {
  const journal = useJournal();
  const checkPin = usePinCheck();
  const undoably = useUndoable();
  const [shown, setShown] = useState(false);
  const keep = (value: string | null): Promise<void> =>
    setPreference(journal, 'backupPassphrase', value, Date.now());

  const show = async (): Promise<void> => setShown(await checkPin(t`Enter your PIN to see the passphrase.`));
  const forget = (): Promise<boolean> =>
    undoably(t`Passphrase forgotten. Your earlier backups still need it.`, async () => {
      await keep(null);
      return () => keep(passphrase);
    });

  return (
    <Group footer={t`Keep it written down too: on another device, nothing else opens a backup.`}>
      <Row
        icon={KeyRound}
        title={t`Passphrase kept in this journal`}
        detail={shown ? passphrase : undefined}
      />
      {!shown && (
        <Button
          label={t({ message: 'Show it', comment: 'The passphrase' })}
          look="plain"
          disabled={busy}
          onPress={show}
        />
      )}
      <Button
        label={t({ message: 'Forget it', comment: 'The passphrase' })}
        look="plain"
        disabled={busy}
        onPress={forget}
      />
    </Group>
  );
}

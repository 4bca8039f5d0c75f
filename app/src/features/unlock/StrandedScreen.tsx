import { t } from '@lingui/core/macro';
import type { ReactNode } from 'react';
import { Button } from '@/ui/Button';
import { useConfirm } from '@/ui/confirm';
import { Screen } from '@/ui/Screen';
import { Notice } from '@/ui/states';
import { useEarlyChoice } from '../backup/waitingBackup';
import { useLock } from '@/toolkit/useLock';
import { useJob } from '@/toolkit/useJob';
import { Welcome } from './Welcome';

/** The journal's files came to this device without the secret that opens them. */
export function StrandedScreen(): ReactNode {
  const lock = useLock();
  const confirm = useConfirm();
  const chooseBackup = useEarlyChoice();
  const { run: submit, busy, failure } = useJob();

  async function startOver(): Promise<boolean> {
    const sure = await confirm({
      title: t`Delete the unreadable copy?`,
      message: t`Only the copy on this device goes. Your old device and your backup files are not touched.`,
      action: t`Delete and continue`,
      destructive: true,
    });
    if (sure) await submit(lock.startOver);
    return sure;
  }

  return (
    <Screen
      footer={
        <>
          {failure ? <Notice problem>{failure}</Notice> : null}
          <Button label={t`Restore`} onPress={() => chooseBackup(startOver)} />
          <Button label={t`Start over`} look="secondary" onPress={startOver} />
          <Button label={t`Try again`} look="plain" busy={busy} onPress={() => submit(lock.start)} />
        </>
      }
    >
      <Welcome
        title={t`This journal’s key is not here`}
        message={t`A journal opens only on the device where it was made, and this one was copied from another or has lost its key. To bring your entries here, make a backup in Settings on the old device, then restore it on this one.`}
      />
    </Screen>
  );
}

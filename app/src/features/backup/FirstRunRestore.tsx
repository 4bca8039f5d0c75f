import { t } from '@lingui/core/macro';
import FileLock from 'lucide/dist/esm/icons/file-lock.mjs';
import X from 'lucide/dist/esm/icons/x.mjs';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { Button, IconButton } from '@/ui/Button';
import { Group } from '@/ui/Group';
import { Row } from '@/ui/Row';
import { useLock } from '@/toolkit/useLock';
import { dropWaitingBackup, useEarlyChoice, waitingBackup } from './waitingBackup';

export function FirstRunRestore(): ReactNode {
  const lock = useLock();
  const chooseFile = useEarlyChoice();
  const [file, setFile] = useState(waitingBackup.get(lock));
  const choose = (): Promise<void> => chooseFile().then(() => setFile(waitingBackup.get(lock)));

  function drop(): void {
    dropWaitingBackup(lock);
    setFile(undefined);
  }

  if (!file) return <Button label={t`Restore`} look="plain" onPress={choose} />;
  return (
    <Group>
      <Row
        icon={FileLock}
        title={file.name}
        detail={t`First set a PIN for this device. Then this file opens.`}
        trailing={<IconButton label={t`Do not restore`} icon={X} color="muted" onPress={drop} />}
      />
      <Button label={t`Choose another file`} look="plain" onPress={choose} />
    </Group>
  );
}

import { useState } from 'react';
import type { ReactNode } from 'react';
import { Button } from '@/ui/Button';
import { Notice } from '@/ui/states';
import { useLock } from '@/toolkit/useLock';
import { useEarlyChoice, waitingBackup } from './chosenBackup';

export function FirstRunRestore(): ReactNode {
  const lock = useLock();
  const choose = useEarlyChoice();
  const [file, setFile] = useState(waitingBackup.get(lock));
  if (file) return <Notice>{`First set a PIN for this device. Then ${file.name} opens.`}</Notice>;
  return (
    <Button
      label="Restore"
      look="plain"
      onPress={() => choose().then(() => setFile(waitingBackup.get(lock)))}
    />
  );
}

import { t } from '@lingui/core/macro';
import type { ReactNode } from 'react';
import { tellAfterUnlock, useStoppedByLock } from '@/toolkit/stoppedByLock';
import { useJournal } from '@/toolkit/useJournal';
import { Button } from '@/ui/Button';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';

/** Says what the last lock kept from happening. It waits for an answer, since a toast could be missed. */
export function StoppedByLock(): ReactNode {
  const journal = useJournal();
  const sentence = useStoppedByLock(journal);
  if (!sentence) return null;
  const close = (): void => tellAfterUnlock(journal, undefined);
  return (
    <Sheet title={t`Diary locked before it had finished`} onClose={close}>
      <Text>{sentence}</Text>
      <Button label={t`OK`} onPress={close} />
    </Sheet>
  );
}

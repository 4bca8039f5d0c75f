import { t } from '@lingui/core/macro';
import type { ReactNode } from 'react';
import { explain } from '@/wording/problems';
import { Button } from '@/ui/Button';
import { Screen } from '@/ui/Screen';
import { useLock, useLockState } from '@/toolkit/useLock';
import { useJob } from '@/toolkit/useJob';
import { Welcome } from './Welcome';

export function FailedScreen(): ReactNode {
  const lock = useLock();
  const cause = useLockState((state) => (state.name === 'failed' ? explain(state.error) : ''));
  const { run: submit, busy } = useJob();
  return (
    <Screen footer={<Button label={t`Try again`} busy={busy} onPress={() => submit(lock.start)} />}>
      <Welcome title={t`Diary could not start`} message={t`${cause} Nothing has been changed.`} />
    </Screen>
  );
}

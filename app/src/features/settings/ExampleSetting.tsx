import { t } from '@lingui/core/macro';
import NotebookPen from 'lucide/dist/esm/icons/notebook-pen.mjs';
import type { ReactNode } from 'react';
import { useLock } from '@/toolkit/useLock';
import { Group } from '@/ui/Group';
import { Row } from '@/ui/Row';

/** Stands in for the settings that make no sense in a journal that is kept nowhere. */
export function ExampleSetting(): ReactNode {
  const { lockNow } = useLock();
  return (
    <Group footer={t`Your own journal also has import, backup, export, a decoy PIN and auto-lock here.`}>
      <Row icon={NotebookPen} title={t`Start your own journal`} onPress={lockNow} />
    </Group>
  );
}

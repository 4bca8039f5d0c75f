import { t } from '@lingui/core/macro';
import Trash from 'lucide/dist/esm/icons/trash.mjs';
import type { ReactNode } from 'react';
import { useConfirm } from '@/ui/confirm';
import { Group } from '@/ui/Group';
import { Row } from '@/ui/Row';
import { useAttempt } from '@/toolkit/useAttempt';
import { useOwner } from '@/parts/pin/usePinCheck';

export function EraseSetting(): ReactNode {
  const confirm = useConfirm();
  const askOwner = useOwner();
  const attempt = useAttempt();

  async function erase(): Promise<void> {
    const sure = await confirm({
      title: t`Erase all data?`,
      message: t`Every activity, contact and photo will be erased from this device, along with your PIN and any decoy. Only a backup would bring them back.`,
      action: t`Erase`,
      destructive: true,
    });
    const owner = sure && (await askOwner(t`Enter your PIN to erase everything. This cannot be undone.`));
    if (owner) await attempt(owner.erase);
  }

  return (
    <Group>
      <Row title={t`Erase all data`} icon={Trash} color="danger" trailing={null} onPress={erase} />
    </Group>
  );
}

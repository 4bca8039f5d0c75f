import { t } from '@lingui/core/macro';
import { router } from 'expo-router';
import { useSyncExternalStore } from 'react';
import type { ReactNode } from 'react';
import { eviction } from '@/platform/database/eviction';
import { routes } from '@/toolkit/routes';
import { Button } from '@/ui/Button';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';

/** True when the browser has refused to promise that it keeps the journal. */
export const useMayBeEvicted = (): boolean => useSyncExternalStore(eviction.subscribe, eviction.threatens);

export const evictionWarning = (): { title: string; detail: string } => ({
  title: t`This browser may delete your journal`,
  detail: t`Install Diary, and keep a backup.`,
});

export function EvictionSheet({ onClose }: { onClose: () => void }): ReactNode {
  function backUp(): void {
    onClose();
    router.navigate(routes.data('backup'));
  }
  return (
    <Sheet title={t`Keep your journal safe`} onClose={onClose}>
      <Text>
        {t`This browser has not promised to keep your journal. It may delete it when space runs low, or after a week or more without a visit.`}
      </Text>
      <Text>
        {t`Browsers usually keep what an installed app stores. Choose Install, or Add to Home Screen, in the browser’s menu.`}
      </Text>
      <Text color="muted">
        {t`Back up first. On an iPhone, iPad or in Safari the installed app starts empty, and you restore the backup there.`}
      </Text>
      <Button label={t`Back up`} onPress={backUp} />
    </Sheet>
  );
}

import { t } from '@lingui/core/macro';
import { router } from 'expo-router';
import Info from 'lucide/dist/esm/icons/info.mjs';
import type { ReactNode } from 'react';
import { routes } from '@/toolkit/routes';
import { Group } from '@/ui/Group';
import { Row } from '@/ui/Row';

export function AboutSetting(): ReactNode {
  return (
    <Group>
      <Row icon={Info} title={t`About`} onPress={() => router.navigate(routes.about)} />
    </Group>
  );
}

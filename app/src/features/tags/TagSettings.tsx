import { t } from '@lingui/core/macro';
import { router } from 'expo-router';
import Tags from 'lucide/dist/esm/icons/tags.mjs';
import type { ReactNode } from 'react';
import { Group } from '@/ui/Group';
import { Row } from '@/ui/Row';
import { routes } from '@/toolkit/routes';

export function TagSettings(): ReactNode {
  return (
    <Group>
      <Row title={t`Tags`} icon={Tags} onPress={() => router.navigate(routes.tags)} />
    </Group>
  );
}

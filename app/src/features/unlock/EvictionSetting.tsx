import TriangleAlert from 'lucide/dist/esm/icons/triangle-exclamation-point.mjs';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { Group } from '@/ui/Group';
import { Row } from '@/ui/Row';
import { EvictionSheet, evictionWarning, useMayBeEvicted } from './EvictionSheet';

/** Stays for as long as the warning is true, also once its card was put away. */
export function EvictionSetting(): ReactNode {
  const [explaining, setExplaining] = useState(false);
  if (!useMayBeEvicted()) return null;
  return (
    <>
      <Group>
        <Row icon={TriangleAlert} {...evictionWarning()} onPress={() => setExplaining(true)} />
      </Group>
      {explaining && <EvictionSheet onClose={() => setExplaining(false)} />}
    </>
  );
}

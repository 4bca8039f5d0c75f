import { t } from '@lingui/core/macro';
import type { ReactNode } from 'react';
import { Group } from '@/ui/Group';
import { ChoiceRow } from '@/ui/Row';

export function ShowTyping({
  shown,
  onChange,
}: {
  shown: boolean;
  onChange: (shown: boolean) => void;
}): ReactNode {
  return (
    <Group>
      <ChoiceRow role="switch" title={t`Show what I type`} checked={shown} onPress={() => onChange(!shown)} />
    </Group>
  );
}

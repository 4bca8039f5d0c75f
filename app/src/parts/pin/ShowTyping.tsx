import { t } from '@lingui/core/macro';
import type { ReactNode } from 'react';
import { ChoiceRow } from '@/ui/Row';

/** A row of a Group, which uncovers a passphrase as it is typed. */
export function ShowTyping({
  shown,
  onChange,
}: {
  shown: boolean;
  onChange: (shown: boolean) => void;
}): ReactNode {
  return (
    <ChoiceRow role="switch" title={t`Show what I type`} checked={shown} onPress={() => onChange(!shown)} />
  );
}

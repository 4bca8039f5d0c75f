import { t } from '@lingui/core/macro';
import type { ReactNode } from 'react';
import type { Destination } from '@/platform/files/fileToSave';
import { DESTINATIONS } from '@/platform/files/saveFile';
import { Button } from '@/ui/Button';

export const FIRST_DESTINATION = DESTINATIONS[0]!;

interface Props {
  label: string;
  look?: 'primary' | 'secondary';
  busy: boolean;
  onSave: (to: Destination) => void;
}

/** On a phone a file goes to a folder, with the share sheet as a second choice. A browser downloads it. */
export function SaveButtons({ label, look, busy, onSave }: Props): ReactNode {
  return (
    <>
      <Button label={label} look={look} busy={busy} onPress={() => onSave(FIRST_DESTINATION)} />
      {DESTINATIONS.includes('share') && (
        <Button label={t`Share instead`} look="plain" disabled={busy} onPress={() => onSave('share')} />
      )}
    </>
  );
}

import { t } from '@lingui/core/macro';
import Eye from 'lucide/dist/esm/icons/eye.mjs';
import EyeOff from 'lucide/dist/esm/icons/eye-off.mjs';
import type { ReactNode } from 'react';
import { setPreference } from '@/journal/preferences';
import { useAttempt } from '@/toolkit/useAttempt';
import { useDiscreet, useJournal } from '@/toolkit/useJournal';
import { IconButton } from '@/ui/Button';

export function DiscreetButton(): ReactNode {
  const journal = useJournal();
  const attempt = useAttempt();
  const discreet = useDiscreet();
  return (
    <IconButton
      label={t({ message: 'Discreet', comment: 'A switch that hides private details in lists' })}
      icon={discreet ? EyeOff : Eye}
      pressed={discreet}
      onPress={() => attempt(() => setPreference(journal, 'discreet', !discreet, Date.now()))}
    />
  );
}

import { t } from '@lingui/core/macro';
import type { ReactNode } from 'react';
import { usePreferences } from '@/toolkit/useJournal';
import { Notice } from '@/ui/states';

interface Props {
  /** The file's, if it names one. */
  theirs: string | undefined;
  /** The journal's once the file is added, where that may be another. */
  kept?: string | undefined;
}

/** Says, before a file is added, that its costs and the journal's are in two currencies. */
export function OtherCurrency({ theirs, kept }: Props): ReactNode {
  const ours = usePreferences().currency;
  if (!ours || !theirs || ours === theirs) return null;
  const shown = kept ?? ours;
  return (
    <Notice>{t`Costs are in ${theirs} in this file, and in ${ours} in your journal. Nothing is converted: all will show as ${shown}, which you can change in Settings.`}</Notice>
  );
}

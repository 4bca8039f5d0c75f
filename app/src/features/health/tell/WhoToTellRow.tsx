import { t } from '@lingui/core/macro';
import { router } from 'expo-router';
import Send from 'lucide/dist/esm/icons/send.mjs';
import type { ReactNode } from 'react';
import { readWhoToTell } from '@/journal/health/history';
import { Row } from '@/ui/Row';
import { routes } from '@/toolkit/routes';
import { usePreferences } from '@/toolkit/useJournal';
import { useJournalQuery } from '@/toolkit/useJournalQuery';
import { progressOf } from './progress';

/** Leads to a positive test's list, and says whether anyone is left on it. */
export function WhoToTellRow({ testId }: { testId: string }): ReactNode {
  const { data } = useJournalQuery(readWhoToTell, [testId, usePreferences().tellLookBack], {
    keepPrevious: true,
  });
  return (
    <Row
      icon={Send}
      color="accent"
      title={t`Who to tell`}
      // A blank keeps the line's room, so that nothing below it moves when it is read.
      detail={data ? progressOf(data).line : '\u00a0'}
      onPress={() => router.navigate(routes.whoToTell(testId))}
    />
  );
}

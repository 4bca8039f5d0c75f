import { t } from '@lingui/core/macro';
import { router } from 'expo-router';
import Archive from 'lucide/dist/esm/icons/archive.mjs';
import type { ReactNode } from 'react';
import { isBackupDue } from '@/journal/backupReminder';
import { setPreference } from '@/journal/preferences';
import { DismissibleCard } from '@/ui/DismissibleCard';
import { routes } from '@/toolkit/routes';
import { useAttempt } from '@/toolkit/useAttempt';
import { useJournal, usePreferences } from '@/toolkit/useJournal';
import { useJournalQuery } from '@/toolkit/useJournalQuery';

export function BackupReminder(): ReactNode {
  const journal = useJournal();
  const attempt = useAttempt();
  const { lastBackupAt, reminderDismissedAt } = usePreferences();
  const due = useJournalQuery(isBackupDue, [lastBackupAt, reminderDismissedAt]).data;
  if (!due) return null;
  return (
    <DismissibleCard
      icon={Archive}
      title={t`Your latest entries have no backup`}
      onPress={() => router.navigate(routes.data('backup'))}
      dismissLabel={t`Not now`}
      onDismiss={() => attempt(() => setPreference(journal, 'reminderDismissedAt', Date.now(), Date.now()))}
    />
  );
}

import { t } from '@lingui/core/macro';
import { router } from 'expo-router';
import Archive from 'lucide/dist/esm/icons/archive.mjs';
import ArchiveRestore from 'lucide/dist/esm/icons/archive-arrow-up.mjs';
import FileOutput from 'lucide/dist/esm/icons/file-output.mjs';
import type { ReactNode } from 'react';
import { dayOf } from '@/domain/time';
import { pickFile } from '@/platform/files/pickFile';
import { formatDay } from '@/ui/dates';
import { Group } from '@/ui/Group';
import { Row } from '@/ui/Row';
import { routes } from '@/toolkit/routes';
import { useAttempt } from '@/toolkit/useAttempt';
import { useJournal, usePreferences } from '@/toolkit/useJournal';
import { startRestore } from './chosenBackup';

/** `children` are rows that go first. */
export function DataSettings({ children }: { children?: ReactNode }): ReactNode {
  const journal = useJournal();
  const attempt = useAttempt();
  const { lastBackupAt } = usePreferences();
  const day = lastBackupAt !== null && formatDay(dayOf(lastBackupAt));
  const lastBackup = day ? t`Last backup: ${day}.` : t`No backup yet: this journal is only on this device.`;
  const aboutImport = t`Import reads a spreadsheet, contacts, a calendar or Apple Health.`;

  async function chooseBackup(): Promise<void> {
    const file = await pickFile();
    if (file) startRestore(journal, file);
  }

  return (
    <Group title={t`Your data`} footer={`${lastBackup}\n${aboutImport}`}>
      {children}
      <Row icon={Archive} title={t`Back up`} onPress={() => router.navigate(routes.data('backup'))} />
      <Row icon={ArchiveRestore} title={t`Restore`} onPress={() => attempt(chooseBackup)} />
      <Row icon={FileOutput} title={t`Export`} onPress={() => router.navigate(routes.data('export'))} />
    </Group>
  );
}

import { router } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import FileOutput from 'lucide-react-native/icons/file-output';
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
  const lastBackup =
    lastBackupAt === null
      ? 'No backup yet: this journal is only on this device.'
      : `Last backup: ${formatDay(dayOf(lastBackupAt))}.`;

  async function chooseBackup(): Promise<void> {
    const file = await pickFile();
    if (file) startRestore(journal, file);
  }

  return (
    <Group
      title="Your data"
      footer={`${lastBackup}\nImport reads a spreadsheet, contacts, a calendar or Apple Health.`}
    >
      {children}
      <Row icon={Archive} title="Back up" onPress={() => router.navigate(routes.data('backup'))} />
      <Row icon={ArchiveRestore} title="Restore" onPress={() => attempt(chooseBackup)} />
      <Row icon={FileOutput} title="Export" onPress={() => router.navigate(routes.data('export'))} />
    </Group>
  );
}

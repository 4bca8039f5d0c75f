import { t } from '@lingui/core/macro';
import { router } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { isBackupDue } from '@/journal/backupReminder';
import { setPreference } from '@/journal/preferences';
import { IconButton } from '@/ui/Button';
import { Group } from '@/ui/Group';
import { Row } from '@/ui/Row';
import { space } from '@/ui/tokens';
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
    <Group>
      <View style={styles.line}>
        <View style={styles.message}>
          <Row
            icon={Archive}
            title={t`Your latest entries have no backup`}
            trailing={null}
            onPress={() => router.navigate(routes.data('backup'))}
          />
        </View>
        <IconButton
          label={t`Not now`}
          icon={X}
          color="muted"
          onPress={() => attempt(() => setPreference(journal, 'reminderDismissedAt', Date.now(), Date.now()))}
        />
      </View>
    </Group>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', paddingRight: space.xs },
  message: { flex: 1 },
});

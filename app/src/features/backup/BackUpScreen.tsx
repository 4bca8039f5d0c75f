import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState } from 'react';
import type { ReactNode } from 'react';
import type { Report } from '@/journal/merge/contents';
import { setPreference } from '@/journal/preferences';
import { newStandaloneDatabase } from '@/platform/database/standalone';
import { backUp } from '@/transfer/backup/backUp';
import type { MadeBackup } from '@/transfer/backup/backUp';
import { Button } from '@/ui/Button';
import { EmptyState, Notice } from '@/ui/states';
import { Page } from '@/toolkit/Page';
import { goBack } from '@/toolkit/routes';
import { useJournal } from '@/toolkit/useJournal';
import { BackUpForm } from './BackUpForm';
import { useJob } from '@/toolkit/useJob';
import { holdings, sizeOf } from './wording';

export function BackUpScreen(): ReactNode {
  const journal = useJournal();
  const job = useJob('Stopped. No backup was made.');
  const [made, setMade] = useState<MadeBackup | null>(null);

  async function make(passphrase: string, report: Report): Promise<void> {
    const now = Date.now();
    report(0);
    const backup = await backUp(journal, newStandaloneDatabase, passphrase, now, report);
    const outcome = await backup.save();
    setMade(backup);
    if (outcome !== 'notKept') await setPreference(journal, 'lastBackupAt', now, now);
  }

  if (!made) return <BackUpForm job={job} make={make} />;

  const { activities, contacts, photos } = made.counts;
  return (
    <Page
      title="Back up"
      footer={
        <>
          {job.failure ? <Notice problem>{job.failure}</Notice> : null}
          <Button label="Done" onPress={goBack} />
          <Button label="Get the file again" look="plain" onPress={() => job.run(() => made.save())} />
        </>
      }
    >
      <EmptyState
        icon={ShieldCheck}
        title="Backup made and checked"
        message={`${made.name} (${sizeOf(made.size)}) holds ${holdings(activities, contacts, photos)}. Keep it somewhere other than this device, and keep its passphrase apart from it.`}
      />
    </Page>
  );
}

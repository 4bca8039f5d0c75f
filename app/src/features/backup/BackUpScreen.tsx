import { t } from '@lingui/core/macro';
import { useState } from 'react';
import type { ReactNode } from 'react';
import type { Report } from '@/journal/merge/contents';
import { setPreference } from '@/journal/preferences';
import { newStandaloneDatabase } from '@/platform/database/standalone';
import type { Destination } from '@/platform/files/fileToSave';
import { backUp } from '@/transfer/backup/backUp';
import type { MadeBackup } from '@/transfer/backup/backUp';
import { goBack, routes } from '@/toolkit/routes';
import { useJob } from '@/toolkit/useJob';
import { useJournal } from '@/toolkit/useJournal';
import { BACK_UP_DRAFT } from './backUpDraft';
import { BackUpForm } from './BackUpForm';
import { BackUpResult } from './BackUpResult';
import { useKeptThroughLock } from './useKeptThroughLock';

export function BackUpScreen(): ReactNode {
  const journal = useJournal();
  const job = useJob(t`The backup was stopped. No file was made.`);
  const [isKept, setIsKept] = useState(false);
  const [draft, change] = useKeptThroughLock(routes.data('backup'), BACK_UP_DRAFT, { isOver: isKept });
  const [made, setMade] = useState<MadeBackup>();
  const { unconfirmed } = draft;

  async function count(madeAt: number): Promise<void> {
    await setPreference(journal.savingDraft(routes.data('backup')), 'lastBackupAt', madeAt, Date.now());
    change({ unconfirmed: null });
    setIsKept(true);
  }

  async function save(backup: MadeBackup, to: Destination): Promise<void> {
    // Noted first, since the journal may lock while the owner is away choosing a place.
    change({ unconfirmed: { name: backup.name, madeAt: backup.madeAt } });
    const outcome = await backup.save(to).catch((error: unknown) => {
      change({ unconfirmed });
      throw error;
    });
    if (outcome === 'kept') await count(backup.madeAt);
    else if (outcome === 'notKept') change({ unconfirmed });
  }

  async function make(passphrase: string, to: Destination, report: Report): Promise<void> {
    report(0);
    const backup = await backUp(journal, newStandaloneDatabase, passphrase, Date.now(), report);
    if (draft.keepsPassphrase) await setPreference(journal, 'backupPassphrase', passphrase, Date.now());
    await save(backup, to).finally(() => setMade(backup));
  }

  if (!made && (!unconfirmed || (job.busy && job.share !== null)))
    return <BackUpForm job={job} draft={draft} onChange={change} make={make} />;

  return (
    <BackUpResult
      job={job}
      name={(made ?? unconfirmed)!.name}
      made={made}
      outcome={isKept ? 'kept' : unconfirmed ? 'unknown' : 'notKept'}
      onKept={() => job.run(() => count(unconfirmed!.madeAt).then(goBack))}
      onSave={(to) => (made ? job.run(() => save(made, to)) : change({ unconfirmed: null }))}
    />
  );
}

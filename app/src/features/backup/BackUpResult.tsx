import { t } from '@lingui/core/macro';
import FileQuestionMark from 'lucide/dist/esm/icons/file-question-mark.mjs';
import ShieldCheck from 'lucide/dist/esm/icons/shield-check.mjs';
import type { ReactNode } from 'react';
import type { Destination, SaveOutcome } from '@/platform/files/fileToSave';
import type { MadeBackup } from '@/transfer/backup/backUp';
import { Button } from '@/ui/Button';
import { EmptyState, Notice } from '@/ui/states';
import { Text } from '@/ui/Text';
import { Page } from '@/toolkit/Page';
import { goBack } from '@/toolkit/routes';
import type { Job } from '@/toolkit/useJob';
import { holdingsOf } from './counts';
import { FIRST_DESTINATION, SaveButtons } from './SaveButtons';
import { sizeOf } from './sizeOf';

interface Props {
  job: Job;
  name: string;
  /** Undefined after a lock, which deletes the app's copy of the file. */
  made: MadeBackup | undefined;
  outcome: SaveOutcome;
  onKept: () => void;
  onSave: (to: Destination) => void;
}

function wordsFor(outcome: SaveOutcome, name: string): { title: string; message: string } {
  if (outcome === 'kept') {
    const message = t`Keep a copy somewhere other than this device, and keep its passphrase apart from it.`;
    return { title: t`Backup saved and checked`, message };
  }
  if (outcome === 'notKept')
    return {
      title: t`The backup is not saved yet`,
      message: t`It counts once you have chosen a place for it.`,
    };
  const message = t`The app cannot see where it went. Look for ${name}, and keep a copy somewhere other than this device.`;
  return { title: t`Do you have the file?`, message };
}

function describe({ size, counts }: MadeBackup): string {
  const [fileSize, holdings] = [sizeOf(size), holdingsOf((table) => counts[table])];
  return t`This backup (${fileSize}) holds ${holdings}.`;
}

/** A backup counts only once its file was kept. Where the system cannot tell, the owner is asked. */
export function BackUpResult({ job, name, made, outcome, onKept, onSave }: Props): ReactNode {
  const saveAgain = made ? (
    <SaveButtons label={t`Save it again`} look="secondary" busy={false} onSave={onSave} />
  ) : (
    <Button label={t`No, back up again`} look="secondary" onPress={() => onSave(FIRST_DESTINATION)} />
  );
  return (
    <Page
      title={t`Back up`}
      footer={
        <>
          {job.failure ? <Notice problem>{job.failure}</Notice> : null}
          {outcome === 'kept' && <Button label={t`Done`} onPress={goBack} />}
          {outcome === 'unknown' && <Button label={t`Yes, I have it`} onPress={onKept} />}
          {outcome === 'notKept' ? (
            <SaveButtons label={t`Save`} busy={job.busy} onSave={onSave} />
          ) : (
            saveAgain
          )}
        </>
      }
    >
      <EmptyState icon={outcome === 'kept' ? ShieldCheck : FileQuestionMark} {...wordsFor(outcome, name)}>
        {made && (
          <Text variant="detail" color="muted" centered>
            {describe(made)}
          </Text>
        )}
      </EmptyState>
    </Page>
  );
}

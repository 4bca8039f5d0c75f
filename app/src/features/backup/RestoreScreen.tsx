import { t } from '@lingui/core/macro';
import FileLock from 'lucide/dist/esm/icons/file-lock.mjs';
import { useEffect, useState } from 'react';
import type { ReactNode } from 'react';
import * as v from 'valibot';
import { Refusal } from '@/domain/failure';
import { newStandaloneDatabase } from '@/platform/database/standalone';
import { pickFile } from '@/platform/files/pickFile';
import type { PickedFile } from '@/platform/files/pickedFile';
import { checkLooks, openBackup } from '@/transfer/backup/open';
import type { Backup } from '@/transfer/backup/read';
import { previewRestore } from '@/transfer/backup/restore';
import { Button } from '@/ui/Button';
import { ShowTyping } from '@/parts/pin/ShowTyping';
import { Group } from '@/ui/Group';
import { Row } from '@/ui/Row';
import { explain } from '@/wording/problems';
import { Page } from '@/toolkit/Page';
import { routes } from '@/toolkit/routes';
import { useJob } from '@/toolkit/useJob';
import { useJournal } from '@/toolkit/useJournal';
import { mergedLine } from '@/parts/person/mergedLine';
import { chosenBackup, setChosenBackup } from './chosenBackup';
import { JobFooter } from './JobFooter';
import { PassphraseField } from './PassphraseField';
import { RestorePreview } from './RestorePreview';
import type { OpenedBackup } from './RestorePreview';
import { sizeOf } from './sizeOf';
import { useKeptThroughLock } from './useKeptThroughLock';

const DRAFT = v.object({ passphrase: v.optional(v.string(), '') });

const letGo = (backup: Backup | undefined): void => void backup?.close().catch(() => undefined);

export function RestoreScreen(): ReactNode {
  const journal = useJournal();
  const job = useJob();
  const [{ passphrase }, change] = useKeptThroughLock(routes.data('restore'), DRAFT, {
    onLeft: () => setChosenBackup(journal, undefined),
  });
  // There is none after the app was ended, which a chosen file does not outlive.
  const [file, setFile] = useState(() => chosenBackup(journal));
  const [shown, setShown] = useState(false);
  const [opened, setOpened] = useState<OpenedBackup>();
  const [misfit, setMisfit] = useState<{ file: PickedFile; problem: string }>();

  // A file that is plainly something else says so before anyone types a passphrase for it.
  useEffect(
    () => void (file && checkLooks(file).catch((error) => setMisfit({ file, problem: explain(error) }))),
    [file],
  );
  useEffect(() => () => letGo(opened?.backup), [opened]);

  if (opened) return <RestorePreview {...opened} />;

  const failure = misfit && misfit.file === file ? misfit.problem : job.failure;

  const open = (): Promise<void> =>
    job.run(async (report) => {
      if (!file) throw new Refusal({ code: 'noBackupChosen' });
      if (!passphrase) throw new Refusal({ code: 'noBackupPassphrase' });
      report(0);
      const backup = await openBackup(file, newStandaloneDatabase, passphrase, Date.now(), report);
      try {
        const preview = await previewRestore(journal, backup, { now: Date.now(), lineFor: mergedLine });
        report(1);
        setOpened({ backup, preview });
      } catch (error) {
        letGo(backup);
        throw error;
      }
    });

  const choose = (): Promise<void> =>
    job.run(async () => {
      const picked = await pickFile();
      if (!picked) return;
      setChosenBackup(journal, picked);
      setFile(picked);
    });

  return (
    <Page
      title={t`Restore`}
      footer={
        <JobFooter job={{ ...job, failure }} doing={t({ message: 'Checking', comment: 'A backup file' })}>
          <Button label={t({ message: 'Open', context: 'a file' })} busy={job.busy} onPress={open} />
        </JobFooter>
      }
    >
      <Group>
        {file && <Row icon={FileLock} title={file.name} detail={sizeOf(file.size)} />}
        <Button
          label={file ? t`Choose another file` : t`Choose the file`}
          look="plain"
          disabled={job.busy}
          onPress={choose}
        />
      </Group>
      <Group padded>
        <PassphraseField
          label={t`Passphrase`}
          hint={t`The one chosen when this backup was made. You will see what it holds before anything is added.`}
          shown={shown}
          editable={!job.busy}
          value={passphrase}
          onChangeText={(typed) => {
            change({ passphrase: typed });
            job.clearFailure();
          }}
          onSubmitEditing={open}
        />
      </Group>
      <Group>
        <ShowTyping shown={shown} onChange={setShown} />
      </Group>
    </Page>
  );
}

import { router } from 'expo-router';
import FileLock from 'lucide-react-native/icons/file-lock';
import { useEffect, useState } from 'react';
import type { ReactNode } from 'react';
import { Refusal } from '@/domain/failure';
import { explain } from '@/wording/problems';
import type { Report } from '@/journal/merge/contents';
import { changesNothing } from '@/journal/merge/summary';
import type { MergeSummary } from '@/journal/merge/summary';
import { newStandaloneDatabase } from '@/platform/database/standalone';
import { pickFile } from '@/platform/files/pickFile';
import type { PickedFile } from '@/platform/files/pickedFile';
import type { Backup } from '@/transfer/backup/read';
import { mergedLine } from '@/parts/person/mergedLine';
import { checkLooks, openBackup } from '@/transfer/backup/open';
import { previewRestore, restore } from '@/transfer/backup/restore';
import { Button } from '@/ui/Button';
import { Group } from '@/ui/Group';
import { ChoiceRow, Row } from '@/ui/Row';
import { useToast } from '@/ui/toast';
import { Gone } from '@/toolkit/Loaded';
import { Page } from '@/toolkit/Page';
import { routes } from '@/toolkit/routes';
import { useJournal } from '@/toolkit/useJournal';
import { chosenBackup } from './chosenBackup';
import { JobFooter } from './JobFooter';
import { PassphraseField } from './PassphraseField';
import { RestorePreview } from './RestorePreview';
import { useJob } from '@/toolkit/useJob';
import { sizeOf } from './wording';

interface Opened {
  backup: Backup;
  summary: MergeSummary;
}

const letGo = (backup: Backup | undefined): void => void backup?.close().catch(() => undefined);

export function RestoreScreen(): ReactNode {
  const journal = useJournal();
  const job = useJob();
  const [file, setFile] = useState(() => chosenBackup.take(journal));
  const [passphrase, setPassphrase] = useState('');
  const [shown, setShown] = useState(false);
  const [opened, setOpened] = useState<Opened | null>(null);
  const [misfit, setMisfit] = useState<{ file: PickedFile; problem: string }>();

  useEffect(() => chosenBackup.give(journal, undefined), [journal]);
  useEffect(() => () => file?.close(), [file]);
  // A file that is plainly something else says so before anyone types a passphrase for it.
  useEffect(
    () => void (file && checkLooks(file).catch((error) => setMisfit({ file, problem: explain(error) }))),
    [file],
  );
  useEffect(() => () => letGo(opened?.backup), [opened]);

  if (!file) return <Gone />;
  if (opened) return <Merge {...opened} />;

  const failure = misfit?.file === file ? misfit.problem : job.failure;

  const open = (): Promise<void> =>
    job.run(async (report) => {
      if (!passphrase) throw new Refusal('Enter the passphrase that this backup was made with.');
      report(0);
      const backup = await openBackup(file, newStandaloneDatabase, passphrase, Date.now(), report);
      try {
        const { summary } = await previewRestore(journal, backup, { now: Date.now(), lineFor: mergedLine });
        report(1);
        setOpened({ backup, summary });
      } catch (error) {
        letGo(backup);
        throw error;
      }
    });

  const chooseAnother = (): Promise<void> => job.run(async () => setFile((await pickFile()) ?? file));

  return (
    <Page
      title="Restore"
      footer={<JobFooter job={{ ...job, failure }} doing="Checking" action="Open" onPress={open} />}
    >
      <Group>
        <Row icon={FileLock} title={file.name} detail={sizeOf(file.size)} />
        <Button label="Choose another file" look="plain" disabled={job.busy} onPress={chooseAnother} />
      </Group>
      <Group padded>
        <PassphraseField
          label="Passphrase"
          hint="The one chosen when this backup was made. You will see what it holds before anything is added."
          shown={shown}
          editable={!job.busy}
          value={passphrase}
          onChangeText={(typed) => {
            setPassphrase(typed);
            job.clearFailure();
          }}
          onSubmitEditing={open}
        />
      </Group>
      <Group>
        <ChoiceRow role="switch" title="Show what I type" checked={shown} onPress={() => setShown(!shown)} />
      </Group>
    </Page>
  );
}

function Merge({ backup, summary }: Opened): ReactNode {
  const journal = useJournal();
  const toast = useToast();
  const job = useJob('Restore stopped. Nothing was changed.');

  async function add(report: Report): Promise<void> {
    report(0);
    const done = await restore(journal, backup, { now: Date.now(), lineFor: mergedLine }, report).catch(
      (error: unknown) => {
        throw new Refusal(`Nothing was changed. ${explain(error)}`);
      },
    );
    toast({ message: changesNothing(done) ? 'There was nothing new to add.' : 'Backup restored.' });
    router.dismissTo(routes.home);
  }

  return (
    <Page
      title="Restore"
      footer={<JobFooter job={job} doing="Restoring" action="Add to journal" onPress={() => job.run(add)} />}
    >
      <RestorePreview backup={backup} summary={summary} />
    </Page>
  );
}

import FileInput from 'lucide-react-native/icons/file-input';
import FileX from 'lucide-react-native/icons/file-x';
import { useEffect, useState } from 'react';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { explain } from '@/wording/problems';
import type { PickedFile } from '@/platform/files/pickedFile';
import type { Preview } from '@/transfer/import/preview';
import type { Answers } from '@/transfer/import/reading';
import { Button } from '@/ui/Button';
import { EmptyState, Progress } from '@/ui/states';
import { space } from '@/ui/tokens';
import { Page } from '@/toolkit/Page';
import { useJournal } from '@/toolkit/useJournal';
import { chosenFile, useChooseFile } from './chosenFile';
import { PreviewPage } from './PreviewPage';
import { withPauses } from './withPauses';

function ChooseButton({ label }: { label: string }): ReactNode {
  return <Button label={label} onPress={useChooseFile('replace')} />;
}

function FilePage({ file }: { file: PickedFile }): ReactNode {
  const journal = useJournal();
  const [share, setShare] = useState<number | null>(0);
  const [answers, setAnswers] = useState<Answers>({});
  const [outcome, setOutcome] = useState<{ preview?: Preview; failure?: string }>({});

  // A new answer replaces the reading under way, where a job would let that finish.
  useEffect(() => {
    let isWanted = true;
    const onProgress = withPauses((done) => {
      if (!isWanted) throw new Error('The reading was stopped');
      setShare(done);
    });
    import('@/transfer/import/preview')
      .then(({ previewImport }) => previewImport(journal, file, { now: Date.now(), answers, onProgress }))
      .then(
        (preview) => ({ preview }),
        (error) => ({ failure: explain(error) }),
      )
      .then((result) => {
        if (!isWanted) return;
        setOutcome(result);
        setShare(null);
      });
    return () => void (isWanted = false);
  }, [journal, file, answers]);

  useEffect(
    () => () => {
      if (chosenFile.take(journal) === file) chosenFile.give(journal, undefined);
      file.close();
    },
    [journal, file],
  );

  function answer(id: string, value: string): void {
    // Another sheet or file has other columns. Otherwise the latest answer goes last, where it wins.
    const kept = Object.entries(answers).filter(
      ([key]) => key !== id && (key === 'file' || !/^(file|sheet)$/.test(id)),
    );
    setShare(0);
    setAnswers(Object.fromEntries([...kept, [id, value]]));
  }

  if (outcome.preview) {
    return <PreviewPage name={file.name} preview={outcome.preview} rereading={share} onAnswer={answer} />;
  }
  if (outcome.failure) {
    return (
      <Page title="Import" footer={<ChooseButton label="Choose another file" />}>
        <View role="alert" style={{ flexGrow: 1 }}>
          <EmptyState icon={FileX} title={`Nothing was added from ${file.name}`} message={outcome.failure} />
        </View>
      </Page>
    );
  }
  return (
    <Page title="Import">
      <EmptyState icon={FileInput} title={`Reading ${file.name}`} message="The file stays on this device.">
        <View style={{ alignSelf: 'stretch', marginTop: space.md }}>
          <Progress label="Reading" share={share ?? 0} />
        </View>
      </EmptyState>
    </Page>
  );
}

export function ImportScreen(): ReactNode {
  const journal = useJournal();
  const [file] = useState(() => chosenFile.take(journal));
  if (file) return <FilePage file={file} />;
  return (
    <Page title="Import" footer={<ChooseButton label="Choose a file" />}>
      <EmptyState
        icon={FileInput}
        title="Bring your history"
        message="Choose a spreadsheet, a contacts file, a calendar or an Apple Health export. You see what it holds before anything is added."
      />
    </Page>
  );
}

import { t } from '@lingui/core/macro';
import FileInput from 'lucide/dist/esm/icons/file-input.mjs';
import FileX from 'lucide/dist/esm/icons/file-x.mjs';
import { useEffect, useRef, useState } from 'react';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { PickedFile } from '@/platform/files/pickedFile';
import { previewImport, type Preview } from '@/transfer/import/preview';
import type { Answers } from '@/transfer/import/questions';
import { NOTE_WORDS } from '@/wording/importNames';
import { formatMoney } from '@/wording/money';
import { explain } from '@/wording/problems';
import { Button } from '@/ui/Button';
import { EmptyState, Progress } from '@/ui/states';
import { space } from '@/ui/tokens';
import { Page } from '@/toolkit/Page';
import { seldom } from '@/toolkit/seldom';
import { tellAfterUnlock } from '@/toolkit/stoppedByLock';
import { useCurrency } from '@/toolkit/useCurrency';
import { useJournal } from '@/toolkit/useJournal';
import { useLock } from '@/toolkit/useLock';
import { chosenFile, useChooseFile, useTellIfLocked } from './chosenFile';
import { PreviewPage } from './PreviewPage';
import { withPauses } from './withPauses';

function ChooseButton({ label }: { label: string }): ReactNode {
  return <Button label={label} onPress={useChooseFile('replace')} />;
}

function FilePage({ file }: { file: PickedFile }): ReactNode {
  const journal = useJournal();
  const { name } = file;
  const lock = useLock();
  const code = useCurrency();
  const currency = `${code} ${formatMoney(0, code)}`;
  const tellIfLocked = useTellIfLocked();
  const isAdded = useRef(false);
  const [share, setShare] = useState<number | null>(0);
  const [answers, setAnswers] = useState<Answers>({});
  const [outcome, setOutcome] = useState<{ preview?: Preview; failure?: string }>({});

  // A new answer replaces the reading under way, where a job would let that finish.
  useEffect(() => {
    let isWanted = true;
    const draw = seldom(setShare);
    const onProgress = withPauses((done) => {
      if (!isWanted) throw new Error('The reading was stopped');
      lock.noteUse();
      draw(done);
    });
    previewImport(journal, file, { now: Date.now(), answers, words: NOTE_WORDS, currency, onProgress })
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
  }, [journal, lock, file, answers, currency]);

  useEffect(
    () => () => {
      if (chosenFile.take(journal) === file) chosenFile.give(journal, undefined);
      file.close();
      if (!isAdded.current) tellIfLocked();
    },
    [journal, file, tellIfLocked],
  );

  function answer(id: string, value: string): void {
    // Another sheet or file has other columns. Otherwise the latest answer goes last, where it wins.
    const kept = Object.entries(answers).filter(
      ([key]) => key !== id && (key === 'file' || !/^(file|sheet)$/.test(id)),
    );
    setShare(0);
    setAnswers(Object.fromEntries([...kept, [id, value]]));
  }

  function onAdded(): void {
    isAdded.current = true;
    // A lock that came during the last write has already said that nothing was added.
    tellAfterUnlock(journal, undefined);
  }

  if (outcome.preview) {
    return (
      <PreviewPage
        name={name}
        preview={outcome.preview}
        rereading={share}
        onAnswer={answer}
        onAdded={onAdded}
      />
    );
  }
  if (outcome.failure) {
    return (
      <Page title={t`Import`} footer={<ChooseButton label={t`Choose another file`} />}>
        <View role="alert" style={{ flexGrow: 1 }}>
          <EmptyState icon={FileX} title={t`Nothing was added from ${name}`} message={outcome.failure} />
        </View>
      </Page>
    );
  }
  return (
    <Page title={t`Import`}>
      <EmptyState icon={FileInput} title={t`Reading ${name}`} message={t`The file stays on this device.`}>
        <View style={{ alignSelf: 'stretch', marginTop: space.md }}>
          <Progress label={t`Reading`} share={share ?? 0} />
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
    <Page title={t`Import`} footer={<ChooseButton label={t`Choose a file`} />}>
      <EmptyState
        icon={FileInput}
        title={t`Bring your history`}
        message={t`Choose a spreadsheet, a contacts file, a calendar or an Apple Health export. You see what it holds before anything is added.`}
      />
    </Page>
  );
}

import { t } from '@lingui/core/macro';
import { useState } from 'react';
import type { ReactNode } from 'react';
import type { Report } from '@/journal/merge/contents';
import { checkPin } from '@/lock/pin';
import { Waiting } from '@/lock/wait';
import type { Destination } from '@/platform/files/fileToSave';
import { checkPassphrase } from '@/transfer/backup/passphrase';
import { Group } from '@/ui/Group';
import { Text } from '@/ui/Text';
import { explain, say } from '@/wording/problems';
import { Page } from '@/toolkit/Page';
import type { Job } from '@/toolkit/useJob';
import { usePreferences } from '@/toolkit/useJournal';
import { useLock } from '@/toolkit/useLock';
import { PinField } from '@/parts/pin/PinField';
import { WaitNotice } from '@/parts/pin/WaitNotice';
import type { BackUpDraft } from './backUpDraft';
import { JobFooter } from './JobFooter';
import { KeptPassphrase } from './KeptPassphrase';
import { NewPassphrase } from './NewPassphrase';
import { FIRST_DESTINATION, SaveButtons } from './SaveButtons';

interface Props {
  job: Job;
  draft: BackUpDraft;
  onChange: (changes: Partial<BackUpDraft>) => void;
  /** Called once the PIN has been checked. */
  make: (passphrase: string, to: Destination, report: Report) => Promise<void>;
}

export function BackUpForm({ job, draft, onChange, make }: Props): ReactNode {
  const lock = useLock();
  const kept = usePreferences().backupPassphrase;
  const [pin, setPin] = useState('');
  const [tried, setTried] = useState(false);
  const [refusedPin, setRefusedPin] = useState<string>();
  const pinProblem = say(checkPin(pin));

  function save(to: Destination = FIRST_DESTINATION): void {
    setTried(true);
    const isPassphraseFit = !checkPassphrase(draft.passphrase) && draft.repeat === draft.passphrase;
    if (pinProblem || !(kept || isPassphraseFit)) return;
    void job.run(async (report) => {
      setRefusedPin(undefined);
      try {
        await lock.confirm(pin);
      } catch (error) {
        return setRefusedPin(error instanceof Waiting ? undefined : explain(error));
      }
      await make(kept ?? draft.passphrase, to, report);
    });
  }

  return (
    <Page
      title={t`Back up`}
      footer={
        <>
          <WaitNotice />
          <JobFooter job={job} doing={t`Backing up`}>
            <SaveButtons label={t`Save`} busy={job.busy} onSave={save} />
          </JobFooter>
        </>
      }
    >
      <Text variant="detail" color="muted">
        {t`A backup is one encrypted file that holds this whole journal, with its photos. You choose where it goes.`}
      </Text>
      <Group padded>
        <PinField
          label={t`PIN`}
          problem={(tried && pinProblem) || refusedPin}
          editable={!job.busy}
          value={pin}
          onChangeText={(typed) => {
            setPin(typed);
            setRefusedPin(undefined);
          }}
          onSubmitEditing={kept ? () => save() : undefined}
        />
      </Group>
      {kept ? (
        <KeptPassphrase passphrase={kept} busy={job.busy} />
      ) : (
        <NewPassphrase
          draft={draft}
          onChange={onChange}
          tried={tried}
          busy={job.busy}
          onSubmit={() => save()}
        />
      )}
    </Page>
  );
}

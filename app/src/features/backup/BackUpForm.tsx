import { useState } from 'react';
import type { ReactNode } from 'react';
import { explain, say } from '@/wording/problems';
import type { Report } from '@/journal/merge/contents';
import { checkPin } from '@/lock/pin';
import { Waiting } from '@/lock/wait';
import { checkPassphrase, SHORTEST_PASSPHRASE, suggestPassphrase } from '@/transfer/backup/passphrase';
import { Button } from '@/ui/Button';
import { Group } from '@/ui/Group';
import { ChoiceRow } from '@/ui/Row';
import { Text } from '@/ui/Text';
import { Page } from '@/toolkit/Page';
import { PinField } from '@/parts/pin/PinField';
import { useLock } from '@/toolkit/useLock';
import { WaitNotice } from '@/parts/pin/WaitNotice';
import { JobFooter } from './JobFooter';
import { PassphraseField } from './PassphraseField';
import type { Job } from '@/toolkit/useJob';

interface Props {
  job: Job;
  /** Called once the PIN has been checked. */
  make: (passphrase: string, report: Report) => Promise<void>;
}

export function BackUpForm({ job, make }: Props): ReactNode {
  const lock = useLock();
  const [pin, setPin] = useState('');
  const [passphrase, setPassphrase] = useState('');
  const [repeat, setRepeat] = useState('');
  const [shown, setShown] = useState(false);
  const [tried, setTried] = useState(false);
  const [refusedPin, setRefusedPin] = useState<string>();
  const problems = [
    checkPin(pin),
    checkPassphrase(passphrase),
    repeat === passphrase ? undefined : 'The two passphrases differ. Type it again.',
  ];
  const [pinProblem, passphraseProblem, repeatProblem] = tried ? problems : [];

  function save(): void {
    setTried(true);
    if (problems.some(Boolean)) return;
    void job.run(async (report) => {
      setRefusedPin(undefined);
      try {
        await lock.confirm(pin);
      } catch (error) {
        return setRefusedPin(error instanceof Waiting ? undefined : explain(error));
      }
      await make(passphrase, report);
    });
  }

  // The second field is left to be typed, from wherever the owner wrote the passphrase down.
  function suggest(): void {
    setPassphrase(suggestPassphrase());
    setRepeat('');
    setShown(true);
  }

  return (
    <Page
      title="Back up"
      footer={
        <>
          <WaitNotice />
          <JobFooter job={job} doing="Backing up" action="Save" onPress={save} />
        </>
      }
    >
      <Text variant="detail" color="muted">
        A backup is one encrypted file that holds this whole journal, with its photos. You choose where it
        goes.
      </Text>
      <Group padded>
        <PinField
          label="PIN"
          problem={say(pinProblem) ?? refusedPin}
          editable={!job.busy}
          value={pin}
          onChangeText={(typed) => {
            setPin(typed);
            setRefusedPin(undefined);
          }}
        />
      </Group>
      <Group padded>
        <PassphraseField
          label="Passphrase"
          hint={`At least ${SHORTEST_PASSPHRASE} characters. Write it down: without it nobody can open the file, not even you.`}
          problem={say(passphraseProblem)}
          shown={shown}
          editable={!job.busy}
          value={passphrase}
          onChangeText={setPassphrase}
        />
        <PassphraseField
          label="Confirm passphrase"
          problem={say(repeatProblem)}
          shown={shown}
          editable={!job.busy}
          value={repeat}
          onChangeText={setRepeat}
          onSubmitEditing={save}
        />
        <Button label="Suggest a strong one" look="secondary" disabled={job.busy} onPress={suggest} />
      </Group>
      <Group>
        <ChoiceRow role="switch" title="Show what I type" checked={shown} onPress={() => setShown(!shown)} />
      </Group>
    </Page>
  );
}

import { useState } from 'react';
import type { ReactNode } from 'react';
import { Button } from '@/ui/Button';
import { Notice, Progress } from '@/ui/states';
import { Text } from '@/ui/Text';
import type { Job } from '@/toolkit/useJob';

interface Props {
  job: Job;
  /** What the job is doing, such as "Restoring". */
  doing: string;
  action: string;
  onPress: () => void;
}

/** A screen's main button, which gives way to progress and Cancel while its job runs. */
export function JobFooter({ job, doing, action, onPress }: Props): ReactNode {
  const { share, failure } = job;
  return (
    <>
      {failure ? <Notice problem>{failure}</Notice> : null}
      {share === null ? (
        <Button label={action} busy={job.busy} onPress={onPress} />
      ) : (
        <>
          <Text variant="detail" color="muted" centered>{`${doing}… ${Math.round(share * 100)}%`}</Text>
          <Progress label={doing} share={share} />
          <CancelButton onPress={job.cancel} />
        </>
      )}
    </>
  );
}

/** The longest gap between the two presses of a double press. */
const SETTLE_MS = 500;

/** It appears where the main button was, so it lets the second half of a double press go by. */
function CancelButton({ onPress }: { onPress: () => void }): ReactNode {
  const [shownAt] = useState(() => performance.now());
  return (
    <Button
      label="Cancel"
      look="neutral"
      onPress={() => performance.now() - shownAt > SETTLE_MS && onPress()}
    />
  );
}

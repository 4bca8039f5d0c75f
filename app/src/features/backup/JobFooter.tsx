import { t } from '@lingui/core/macro';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { Button } from '@/ui/Button';
import { Notice, Progress } from '@/ui/states';
import { Text } from '@/ui/Text';
import { numberFormat } from '@/wording/numbers';
import type { Job } from '@/toolkit/useJob';

interface Props {
  job: Job;
  /** What the job is doing, such as "Restoring". */
  doing: string;
  /** The buttons that start it. */
  children: ReactNode;
}

/** A screen's buttons, which give way to progress and Cancel while its job runs. */
export function JobFooter({ job: { share, failure, cancel }, doing, children }: Props): ReactNode {
  const percent = numberFormat({ style: 'percent' }).format(share ?? 0);
  return (
    <>
      {failure ? <Notice problem>{failure}</Notice> : null}
      {share === null ? (
        children
      ) : (
        <>
          <Text variant="detail" color="muted" centered>
            {t({ message: `${doing}… ${percent}`, comment: 'Such as “Restoring… 40%”' })}
          </Text>
          <Progress label={doing} share={share} />
          <CancelButton onPress={cancel} />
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
      label={t`Cancel`}
      look="neutral"
      onPress={() => performance.now() - shownAt > SETTLE_MS && onPress()}
    />
  );
}

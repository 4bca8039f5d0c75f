import { t } from '@lingui/core/macro';
import type { ReactNode } from 'react';
import type { Chosen, Mention } from '@/transfer/import/chosen';
import { Button } from '@/ui/Button';
import { Notice, Progress } from '@/ui/states';
import { useAdding } from './useAdding';

interface Props {
  chosen: Chosen;
  /** What is ticked, in words. */
  tally: string;
  /** A name that the owner must settle before anything can be added. */
  unsettled: Mention | undefined;
  rereading: number | null;
  onAskWho: (mention: Mention) => void;
  onAdded: () => void;
}

/** Holds the progress of adding, so that the long list above is not drawn again for each step. */
export function AddFooter({ chosen, tally, unsettled, rereading, onAskWho, onAdded }: Props): ReactNode {
  const { add, share, failure } = useAdding(onAdded);
  const busy = share ?? rereading;
  const name = unsettled?.name ?? '';
  return (
    <>
      {failure ? <Notice problem>{failure}</Notice> : null}
      {unsettled && (
        <Button look="secondary" label={t`First choose who ${name} is`} onPress={() => onAskWho(unsettled)} />
      )}
      {busy !== null && <Progress label={share === null ? t`Reading` : t`Adding`} share={busy} />}
      <Button
        label={t`Add to journal`}
        busy={share !== null}
        disabled={rereading !== null || !tally || Boolean(unsettled)}
        onPress={() => add(chosen, tally)}
      />
    </>
  );
}

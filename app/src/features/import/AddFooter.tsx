import type { ReactNode } from 'react';
import { Button } from '@/ui/Button';
import { Notice, Progress } from '@/ui/states';
import { useAdding, type Chosen } from './useAdding';

interface Props {
  chosen: Chosen;
  /** What the owner must decide before anything can be added. */
  undecided: string | undefined;
  rereading: number | null;
}

/** Holds the progress of adding, so that the long list above is not drawn again for each step. */
export function AddFooter({ chosen, undecided, rereading }: Props): ReactNode {
  const { add, share, failure } = useAdding();
  const busy = share ?? rereading;
  return (
    <>
      {failure ? <Notice problem>{failure}</Notice> : null}
      {undecided ? <Notice>{undecided}</Notice> : null}
      {busy !== null && <Progress label={share === null ? 'Reading' : 'Adding'} share={busy} />}
      <Button
        label="Add to journal"
        busy={share !== null}
        disabled={rereading !== null || !chosen.inWords || Boolean(undecided)}
        onPress={() => add(chosen)}
      />
    </>
  );
}

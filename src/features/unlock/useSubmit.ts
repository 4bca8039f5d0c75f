import { useRef, useState } from 'react';
import { explain } from '@/domain/failure';
import { Waiting } from '@/lock/wait';

interface Submission {
  /** Does nothing while the last one is still under way, so that a double press is one guess. */
  submit: (work: () => Promise<unknown>) => Promise<void>;
  busy: boolean;
  failure: string | undefined;
  clearFailure: () => void;
}

export function useSubmit(): Submission {
  const [busy, setBusy] = useState(false);
  const [failure, setFailure] = useState<string>();
  const running = useRef(false);

  async function submit(work: () => Promise<unknown>): Promise<void> {
    if (running.current) return;
    running.current = true;
    setBusy(true);
    setFailure(undefined);
    try {
      await work();
    } catch (error) {
      // A wait has its own countdown on screen, beside which this message would go stale.
      if (!(error instanceof Waiting)) setFailure(explain(error));
    }
    running.current = false;
    setBusy(false);
  }

  return { submit, busy, failure, clearFailure: () => setFailure(undefined) };
}

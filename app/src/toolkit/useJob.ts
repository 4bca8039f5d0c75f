import { useEffect, useRef, useState } from 'react';
import { explain } from '@/wording/problems';
import type { Report } from '@/journal/merge/contents';
import { Waiting } from '@/lock/wait';
import { useToast } from '@/ui/toast';
import { seldom } from './seldom';
import { tellAfterUnlock } from './stoppedByLock';
import { openJournalOf, useLock } from './useLock';

export interface Job {
  /** Does nothing while the last one is still under way, so that a double press is one. */
  run: (work: (report: Report) => Promise<unknown>) => Promise<void>;
  /** Stops the work at its next report. So does leaving the screen, or a lock. */
  cancel: () => void;
  busy: boolean;
  /** From 0 to 1, once the work has reported. */
  share: number | null;
  failure: string | undefined;
  clearFailure: () => void;
}

class Cancelled extends Error {}

/**
 * One piece of work at a time, with its progress and its failure. Each report counts as use, so the journal does not
 * lock for idleness meanwhile. `stopped` says what did not happen: at once if the work is cancelled, and after the
 * next unlock if a lock ends it. So work must not report again once its result is stored.
 */
export function useJob(stopped?: string): Job {
  const lock = useLock();
  const toast = useToast();
  const [busy, setBusy] = useState(false);
  const [share, setShare] = useState<number | null>(null);
  const [failure, setFailure] = useState<string>();
  const running = useRef<{ cancelled: boolean } | null>(null);

  function cancel(): void {
    if (running.current) running.current.cancelled = true;
  }
  useEffect(() => cancel, []);

  async function run(work: (report: Report) => Promise<unknown>): Promise<void> {
    if (running.current) return;
    const current = (running.current = { cancelled: false });
    const journal = openJournalOf(lock.state());
    const wasLocked = (): boolean => journal !== null && journal !== openJournalOf(lock.state());
    const draw = seldom(setShare);
    setBusy(true);
    setFailure(undefined);
    try {
      await work((done) => {
        lock.noteUse();
        if (current.cancelled || wasLocked()) throw new Cancelled();
        draw(Math.floor(done * 100) / 100);
      });
    } catch (error) {
      if (journal && wasLocked()) {
        if (stopped) tellAfterUnlock(journal, stopped);
      } else if (current.cancelled) {
        if (stopped) toast({ message: stopped });
      } else if (!(error instanceof Waiting)) {
        // A wait has its own countdown on screen.
        setFailure(explain(error));
      }
    }
    running.current = null;
    setBusy(false);
    setShare(null);
  }

  return { run, cancel, busy, share, failure, clearFailure: () => setFailure(undefined) };
}

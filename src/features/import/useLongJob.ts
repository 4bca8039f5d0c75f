import { useCallback, useEffect, useRef, useState } from 'react';
import type { OnProgress } from '@/domain/imported';

const FRAME_MS = 80;

interface LongJob {
  /** How far the job is, from 0 to 1, or null when none runs. */
  share: number | null;
  /** Settles only while the job is still wanted: another start, or leaving the screen, stops it unheard. */
  start<T>(work: (onProgress: OnProgress) => Promise<T>): Promise<T>;
}

/** Runs work that takes the screen's own thread, pausing it now and then so that progress is drawn and Back works. */
export function useLongJob(): LongJob {
  const [share, setShare] = useState<number | null>(null);
  const current = useRef<object | null>(null);
  useEffect(() => () => void (current.current = null), []);

  const start = useCallback(<T>(work: (onProgress: OnProgress) => Promise<T>): Promise<T> => {
    const job = { drawnAt: performance.now() };
    current.current = job;
    setShare(0);
    async function onProgress(done: number): Promise<void> {
      if (performance.now() - job.drawnAt > FRAME_MS) {
        if (current.current === job) setShare(done);
        await new Promise((resume) => setTimeout(resume));
        job.drawnAt = performance.now();
      }
      if (current.current !== job) throw new Error('The job was stopped');
    }
    return new Promise((resolve, reject) => {
      function finish(tell: () => void): void {
        if (current.current !== job) return;
        setShare(null);
        tell();
      }
      work(onProgress).then(
        (result) => finish(() => resolve(result)),
        (error) => finish(() => reject(error)),
      );
    });
  }, []);

  return { share, start };
}

import type { OnProgress } from '@/domain/imported';
import type { Report } from '@/journal/merge/contents';

const FRAME_MS = 80;

/** Import takes the screen's own thread, so it pauses now and then for progress to be drawn and Back to work. */
export function withPauses(report: Report): OnProgress {
  let pausedAt = performance.now();
  return async (done) => {
    report(done);
    if (performance.now() - pausedAt <= FRAME_MS) return;
    await new Promise((resume) => setTimeout(resume));
    pausedAt = performance.now();
    // Stops the work if it was cancelled during the wait.
    report(done);
  };
}

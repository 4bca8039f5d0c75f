import type { OnProgress } from '@/domain/imported';
import type { Report } from '@/journal/merge/contents';

const FRAME_MS = 80;

/** Import takes the screen's own thread, so it pauses now and then for progress to be drawn and Back to work. */
export function withPauses(report: Report): OnProgress {
  let drawnAt = performance.now();
  let drawn = 0;
  return async (done) => {
    if (performance.now() - drawnAt > FRAME_MS) {
      report((drawn = done));
      await new Promise((resume) => setTimeout(resume));
      drawnAt = performance.now();
    }
    // Draws nothing new, but stops the work if it was cancelled during a wait.
    report(drawn);
  };
}

import { startTransition } from 'react';

/** Draws a change when there is time, once the next frame is out. React would begin at once, and delay that frame. */
export function afterFrame(change: () => void): () => void {
  const frame = requestAnimationFrame(() => startTransition(change));
  return () => cancelAnimationFrame(frame);
}

import { defaultScheduler, notifyManager } from '@tanstack/react-query';
import type { QueryClient } from '@tanstack/react-query';

/** One slow read holds the others back no longer than this. */
const PATIENCE_MS = 100;

/**
 * Holds results back while other reads are under way, so that a screen is drawn once and not once for each: a month
 * with its list, a list with the cards above it, twenty photos. Returns how to stop.
 */
export function drawReadsTogether(cache: QueryClient): () => void {
  const queries = cache.getQueryCache();
  const reading = new Set<object>();
  const waiting: (() => void)[] = [];
  let soon: ReturnType<typeof setTimeout> | undefined;
  let atLatest: typeof soon;

  function draw(): void {
    clearTimeout(soon);
    clearTimeout(atLatest);
    soon = atLatest = undefined;
    for (const notify of waiting.splice(0)) notify();
  }

  function plan(): void {
    if (waiting.length === 0) return;
    if (reading.size > 0) atLatest ??= setTimeout(draw, PATIENCE_MS);
    else soon ??= setTimeout(draw);
  }

  const stop = queries.subscribe(({ type, query }) => {
    if (type !== 'removed' && query.state.fetchStatus === 'fetching') reading.add(query);
    else if (reading.delete(query)) plan();
  });
  notifyManager.setScheduler((notify) => {
    waiting.push(notify);
    plan();
  });
  return () => {
    stop();
    notifyManager.setScheduler(defaultScheduler);
    draw();
  };
}

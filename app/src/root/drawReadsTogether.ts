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
  let atLatest: ReturnType<typeof setTimeout> | undefined;

  function draw(): void {
    if (atLatest) clearTimeout(atLatest);
    atLatest = undefined;
    for (const notify of waiting.splice(0)) notify();
  }

  function drawOrWait(): void {
    if (reading.size === 0) draw();
    else if (waiting.length > 0) atLatest ??= setTimeout(draw, PATIENCE_MS);
  }

  const stop = queries.subscribe(({ type, query }) => {
    if (type !== 'updated' && type !== 'removed') return;
    if (type === 'updated' && query.state.fetchStatus === 'fetching') reading.add(query);
    else if (reading.delete(query) && reading.size === 0) void Promise.resolve().then(drawOrWait);
  });
  notifyManager.setScheduler((notify) => {
    if (waiting.push(notify) === 1) void Promise.resolve().then(drawOrWait);
  });
  return () => {
    stop();
    notifyManager.setScheduler(defaultScheduler);
    draw();
  };
}

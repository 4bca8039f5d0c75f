import { notifyManager, QueryClient, QueryObserver } from '@tanstack/react-query';
import { drawReadsTogether } from './drawReadsTogether';

let cache, stop, drawn;

beforeEach(() => {
  jest.useFakeTimers({ now: 0 });
  cache = new QueryClient();
  stop = drawReadsTogether(cache);
  drawn = {};
});

afterEach(() => {
  stop();
  cache.clear();
  jest.useRealTimers();
});

/** As a screen does: notes when it is told of the result. */
function read(name, takesMs) {
  const observer = new QueryObserver(cache, {
    queryKey: [name],
    queryFn: () => new Promise((resolve) => setTimeout(resolve, takesMs, name)),
    notifyOnChangeProps: ['data'],
  });
  observer.subscribe(notifyManager.batchCalls(() => (drawn[name] = Date.now())));
}

test('reads that overlap are drawn as the last one ends, and one alone at once', async () => {
  read('month', 10);
  read('list', 40);
  await jest.advanceTimersByTimeAsync(500);
  read('alone', 5);
  await jest.advanceTimersByTimeAsync(500);
  expect(drawn).toEqual({ month: 40, list: 40, alone: 505 });
});

test('a slow read holds the others back for a moment only', async () => {
  read('slow', 3000);
  await jest.advanceTimersByTimeAsync(1000);
  read('quick', 10);
  await jest.advanceTimersByTimeAsync(5000);
  expect(drawn.quick).toBeLessThanOrEqual(1110);
  expect(drawn.slow).toBe(3000);
});

test.each(['cancelQueries', 'removeQueries'])('nothing waits for a read after %s', async (end) => {
  read('ended', 3000);
  read('quick', 10);
  await jest.advanceTimersByTimeAsync(20);
  await cache[end]({ queryKey: ['ended'] });
  await jest.advanceTimersByTimeAsync(500);
  expect(drawn.quick).toBe(20);
});

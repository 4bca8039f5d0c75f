import { givenAway, isGivenAway } from './driver';
import type { DatabaseKey, Driver, SqlValue } from './driver';
import type { Call, Methods, Replies, Reply } from './worker';

interface Remote {
  call<M extends keyof Methods>(method: M, ...args: Parameters<Methods[M]>): Promise<unknown>;
  /** Ends the worker, and fails whatever waits for it or comes later. */
  stop(reason: string): void;
  stopped(): boolean;
}

/** The memory among a call's arguments that can move to the worker, and need not be copied. */
function movableIn(value: unknown): ArrayBuffer[] {
  if (Array.isArray(value)) return value.flatMap(movableIn);
  return value instanceof Uint8Array && isGivenAway(value) ? [value.buffer as ArrayBuffer] : [];
}

function startWorker(): Remote {
  const worker = new Worker(new URL('./worker', window.location.href));
  // The worker answers in the order in which it was asked.
  const waiting: ((reply: Reply) => void)[] = [];
  const unsent: Call[] = [];
  let last: Reply | undefined;

  function stop(reason: string): void {
    worker.terminate();
    last = { error: reason };
    for (const answer of waiting.splice(0)) answer(last);
  }

  /** Calls that are made together go together, since a message costs the page more than most queries do. */
  function send(): void {
    const calls = unsent.splice(0);
    try {
      worker.postMessage(calls, movableIn(calls.map(({ args }) => args)));
    } catch (error) {
      for (const answer of waiting.splice(-calls.length)) answer({ error: String(error) });
    }
  }

  worker.onmessage = ({ data }: MessageEvent<Replies>) =>
    data.replies.forEach((reply) => waiting.shift()?.(reply));
  worker.onerror = () => stop('the database could not start');
  return {
    async call(method, ...args) {
      const reply =
        last ??
        (await new Promise<Reply>((answer) => {
          if (unsent.push({ method, args }) === 1) queueMicrotask(send);
          waiting.push(answer);
        }));
      if ('error' in reply) throw new Error(reply.error);
      return reply.value;
    },
    stop,
    stopped: () => last !== undefined,
  };
}

/** Started ahead of need, so that unlocking does not wait for SQLite to load. */
let spare: Remote | undefined;
let hasOpenedAny = false;

export function prepareWorker(): void {
  spare ??= startWorker();
}

function takeWorker(): Remote {
  const remote = spare && !spare.stopped() ? spare : startWorker();
  spare = undefined;
  return remote;
}

/** Writes a file, and spares the page's thread the copying of its bytes. */
export async function fillInWorker(
  path: string,
  slices: AsyncIterable<Uint8Array<ArrayBuffer>>,
): Promise<void> {
  const remote = takeWorker();
  try {
    await remote.call('beginCopy', path);
    for await (const slice of slices) await remote.call('append', givenAway(slice));
    await remote.call('endCopy', 'close');
  } catch (error) {
    await remote.call('endCopy', 'abort').catch(() => undefined);
    throw error;
  } finally {
    // It has held no key, and the file is about to be opened.
    if (spare) remote.stop('the copy is made');
    else spare = remote;
  }
}

/** With no path, the database is in memory. Each has a worker of its own, so closing it frees the memory that held its key and pages. */
export async function openInWorker(...where: [path: string, key: DatabaseKey] | []): Promise<Driver> {
  const remote = takeWorker();
  const close = (): Promise<unknown> =>
    remote.call('close').finally(() => {
      remote.stop('the database is closed');
      prepareWorker();
    });
  try {
    await (where.length === 0 ? remote.call('openInMemory') : remote.call('open', ...where));
  } catch (error) {
    await close().catch(() => undefined);
    throw error;
  }
  // The first is the keyring, which a journal soon follows. Starting one more would only slow the unlocking.
  if (!hasOpenedAny) prepareWorker();
  hasOpenedAny = true;
  return {
    keepsOrder: true,
    all: <T>(sql: string, args: readonly SqlValue[] = []) => remote.call('all', sql, args) as Promise<T[]>,
    exec: async (script) => void (await remote.call('exec', script)),
    run: async (statements) => void (await remote.call('run', statements)),
    close: async () => void (await close()),
  };
}

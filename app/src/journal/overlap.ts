import type { SqlRunner, Statement } from '@/platform/database/driver';

// SQLite has a thread of its own, in a browser and on a phone. These let it work while JavaScript does. Each keeps
// one call under way at most, and waits for it before it ends, so that none outlives its transaction or its file.

const ignore = (): void => undefined;

/** The same items, each asked for while the one before it is in use. */
export async function* readAhead<T>(items: AsyncIterator<T>): AsyncGenerator<T> {
  let next = items.next();
  try {
    for (let step = await next; !step.done; step = await next) {
      next = items.next();
      next.catch(ignore);
      yield step.value;
    }
  } finally {
    await next.catch(ignore);
  }
}

/** Runs the batches in order, each while the next is being made. Making one must not use the same database. */
export async function writeBehind(
  writer: Pick<SqlRunner, 'run'>,
  batches: AsyncIterable<Statement[]>,
): Promise<void> {
  let writing = Promise.resolve();
  try {
    for await (const statements of batches) {
      await writing;
      writing = writer.run(statements);
      writing.catch(ignore);
    }
  } finally {
    await writing;
  }
}

import type { DatabaseKey, SqlRunner, Storage } from './driver';

export interface Connection extends SqlRunner {
  /** Wholly happens or wholly doesn't. Other calls wait, so `work` must use the `Sql` that it is given. */
  transaction<T>(work: (sql: SqlRunner) => Promise<T>): Promise<T>;
  /** The same, for megabytes. It takes a few more flushes, and a third of the encrypting. */
  largeTransaction<T>(work: (sql: SqlRunner) => Promise<T>): Promise<T>;
  /** Finishes what is waiting, and refuses whatever comes after. */
  close(): Promise<void>;
}

// A write-ahead log that is synced in full makes a commit durable with one flush.
const WRITE_AHEAD = 'pragma journal_mode = wal; pragma synchronous = full';

// Each page of that log is decrypted and encrypted again on its way into the file. Here a new page is written once,
// and what it replaces is kept in a rollback journal, whose deletion is the commit and so must be synced too.
const WRITE_IN_PLACE = 'pragma synchronous = extra; pragma journal_mode = delete';

const SETUP = `
  pragma temp_store = memory;
  pragma secure_delete = on;
  ${WRITE_AHEAD};
  pragma journal_size_limit = 0;
  pragma cache_size = -32000`;

const LONG_WRITE_MS = 1000;

/** Opens a database, and runs the calls made to it one at a time. `vet` may refuse it before anything is written. */
export async function connect(
  storage: Pick<Storage, 'open'>,
  folder: string,
  key: DatabaseKey,
  vet?: (sql: SqlRunner) => Promise<unknown>,
): Promise<Connection> {
  const driver = await storage.open(folder, key);
  try {
    // The first statement to read a page is the one that finds a wrong key.
    await driver.exec('select count(*) from sqlite_master');
    await vet?.(driver);
    await driver.exec(SETUP);
  } catch (error) {
    await driver.close();
    throw error;
  }

  let last: Promise<unknown> = Promise.resolve();
  /** Null while no change is waiting or under way. */
  let lastChange: Promise<unknown> | null = null;
  let closing: Promise<void> | undefined;

  function after<T>(turn: Promise<unknown> | null, work: () => Promise<T>): Promise<T> {
    if (closing) return Promise.reject(new Error('The database is closed'));
    const result = turn ? turn.then(work) : work();
    last = result.then(
      () => undefined,
      () => undefined,
    );
    return result;
  }

  function enqueue<T>(work: () => Promise<T>): Promise<T> {
    const result = after(last, work);
    const change: Promise<unknown> = last.then(() => lastChange === change && (lastChange = null));
    lastChange = change;
    return result;
  }

  async function transact<T>(work: (sql: SqlRunner) => Promise<T>): Promise<T> {
    const began = performance.now();
    await driver.exec('begin immediate');
    try {
      const result = await work(driver);
      await driver.exec('commit');
      // A log is emptied by the next write or a close. If the app ends first, the next launch copies it all again.
      if (performance.now() - began > LONG_WRITE_MS)
        await driver.exec('pragma wal_checkpoint(truncate)').catch(() => undefined);
      return result;
    } catch (error) {
      // After some errors, such as a full disk, SQLite has already rolled back.
      await driver.exec('rollback').catch(() => undefined);
      throw error;
    }
  }

  async function transactInPlace<T>(work: (sql: SqlRunner) => Promise<T>): Promise<T> {
    // Either way of writing is safe, so the work stands whether or not SQLite can change between them.
    const change = (script: string): Promise<void> => driver.exec(script).catch(() => undefined);
    await change(WRITE_IN_PLACE);
    return transact(work).finally(() => change(WRITE_AHEAD));
  }

  return {
    // Waiting for each answer would leave a worker idle for as long as the page is busy drawing.
    all: (sql, args) => after(driver.keepsOrder ? lastChange : last, () => driver.all(sql, args)),
    exec: (script) => enqueue(() => driver.exec(script)),
    run: (statements) => enqueue(() => transact((sql) => sql.run(statements))),
    transaction: (work) => enqueue(() => transact(work)),
    largeTransaction: (work) => enqueue(() => transactInPlace(work)),
    close: () => (closing ??= enqueue(() => driver.close())),
  };
}

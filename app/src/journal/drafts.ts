import * as v from 'valibot';
import type { Connection } from '@/platform/database/connection';
import type { SqlRunner } from '@/platform/database/driver';
import type { Sealed } from './sealed';

/** What open editors hold, by each editor's route, so that a lock or a crash loses nothing typed. */
export interface Drafts {
  /** Stores plain data within half a second, also while the typing goes on. */
  keep(route: string, data: unknown): void;
  drop(route: string): void;
  /** A transaction that takes a draft away with it, so that no crash leaves a draft of what was saved. */
  dropWith<T>(route: string, work: (sql: SqlRunner) => Promise<T>): Promise<T>;
  /** Any release may have stored it, so it must be checked. */
  find(route: string): unknown;
  /** Oldest first. */
  routes(): string[];
  /** Stores now whatever is waiting. */
  flush(): Promise<void>;
  /** What cannot be stored, as on a full disk, is sealed in memory until this journal opens again. */
  close(): Promise<void>;
}

interface StoredDraft {
  route: string;
  /** JSON. */
  data: string;
}

const STORED_WITHIN_MS = 500;

const STORED = v.pipe(v.string(), v.parseJson());

export async function loadDrafts(connection: Connection, sealed: Sealed): Promise<Drafts> {
  const unstored = await sealed.read();
  const stored: StoredDraft[] = unstored
    ? JSON.parse(unstored)
    : await connection.all('select * from drafts order by rowid');
  const drafts = new Map<string, unknown>();
  for (const { route, data } of stored) {
    const read = v.safeParse(STORED, data);
    if (read.success) drafts.set(route, read.output);
  }
  let timer: ReturnType<typeof setTimeout> | undefined;
  let unsaved = unstored !== null;
  let storing = Promise.resolve();

  const toStore = (): StoredDraft[] =>
    [...drafts].map(([route, data]) => ({ route, data: JSON.stringify(data) }));

  async function store(): Promise<void> {
    unsaved = false;
    try {
      // The rows are made when their turn comes, since a save ahead in the queue may take one away.
      await connection.transaction((sql) =>
        sql.run([
          ['delete from drafts', [[]]],
          [
            'insert into drafts (route, data) values (?, ?)',
            toStore().map(({ route, data }) => [route, data]),
          ],
        ]),
      );
      sealed.clear();
    } catch {
      // The editor still holds the text, and its Save will report the cause. The next flush tries again.
      unsaved = true;
    }
  }

  function flush(): Promise<void> {
    clearTimeout(timer);
    timer = undefined;
    if (unsaved) storing = store();
    return storing;
  }

  void flush();

  return {
    keep(route, data) {
      drafts.set(route, data);
      unsaved = true;
      timer ??= setTimeout(flush, STORED_WITHIN_MS);
    },
    drop(route) {
      if (!drafts.delete(route)) return;
      unsaved = true;
      void flush();
    },
    async dropWith(route, work) {
      const result = await connection.transaction(async (sql) => {
        const done = await work(sql);
        await sql.run([['delete from drafts where route = ?', [[route]]]]);
        return done;
      });
      drafts.delete(route);
      return result;
    },
    find: (route) => drafts.get(route),
    routes: () => [...drafts.keys()],
    flush,
    async close() {
      await flush();
      if (unsaved) await sealed.put(JSON.stringify(toStore()));
    },
  };
}

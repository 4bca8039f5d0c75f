import { Refusal } from '@/domain/failure';
import { connect } from '@/platform/database/connection';
import type { Connection } from '@/platform/database/connection';
import type { DatabaseKey, SqlRunner, Storage } from '@/platform/database/driver';
import { loadDrafts } from './drafts';
import type { Drafts } from './drafts';
import { readPreferences } from './preferences';
import type { Preferences } from './preferences';
import { sealedFor } from './sealed';
import { readerOn, writerOn } from './store/access';
import type { Reader, Writer } from './store/access';
import { createTables, migrate, pendingMigration } from './store/migrate';

/** One open journal. */
export interface Journal extends Reader {
  /** Random, and the same each time that this journal is opened. */
  id: string;
  /** One transaction. Other calls wait for it, so `work` must read through the writer, not the journal. */
  write<T>(work: (writer: Writer) => Promise<T>): Promise<T>;
  /** The same, for a whole file's records. */
  writeLarge<T>(work: (writer: Writer) => Promise<T>): Promise<T>;
  /** The same journal, where a write also drops the draft of this route: both happen, or neither. */
  savingDraft(route: string): Journal;
  /** Calls the listener after each write that was committed. Returns how to stop. */
  subscribe(listener: () => void): () => void;
  /** The same object for as long as no preference changes. */
  preferences(): Preferences;
  drafts: Drafts;
  close(): Promise<void>;
}

/** Puts back what a deletion took. */
export type Undo = () => Promise<void>;

async function journalOn(
  id: string,
  key: DatabaseKey,
  connection: Connection,
  prepare: () => Promise<void>,
): Promise<Journal> {
  let preferences: Preferences;
  let drafts: Drafts;
  try {
    await prepare();
    [preferences, drafts] = await Promise.all([
      readPreferences(connection),
      loadDrafts(connection, sealedFor(id, key)),
    ]);
  } catch (error) {
    await connection.close();
    throw error;
  }
  const listeners = new Set<() => void>();

  async function write<T>(
    work: (writer: Writer) => Promise<T>,
    transact: Connection['transaction'],
  ): Promise<T> {
    const inside = async (sql: SqlRunner): Promise<[T, Preferences]> => [
      await work(writerOn(sql)),
      await readPreferences(sql),
    ];
    const [result, stored] = await transact(inside);
    if (JSON.stringify(stored) !== JSON.stringify(preferences)) preferences = stored;
    for (const listener of listeners) listener();
    return result;
  }

  const journal: Journal = {
    ...readerOn(connection),
    id,
    drafts,
    preferences: () => preferences,
    write: (work) => write(work, connection.transaction),
    writeLarge: (work) => write(work, connection.largeTransaction),
    savingDraft: (route) => ({
      ...journal,
      write: (work) => write(work, (inside) => drafts.dropWith(route, inside)),
    }),

    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    async close() {
      listeners.clear();
      await drafts.close().finally(connection.close);
    },
  };
  return journal;
}

export async function createJournal(
  storage: Pick<Storage, 'open'>,
  folder: string,
  key: DatabaseKey,
): Promise<Journal> {
  const connection = await connect(storage, folder, key);
  return journalOn(folder, key, connection, () => createTables(connection));
}

/** Never creates: a journal that is missing, damaged or too new is refused and left as it is. */
export async function openJournal(storage: Storage, folder: string, key: DatabaseKey): Promise<Journal> {
  if (!(await storage.exists(folder))) throw new Refusal({ code: 'journalMissing' });
  let isOlder = false;
  const connection = await connect(storage, folder, key, async (sql) => {
    isOlder = (await pendingMigration(sql)) !== null;
  });
  return journalOn(folder, key, connection, async () => {
    if (isOlder) await migrate(connection);
  });
}

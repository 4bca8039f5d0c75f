import Database from 'better-sqlite3-multiple-ciphers';
import type { Keyring } from '@/lock/keyring';
import type { DatabaseKey, Driver, SqlValue, Storage } from '@/platform/database/driver';

const READ = 'select document from keyring';

export interface Fault {
  /** How many writes succeed first. */
  after: number;
  /** A crash fails every later write too; an error, only this one. */
  kind: 'crash' | 'error';
}

/** Real SQLite in memory, so that thousands of sequences are quick, with a fault to plant at any write. */
export function faultyDisk() {
  const folders = new Map<string, { key: string; database?: Database.Database }>();
  let fault: Fault | undefined;
  let committed: Keyring | undefined;

  function enter(folder: string, key: DatabaseKey) {
    if (!folders.has(folder)) {
      disk.write();
      folders.set(folder, { key: JSON.stringify(key) });
    }
    const entry = folders.get(folder)!;
    if (entry.key !== JSON.stringify(key)) throw new Error('file is not a database');
    return entry;
  }

  const storage: Storage = {
    async open(folder, key): Promise<Driver> {
      const database = (enter(folder, key).database ??= new Database(':memory:'));
      return {
        all: async <T>(sql: string, args: readonly SqlValue[] = []) =>
          database.prepare(sql).all(...args) as T[],
        async exec(script) {
          if (script === 'commit') disk.write();
          database.exec(script);
          if (script === 'commit') committed = JSON.parse(database.prepare(READ).pluck().get() as string);
        },
        async run(statements) {
          for (const [sql, sets] of statements) for (const args of sets) database.prepare(sql).run(...args);
        },
        close: async () => {},
      };
    },
    exists: async (folder) => folders.has(folder),
    list: async () => [...folders.keys()],
    async erase(folder) {
      disk.write();
      folders.get(folder)?.database?.close();
      folders.delete(folder);
      if (folder === 'keyring') committed = undefined;
    },
  };

  const disk = {
    storage,
    folders,
    struck: false,
    /** The folders of the journals that were opened. */
    opened: [] as string[],

    plant(next: Fault | undefined) {
      fault = next && { ...next };
      disk.struck = false;
    },
    write() {
      if (!fault || fault.after-- > 0) return;
      if (fault.kind === 'error') fault = undefined;
      disk.struck = true;
      throw new Error('disk I/O error');
    },
    keyring: () => committed,
    async createJournal(_: Storage, folder: string, key: DatabaseKey) {
      enter(folder, key);
      return { folder, close: async () => {} };
    },
    async openJournal(_: Storage, folder: string, key: DatabaseKey) {
      if (!folders.has(folder)) throw new Error('the journal is missing');
      disk.opened.push(folder);
      return disk.createJournal(storage, folder, key);
    },
  };
  return disk;
}

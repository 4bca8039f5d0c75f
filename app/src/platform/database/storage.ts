import { Directory, File, Paths } from 'expo-file-system';
import { openDatabaseAsync } from 'expo-sqlite';
import type { SQLiteDatabase } from 'expo-sqlite';
import { Refusal } from '@/domain/failure';
import { DATABASE_FILE, keyPragma } from './driver';
import type { DatabaseKey, Driver, SqlValue, Storage } from './driver';

const root = (): Directory => new Directory(Paths.document, 'databases');
const directoryOf = (folder: string): Directory => new Directory(root(), folder);

function driverFor(database: SQLiteDatabase): Driver {
  return {
    all: <T>(sql: string, args: readonly SqlValue[] = []) => database.getAllAsync<T>(sql, [...args]),
    exec: (script) => database.execAsync(script),
    async run(statements) {
      for (const [sql, argumentSets] of statements) {
        const prepared = await database.prepareAsync(sql);
        try {
          for (const args of argumentSets) await prepared.executeAsync([...args]);
        } finally {
          await prepared.finalizeAsync();
        }
      }
    },
    close: () => database.closeAsync(),
  };
}

export async function openPhoneDriver(directory: Directory, name: string, key: DatabaseKey): Promise<Driver> {
  // expo-sqlite would otherwise hand back a connection to this path that is already keyed.
  const options = { useNewConnection: true };
  const driver = driverFor(await openDatabaseAsync(name, options, directory.uri));
  try {
    await driver.exec(keyPragma(key));
    // Plain SQLite ignores the key without a word.
    if ((await driver.all('pragma cipher_version')).length === 0) {
      throw new Refusal({ code: 'cannotEncrypt' });
    }
    // On iOS an ordinary sync stops at the drive's cache.
    await driver.exec('pragma fullfsync = on');
    return driver;
  } catch (error) {
    await driver.close();
    throw error;
  }
}

/** Gone when it is closed. It touches no file, and so needs no key. */
export const openInMemory = async (): Promise<Driver> =>
  driverFor(await openDatabaseAsync(':memory:', { useNewConnection: true }));

export const storage: Storage = {
  open: (folder, key) => openPhoneDriver(directoryOf(folder), DATABASE_FILE, key),
  exists: async (folder) => new File(directoryOf(folder), DATABASE_FILE).exists,
  async list() {
    const directory = root();
    return directory.exists ? directory.list().map(({ name }) => name) : [];
  },
  async erase(folder) {
    const directory = directoryOf(folder);
    if (directory.exists) directory.delete();
  },
};

import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import Database from 'better-sqlite3-multiple-ciphers';
import { SQLCIPHER_PRAGMAS } from '@/platform/database/driver';
import { device } from '../support/device';

/** The library gives a blob as a plain Uint8Array. */
const plain = (row) =>
  Object.fromEntries(
    Object.entries(row).map(([name, value]) => [
      name,
      Buffer.isBuffer(value) ? new Uint8Array(value) : value,
    ]),
  );

/** Android binds a whole number as an integer, and iOS as a real, which changes what `/` and `||` give. */
const bound = (value) =>
  process.env.EXPO_OS === 'android' && Number.isInteger(value) ? BigInt(value) : value;

/** expo-sqlite as built with SQLCipher, on real encrypted files. */
export async function openDatabaseAsync(
  name: string,
  options: { useNewConnection?: boolean },
  directory: string,
) {
  if (!options.useNewConnection) throw new Error('The library would share this connection by its path');
  const inMemory = name === ':memory:';
  if (!inMemory) mkdirSync(fileURLToPath(directory), { recursive: true });
  const sqlite = new Database(inMemory ? name : join(fileURLToPath(directory), name));
  sqlite.exec(SQLCIPHER_PRAGMAS);

  function execute(statement, args) {
    if (device.writeError && !statement.readonly) throw new Error(device.writeError);
    if (statement.reader) return statement.all(...args.map(bound)).map(plain);
    statement.run(...args.map(bound));
    return [];
  }

  const database = {
    async execAsync(script: string) {
      sqlite.exec(script);
    },
    async getAllAsync(sql: string, args: unknown[] = []) {
      if (sql === 'pragma cipher_version') return device.hasSqlCipher ? [{ cipher_version: '4' }] : [];
      return execute(sqlite.prepare(sql), args);
    },
    async prepareAsync(sql: string) {
      const statement = sqlite.prepare(sql);
      return {
        executeAsync: async (args: unknown[]) => void execute(statement, args),
        finalizeAsync: async () => undefined,
      };
    },
    async closeAsync() {
      device.openDatabases.delete(database);
      sqlite.close();
    },
  };
  device.openDatabases.add(database);
  return database;
}

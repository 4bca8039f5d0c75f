import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import Database from '../sqlcipher/Database';
import { device } from '../support/device';

/** Android binds a whole number as an integer, and iOS as a real, which changes what `/` and `||` give. */
const bound = (value) =>
  process.env.EXPO_OS === 'android' && Number.isInteger(value) ? BigInt(value) : value;

/** expo-sqlite's calls, on the SQLCipher that it ships. */
export async function openDatabaseAsync(
  name: string,
  options: { useNewConnection?: boolean },
  directory: string,
) {
  if (!options.useNewConnection) throw new Error('The library would share this connection by its path');
  const inMemory = name === ':memory:';
  if (!inMemory) mkdirSync(fileURLToPath(directory), { recursive: true });
  const sqlite = new Database(inMemory ? name : join(fileURLToPath(directory), name));
  const run = (sql: string, args: unknown[]) => sqlite.run(sql, args.map(bound), device.writeError);

  const database = {
    async execAsync(script: string) {
      sqlite.exec(script);
    },
    async getAllAsync(sql: string, args: unknown[] = []) {
      return sql === 'pragma cipher_version' && !device.hasSqlCipher ? [] : run(sql, args);
    },
    async prepareAsync(sql: string) {
      return {
        executeAsync: async (args: unknown[]) => void run(sql, args),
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

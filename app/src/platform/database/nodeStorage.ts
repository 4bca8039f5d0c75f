import { existsSync, mkdirSync, readdirSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import Database from 'better-sqlite3-multiple-ciphers';
import { DATABASE_FILE, keyPragma, SQLCIPHER_PRAGMAS } from './driver';
import type { DatabaseKey, Driver, SqlValue, Storage } from './driver';

export function openNodeDriver(file: string, key: DatabaseKey): Driver {
  const database = new Database(file);
  database.exec(`${SQLCIPHER_PRAGMAS}; ${keyPragma(key)}`);
  return {
    async all<T>(sql: string, args: readonly SqlValue[] = []): Promise<T[]> {
      return database.prepare(sql).all(...args) as T[];
    },
    async exec(script) {
      database.exec(script);
    },
    async run(statements) {
      for (const [sql, argumentSets] of statements) {
        const prepared = database.prepare(sql);
        for (const args of argumentSets) prepared.run(...args);
      }
    },
    async close() {
      database.close();
    },
  };
}

/** Real encrypted files under `root`, for tests, benchmarks and commands. */
export function nodeStorage(root: string): Storage {
  const fileIn = (folder: string): string => join(root, folder, DATABASE_FILE);
  return {
    async open(folder, key) {
      mkdirSync(join(root, folder), { recursive: true });
      return openNodeDriver(fileIn(folder), key);
    },
    exists: async (folder) => existsSync(fileIn(folder)),
    list: async () => (existsSync(root) ? readdirSync(root) : []),
    erase: async (folder) => rmSync(join(root, folder), { recursive: true, force: true }),
  };
}

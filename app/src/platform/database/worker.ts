import { Factory, SQLITE_IOERR, SQLITE_ROW } from '@journeyapps/wa-sqlite';
import loadModule from '@journeyapps/wa-sqlite/dist/mc-wa-sqlite.mjs';
import { OPFSCoopSyncVFS } from '@journeyapps/wa-sqlite/src/examples/OPFSCoopSyncVFS.js';
import { keyPragma, SQLCIPHER_PRAGMAS } from './driver';
import { fileAt } from './fileAt';
import { untilFree } from './heldFiles';
import type { DatabaseKey, Row, SqlValue, Statement } from './driver';

export type Methods = typeof methods;
export type Call = { method: keyof Methods; args: unknown[] };
export type Reply = { value: unknown } | { error: string };
export type Replies = { replies: Reply[] };

// Metro turns `import.meta` into this global, and defines it only on the page.
Object.assign(globalThis, { __ExpoImportMetaRegistry: { url: self.location.href } });

/**
 * The stock file system lets go of a file after any read made without a lock, and the cipher reads its salt
 * that way. It would take zeros for the salt: no other SQLCipher's file would open, and ours would be unsalted.
 */
class HeldFiles extends OPFSCoopSyncVFS {
  override jOpen(name: string, id: number, flags: number, outFlags: DataView): number {
    const result = super.jOpen(name, id, flags, outFlags);
    const file = this.mapIdToFile.get(id)?.persistentFile;
    if (file) file.isFileLocked = true;
    return result;
  }
}

let sqlite: SQLiteAPI;
let files: OPFSCoopSyncVFS | undefined;
let database: number;
let copy: FileSystemWritableFileStream | undefined;

async function load(): Promise<void> {
  const wasm = await loadModule({ locateFile: (file: string) => `/${file}` });
  sqlite = Factory(wasm);
  // Its `create` would add a pool of temporary files. Temporary data stays in memory here.
  files = new HeldFiles('files', wasm);
  sqlite.vfs_register(files, true);
  if (wasm.ccall('sqlite3mc_vfs_create', 'int', ['string', 'int'], ['files', 1]) !== 0) {
    throw new Error('encryption could not start');
  }
}

const methods = {
  async open(path: string, key: DatabaseKey): Promise<void> {
    await untilFree(path);
    database = await sqlite.open_v2(path);
    // With no shared memory in a browser, a write-ahead log needs the exclusive mode.
    await methods.exec(`${SQLCIPHER_PRAGMAS}; ${keyPragma(key)}; pragma locking_mode = exclusive`);
  },
  async openInMemory(): Promise<void> {
    database = await sqlite.open_v2(':memory:');
  },
  async all(sql: string, args: readonly SqlValue[]): Promise<Row[]> {
    const rows: Row[] = [];
    for await (const statement of sqlite.statements(database, sql)) {
      sqlite.bind_collection(statement, args as SqlValue[]);
      let columns: string[] | undefined;
      while ((await sqlite.step(statement)) === SQLITE_ROW) {
        columns ??= sqlite.column_names(statement);
        // Unlike `column`, `row` copies a blob out of SQLite's memory.
        const values = sqlite.row(statement) as SqlValue[];
        const row: Row = {};
        columns.forEach((column, index) => (row[column] = values[index] ?? null));
        rows.push(row);
      }
    }
    return rows;
  },
  async exec(script: string): Promise<void> {
    await sqlite.exec(database, script);
  },
  async run(statements: readonly Statement[]): Promise<void> {
    for (const [sql, argumentSets] of statements) {
      for await (const statement of sqlite.statements(database, sql)) {
        for (const args of argumentSets) {
          sqlite.bind_collection(statement, args as SqlValue[]);
          await sqlite.step(statement);
          await sqlite.reset(statement);
        }
      }
    }
  },
  async close(): Promise<void> {
    await sqlite.close(database);
  },
  async beginCopy(path: string): Promise<void> {
    // A synchronous handle would reserve up to twice the file's size.
    copy = await (await fileAt(path)).createWritable();
  },
  async append(bytes: Uint8Array<ArrayBuffer>): Promise<void> {
    await copy!.write(bytes);
  },
  async endCopy(how: 'close' | 'abort'): Promise<void> {
    await copy?.[how]();
  },
};

/** SQLite calls every failed write an I/O error. The browser's own error tells a full disk from the rest. */
function describe(error: unknown): string {
  const { message, code } = error as Error & { code?: number };
  if (error instanceof DOMException) return String(error);
  return code === SQLITE_IOERR && files?.lastError ? `${message}: ${files.lastError}` : message;
}

const loaded = load();

async function answer({ method, args }: Call): Promise<Reply> {
  try {
    await loaded;
    return { value: await Reflect.apply(methods[method], undefined, args) };
  } catch (error) {
    return { error: describe(error) };
  }
}

/** Each is a copy that was made for this reply, so the page can have it as it is. */
function blobsIn(reply: Reply): ArrayBuffer[] {
  const rows = 'value' in reply && Array.isArray(reply.value) ? (reply.value as Row[]) : [];
  const blobs = rows.flatMap((row) => Object.values(row).filter((value) => value instanceof Uint8Array));
  return blobs.map(({ buffer }) => buffer as ArrayBuffer);
}

let queue: Promise<void> = loaded.catch(() => undefined);
self.onmessage = ({ data }: MessageEvent<Call[]>) => {
  queue = queue.then(async () => {
    const replies: Reply[] = [];
    for (const call of data) replies.push(await answer(call));
    self.postMessage({ replies } satisfies Replies, { transfer: replies.flatMap(blobsIn) });
  });
};

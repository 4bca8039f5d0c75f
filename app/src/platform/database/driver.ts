export type SqlValue = string | number | null | Uint8Array;
export type Row = Record<string, SqlValue>;

/** One statement, prepared once and run for each set of arguments. */
export type Statement = readonly [sql: string, argumentSets: readonly (readonly SqlValue[])[]];

const given = new WeakSet<Uint8Array>();

/** Marks bytes that will not be used again, nor anything else in their buffer. A driver may leave them empty. */
export function givenAway<T extends Uint8Array>(bytes: T): T {
  given.add(bytes);
  return bytes;
}

export const isGivenAway = (bytes: Uint8Array): boolean => given.has(bytes);

export interface SqlRunner {
  all<T = Row>(sql: string, args?: readonly SqlValue[]): Promise<T[]>;
  exec(script: string): Promise<void>;
  run(statements: readonly Statement[]): Promise<void>;
}

/** All that differs between the phone's SQLite, the browser's and Node's. */
export interface Driver extends SqlRunner {
  /** True when it takes calls one at a time by itself, so that several reads may be sent off together. */
  keepsOrder?: boolean;
  close(): Promise<void>;
}

/** A raw 256-bit key as 64 hex digits, or a passphrase for SQLCipher to stretch. */
export type DatabaseKey = { hex: string } | { passphrase: string };

export const keyPragma = (key: DatabaseKey): string =>
  'hex' in key ? `pragma key = "x'${key.hex}'"` : `pragma key = '${key.passphrase.replaceAll("'", "''")}'`;

/** Makes SQLite3 Multiple Ciphers read and write SQLCipher 4 files. */
export const SQLCIPHER_PRAGMAS = "pragma cipher = 'sqlcipher'; pragma legacy = 4";

/** Where databases live: each alone in a folder, so that erasing it leaves no side file behind. */
export interface Storage {
  /** Creates the folder and an empty database when there is none. */
  open(folder: string, key: DatabaseKey): Promise<Driver>;
  exists(folder: string): Promise<boolean>;
  /** The folders that exist, in no order. */
  list(): Promise<string[]>;
  /** Does nothing when the folder is already gone. */
  erase(folder: string): Promise<void>;
}

/** The name of the database inside its folder. */
export const DATABASE_FILE = 'data.db';

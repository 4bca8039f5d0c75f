import type { Field, Fields } from '@/domain/fields';
import { LINK_TARGETS } from '@/journal/merge/contents';
import type { Contents, LinkTable, RecordTable } from '@/journal/merge/contents';
import { TABLE_NAMES, TABLES } from '@/journal/tables';

// A backup holds what the journal's declarations say, less the derived columns.

/** For each version of the backup, the last version of the journal whose tables and fields it holds. */
const JOURNAL_VERSIONS: Record<number, number> = { 1: 2, 2: 3 };

export const BACKUP_VERSION = 2;

/** "Diar" in ASCII, which SQLite keeps in the file's encrypted header. */
export const APPLICATION_ID = 0x44696172;

export const PAGE_BYTES = 4096;

type Type = 'text' | 'integer' | 'blob';
export type Column = Type | `${Type}?`;

export type BackupTable = keyof Contents;
type DeclaredTable = RecordTable | LinkTable;
type PlainTable = Exclude<BackupTable, DeclaredTable>;

/** The tables that the journal makes in plain SQL. `since` is the version of the backup that brought each. */
const PLAIN_TABLES: Record<PlainTable, { since: number; columns: Record<string, Column> }> = {
  absorbed: { since: 2, columns: { id: 'text', intoId: 'text', updatedAt: 'integer', fingerprint: 'text?' } },
  preferences: { since: 1, columns: { name: 'text', value: 'text', updatedAt: 'integer' } },
  photos: {
    since: 1,
    columns: {
      id: 'text',
      contactId: 'text',
      sortOrder: 'integer',
      createdAt: 'integer',
      thumbnail: 'blob',
      image: 'blob',
    },
  },
};

const isDeclared = (table: BackupTable): table is DeclaredTable => !(table in PLAIN_TABLES);

/** A row refers only to tables before its own. */
export const BACKUP_TABLES = [
  ...TABLE_NAMES.filter((table) => table !== 'imports'),
  ...(Object.keys(PLAIN_TABLES) as PlainTable[]),
];

/** The tables in a file of this version. */
export const tablesIn = (version: number): BackupTable[] =>
  BACKUP_TABLES.filter((table) =>
    isDeclared(table)
      ? TABLES[table].since <= JOURNAL_VERSIONS[version]!
      : PLAIN_TABLES[table].since <= version,
  );

// SQLite keeps a fraction in an integer column as it is.
const typeOf = ({ column, nullable }: Field<unknown>): Column =>
  `${column === 'number' || column === 'boolean' ? 'integer' : 'text'}${nullable ? '?' : ''}`;

/** The declared fields of a table's rows. */
export const fieldsOf = (table: BackupTable): Fields =>
  isDeclared(table) ? { ...TABLES[table].values, ...TABLES[table].marks } : {};

/** A table's columns in a file of this version. */
export function columnsIn(table: BackupTable, version = BACKUP_VERSION): Record<string, Column> {
  if (!isDeclared(table)) return PLAIN_TABLES[table].columns;
  const held = Object.entries(fieldsOf(table)).filter(([, { since }]) => since <= JOURNAL_VERSIONS[version]!);
  return {
    ...(!(table in LINK_TARGETS) && { id: 'text' }),
    ...Object.fromEntries(held.map(([name, field]) => [name, typeOf(field)])),
  };
}

export const columnNamesOf = (table: BackupTable, version?: number): string[] =>
  Object.keys(columnsIn(table, version));

const REFERENCES = { activityId: 'activities', contactId: 'contacts', tagId: 'tags' } as const;

/** A table's columns that hold another record's id, each with that record's table. */
export const referencesOf = (table: BackupTable): [column: string, table: RecordTable][] =>
  Object.entries(REFERENCES).filter(([column]) => column in columnsIn(table));

function definitionOf(table: BackupTable): string {
  const columns = Object.entries(columnsIn(table)).map(
    ([name, type]) => `${name} ${type.endsWith('?') ? type.slice(0, -1) : `${type} not null`}`,
  );
  return `create table ${table} (${columns.join(', ')})`;
}

// With no index and nothing ever deleted, every page holds rows: to read them all is to check every page's HMAC.
export const CREATE_TABLES = `
  pragma application_id = ${APPLICATION_ID};
  pragma user_version = ${BACKUP_VERSION};
  create table backup (madeAt integer not null, checksum text);
  ${BACKUP_TABLES.map(definitionOf).join(';')}`;

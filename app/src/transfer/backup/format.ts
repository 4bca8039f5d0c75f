import type { Field, Fields } from '@/domain/fields';
import { TABLES } from '@/journal/tables';

// A backup holds what the journal's declarations say, less the derived columns. docs/files.md gives its tables.

/** For each version of the backup, the last version of the journal whose fields it holds. */
const JOURNAL_VERSIONS: Record<number, number> = { 1: 2, 2: 3 };

export const BACKUP_VERSION = 2;

/** "Diar" in ASCII, which SQLite keeps in the file's encrypted header. */
export const APPLICATION_ID = 0x44696172;

export const PAGE_BYTES = 4096;

type Type = 'text' | 'integer' | 'blob';
export type Column = Type | `${Type}?`;

const LINKS = ['activityPeople', 'activityTags'] as const;
const RECORDS = ['contacts', 'tags', 'activities', 'ratings'] as const;

const PLAIN_TABLES = {
  preferences: { name: 'text', value: 'text', updatedAt: 'integer' },
  photos: {
    id: 'text',
    contactId: 'text',
    sortOrder: 'integer',
    createdAt: 'integer',
    thumbnail: 'blob',
    image: 'blob',
  },
} as const;

/** A row refers only to tables before its own. */
export const TABLE_NAMES = [...RECORDS, ...LINKS, 'preferences', 'photos'] as const;

export type BackupTable = (typeof TABLE_NAMES)[number];

// SQLite keeps a fraction in an integer column as it is.
const typeOf = ({ column, nullable }: Field<unknown>): Column =>
  `${column === 'number' || column === 'boolean' ? 'integer' : 'text'}${nullable ? '?' : ''}`;

/** The declared fields of a table's rows. */
export const fieldsOf = (table: BackupTable): Fields =>
  table === 'preferences' || table === 'photos' ? {} : { ...TABLES[table].values, ...TABLES[table].marks };

/** A table's columns in a file of this version. */
export function columnsIn(table: BackupTable, version = BACKUP_VERSION): Record<string, Column> {
  if (table === 'preferences' || table === 'photos') return PLAIN_TABLES[table];
  const held = Object.entries(fieldsOf(table)).filter(([, { since }]) => since <= JOURNAL_VERSIONS[version]!);
  return {
    ...(!LINKS.some((link) => link === table) && { id: 'text' }),
    ...Object.fromEntries(held.map(([name, field]) => [name, typeOf(field)])),
  };
}

export const columnsOf = (table: BackupTable, version?: number): string[] =>
  Object.keys(columnsIn(table, version));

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
  create table backup (madeAt integer not null);
  ${TABLE_NAMES.map(definitionOf).join(';')}`;

import { appSchema, tableSchema } from '@nozbe/watermelondb/Schema';
import type { ColumnSchema, TableSchema } from '@nozbe/watermelondb/Schema';
import {
  addColumns,
  createTable,
  schemaMigrations,
  unsafeExecuteSql,
} from '@nozbe/watermelondb/Schema/migrations';
import type { MigrationStep } from '@nozbe/watermelondb/Schema/migrations';
import type { Field } from '@/domain/fields';
import { SQL_BY_VERSION } from '../sqlByVersion';
import { SUMMARIES } from '../summaries/triggers';
import { columnsOf, JOURNAL_VERSION, TABLE_NAMES, TABLES } from '../tables';
import type { Table } from '../tables';

// WatermelonDB's schema and migrations, both worked out from the declarations.

const columnSchema = ([name, { column, nullable }]: [string, Field<unknown>]): ColumnSchema => ({
  name,
  type: column === 'json' ? 'string' : column,
  isOptional: nullable,
});

const tableAt = (
  name: Table,
  version: number,
): Pick<TableSchema, 'name' | 'unsafeSql'> & { columns: ColumnSchema[] } => ({
  name,
  columns: Object.entries(columnsOf(name))
    .filter(([, { since }]) => since <= version)
    .map(columnSchema),
  // WatermelonDB indexes _status for its sync, which is never used: the index would only slow writes.
  unsafeSql: (sql) => sql.replace(/create index if not exists "\w+__status".*?;/, ''),
});

export const schema = appSchema({
  version: JOURNAL_VERSION,
  tables: TABLE_NAMES.map((name) => tableSchema(tableAt(name, JOURNAL_VERSION))),
  unsafeSql: (sql, kind) =>
    kind === 'setup' ? sql + SUMMARIES + Object.values(SQL_BY_VERSION).join('') : sql,
});

function literalOf({ column, blank }: Field<unknown>): string {
  const value = column === 'json' ? JSON.stringify(blank) : blank;
  return typeof value === 'string' ? `'${value.replaceAll("'", "''")}'` : String(value);
}

function stepsFor(table: Table, version: number): MigrationStep[] {
  if (TABLES[table].since === version) return [createTable(tableAt(table, version))];
  const added = Object.entries(columnsOf(table)).filter(([, { since }]) => since === version);
  if (TABLES[table].since > version) return [];
  // WatermelonDB would rewrite every row once for each column, and knows no default but an empty one.
  return added.map((entry) =>
    addColumns({
      table,
      columns: [columnSchema(entry)],
      unsafeSql: () => `alter table "${table}" add "${entry[0]}" default ${literalOf(entry[1])};`,
    }),
  );
}

export const migrations = schemaMigrations({
  migrations: Array.from({ length: JOURNAL_VERSION - 1 }, (_, index) => index + 2).map((toVersion) => ({
    toVersion,
    steps: [
      ...TABLE_NAMES.flatMap((table) => stepsFor(table, toVersion)),
      unsafeExecuteSql(SQL_BY_VERSION[toVersion] ?? ';'),
    ],
  })),
});

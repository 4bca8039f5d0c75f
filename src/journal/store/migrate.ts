import { encodeMigrationSteps, encodeSchema } from '@nozbe/watermelondb/adapters/sqlite/encodeSchema';
import type { AppSchema } from '@nozbe/watermelondb/Schema';
import type { SchemaMigrations } from '@nozbe/watermelondb/Schema/migrations';
import { stepsForMigration } from '@nozbe/watermelondb/Schema/migrations/stepsForMigration';
import { Refusal } from '@/domain/failure';
import type { Connection } from '@/platform/database/connection';
import type { Sql } from '@/platform/database/driver';

const applyAs = (connection: Connection, version: number, script: string): Promise<void> =>
  connection.transaction((sql) => sql.exec(`${script}; pragma user_version = ${version}`));

export const createTables = (connection: Connection, schema: AppSchema): Promise<void> =>
  applyAs(connection, schema.version, encodeSchema(schema));

/** The SQL that brings a journal up to date, or null when it is. Where WatermelonDB would wipe one, this refuses. */
export async function pendingMigration(
  sql: Sql,
  schema: AppSchema,
  migrations: SchemaMigrations,
): Promise<string | null> {
  const [stored] = await sql.all<{ user_version: number }>('pragma user_version');
  const fromVersion = stored?.user_version ?? 0;
  if (fromVersion === schema.version) return null;
  if (fromVersion > schema.version) {
    throw new Refusal('This journal was saved by a newer version of the app. Update the app to open it.');
  }
  const steps = fromVersion > 0 && stepsForMigration({ migrations, fromVersion, toVersion: schema.version });
  if (!steps) throw new Refusal('The journal’s file is damaged, or is not a journal.');
  return encodeMigrationSteps(steps);
}

/** Brings an older journal up to date in one transaction. */
export async function migrate(
  connection: Connection,
  schema: AppSchema,
  migrations: SchemaMigrations,
): Promise<void> {
  const script = await pendingMigration(connection, schema, migrations);
  if (script !== null) await applyAs(connection, schema.version, script);
}

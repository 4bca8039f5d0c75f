import { encodeMigrationSteps, encodeSchema } from '@nozbe/watermelondb/adapters/sqlite/encodeSchema';
import { stepsForMigration } from '@nozbe/watermelondb/Schema/migrations/stepsForMigration';
import { Refusal } from '@/domain/failure';
import type { Connection } from '@/platform/database/connection';
import type { SqlRunner } from '@/platform/database/driver';
import { refreshSearchText } from '../searchText';
import { recounting } from '../summaries/triggers';
import { migrations, schema } from './schema';

const CURRENT = { schema, migrations };

export const createTables = (connection: Connection): Promise<void> =>
  connection.transaction((db) => db.exec(`${encodeSchema(schema)}; pragma user_version = ${schema.version}`));

/** The SQL that brings a journal up to date, or null when it is. Where WatermelonDB would wipe one, this refuses. */
export async function pendingMigration(
  db: SqlRunner,
  { schema, migrations } = CURRENT,
): Promise<string | null> {
  const [stored] = await db.all<{ user_version: number }>('pragma user_version');
  const fromVersion = stored?.user_version ?? 0;
  if (fromVersion === schema.version) return null;
  if (fromVersion > schema.version) throw new Refusal({ code: 'journalTooNew' });
  const steps = fromVersion > 0 && stepsForMigration({ migrations, fromVersion, toVersion: schema.version });
  if (!steps) throw new Refusal({ code: 'notAJournal' });
  return `${encodeMigrationSteps(steps)}; pragma user_version = ${schema.version}`;
}

/** Brings an older journal up to date in one transaction, and works out afresh all that follows from its records. */
export async function migrate(connection: Connection, target = CURRENT): Promise<void> {
  const script = await pendingMigration(connection, target);
  if (script === null) return;
  await connection.transaction((db) =>
    recounting(db, async () => {
      await db.exec(script);
      await refreshSearchText(db);
    }),
  );
}

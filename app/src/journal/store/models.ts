import { Database, Model } from '@nozbe/watermelondb';
import encodeBatch from '@nozbe/watermelondb/adapters/sqlite/encodeBatch';
import encodeQuery from '@nozbe/watermelondb/adapters/sqlite/encodeQuery';
import type { DatabaseAdapter } from '@nozbe/watermelondb/adapters/type';
import { sanitizedRaw } from '@nozbe/watermelondb/RawRecord';
import type { ResultCallback } from '@nozbe/watermelondb/utils/fp/Result';
import type { SqlRunner, SqlValue, Statement } from '@/platform/database/driver';
import { schema } from './schema';

const modelClasses = Object.keys(schema.tables).map(
  (name) =>
    class extends Model {
      static override table = name;
    },
);

const bindable = (value: SqlValue | boolean): SqlValue =>
  typeof value === 'boolean' ? Number(value) : value;

function answer<T>(done: ResultCallback<T>, work: Promise<T>): void {
  work.then(
    (value) => done({ value }),
    (error: Error) => done({ error }),
  );
}

/**
 * WatermelonDB over one of our drivers, in place of its native half, which cannot encrypt.
 * Its cache keeps unsaved values after a failed write and is never trimmed, so make one of these for
 * each short piece of work and let it go.
 */
export function modelsOn(sql: SqlRunner): Database {
  const adapter: Pick<DatabaseAdapter, 'schema' | 'query' | 'batch'> = {
    schema,
    query: (query, done) =>
      answer(
        done,
        sql
          .all(...encodeQuery(query))
          .then((rows) => rows.map((row) => sanitizedRaw(row, schema.tables[query.table]!))),
      ),
    batch: (operations, done) =>
      answer(
        done,
        sql.run(
          encodeBatch(operations, schema).map(([, , statement, argumentSets]): Statement => [
            statement,
            argumentSets.map((args) => args.map(bindable)),
          ]),
        ),
      ),
  };
  // The rest of the interface serves sync and resetting, which a journal never does.
  return new Database({ adapter: adapter as DatabaseAdapter, modelClasses });
}

import { Q } from '@nozbe/watermelondb';
import type { Model } from '@nozbe/watermelondb';
import type { Value } from '@nozbe/watermelondb/QueryDescription';
import type { Sql as Query } from 'sql-template-tag';
import type { SqlRunner, SqlValue } from '@/platform/database/driver';
import { inserting } from '../inserts';
import type { Rows, Table } from '../tables';
import { modelsOn } from './models';

/** The value, or any of the values, that each of these columns must have. */
type Where<T extends Table> = { [Column in keyof Rows[T] | 'id']?: string | null | readonly string[] };

export interface Reader extends Pick<SqlRunner, 'all'> {
  /** The rows of a query that was written with the `sql` tag. */
  query<T>(query: Query): Promise<T[]>;
  /** Whole rows of one table. Joins and sums go through `query`. */
  select<T extends Table>(table: T, where?: Where<T>): Promise<Rows[T][]>;
}

/** Reads and writes inside one transaction. */
export interface Writer extends Reader, Pick<SqlRunner, 'run'> {
  /** A statement that was written with the `sql` tag. */
  execute(statement: Query): Promise<void>;
  create<T extends Table>(table: T, rows: readonly Rows[T][]): Promise<void>;
  /** False when there is no such row. */
  update<T extends Table>(table: T, id: string, changes: Partial<Rows[T]>): Promise<boolean>;
  /** Returns the rows that went, from which a deletion can be undone. */
  destroy<T extends Table>(table: T, where: Where<T>): Promise<Rows[T][]>;
}

// From 1,000 operations on, WatermelonDB rebuilds indexes for each batch.
const BATCH_SIZE = 500;

function rowOf<T extends Table>({ _raw: { _status, _changed, ...row } }: Model): Rows[T] {
  return row as Rows[T];
}

function fetchModels<T extends Table>(sql: SqlRunner, table: T, where: Where<T>): Promise<Model[]> {
  const clauses = Object.entries(where).map(([column, value]) =>
    Q.where(column, Array.isArray(value) ? Q.oneOf(value) : (value as Value)),
  );
  return modelsOn(sql).get(table).query(clauses).fetch();
}

export const readerOn = (sql: SqlRunner): Reader => ({
  all: (statement, args) => sql.all(statement, args),
  query: (query) => sql.all(query.sql, query.values as SqlValue[]),
  select: async <T extends Table>(table: T, where: Where<T> = {}) =>
    (await fetchModels(sql, table, where)).map(rowOf<T>),
});

export function writerOn(sql: SqlRunner): Writer {
  async function inBatches<T>(items: readonly T[], write: (batch: T[]) => Promise<void>): Promise<void> {
    for (let from = 0; from < items.length; from += BATCH_SIZE)
      await write(items.slice(from, from + BATCH_SIZE));
  }

  const change = (models: Model[], prepare: (model: Model) => Model): Promise<void> =>
    inBatches(models, (batch) => {
      const { database } = batch[0]!;
      return database.write(() => database.batch(batch.map(prepare)));
    });

  return {
    ...readerOn(sql),
    run: (statements) => sql.run(statements),
    execute: (statement) => sql.run([[statement.sql, [statement.values as SqlValue[]]]]),

    async create(table, rows) {
      if (rows.length === 1) {
        const database = modelsOn(sql);
        return database.write(() => database.batch(database.get(table).prepareCreateFromDirtyRaw(rows[0]!)));
      }
      return inBatches(rows, (batch) => sql.run(inserting(table, batch)));
    },

    async update(table, id, changes) {
      const models = await fetchModels(sql, table, { id });
      await change(models, (model) =>
        model.prepareUpdate(() => {
          for (const [column, value] of Object.entries(changes)) {
            model._dangerouslySetRawWithoutMarkingColumnChange(column, value as Value);
          }
        }),
      );
      return models.length > 0;
    },

    async destroy<T extends Table>(table: T, where: Where<T>) {
      const models = await fetchModels(sql, table, where);
      await change(models, (model) => model.prepareDestroyPermanently());
      return models.map(rowOf<T>);
    },
  };
}

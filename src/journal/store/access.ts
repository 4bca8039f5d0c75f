import { Q } from '@nozbe/watermelondb';
import type { Model } from '@nozbe/watermelondb';
import type { Value } from '@nozbe/watermelondb/QueryDescription';
import type { Sql } from '@/platform/database/driver';
import type { Rows, Table } from '../schema';
import { modelsOn } from './models';

export interface Reader extends Pick<Sql, 'all'> {
  /** Whole rows of one table. Joins and sums go through `all`. */
  select<T extends Table>(table: T, ...clauses: Q.Clause[]): Promise<Rows[T][]>;
}

/** Reads and writes inside one transaction. */
export interface Writer extends Reader, Pick<Sql, 'run'> {
  create<T extends Table>(table: T, rows: readonly Rows[T][]): Promise<void>;
  /** False when there is no such row. */
  update<T extends Table>(table: T, id: string, changes: Partial<Rows[T]>): Promise<boolean>;
  /** Returns the rows that went, from which a deletion can be undone. */
  destroy<T extends Table>(table: T, ...clauses: Q.Clause[]): Promise<Rows[T][]>;
}

// From 1,000 operations on, WatermelonDB rebuilds indexes for each batch.
const BATCH_SIZE = 500;

function rowOf<T extends Table>({ _raw: { _status, _changed, ...row } }: Model): Rows[T] {
  return row as Rows[T];
}

const fetchModels = (sql: Sql, table: Table, clauses: Q.Clause[]): Promise<Model[]> =>
  modelsOn(sql).get(table).query(clauses).fetch();

export const readerOn = (sql: Sql): Reader => ({
  all: (statement, args) => sql.all(statement, args),
  select: async <T extends Table>(table: T, ...clauses: Q.Clause[]) =>
    (await fetchModels(sql, table, clauses)).map(rowOf<T>),
});

export function writerOn(sql: Sql): Writer {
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

    create: (table, rows) =>
      inBatches(rows, (batch) => {
        const database = modelsOn(sql);
        const collection = database.get(table);
        return database.write(() =>
          database.batch(batch.map((row) => collection.prepareCreateFromDirtyRaw(row))),
        );
      }),

    async update(table, id, changes) {
      const models = await fetchModels(sql, table, [Q.where('id', id)]);
      await change(models, (model) =>
        model.prepareUpdate(() => {
          for (const [column, value] of Object.entries(changes)) {
            model._dangerouslySetRawWithoutMarkingColumnChange(column, value as Value);
          }
        }),
      );
      return models.length > 0;
    },

    async destroy<T extends Table>(table: T, ...clauses: Q.Clause[]) {
      const models = await fetchModels(sql, table, clauses);
      await change(models, (model) => model.prepareDestroyPermanently());
      return models.map(rowOf<T>);
    },
  };
}

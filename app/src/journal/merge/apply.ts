import { randomId } from '@/platform/crypto/random';
import type { SqlValue } from '@/platform/database/driver';
import { schema } from '../store/schema';
import type { Rows } from '../tables';
import type { Writer } from '../store/access';
import { inBulk } from '../summaries/triggers';
import { LINK_TARGETS, meter, PHOTO_WORK } from './contents';
import { ROWS_AT_ONCE } from '../batches';
import type { LinkTable, ReadPhoto, Report } from './contents';
import { MERGED_TABLES } from './plan';
import type { MergedTable, Plan } from './plan';

interface Step {
  work: number;
  run: () => Promise<void>;
}

function inBatches<T>(items: T[], run: (batch: T[]) => Promise<void>): Step[] {
  const steps: Step[] = [];
  for (let from = 0; from < items.length; from += ROWS_AT_ONCE) {
    const batch = items.slice(from, from + ROWS_AT_ONCE);
    steps.push({ work: batch.length, run: () => run(batch) });
  }
  return steps;
}

const forEachOf = <T>(
  writer: Writer,
  sql: string,
  items: T[],
  argumentsOf: (item: T) => SqlValue[],
): Step[] => inBatches(items, (batch) => writer.run([[sql, batch.map(argumentsOf)]]));

function recordSteps(writer: Writer, table: MergedTable, plan: Plan): Step[] {
  const { added, updated, removedIds } = plan[table];
  const columns = Object.keys(schema.tables[table]!.columns);
  const valuesOf = (row: Rows[MergedTable]): SqlValue[] =>
    [...columns, 'id'].map((column) => {
      const value = Reflect.get(row, column) as SqlValue | boolean;
      return typeof value === 'boolean' ? Number(value) : value;
    });
  const update = `update ${table} set ${columns.map((column) => `"${column}" = ?`).join()} where id = ?`;
  return [
    ...forEachOf(writer, `delete from ${table} where id = ?`, removedIds, (id) => [id]),
    ...forEachOf<Rows[MergedTable]>(writer, update, updated, valuesOf),
    ...inBatches<Rows[MergedTable]>(added, (batch) => writer.create(table, batch)),
  ];
}

function linkSteps(writer: Writer, table: LinkTable, { [table]: { added, removed } }: Plan): Step[] {
  const target = LINK_TARGETS[table];
  const remove = `delete from ${table} where activityId = ? and ${target} = ?`;
  return [
    ...forEachOf(writer, remove, removed, ({ activityId, targetId }) => [activityId, targetId]),
    ...inBatches(added, (batch) =>
      writer.create(
        table,
        batch.map(
          ({ activityId, targetId }) => ({ id: randomId(), activityId, [target]: targetId }) as never,
        ),
      ),
    ),
  ];
}

function photoSteps(writer: Writer, { photos }: Plan, readPhoto: ReadPhoto): Step[] {
  const insert = `insert into photos (id, contactId, sortOrder, createdAt, thumbnail, image)
                  values (?, ?, ?, ?, ?, ?)`;
  const reorder = 'update photos set sortOrder = ? where id = ?';
  return [
    ...forEachOf(writer, 'delete from photos where id = ?', photos.removedIds, (id) => [id]),
    ...forEachOf(writer, reorder, photos.updated, ({ id, sortOrder }) => [sortOrder, id]),
    ...photos.added.map(({ id, contactId, sortOrder, createdAt }) => ({
      work: PHOTO_WORK,
      async run() {
        const { thumbnail, image } = await readPhoto(id);
        await writer.run([[insert, [[id, contactId, sortOrder, createdAt, thumbnail, image]]]]);
      },
    })),
  ];
}

/** Carries out a plan that was made inside this same transaction. */
export async function applyMerge(
  writer: Writer,
  plan: Plan,
  readPhoto: ReadPhoto,
  report: Report,
): Promise<void> {
  // Two tags may have swapped names, so each first lets go of its own. No name holds a line break.
  const freeName = 'update tags set nameKey = char(10) || id where id = ?';
  const setPreference = 'insert or replace into preferences (name, value, updatedAt) values (?, ?, ?)';
  const steps = [
    ...forEachOf(writer, freeName, plan.tags.updated, ({ id }) => [id]),
    ...MERGED_TABLES.flatMap((table) => recordSteps(writer, table, plan)),
    ...linkSteps(writer, 'activityPeople', plan),
    ...linkSteps(writer, 'activityTags', plan),
    ...forEachOf(writer, setPreference, plan.preferences, (row) => [row.name, row.value, row.updatedAt]),
    ...photoSteps(writer, plan, readPhoto),
  ];
  const advance = meter(
    steps.reduce((sum, { work }) => sum + work, 0),
    report,
  );
  await inBulk(writer, plan.activities.added.length + plan.activities.updated.length, async () => {
    for (const { work, run } of steps) {
      await run();
      advance(work);
    }
  });
}

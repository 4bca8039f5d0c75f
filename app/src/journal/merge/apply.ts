import sql, { join, raw } from 'sql-template-tag';
import type { Sql } from 'sql-template-tag';
import { randomId } from '@/platform/crypto/random';
import { givenAway } from '@/platform/database/driver';
import type { SqlValue, Statement } from '@/platform/database/driver';
import { JSON_ROWS_AT_ONCE, PHOTOS_AT_ONCE, selectFromJson, toJsonRows } from '../batches';
import { inserting } from '../inserts';
import { writeBehind } from '../overlap';
import { among } from '../sqlParts';
import type { Writer } from '../store/access';
import { inBulk } from '../summaries/triggers';
import { columnsOf } from '../tables';
import type { Rows } from '../tables';
import { LINK_TARGETS, meter, PHOTO_WORK, RECORD_TABLES } from './contents';
import type { LinkTable, PhotoEntry, ReadPhotos, RecordTable, Report } from './contents';
import type { Plan } from './plan';

interface Step {
  work: number;
  /** Made when their turn comes, so that few are in memory. */
  statements: () => Statement[] | Promise<Statement[]>;
}

function inBatches<T>(
  items: readonly T[],
  statementsFor: (batch: T[]) => Statement[] | Promise<Statement[]>,
  { size = JSON_ROWS_AT_ONCE, work = 1 } = {},
): Step[] {
  const steps: Step[] = [];
  for (let from = 0; from < items.length; from += size) {
    const batch = items.slice(from, from + size);
    steps.push({ work: work * batch.length, statements: () => statementsFor(batch) });
  }
  return steps;
}

const once = (statement: Sql): Statement[] => [[statement.sql, [statement.values as SqlValue[]]]];

/** Runs a statement that reads these columns of the rows from a table named `given`. */
const withRows = (rows: readonly object[], columns: string[], statement: string): Step[] =>
  inBatches(rows, (batch) => [
    [
      `with given (${columns}) as (${selectFromJson(columns.length)}) ${statement}`,
      [[toJsonRows(batch, columns)]],
    ],
  ]);

const removing = (table: string, ids: string[]): Step[] =>
  inBatches(ids, (batch) => once(sql`delete from ${raw(table)} where id in ${among(batch)}`));

const updating = (table: string, columns: string[], rows: readonly object[]): Step[] =>
  withRows(
    rows,
    ['id', ...columns],
    `update ${table} set ${columns.map((name) => `${name} = given.${name}`)} from given where ${table}.id = given.id`,
  );

const replacing = (table: string, columns: string[], rows: readonly object[]): Step[] =>
  withRows(rows, columns, `insert or replace into ${table} (${columns}) select * from given`);

const recordSteps = (table: RecordTable, { [table]: { added, updated, removedIds } }: Plan): Step[] => [
  ...removing(table, removedIds),
  ...updating(table, Object.keys(columnsOf(table)), updated),
  ...inBatches<Rows[RecordTable]>(added, (batch) => inserting(table, batch)),
];

function linkSteps(table: LinkTable, { [table]: { added, removed } }: Plan): Step[] {
  const columns = ['activityId', LINK_TARGETS[table]];
  // Ids that count up from a random start fill their index in order. The backup may give a link twice.
  const insert = `insert into ${table} (id, _changed, _status, ${columns})
    select ? || printf('%03d', key), '', 'created', value ->> 0, value ->> 1 from json_each(?)
    where true on conflict do nothing`;
  return [
    ...withRows(removed, columns, `delete from ${table} where (${columns}) in given`),
    ...inBatches<object>(added, (batch) => [[insert, [[randomId(), toJsonRows(batch, columns)]]]]),
  ];
}

async function insertingPhotos(photos: PhotoEntry[], readPhotos: ReadPhotos): Promise<Statement[]> {
  const pictures = await readPhotos(photos.map(({ id }) => id));
  const rows = photos.map(({ id, contactId, sortOrder, createdAt }) => {
    const { thumbnail, image } = pictures.get(id)!;
    return sql`(${id}, ${contactId}, ${sortOrder}, ${createdAt}, ${givenAway(thumbnail)}, ${givenAway(image)})`;
  });
  return once(
    sql`insert into photos (id, contactId, sortOrder, createdAt, thumbnail, image) values ${join(rows)}`,
  );
}

const photoSteps = ({ photos }: Plan, readPhotos: ReadPhotos): Step[] => [
  ...removing('photos', photos.removedIds),
  ...updating('photos', ['contactId', 'sortOrder'], photos.updated),
  ...inBatches(photos.added, (batch) => insertingPhotos(batch, readPhotos), {
    size: PHOTOS_AT_ONCE,
    work: PHOTO_WORK,
  }),
];

/** Carries out a plan that was made inside this same transaction. */
export async function applyMerge(
  writer: Writer,
  plan: Plan,
  readPhotos: ReadPhotos,
  report: Report,
): Promise<void> {
  const rows = [
    // Two tags may have swapped names, so each first lets go of its own. No name holds a line break.
    ...withRows(plan.tags.updated, ['id'], 'update tags set nameKey = char(10) || id where id in given'),
    ...RECORD_TABLES.flatMap((table) => recordSteps(table, plan)),
    ...linkSteps('activityPeople', plan),
    ...linkSteps('activityTags', plan),
    ...replacing('preferences', ['name', 'value', 'updatedAt'], plan.preferences),
    ...replacing('absorbed', ['id', 'intoId', 'updatedAt', 'fingerprint'], plan.absorbed),
  ];
  const photos = photoSteps(plan, readPhotos);
  const advance = meter(
    [...rows, ...photos].reduce((sum, { work }) => sum + work, 0),
    report,
  );
  async function* batchesOf(steps: Step[]): AsyncGenerator<Statement[]> {
    for (const { work, statements } of steps) {
      yield statements();
      advance(work);
    }
  }
  const activities = plan.activities.added.length + plan.activities.updated.length;
  await inBulk(writer, activities, () => writeBehind(writer, batchesOf(rows)));
  // After the recount, since they push the rows that it reads out of SQLite's cache.
  await writeBehind(writer, batchesOf(photos));
}

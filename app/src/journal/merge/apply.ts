import sql, { raw } from 'sql-template-tag';
import { randomId } from '@/platform/crypto/random';
import { ROWS_AT_ONCE, selectFromJson, toJsonRows } from '../batches';
import { among } from '../sqlParts';
import type { Writer } from '../store/access';
import { inBulk } from '../summaries/triggers';
import { columnsOf } from '../tables';
import type { Rows } from '../tables';
import { LINK_TARGETS, meter, PHOTO_WORK, RECORD_TABLES } from './contents';
import type { LinkTable, ReadPhoto, RecordTable, Report } from './contents';
import type { Plan } from './plan';

interface Step {
  work: number;
  run: (writer: Writer) => Promise<void>;
}

function inBatches<T>(items: readonly T[], run: (writer: Writer, batch: T[]) => Promise<void>): Step[] {
  const steps: Step[] = [];
  for (let from = 0; from < items.length; from += ROWS_AT_ONCE) {
    const batch = items.slice(from, from + ROWS_AT_ONCE);
    steps.push({ work: batch.length, run: (writer) => run(writer, batch) });
  }
  return steps;
}

/** Runs a statement that reads these columns of the rows from a table named `given`. */
const withRows = (rows: readonly object[], columns: string[], statement: string): Step[] =>
  inBatches(rows, (writer, batch) =>
    writer.run([
      [
        `with given (${columns}) as (${selectFromJson(columns.length)}) ${statement}`,
        [[toJsonRows(batch, columns)]],
      ],
    ]),
  );

const removing = (table: string, ids: string[]): Step[] =>
  inBatches(ids, (writer, batch) =>
    writer.execute(sql`delete from ${raw(table)} where id in ${among(batch)}`),
  );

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
  ...inBatches<Rows[RecordTable]>(added, (writer, batch) => writer.create(table, batch)),
];

function linkSteps(table: LinkTable, { [table]: { added, removed } }: Plan): Step[] {
  const columns = ['activityId', LINK_TARGETS[table]];
  // Ids that count up from a random start fill their index in order. The backup may give a link twice.
  const insert = `insert into ${table} (id, _changed, _status, ${columns})
    select ? || printf('%03d', key), '', 'created', value ->> 0, value ->> 1 from json_each(?)
    where true on conflict do nothing`;
  return [
    ...withRows(removed, columns, `delete from ${table} where (${columns}) in given`),
    ...inBatches<object>(added, (writer, batch) =>
      writer.run([[insert, [[randomId(), toJsonRows(batch, columns)]]]]),
    ),
  ];
}

const photoSteps = ({ photos }: Plan, readPhoto: ReadPhoto): Step[] => [
  ...removing('photos', photos.removedIds),
  ...updating('photos', ['contactId', 'sortOrder'], photos.updated),
  ...photos.added.map(({ id, contactId, sortOrder, createdAt }) => ({
    work: PHOTO_WORK,
    async run(writer: Writer) {
      const { thumbnail, image } = await readPhoto(id);
      await writer.execute(
        sql`insert into photos (id, contactId, sortOrder, createdAt, thumbnail, image)
            values (${id}, ${contactId}, ${sortOrder}, ${createdAt}, ${thumbnail}, ${image})`,
      );
    },
  })),
];

/** Carries out a plan that was made inside this same transaction. */
export async function applyMerge(
  writer: Writer,
  plan: Plan,
  readPhoto: ReadPhoto,
  report: Report,
): Promise<void> {
  const steps = [
    // Two tags may have swapped names, so each first lets go of its own. No name holds a line break.
    ...withRows(plan.tags.updated, ['id'], 'update tags set nameKey = char(10) || id where id in given'),
    ...RECORD_TABLES.flatMap((table) => recordSteps(table, plan)),
    ...linkSteps('activityPeople', plan),
    ...linkSteps('activityTags', plan),
    ...replacing('preferences', ['name', 'value', 'updatedAt'], plan.preferences),
    ...replacing('absorbed', ['id', 'intoId', 'updatedAt', 'fingerprint'], plan.absorbed),
    ...photoSteps(plan, readPhoto),
  ];
  const advance = meter(
    steps.reduce((sum, { work }) => sum + work, 0),
    report,
  );
  await inBulk(writer, plan.activities.added.length + plan.activities.updated.length, async () => {
    for (const { work, run } of steps) {
      await run(writer);
      advance(work);
    }
  });
}

import sql, { raw } from 'sql-template-tag';
import type { Sql } from 'sql-template-tag';
import { ACTIVITY, RATING, TAG } from '@/domain/records';
import type { Activity, ActivityValues } from '@/domain/records';
import { allOf, among, asJson, columnList } from '../sqlParts';
import type { Reader } from '../store/access';
import { fromStored } from '../tables';
import { sourceOf } from './filter';

/** Stands for an activity in a long list, until its row is near the screen. */
export interface Entry {
  /** The activity's number in this journal, which also orders those of the same start. */
  position: number;
}

export type ListedActivity = Activity & Entry;

/** How many of a list's rows are read at a time. */
export const PAGE_SIZE = 32;

type ActivityRow = Record<keyof ActivityValues, unknown> &
  Entry &
  Record<'id' | 'people' | 'tags', string> & { rating: string | null };

type Order = 'asc' | 'desc';

const byStart = (order: Order): Sql => raw(`order by a.localStart ${order}, a.rowid ${order}`);

/** What follows a select's columns, to pick the first activities `a` that meet the conditions. */
export const picking = (conditions: readonly Sql[], order: Order, limit: number, source: Sql): Sql =>
  sql`from ${source} where ${allOf(conditions)} ${byStart(order)} limit ${limit}`;

const PERSON = sql`json_object('id', c.id, 'name', c.name)`;

// A row shows a photo, and need not ask for one where there is none.
const PICTURED_PERSON = sql`json_object('id', c.id, 'name', c.name,
  'hasPhoto', json(iif(exists (select 1 from photos where contactId = c.id), 'true', 'false')))`;

const whole = (person: Sql): Sql => sql`a.rowid position, a.id, ${columnList(ACTIVITY, 'a')},
  (select json_group_array(${person} order by c.nameKey)
   from activityPeople p join contacts c on c.id = p.contactId where p.activityId = a.id) people,
  (select json_group_array(${asJson(TAG, 't', 'id')} order by t.nameKey)
   from activityTags l join tags t on t.id = l.tagId where l.activityId = a.id) tags,
  (select ${asJson(RATING, 'r')} from ratings r where r.activityId = a.id) rating`;

/** The inner query gives the positions, so that people and tags are gathered for those rows alone. */
async function selectWhole(
  reader: Reader,
  positions: Sql,
  order: Order,
  person = PERSON,
): Promise<ListedActivity[]> {
  const rows = await reader.query<ActivityRow>(
    sql`select ${whole(person)} from activities a where a.rowid in ${positions} ${byStart(order)}`,
  );
  return rows.map((row) => ({
    ...fromStored(ACTIVITY, row),
    id: row.id,
    position: row.position,
    people: JSON.parse(row.people),
    tags: JSON.parse(row.tags),
    rating: row.rating && JSON.parse(row.rating),
  }));
}

/** Whole activities, in one query however many there are. */
export const selectActivities = (
  reader: Reader,
  conditions: readonly Sql[],
  order: Order,
  limit = -1,
  source = sourceOf({}),
): Promise<ListedActivity[]> =>
  selectWhole(reader, sql`(select a.rowid ${picking(conditions, order, limit, source)})`, order);

/** The activities of a stretch of a list, by their positions. */
export async function readActivitiesAt(
  reader: Reader,
  entries: readonly Entry[],
): Promise<Record<number, Activity>> {
  const activities = await selectWhole(
    reader,
    among(entries.map(({ position }) => position)),
    'desc',
    PICTURED_PERSON,
  );
  return Object.fromEntries(activities.map((activity) => [activity.position, activity]));
}

export async function findActivity(reader: Reader, id: string): Promise<Activity | null> {
  const [activity] = await selectActivities(reader, [sql`a.id = ${id}`], 'asc');
  return activity ?? null;
}

/** Whether any activity turned from planned to past, or back, as the clock moved. */
export async function startsBetween(reader: Reader, before: number, after: number): Promise<boolean> {
  const found = await reader.query(
    sql`select 1 from activities where startAt > ${Math.min(before, after)} and startAt <= ${Math.max(before, after)} limit 1`,
  );
  return found.length > 0;
}

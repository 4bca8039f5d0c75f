import type { Activity, ActivityValues, Day, Kind } from '@/domain/records';
import type { SqlValue } from '@/platform/database/driver';
import type { Reader } from '../store/access';

export interface ActivityFilter {
  contactId?: string;
  tagId?: string;
  kinds?: readonly Kind[];
  /** Any of these, exactly as written. */
  places?: readonly string[];
  /** The first and last local day, both included. */
  from?: Day;
  to?: Day;
}

/** A condition on `activities a`, with its arguments. */
export type Condition = readonly [sql: string, ...args: SqlValue[]];

export const happenedBy = (now: number): Condition => ['not a.cancelled and +a.startAt <= ?', now];

export function conditionsOf({ contactId, tagId, kinds, places, from, to }: ActivityFilter): Condition[] {
  const conditions: Condition[] = [];
  if (contactId)
    conditions.push([
      'exists (select 1 from activityPeople where activityId = a.id and contactId = ?)',
      contactId,
    ]);
  if (tagId)
    conditions.push(['exists (select 1 from activityTags where activityId = a.id and tagId = ?)', tagId]);
  if (kinds) conditions.push([`a.kind in (${kinds.map(() => '?').join()})`, ...kinds]);
  if (places) conditions.push([`a.place in (${places.map(() => '?').join()})`, ...places]);
  if (from) conditions.push(['a.localStart >= ?', from]);
  if (to) conditions.push(['a.localStart < ?', `${to}T24`]);
  return conditions;
}

/** Where to look for a filter's activities, named `a`. A person's or a tag's are read in their order, and no others. */
export function sourceOf({ contactId, tagId }: ActivityFilter): Condition {
  const ownerId = contactId || tagId;
  if (!ownerId) return ['activities a'];
  return [
    `(select a.rowid rowid, o.localStart, a.id, a.kind, a.startAt, a.day, a.place, a.cancelled
      from ${contactId ? 'peopleByTime' : 'tagsByTime'} o cross join activities a on a.id = o.activityId
      where o.ownerId = ?) a`,
    ownerId,
  ];
}

const joinedBy =
  (operator: string, ofNone: string) =>
  (conditions: readonly Condition[]): Condition => [
    conditions.map(([sql]) => `(${sql})`).join(` ${operator} `) || ofNone,
    ...conditions.flatMap(([, ...args]) => args),
  ];

export const allOf = joinedBy('and', 'true');
export const anyOf = joinedBy('or', 'false');

/** Stands for an activity in a long list, until its row is near the screen. */
export interface Entry {
  /** The activity's number in this journal, which also orders those of the same start. */
  position: number;
}

export type ListedActivity = Activity & Entry;

/** How many of a list's rows are read at a time. */
export const PAGE_SIZE = 32;

type ActivityRow = Omit<ActivityValues, 'cancelled'> &
  Record<'id' | 'people' | 'tags', string> &
  Record<'cancelled' | 'position', number> & { rating: string | null };

type Order = 'asc' | 'desc';

const byStart = (order: Order): string => `order by a.localStart ${order}, a.rowid ${order}`;

/** What follows a select's columns, to pick the first activities `a` that meet the conditions. */
export function picking(
  conditions: readonly Condition[],
  order: Order,
  limit: number,
  [source, ...owner]: Condition,
): Condition {
  const [where, ...args] = allOf(conditions);
  return [`from ${source} where ${where} ${byStart(order)} limit ?`, ...owner, ...args, limit];
}

/** The inner query gives the positions, so that people and tags are gathered for those rows alone. */
async function selectWhole(
  reader: Reader,
  [positions, ...args]: Condition,
  order: Order,
): Promise<ListedActivity[]> {
  const rows = await reader.all<ActivityRow>(
    `select a.rowid position, a.id, kind, startAt, day, time, durationMin, place, notes, protection, cancelled,
       (select json_group_array(json_object('id', c.id, 'name', c.name) order by c.nameKey)
        from activityPeople p join contacts c on c.id = p.contactId where p.activityId = a.id) people,
       (select json_group_array(json_object('id', t.id, 'name', t.name, 'color', t.color) order by t.nameKey)
        from activityTags l join tags t on t.id = l.tagId where l.activityId = a.id) tags,
       (select json_object('overall', overall, 'chemistry', chemistry, 'satisfaction', satisfaction,
                           'seeAgain', seeAgain, 'note', note)
        from ratings where activityId = a.id) rating
     from activities a
     where a.rowid in (${positions}) ${byStart(order)}`,
    args,
  );
  return rows.map((row) => ({
    ...row,
    cancelled: row.cancelled === 1,
    people: JSON.parse(row.people),
    tags: JSON.parse(row.tags),
    rating: row.rating && JSON.parse(row.rating),
  }));
}

/** Whole activities, in one query however many there are. */
export function selectActivities(
  reader: Reader,
  conditions: readonly Condition[],
  order: Order,
  limit = -1,
  source = sourceOf({}),
): Promise<ListedActivity[]> {
  const [picked, ...args] = picking(conditions, order, limit, source);
  return selectWhole(reader, [`select a.rowid ${picked}`, ...args], order);
}

/** The activities of a stretch of a list, by their positions. */
export async function readActivitiesAt(
  reader: Reader,
  entries: readonly Entry[],
): Promise<Record<number, Activity>> {
  const positions = JSON.stringify(entries.map(({ position }) => position));
  const activities = await selectWhole(reader, ['select value from json_each(?)', positions], 'desc');
  return Object.fromEntries(activities.map((activity) => [activity.position, activity]));
}

export async function findActivity(reader: Reader, id: string): Promise<Activity | null> {
  const [activity] = await selectActivities(reader, [['a.id = ?', id]], 'asc');
  return activity ?? null;
}

/** Whether any activity turned from planned to past, or back, as the clock moved. */
export async function startsBetween(reader: Reader, before: number, after: number): Promise<boolean> {
  const found = await reader.all('select 1 from activities where startAt > ? and startAt <= ? limit 1', [
    Math.min(before, after),
    Math.max(before, after),
  ]);
  return found.length > 0;
}

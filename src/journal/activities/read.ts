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

/** Where a page ended: the last activity's local start and position. */
export type Place = readonly [localStart: string, position: number];

/** Comes after that place in the order. The first half alone is what lets an index skip to it. */
export function beyond([localStart, position]: Place, order: 'asc' | 'desc'): Condition {
  const sign = order === 'asc' ? '>' : '<';
  return [
    `a.localStart ${sign}= ? and (a.localStart <> ? or a.rowid ${sign} ?)`,
    localStart,
    localStart,
    position,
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

/** An activity, with the number that orders it among those of the same start. */
export interface ListedActivity extends Activity {
  position: number;
}

type ActivityRow = Omit<ActivityValues, 'cancelled'> &
  Record<'id' | 'people' | 'tags', string> &
  Record<'cancelled' | 'position', number> & { rating: string | null };

/** Whole activities, in one query however many there are. */
export async function selectActivities(
  reader: Reader,
  conditions: readonly Condition[],
  order: 'asc' | 'desc',
  limit = -1,
  [source, ...owner]: Condition = sourceOf({}),
): Promise<ListedActivity[]> {
  const [where, ...args] = allOf(conditions);
  const byStart = `order by a.localStart ${order}, a.rowid ${order}`;
  // The inner query picks the page, so that people and tags are gathered for its rows alone.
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
     where a.rowid in (select a.rowid from ${source} where ${where} ${byStart} limit ?)
     ${byStart}`,
    [...owner, ...args, limit],
  );
  return rows.map((row) => ({
    ...row,
    cancelled: row.cancelled === 1,
    people: JSON.parse(row.people),
    tags: JSON.parse(row.tags),
    rating: row.rating && JSON.parse(row.rating),
  }));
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

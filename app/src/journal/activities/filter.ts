import sql, { raw } from 'sql-template-tag';
import type { Sql } from 'sql-template-tag';
import { ACTIVITY } from '@/domain/records';
import type { Day, Kind } from '@/domain/records';
import type { Weekday } from '@/domain/time';
import { among, columnList } from '../sqlParts';

// Every condition here speaks of `activities a`.

export interface ActivityFilter {
  contactId?: string;
  /** Only those with "Just me", or with false only the others. */
  solo?: boolean;
  tagId?: string;
  /** A second tag that they must have too. */
  alsoTagId?: string;
  kinds?: readonly Kind[];
  /** Any of these, exactly as written. */
  places?: readonly string[];
  /** The first and last local day, both included. */
  from?: Day;
  to?: Day;
  /** Only those that had happened at this instant, which leaves out the planned and the cancelled. */
  happenedBy?: number;
  /** Exactly these activities, for a figure that no other filter describes. */
  ids?: readonly string[];
  /** With any of these people. */
  contactIds?: readonly string[];
  weekday?: Weekday;
  /** Those that started in any of these hours of the day. */
  hours?: readonly number[];
  /** The shortest and the longest length, both included. */
  minutes?: readonly [least: number, most: number];
  /** Only those for which the owner gave this. */
  given?: keyof typeof GIVEN;
}

const rated = (part: string): Sql =>
  raw(`exists (select 1 from ratings where activityId = a.id and ${part} is not null)`);

const GIVEN = {
  overall: rated('overall'),
  satisfaction: rated('satisfaction'),
  cost: sql`a.cost is not null`,
  length: sql`a.durationMin is not null`,
};

/** What the Person filter holds in place of a contact's id, for solo activities. */
export const JUST_ME = 'just me';

export const personFilter = (who: string | undefined): ActivityFilter =>
  who === JUST_ME ? { solo: true } : { contactId: who };

export const happenedBy = (now: number): Sql => sql`not a.cancelled and +a.startAt <= ${now}`;

export function conditionsOf(filter: ActivityFilter): Sql[] {
  const { contactId, solo, tagId, kinds, places, from, to, ids } = filter;
  const { contactIds, weekday, hours, minutes, given } = filter;
  return [
    contactId &&
      sql`exists (select 1 from activityPeople where activityId = a.id and contactId = ${contactId})`,
    solo !== undefined && (solo ? sql`a.solo` : sql`not a.solo`),
    ...[tagId, filter.alsoTagId].map(
      (id) => id && sql`exists (select 1 from activityTags where activityId = a.id and tagId = ${id})`,
    ),
    kinds && sql`a.kind in ${among(kinds)}`,
    places && sql`a.place in ${among(places)}`,
    from && sql`a.localStart >= ${from}`,
    to && sql`a.localStart < ${`${to}T24`}`,
    filter.happenedBy !== undefined && happenedBy(filter.happenedBy),
    ids && sql`a.id in ${among(ids)}`,
    contactIds &&
      sql`exists (select 1 from activityPeople where activityId = a.id and +contactId in ${among(contactIds)})`,
    weekday !== undefined && sql`strftime('%w', a.day) = ${String(weekday)}`,
    hours && sql`cast(a.time as integer) in ${among(hours)}`,
    minutes && sql`a.durationMin between ${minutes[0]} and ${minutes[1]}`,
    given && GIVEN[given],
  ].filter((condition): condition is Sql => Boolean(condition));
}

export const isFiltered = (filter: ActivityFilter): boolean => conditionsOf(filter).length > 0;

// All but localStart, which must be the order's own for SQLite to read in that order.
const COLUMNS = columnList(ACTIVITY, 'a');

/** Where to look for a filter's activities. A person's or a tag's are read in their order, and no others. */
export function sourceOf({ contactId, tagId }: ActivityFilter): Sql {
  const ownerId = contactId || tagId;
  if (!ownerId) return sql`activities a`;
  return sql`(select a.rowid rowid, o.localStart, a.id, ${COLUMNS}
    from ${raw(contactId ? 'peopleByTime' : 'tagsByTime')} o cross join activities a on a.id = o.activityId
    where o.ownerId = ${ownerId}) a`;
}

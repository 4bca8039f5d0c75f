import sql from 'sql-template-tag';
import type { Sql } from 'sql-template-tag';
import { sourcesOf } from '@/domain/trends/sources';
import type { FirstDate, SharedTotals, Source } from '@/domain/trends/sources';
import type { Totals } from '@/domain/trends/totals';
import { happenedBy } from '../activities/filter';
import type { Reader } from '../store/access';
import { DAY_SUMS, shares } from '../summaries/sums';
import { matching, readFrame } from './scope';
import type { Scope, TrendsQuery } from './scope';
import { readPersonTotals } from './totals';

/** Of these people's first dates in the whole journal, those that are in the scope. */
function readFirstDates(reader: Reader, contactIds: string[], scope: Scope): Promise<FirstDate[]> {
  const dateAfter = (skipped: number): Sql =>
    sql`(select a.id from peopleByTime o cross join activities a on a.id = o.activityId
      where o.ownerId = json_each.value and a.kind <> 'sex' and ${happenedBy(scope.happenedBy)}
      order by o.localStart, o.activityId limit 1 offset ${skipped})`;
  return reader.query(
    sql`select json_each.value contactId, a.id activityId, ${dateAfter(1)} is not null followedUp
      from json_each(${JSON.stringify(contactIds)}) cross join activities a on a.id = ${dateAfter(0)}
      where ${matching(scope)}`,
  );
}

async function readShared(reader: Reader, scope: Scope): Promise<SharedTotals[]> {
  const source = sql`(select activityId from activityPeople group by 1 having count(*) > 1) several
    cross join activities a on a.id = several.activityId`;
  const people = '(select json_group_array(contactId) from activityPeople where activityId = a.id) people';
  const rows = await reader.query<Totals & { people: string }>(
    shares(DAY_SUMS, people, source, matching(scope)),
  );
  return rows.map((row) => Object.assign(row, { contactIds: JSON.parse(row.people) as string[] }));
}

export interface Sources {
  scope: Scope;
  sources: Source[];
}

export async function readSources(reader: Reader, query: TrendsQuery, now: number): Promise<Sources> {
  const { scope } = await readFrame(reader, query, now);
  const people = await readPersonTotals(reader, scope);
  const daters = people.filter(({ dates }) => dates > 0).map(({ id }) => id);
  const [firstDates, shared] = await Promise.all([
    readFirstDates(reader, daters, scope),
    readShared(reader, scope),
  ]);
  return { scope, sources: sourcesOf(people, firstDates, shared) };
}

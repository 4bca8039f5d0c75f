import sql from 'sql-template-tag';
import type { Sql } from 'sql-template-tag';
import { byHowMet, sourcesOf } from '@/domain/trends/sources';
import type { FirstDate, SharedTotals, Source } from '@/domain/trends/sources';
import { happenedBy } from '../activities/filter';
import type { Reader } from '../store/access';
import { DAY_SUMS, shares } from '../summaries/sums';
import { matching, readFrame } from './scope';
import type { Scope, TrendsQuery } from './scope';
import { readPersonTotals } from './totals';

/** Of these people's first dates in the whole journal, those in the scope. The day sums rule most out cheaply. */
function readFirstDates(reader: Reader, contactIds: string[], scope: Scope): Promise<FirstDate[]> {
  const dateAfter = (skipped: number): Sql =>
    sql`(select a.id from peopleByTime o cross join activities a on a.id = o.activityId
      where o.ownerId = json_each.value and a.kind <> 'sex' and ${happenedBy(scope.happenedBy)}
      order by o.localStart, o.activityId limit 1 offset ${skipped})`;
  return reader.query(
    sql`select json_each.value contactId, a.id activityId, ${dateAfter(1)} is not null followedUp
      from json_each(${JSON.stringify(contactIds)}) cross join activities a on a.id = ${dateAfter(0)}
      where ${matching(scope)} and not exists (
        select 1 from daySums where ownerId = json_each.value and day < ${scope.from} and dates > 0
      )`,
  );
}

function readShared(reader: Reader, groups: string[][], scope: Scope): Promise<SharedTotals[]> {
  const source = sql`(select way.key "group", o.activityId, count(*) people
      from json_each(${JSON.stringify(groups)}) way cross join json_each(way.value) person
      cross join peopleByTime o on o.ownerId = person.value and o.localStart >= ${scope.from}
      group by 1, 2 having people > 1) several
    cross join activities a on a.id = several.activityId`;
  return reader.query(shares(DAY_SUMS, '"group", people', source, matching(scope)));
}

export interface Sources {
  scope: Scope;
  sources: Source[];
}

export async function readSources(reader: Reader, query: TrendsQuery, now: number): Promise<Sources> {
  const { scope } = await readFrame(reader, query, now);
  const people = await readPersonTotals(reader, scope);
  const groups = byHowMet(people);
  const daters = people.filter(({ dates }) => dates > 0).map(({ id }) => id);
  const [firstDates, shared] = await Promise.all([
    readFirstDates(reader, daters, scope),
    readShared(
      reader,
      groups.map((group) => group.map(({ id }) => id)),
      scope,
    ),
  ]);
  return { scope, sources: sourcesOf(groups, firstDates, shared) };
}

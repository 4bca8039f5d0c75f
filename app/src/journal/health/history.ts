import sql from 'sql-template-tag';
import { historyOf } from '@/domain/clinic/history';
import type { Encounter, PartnerContact, SexHistory } from '@/domain/clinic/history';
import { periodOf } from '@/domain/clinic/lookBack';
import type { LookBack, LookBackPeriod } from '@/domain/clinic/lookBack';
import type { Day, Test } from '@/domain/records';
import { dayOf } from '@/domain/time';
import { DISTINCTION, withDistinction } from '../contacts/distinction';
import { among } from '../sqlParts';
import type { Reader } from '../store/access';
import { counted } from '../trends/scope';
import { listTests } from './tests';

const SEX = ['sex', 'both'] as const;

type EncounterRow = Pick<Encounter, 'id' | 'day' | 'protection'> &
  Record<'methods' | 'people' | 'deletedPeople', string> & { someoneElse: number };

async function readEncounters(reader: Reader, from: Day, now: number): Promise<Encounter[]> {
  const rows = await reader.query<EncounterRow>(
    sql`select a.id, a.day, a.protection, a.methods, a.someoneElse, a.deletedPeople,
          (select json_group_array(contactId) from activityPeople where activityId = a.id) people
        from activities a where ${counted({ kinds: SEX, from }, now)} order by a.localStart desc, a.rowid desc`,
  );
  return rows.map(({ id, day, protection, methods, someoneElse, people, deletedPeople }) => ({
    id,
    day,
    protection,
    methods: methods === '[]' ? [] : JSON.parse(methods),
    someoneElse: Boolean(someoneElse),
    partnerIds:
      deletedPeople === '[]'
        ? JSON.parse(people)
        : [...new Set<string>([...JSON.parse(people), ...JSON.parse(deletedPeople)])],
  }));
}

/** Those of these partners with whom there was sex before a day. */
async function readEarlierIds(reader: Reader, ids: string[], before: Day, now: number): Promise<Set<string>> {
  const wasSex = counted({ kinds: SEX }, now);
  const rows = await reader.query<{ id: string }>(
    sql`select value id from json_each(${JSON.stringify(ids)}) where exists (
          select 1 from peopleByTime o cross join activities a on a.id = o.activityId
          where o.ownerId = json_each.value and o.localStart < ${before} and ${wasSex})
        union
        select json_each.value from activities a indexed by activities_with_deleted_people, json_each(a.deletedPeople)
        where a.deletedPeople <> '[]' and a.localStart < ${before} and ${wasSex}`,
  );
  return new Set(rows.map(({ id }) => id));
}

/** From the start of a day until now. */
export async function readSexHistory(reader: Reader, from: Day, now: number): Promise<SexHistory> {
  const encounters = await readEncounters(reader, from, now);
  const ids = [...new Set(encounters.flatMap(({ partnerIds }) => partnerIds))];
  const [contacts, earlierIds] = await Promise.all([
    reader.query<PartnerContact>(
      sql`select id, name, nickname, howMet, phone, email, ${DISTINCTION} from contacts c where id in ${among(ids)}`,
    ),
    readEarlierIds(reader, ids, from, now),
  ]);
  return historyOf(encounters, contacts.map(withDistinction), earlierIds);
}

export interface Health {
  /** Newest first. */
  tests: Test[];
  period: LookBackPeriod;
  history: SexHistory;
}

export async function readHealth(reader: Reader, lookBack: LookBack, now: number): Promise<Health> {
  const tests = await listTests(reader);
  const period = periodOf(lookBack, dayOf(now), tests);
  return { tests, period, history: await readSexHistory(reader, period.from, now) };
}

export interface WhoToTell extends Omit<Health, 'tests'> {
  test: Test;
}

/** Everyone in the look-back before a test, and since. Null when there is no such test. */
export async function readWhoToTell(
  reader: Reader,
  testId: string,
  lookBack: LookBack,
  now: number,
): Promise<WhoToTell | null> {
  const tests = await listTests(reader);
  const test = tests.find(({ id }) => id === testId);
  if (!test) return null;
  const period = periodOf(lookBack, test.day, tests);
  return { test, period, history: await readSexHistory(reader, period.from, now) };
}

import sql from 'sql-template-tag';
import { birthdayIn, bornBy } from '@/domain/birthday';
import { daysOfMonth } from '@/domain/calendar';
import type { Month } from '@/domain/calendar';
import { KINDS } from '@/domain/records';
import type { Birthday, Day, Kind, Person } from '@/domain/records';
import { allOf } from '../sqlParts';
import type { Reader } from '../store/access';
import { conditionsOf, isFiltered } from './filter';
import type { ActivityFilter } from './filter';

/** A day's activities of one kind, either planned or past. */
export interface DayMark {
  kind: Kind;
  planned: boolean;
  count: number;
}

export interface DayMarks {
  marks: DayMark[];
  /** Each once, in the order of the day. */
  people: Person[];
  birthdays: Person[];
  testIds: string[];
}

/** Only the days that have something. */
export type MonthMarks = Record<Day, DayMarks>;

export async function readMonth(
  reader: Reader,
  month: Month,
  filter: ActivityFilter,
  now: number,
): Promise<MonthMarks> {
  const { from, to } = daysOfMonth(month);
  const where = allOf([...conditionsOf({ ...filter, from, to }), sql`not a.cancelled`]);
  const [counts, people, born, tests] = await Promise.all([
    reader.query<{ day: Day; kind: Kind; planned: number; count: number }>(
      sql`select day, kind, startAt > ${now} planned, count(*) count from activities a
       where ${where} group by day, kind, planned`,
    ),
    reader.query<Person & { day: Day }>(
      sql`select a.day, c.id, c.name from activities a cross join activityPeople p on p.activityId = a.id
       cross join contacts c on c.id = p.contactId
       where ${where} group by a.day, c.id order by min(a.localStart), c.nameKey`,
    ),
    reader.query<Person & { birthday: Birthday }>(
      sql`select id, name, birthday from contacts
       where substr(birthday, -5, 2) = ${month.slice(5)} and status <> 'ended' and id = coalesce(${filter.contactId ?? null}, id)`,
    ),
    isFiltered(filter)
      ? []
      : reader.query<{ id: string; day: Day }>(
          sql`select id, day from tests where day between ${from} and ${to}`,
        ),
  ]);

  const days: MonthMarks = {};
  const on = (day: Day): DayMarks => (days[day] ??= { marks: [], people: [], birthdays: [], testIds: [] });
  counts.sort((a, b) => KINDS.indexOf(a.kind) - KINDS.indexOf(b.kind) || a.planned - b.planned);
  for (const { day, kind, planned, count } of counts)
    on(day).marks.push({ kind, planned: planned === 1, count });
  for (const { day, ...person } of people) on(day).people.push(person);
  for (const { birthday, ...person } of born) {
    const day = birthdayIn(Number(month.slice(0, 4)), birthday);
    if (bornBy(day, birthday)) on(day).birthdays.push(person);
  }
  for (const { id, day } of tests) on(day).testIds.push(id);
  return days;
}

import sql from 'sql-template-tag';
import { birthdayIn, bornBy } from '@/domain/birthday';
import { daysOfMonth } from '@/domain/calendar';
import type { Month } from '@/domain/calendar';
import type { Birthday, Day, Kind, Person } from '@/domain/records';
import type { Reader } from '../store/access';
import { allOf } from '../sqlParts';
import { conditionsOf } from './filter';
import type { ActivityFilter } from './filter';

/** A day's activities of one kind, either planned or past. */
export interface DayMark {
  day: Day;
  kind: Kind;
  planned: number;
  count: number;
}

export interface MonthMarks {
  marks: DayMark[];
  birthdays: (Person & { day: Day })[];
}

export async function readMonth(
  reader: Reader,
  month: Month,
  filter: ActivityFilter,
  now: number,
): Promise<MonthMarks> {
  const where = allOf([...conditionsOf({ ...filter, ...daysOfMonth(month) }), sql`not a.cancelled`]);
  const [marks, born] = await Promise.all([
    reader.query<DayMark>(
      sql`select day, kind, startAt > ${now} planned, count(*) count from activities a
       where ${where} group by day, kind, planned order by day, kind = 'both', kind, planned`,
    ),
    reader.query<Person & { birthday: Birthday }>(
      sql`select id, name, birthday from contacts
       where substr(birthday, -5, 2) = ${month.slice(5)} and status <> 'ended' and id = coalesce(${filter.contactId ?? null}, id)`,
    ),
  ]);
  const birthdays = born
    .map((person) => ({ ...person, day: birthdayIn(Number(month.slice(0, 4)), person.birthday) }))
    .filter(({ day, birthday }) => bornBy(day, birthday))
    .sort((a, b) => a.day.localeCompare(b.day));
  return { marks, birthdays };
}

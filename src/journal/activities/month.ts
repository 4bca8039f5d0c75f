import { birthdayIn, bornBy } from '@/domain/birthday';
import { daysOfMonth } from '@/domain/calendar';
import type { Month } from '@/domain/calendar';
import type { Birthday, Day, Kind, Person } from '@/domain/records';
import type { Reader } from '../store/access';
import { allOf, conditionsOf } from './read';
import type { ActivityFilter } from './read';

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
  const [where, ...args] = allOf([
    ...conditionsOf({ ...filter, ...daysOfMonth(month) }),
    ['not a.cancelled'],
  ]);
  const [marks, born] = await Promise.all([
    reader.all<DayMark>(
      `select day, kind, startAt > ? planned, count(*) count from activities a
       where ${where} group by day, kind, planned order by day, kind = 'both', kind, planned`,
      [now, ...args],
    ),
    reader.all<Person & { birthday: Birthday }>(
      `select id, name, birthday from contacts
       where substr(birthday, -5, 2) = ? and status <> 'ended' and id = coalesce(?, id)`,
      [month.slice(5), filter.contactId ?? null],
    ),
  ]);
  const birthdays = born
    .map((person) => ({ ...person, day: birthdayIn(Number(month.slice(0, 4)), person.birthday) }))
    .filter(({ day, birthday }) => bornBy(day, birthday))
    .sort((a, b) => a.day.localeCompare(b.day));
  return { marks, birthdays };
}

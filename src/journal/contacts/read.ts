import type { ListedPerson, Together } from '@/domain/people';
import type { Contact } from '@/domain/records';
import { nameKey } from '@/domain/text';
import { allOf, happenedBy } from '../activities/read';
import type { Condition } from '../activities/read';
import { photoIdsOf } from '../photos';
import type { Reader } from '../store/access';

export interface Profile extends Contact, Together {
  photoIds: string[];
  /** All their activities, planned and cancelled ones too. */
  linkCount: number;
}

const TOGETHER = 'coalesce(activityCount, 0) activityCount, averageRating, lastSeen';

/** Joins each of `contacts c` to the columns of TOGETHER. */
function joinSums(now: number, contactId?: string): Condition {
  const only: Condition[] = contactId ? [['p.contactId = ?', contactId]] : [];
  const [where, ...args] = allOf([happenedBy(now), ...only]);
  return [
    `left join (
       select p.contactId, count(*) activityCount, avg(r.overall) averageRating, max(a.day) lastSeen
       from activityPeople p join activities a on a.id = p.activityId left join ratings r on r.activityId = a.id
       where ${where} group by p.contactId
     ) sums on sums.contactId = c.id`,
    ...args,
  ];
}

/** Everyone, by name. The searchable text starts with it, without case or accents. */
export function listPeople(reader: Reader, now: number): Promise<ListedPerson[]> {
  const [sums, ...args] = joinSums(now);
  return reader.all<ListedPerson>(
    `select id, name, nickname, howMet, status, ${TOGETHER} from contacts c ${sums}
     order by substr(searchText, 1, 80), id`,
    args,
  );
}

export async function findProfile(reader: Reader, id: string, now: number): Promise<Profile | null> {
  const [sums, ...args] = joinSums(now, id);
  const [[profile], photoIds] = await Promise.all([
    reader.all<Omit<Profile, 'photoIds'>>(
      `select id, name, nickname, phone, email, birthday, howMet, status, notes, ${TOGETHER},
         (select count(*) from activityPeople where contactId = c.id) linkCount
       from contacts c ${sums} where id = ?`,
      [...args, id],
    ),
    photoIdsOf(reader, id),
  ]);
  return profile ? { ...profile, photoIds } : null;
}

/** Whether anyone but this contact has the name. */
export async function isNameTaken(reader: Reader, name: string, id: string): Promise<boolean> {
  const others = await reader.all('select 1 from contacts where nameKey = ? and id <> ? limit 1', [
    nameKey(name),
    id,
  ]);
  return others.length > 0;
}

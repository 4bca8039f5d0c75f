import type { Together } from '@/domain/people';
import type { Contact } from '@/domain/records';
import { nameKey } from '@/domain/text';
import { happenedBy } from '../activities/read';
import type { Condition } from '../activities/read';
import { photoIdsOf } from '../photos';
import type { Reader } from '../store/access';
import { CONTACT_SUMS, joinPlanned, soFar } from '../summaries/sums';
import { latestDayOf } from '../summaries/triggers';

export interface Profile extends Contact, Together {
  photoIds: string[];
  /** All their activities, planned and cancelled ones too. */
  linkCount: number;
}

/** Selects these columns of `contacts c`, and what their activities add up to. */
export function selectTogether(columns: string, now: number): Condition {
  const [happened] = happenedBy(now);
  return [
    `select ${columns}, coalesce(${soFar('activityCount')}, 0) activityCount,
       ${soFar('overallSum')} / ${soFar('rated')} averageRating,
       iif(planned.contactId is null, s.lastDay, ${latestDayOf('c.id', happened)}) lastSeen
     from contacts c left join contactSums s on s.contactId = c.id ${joinPlanned(CONTACT_SUMS)}`,
    now,
    now,
  ];
}

export async function findProfile(reader: Reader, id: string, now: number): Promise<Profile | null> {
  const [select, ...args] = selectTogether(
    `id, name, nickname, phone, email, birthday, howMet, status, notes,
     (select count(*) from activityPeople where contactId = c.id) linkCount`,
    now,
  );
  const [[profile], photoIds] = await Promise.all([
    reader.all<Omit<Profile, 'photoIds'>>(`${select} where id = ?`, [...args, id]),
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

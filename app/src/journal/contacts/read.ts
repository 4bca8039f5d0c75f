import sql from 'sql-template-tag';
import type { Sql } from 'sql-template-tag';
import type { Together } from '@/domain/people';
import { CONTACT } from '@/domain/records';
import type { Contact } from '@/domain/records';
import { nameKey } from '@/domain/text';
import { happenedBy } from '../activities/filter';
import { columnList } from '../sqlParts';
import { fromStored } from '../tables';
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
export const selectTogether = (columns: Sql, now: number): Sql =>
  sql`select ${columns}, coalesce(${soFar('activityCount')}, 0) activityCount,
    ${soFar('overallSum')} / ${soFar('rated')} averageRating,
    iif(planned.contactId is null, s.lastDay, ${latestDayOf(sql`c.id`, happenedBy(now))}) lastSeen
  from contacts c left join contactSums s on s.contactId = c.id ${joinPlanned(CONTACT_SUMS, now)}`;

export async function findProfile(reader: Reader, id: string, now: number): Promise<Profile | null> {
  const columns = sql`c.id, ${columnList(CONTACT, 'c')},
    (select count(*) from activityPeople where contactId = c.id) linkCount`;
  const [[profile], photoIds] = await Promise.all([
    reader.query<Omit<Profile, 'photoIds'>>(sql`${selectTogether(columns, now)} where id = ${id}`),
    photoIdsOf(reader, id),
  ]);
  return profile ? { ...profile, ...fromStored(CONTACT, profile), photoIds } : null;
}

/** Whether anyone but this contact has the name. */
export async function isNameTaken(reader: Reader, name: string, id: string): Promise<boolean> {
  const others = await reader.query(
    sql`select 1 from contacts where nameKey = ${nameKey(name)} and id <> ${id} limit 1`,
  );
  return others.length > 0;
}

import sql from 'sql-template-tag';
import type { Identified, ListedPerson, Together } from '@/domain/people';
import { CONTACT } from '@/domain/records';
import type { Activity, Contact } from '@/domain/records';
import { nameKey } from '@/domain/text';
import { photoIdsOf } from '../photos';
import { columnList } from '../sqlParts';
import type { Reader } from '../store/access';
import { fromStored } from '../tables';
import { DISTINCTION, withDistinction } from './distinction';
import { nextPlanOf, selectTogether } from './listed';

export interface Profile extends Contact, Identified, Together, Pick<ListedPerson, 'lastAnswer'> {
  photoIds: string[];
  /** All their activities, planned and cancelled ones too. */
  linkCount: number;
  noteCount: number;
  nextPlan: Pick<Activity, 'id' | 'day' | 'time' | 'place'> | null;
}

export async function findProfile(reader: Reader, id: string, now: number): Promise<Profile | null> {
  const plan = sql`json_object('id', a.id, 'day', a.day, 'time', a.time, 'place', a.place)`;
  const columns = sql`c.id, ${columnList(CONTACT, 'c')}, ${DISTINCTION}, ${nextPlanOf(plan, now)} nextPlan,
    (select count(*) from activityPeople where contactId = c.id) linkCount,
    (select count(*) from notes where contactId = c.id) noteCount`;
  const [[row], photoIds] = await Promise.all([
    reader.query<Omit<Profile, 'photoIds' | 'nextPlan'> & { nextPlan: string | null }>(
      sql`${selectTogether(columns, now)} where id = ${id}`,
    ),
    photoIdsOf(reader, id),
  ]);
  if (!row) return null;
  const nextPlan = row.nextPlan ? JSON.parse(row.nextPlan) : null;
  return { ...withDistinction(row), ...fromStored(CONTACT, row), photoIds, nextPlan };
}

/** Whether anyone but this contact has the name. */
export async function isNameTaken(reader: Reader, name: string, id: string): Promise<boolean> {
  const others = await reader.query(
    sql`select 1 from contacts where nameKey = ${nameKey(name)} and id <> ${id} limit 1`,
  );
  return others.length > 0;
}

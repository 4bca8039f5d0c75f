import sql from 'sql-template-tag';
import type { Activity, Person } from '@/domain/records';
import type { Reader } from '../store/access';
import { findActivity } from './read';

export interface ActivityPage {
  activity: Activity;
  notEnded: Person[];
}

/** Those of an activity's people whom the owner has not marked as ended. */
export const listNotEnded = (reader: Reader, activityId: string): Promise<Person[]> =>
  reader.query(
    sql`select c.id, c.name from activityPeople p cross join contacts c on c.id = p.contactId
     where p.activityId = ${activityId} and c.status <> 'ended' order by c.nameKey`,
  );

export async function readActivityPage(reader: Reader, id: string): Promise<ActivityPage | null> {
  const [activity, notEnded] = await Promise.all([findActivity(reader, id), listNotEnded(reader, id)]);
  return activity && { activity, notEnded };
}

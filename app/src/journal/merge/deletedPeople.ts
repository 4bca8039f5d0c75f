import type { Rows } from '../tables';
import type { Union } from './changes';
import type { Link } from './contents';

/**
 * Strikes everyone who is a contact again off the activities' lists of deleted people, in place. Returns the links that
 * they get instead, which may be to activities that are newer than the backup.
 */
export function reinstatePeople(
  activities: Map<string, Rows['activities']>,
  contacts: Union<unknown>,
): Link<'activityPeople'>[] {
  const links: Link<'activityPeople'>[] = [];
  for (const activity of activities.values()) {
    if (activity.deletedPeople === '[]') continue;
    const ids = (JSON.parse(activity.deletedPeople) as string[]).map(contacts.idOf);
    const back = ids.filter((id) => contacts.rows.has(id));
    if (back.length === 0) continue;
    const deletedPeople = JSON.stringify(ids.filter((id) => !back.includes(id)));
    activities.set(activity.id, { ...activity, deletedPeople });
    links.push(...back.map((contactId) => ({ activityId: activity.id, contactId })));
  }
  return links;
}

import type { Activity, Contact, Person, Tag } from '@/domain/records';
import type { Reader } from '../store/access';
import { selectActivities } from './read';
import { happenedBy } from './filter';

export interface PersonChoice extends Pick<Contact, 'id' | 'name' | 'nickname' | 'howMet' | 'status'> {
  /** 1 when another contact has the same name. */
  sharesName: number;
  createdAt: number;
}

export interface Suggestions {
  people: PersonChoice[];
  places: string[];
  /** Every tag, the recently used first. */
  tags: Tag[];
  /** The last activity that happened, if its people may be suggested. */
  last: Activity | null;
}

const LATEST = 'latest as (select id, localStart, place from activities order by localStart desc limit 100)';

const CHOICE = `c.id, c.name, c.nickname, c.howMet, c.status, c.createdAt,
  exists (select 1 from contacts other where other.nameKey = c.nameKey and other.rowid <> c.rowid) sharesName`;

const NEW_CONTACT_MS = 14 * 24 * 60 * 60 * 1000;

/** Those last seen, after any who were just added and are yet to be met. */
const recentPeople = (reader: Reader, now: number): Promise<PersonChoice[]> =>
  reader.all(
    `with ${LATEST},
       seen as (select contactId, max(localStart) at
                from latest cross join activityPeople on activityId = latest.id group by contactId)
     select ${CHOICE} from contacts c left join seen on seen.contactId = c.id
     where c.status <> 'ended'
     order by c.createdAt > ? and c.importId is null
                and not exists (select 1 from activityPeople where contactId = c.id) desc,
              seen.at desc, c.rowid desc
     limit 6`,
    [now - NEW_CONTACT_MS],
  );

export async function readSuggestions(reader: Reader, now: number): Promise<Suggestions> {
  const [people, places, tags, [last]] = await Promise.all([
    recentPeople(reader, now),
    reader.all<{ place: string }>(
      `with ${LATEST} select place from latest where place <> '' group by place order by max(localStart) desc`,
    ),
    listTags(reader),
    selectActivities(reader, [happenedBy(now)], 'desc', 1),
  ]);
  const ids = last?.people.map(({ id }) => id) ?? [];
  const ended = await reader.all(
    `select 1 from contacts where status = 'ended' and id in (select value from json_each(?))`,
    [JSON.stringify(ids)],
  );
  return {
    people,
    places: places.map(({ place }) => place),
    tags,
    last: last && ids.length > 0 && ended.length === 0 ? last : null,
  };
}

export const listTags = (reader: Reader): Promise<Tag[]> =>
  reader.all(
    `with ${LATEST},
       used as (select tagId, max(localStart) at
                from latest cross join activityTags on activityId = latest.id group by tagId)
     select id, name, color from tags left join used on tagId = id order by used.at desc, nameKey`,
  );

export const listPersonChoices = (reader: Reader): Promise<PersonChoice[]> =>
  reader.all(`select ${CHOICE} from contacts c order by c.status = 'ended', c.searchText`);

export async function findPerson(reader: Reader, id: string): Promise<Person | null> {
  const [person] = await reader.all<Person>('select id, name from contacts where id = ?', [id]);
  return person ?? null;
}

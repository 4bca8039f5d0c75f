import sql from 'sql-template-tag';
import type { Contact, Day } from '@/domain/records';
import type { ProtectionCounts } from '@/domain/trends/protection';
import type { Reader } from '../store/access';
import { counted } from './scope';

export interface Encounters extends ProtectionCounts {
  /** Null when there were none. */
  lastDay: Day | null;
}

export type Partner = Encounters & Pick<Contact, 'id' | 'name' | 'nickname' | 'howMet' | 'phone' | 'email'>;

export interface SexHistory {
  all: Encounters;
  /** Latest first. */
  partners: Partner[];
  /** Those with nobody recorded. */
  unnamed: Encounters;
}

const NO_ENCOUNTERS: Encounters = { lastDay: null, yes: 0, no: 0, unknown: 0 };

const ENCOUNTERS = sql`max(a.day) lastDay,
  count(*) filter (where a.protection = 'yes') yes,
  count(*) filter (where a.protection = 'no') no,
  count(*) filter (where coalesce(a.protection, 'unknown') = 'unknown') unknown`;

/** From the start of the day `from`, since a test cannot show what happened on its own day. */
export async function readSexHistory(
  reader: Reader,
  from: Day | undefined,
  now: number,
): Promise<SexHistory> {
  const where = counted({ kinds: ['sex', 'both'], from }, now);
  const [[all], groups] = await Promise.all([
    reader.query<Encounters>(sql`select ${ENCOUNTERS} from activities a where ${where}`),
    // Those with nobody make one group, which has no id.
    reader.query<Partner>(
      sql`select c.id, c.name, c.nickname, c.howMet, c.phone, c.email, sums.*
       from (select p.contactId, ${ENCOUNTERS}
             from activities a left join activityPeople p on p.activityId = a.id
             where ${where} group by p.contactId) sums
       left join contacts c on c.id = sums.contactId order by sums.lastDay desc, c.nameKey`,
    ),
  ]);
  const { lastDay, yes, no, unknown } = groups.find(({ id }) => !id) ?? NO_ENCOUNTERS;
  return { all: all!, unnamed: { lastDay, yes, no, unknown }, partners: groups.filter(({ id }) => id) };
}

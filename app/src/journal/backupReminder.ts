import sql, { join, raw } from 'sql-template-tag';
import { DAY_MS } from '@/domain/time';
import type { Reader } from './store/access';

const MANY = 10;
const MONTH_MS = 30 * DAY_MS;

/** An entry is an activity, a note, a test, or a contact who did not come with an activity. */
const ENTRIES = {
  activities: 'true',
  notes: 'true',
  tests: 'true',
  contacts: 'not exists (select 1 from contactSums where contactId = contacts.id)',
};

const CHANGED_AT = {
  ...Object.fromEntries(Object.keys(ENTRIES).map((table) => [table, 'updatedAt'])),
  ratings: 'ratedAt',
};

/**
 * Whether ten entries have no backup, or any change has had none for a month. Putting the reminder away starts both
 * counts again.
 */
export async function isBackupDue(
  reader: Reader,
  lastBackupAt: number | null,
  dismissedAt: number | null,
  now: number,
): Promise<boolean> {
  const backedUp = lastBackupAt ?? -1;
  const countedFrom = Math.max(backedUp, dismissedAt ?? -1);
  const entries = Object.entries(ENTRIES).map(
    ([table, isEntry]) =>
      sql`select 'entry' kind from ${raw(table)} where updatedAt > ${countedFrom} and ${raw(isEntry)} limit ${MANY}`,
  );
  const oldChanges = Object.entries(CHANGED_AT).map(
    ([table, column]) =>
      sql`select 'old' kind from ${raw(table)}
          where ${raw(column)} > ${backedUp} and ${raw(column)} <= ${now - MONTH_MS} limit 1`,
  );
  const parts = [...entries, ...oldChanges].map((part) => sql`select * from (${part})`);
  const found = await reader.query<{ kind: 'entry' | 'old' }>(join(parts, ' union all '));
  const isPutAway = dismissedAt !== null && dismissedAt > now - MONTH_MS;
  const count = found.filter(({ kind }) => kind === 'entry').length;
  return count >= MANY || (found.length > count && !isPutAway);
}

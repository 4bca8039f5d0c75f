import type { Preferences } from './preferences';
import type { Reader } from './store/access';

const MUCH = 25;

/** Whether much was added since the last backup, or since the reminder was last dismissed. */
export async function isBackupDue(
  reader: Reader,
  { lastBackupAt, reminderDismissedAt }: Pick<Preferences, 'lastBackupAt' | 'reminderDismissedAt'>,
): Promise<boolean> {
  // The newest rows alone decide, so this costs the same in any journal.
  const fresh = await reader.all(
    'select 1 from (select createdAt from activities order by rowid desc limit ?) where createdAt > ?',
    [MUCH, Math.max(lastBackupAt ?? 0, reminderDismissedAt ?? 0)],
  );
  return fresh.length === MUCH;
}

import sql from 'sql-template-tag';
import type { Activity } from '@/domain/records';
import { selectActivities } from '../activities/read';
import { among } from '../sqlParts';
import type { Reader } from '../store/access';

export interface StoredActivity extends Activity {
  fingerprint: string | null;
  importId: string | null;
  changedAt: number;
  /** Neither it nor its rating was touched since a file brought it. */
  isAsImported: boolean;
}

/** The activities with these ids, and those on these days. */
export async function readStored(
  reader: Reader,
  ids: string[],
  days: string[] = [],
): Promise<StoredActivity[]> {
  if (ids.length + days.length === 0) return [];
  const wanted = sql`a.id in ${among(ids)} or a.day in ${among(days)}`;
  const marks = await reader.query<Omit<StoredActivity, 'isAsImported'> & { createdAt: number }>(
    sql`select a.id, a.fingerprint, a.importId, a.createdAt, max(a.updatedAt, coalesce(r.ratedAt, 0)) changedAt
        from activities a left join ratings r on r.activityId = a.id where ${wanted}`,
  );
  const byId = new Map(marks.map((mark) => [mark.id, mark]));
  return (await selectActivities(reader, [wanted], 'asc')).map((activity) => {
    const { createdAt, ...mark } = byId.get(activity.id)!;
    return { ...activity, ...mark, isAsImported: mark.importId !== null && mark.changedAt === createdAt };
  });
}

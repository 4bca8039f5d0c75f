import sql from 'sql-template-tag';
import { dayOf, localStartOf } from '@/domain/time';
import { selectActivities } from '@/journal/activities/read';
import type { ListedActivity } from '@/journal/activities/read';
import { ROWS_AT_ONCE } from '@/journal/batches';
import { readPreferences } from '@/journal/preferences';
import { among } from '@/journal/sqlParts';
import type { Reader } from '@/journal/store/access';
import type { FileToSave } from '@/platform/files/fileToSave';
import { joinIds } from '../csvCells';
import { cellsOf, CSV_HEADINGS } from '../csvColumns';
import { IDENTITY_HEADINGS, writePeople, writeStamp } from '../identity';
import { csvFile, csvLine } from './csvFile';

async function linesOf(reader: Reader, activities: ListedActivity[], currency: string): Promise<string[]> {
  const stamps = await reader.query<{ id: string; changedAt: number }>(
    sql`select a.id, max(a.updatedAt, coalesce(r.ratedAt, 0)) changedAt
        from activities a left join ratings r on r.activityId = a.id
        where a.rowid in ${among(activities.map(({ position }) => position))}`,
  );
  const changedAt = new Map(stamps.map((stamp) => [stamp.id, stamp.changedAt]));
  return activities.map((activity) =>
    csvLine([
      ...cellsOf(activity),
      joinIds([activity.id]),
      writeStamp(changedAt.get(activity.id) ?? 0),
      writePeople(activity.people),
      activity.cost === null ? '' : currency,
    ]),
  );
}

/** Every activity, oldest first. */
export async function exportActivities(reader: Reader, now: number): Promise<FileToSave> {
  const lines = [csvLine([...CSV_HEADINGS, ...Object.values(IDENTITY_HEADINGS)])];
  const { currency } = await readPreferences(reader);
  let last: ListedActivity | undefined;
  do {
    const after = last ? [sql`(a.localStart, a.rowid) > (${localStartOf(last)}, ${last.position})`] : [];
    const activities = await selectActivities(reader, after, 'asc', ROWS_AT_ONCE);
    lines.push(...(await linesOf(reader, activities, currency ?? '')));
    last = activities[ROWS_AT_ONCE - 1];
  } while (last);
  return csvFile(`diary-${dayOf(now)}.csv`, lines);
}

import sql from 'sql-template-tag';
import type { Activity } from '@/domain/records';
import { dayOf, localStartOf } from '@/domain/time';
import { selectActivities } from '@/journal/activities/read';
import type { ListedActivity } from '@/journal/activities/read';
import { ROWS_AT_ONCE } from '@/journal/batches';
import type { Reader } from '@/journal/store/access';
import type { FileToSave } from '@/platform/files/fileToSave';
import { escapeCell } from '../csvCells';
import { cellsOf, CSV_HEADINGS } from '../csvColumns';

/** Semicolons and tabs are quoted too: some regions' spreadsheets split at them, which could bare a formula. */
const quote = (cell: string): string =>
  /[",;\t\r\n]|^\s|\s$/.test(cell) ? `"${cell.replaceAll('"', '""')}"` : cell;

const lineOf = (activity: Activity): string =>
  cellsOf(activity)
    .map((cell) => quote(escapeCell(cell)))
    .join();

/** Every activity, oldest first. */
export async function exportActivities(reader: Reader, now: number): Promise<FileToSave> {
  const lines = [CSV_HEADINGS.join()];
  let last: ListedActivity | undefined;
  do {
    const after = last ? [sql`(a.localStart, a.rowid) > (${localStartOf(last)}, ${last.position})`] : [];
    const activities = await selectActivities(reader, after, 'asc', ROWS_AT_ONCE);
    lines.push(...activities.map(lineOf));
    last = activities[ROWS_AT_ONCE - 1];
  } while (last);
  // Without the byte-order mark, Excel misreads accents.
  const bytes = new TextEncoder().encode(`\ufeff${lines.join('\r\n')}\r\n`);
  return { name: `diary-${dayOf(now)}.csv`, type: 'text/csv', bytes };
}

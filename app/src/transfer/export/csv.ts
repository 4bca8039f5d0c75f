import sql from 'sql-template-tag';
import type { Activity, Start } from '@/domain/records';
import { dayOf, localStartOf } from '@/domain/time';
import { selectActivities } from '@/journal/activities/read';
import type { ListedActivity } from '@/journal/activities/read';
import { ROWS_AT_ONCE } from '@/journal/batches';
import type { Reader } from '@/journal/store/access';
import type { FileToSave } from '@/platform/files/fileToSave';
import { CSV_COLUMNS, escapeCell, joinNames } from '../csvCells';

const MINUTE = 60_000;

/** With `UTC` in front, since a spreadsheet would take a bare `+01:00` for a formula. */
function offsetOf(start: Start): string {
  const minutes = Date.parse(`${localStartOf(start)}Z`) / MINUTE - Math.floor(start.startAt / MINUTE);
  const clock = new Date(Math.abs(minutes) * MINUTE).toISOString().slice(11, 16);
  return `UTC${minutes < 0 ? '-' : '+'}${clock}`;
}

type Cells = Record<(typeof CSV_COLUMNS)[number], string | number | null | undefined>;

const cellsOf = ({ rating, ...activity }: Activity): Cells => ({
  Date: activity.day,
  Time: activity.time,
  Type: activity.kind,
  People: joinNames(activity.people.map(({ name }) => name)),
  Place: activity.place,
  Duration: activity.durationMin,
  Tags: joinNames(activity.tags.map(({ name }) => name)),
  Notes: activity.notes,
  Protection: activity.protection,
  Overall: rating?.overall,
  Chemistry: rating?.chemistry,
  Satisfaction: rating?.satisfaction,
  'See again': rating?.seeAgain,
  Offset: offsetOf(activity),
  Cancelled: activity.cancelled ? 'yes' : '',
  'Rating note': rating?.note,
});

/** Semicolons and tabs are quoted too: some regions' spreadsheets split at them, which could bare a formula. */
const quote = (cell: string): string =>
  /[",;\t\r\n]|^\s|\s$/.test(cell) ? `"${cell.replaceAll('"', '""')}"` : cell;

function lineOf(activity: Activity): string {
  const cells = cellsOf(activity);
  return CSV_COLUMNS.map((column) => quote(escapeCell(String(cells[column] ?? '')))).join();
}

/** Every activity, oldest first. */
export async function exportActivities(reader: Reader, now: number): Promise<FileToSave> {
  const lines = [CSV_COLUMNS.join()];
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

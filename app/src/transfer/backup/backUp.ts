import { refuseIf, Refusal } from '@/domain/failure';
import { dayOf } from '@/domain/time';
import type { Journal } from '@/journal/journal';
import { meter } from '@/journal/merge/contents';
import { batchesOf } from '@/journal/batches';
import type { Report } from '@/journal/merge/contents';
import { TRAVELLING_PREFERENCES } from '@/journal/preferences';
import type { Reader } from '@/journal/store/access';
import type { Sql } from '@/platform/database/driver';
import type { StandaloneDatabase, NewStandaloneDatabase } from '@/platform/database/standaloneDatabase';
import { columnsOf, CREATE_TABLES, TABLE_NAMES } from './format';
import type { BackupTable } from './format';
import { checkPassphrase, keyOf } from './passphrase';
import { batchSizeOf, readBackup, workIn, workOf } from './read';

type Counts = Record<BackupTable, number>;

export interface MadeBackup extends Pick<StandaloneDatabase, 'save' | 'discard'> {
  name: string;
  size: number;
  counts: Counts;
}

const exists = (table: string, column: string): string =>
  `exists (select 1 from ${table} t where t.id = ${column})`;

/** A draft's photos and this device's own preferences stay behind, and so would a link that led nowhere. */
const CONDITIONS: Partial<Record<BackupTable, string>> = {
  ratings: exists('activities', 'activityId'),
  activityPeople: `${exists('activities', 'activityId')} and ${exists('contacts', 'contactId')}`,
  activityTags: `${exists('activities', 'activityId')} and ${exists('tags', 'tagId')}`,
  preferences: `name in ('${TRAVELLING_PREFERENCES.join("', '")}')`,
  photos: exists('contacts', 'contactId'),
};

async function copyRows(journal: Reader, file: Sql, now: number, report: Report): Promise<Counts> {
  const advance = meter(await workIn(journal), report);
  const counts = Object.fromEntries(TABLE_NAMES.map((table) => [table, 0])) as Counts;
  // A file that is left half written is thrown away, so it needs no log on disk.
  await file.exec(`pragma journal_mode = memory; begin; ${CREATE_TABLES}`);
  await file.run([['insert into backup values (?)', [[now]]]]);
  for (const table of TABLE_NAMES) {
    const columns = columnsOf(table);
    const insert = `insert into ${table} values (${columns.map(() => '?').join()})`;
    const options = { where: CONDITIONS[table], size: batchSizeOf(table) };
    for await (const rows of batchesOf(journal, table, columns.join(), options)) {
      await file.run([[insert, rows.map((row) => columns.map((column) => row[column] ?? null))]]);
      counts[table] += rows.length;
      advance(workOf(table, rows.length));
    }
  }
  await file.exec('commit');
  return counts;
}

/** Writes the journal to one file, then reads all of that back just as Restore would. */
export async function backUp(
  journal: Journal,
  newFile: NewStandaloneDatabase,
  passphrase: string,
  now: number,
  report: Report,
): Promise<MadeBackup> {
  refuseIf(checkPassphrase(passphrase));
  const name = `diary-${dayOf(now)}.bak`;
  const file = await newFile(name);
  try {
    const driver = await file.open(keyOf(passphrase));
    // A transaction holds the journal still, so that the copy is of one moment.
    const counts = await journal
      .write((reader) => copyRows(reader, driver, now, (share) => report(0.6 * share)))
      .finally(() => driver.close());

    const { contents, close } = await readBackup(file, passphrase, now, (share) =>
      report(0.6 + 0.4 * share),
    ).catch((error: unknown) => {
      throw error instanceof Refusal ? new Refusal({ code: 'failedReadBack', cause: error.problem }) : error;
    });
    await close();
    if (TABLE_NAMES.some((table) => contents[table].length !== counts[table]))
      throw new Refusal('The file did not read back whole. Try again.');
    return { name, size: await file.size(), counts, save: file.save, discard: file.discard };
  } catch (error) {
    await file.discard().catch(() => undefined);
    throw error;
  }
}

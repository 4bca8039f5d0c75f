import { refuseIf, Refusal } from '@/domain/failure';
import { dayOf } from '@/domain/time';
import type { Journal } from '@/journal/journal';
import { meter, PHOTO_WORK } from '@/journal/merge/contents';
import { batchesOf, jsonBatchesOf, PHOTOS_AT_ONCE, selectFromJson } from '@/journal/batches';
import type { Report } from '@/journal/merge/contents';
import { TRAVELLING_PREFERENCES } from '@/journal/preferences';
import type { Reader } from '@/journal/store/access';
import type { SqlRunner } from '@/platform/database/driver';
import type { StandaloneDatabase, NewStandaloneDatabase } from '@/platform/database/standaloneDatabase';
import { BACKUP_TABLES, BACKUP_VERSION, columnNamesOf, CREATE_TABLES, referencesOf } from './format';
import type { BackupTable } from './format';
import { checkPassphrase, keyOf } from './passphrase';
import { refusal } from './problems';
import { readBackup, workIn } from './read';
import type { Backup } from './read';
import { scan } from './scan';

type Counts = Record<BackupTable, number>;

export interface MadeBackup extends Pick<StandaloneDatabase, 'save' | 'discard'> {
  name: string;
  madeAt: number;
  size: number;
  counts: Counts;
}

// A file that is left half written is thrown away, so it needs no log on disk.
const NO_SIDE_FILES = 'pragma journal_mode = memory; pragma temp_store = memory';

/** This device's own preferences stay behind, and so does a row whose record is gone, such as a draft's photo. */
function conditionFor(table: BackupTable): string | undefined {
  if (table === 'preferences') return `name in ('${TRAVELLING_PREFERENCES.join("', '")}')`;
  const conditions = referencesOf(table).map(
    ([column, other]) => `exists (select 1 from ${other} t where t.id = ${table}.${column})`,
  );
  return conditions.join(' and ') || undefined;
}

/** Copies a table, and yields the number of rows in each batch. */
async function* copyTable(journal: Reader, file: SqlRunner, table: BackupTable): AsyncGenerator<number> {
  const [columns, where] = [columnNamesOf(table), conditionFor(table)];
  if (table === 'photos') {
    const insert = `insert into photos values (${columns.map(() => '?')})`;
    for await (const rows of batchesOf(journal, table, columns.join(), { where, size: PHOTOS_AT_ONCE })) {
      await file.run([[insert, rows.map((row) => columns.map((column) => row[column]!))]]);
      yield rows.length;
    }
    return;
  }
  for await (const { json, count } of jsonBatchesOf(journal, table, `json_array(${columns})`, where)) {
    await file.run([[`insert into ${table} ${selectFromJson(columns.length)}`, [[json]]]]);
    yield count;
  }
}

async function copyRows(journal: Reader, file: SqlRunner, now: number, report: Report): Promise<Counts> {
  const advance = meter(await workIn(journal, BACKUP_VERSION), report);
  const counts = Object.fromEntries(BACKUP_TABLES.map((table) => [table, 0])) as Counts;
  await file.exec(`${NO_SIDE_FILES}; begin; ${CREATE_TABLES}`);
  await file.run([['insert into backup (madeAt) values (?)', [[now]]]]);
  for (const table of BACKUP_TABLES) {
    for await (const count of copyTable(journal, file, table)) {
      counts[table] += count;
      advance(count * (table === 'photos' ? PHOTO_WORK : 1));
    }
  }
  await file.exec('commit');
  return counts;
}

/** Stores the file's checksum in it, then decrypts and checks all of it. */
async function sealAndRead(
  file: StandaloneDatabase,
  passphrase: string,
  now: number,
  report: Report,
): Promise<Backup> {
  const checksum = await scan({ size: await file.size(), read: file.read }, (share) => report(0.2 * share));
  const driver = await file.open(keyOf(passphrase));
  await driver
    .exec(`${NO_SIDE_FILES}; update backup set checksum = '${checksum}'`)
    .finally(() => driver.close());
  return readBackup(file, passphrase, now, (share) => report(0.2 + 0.8 * share));
}

/** Writes the journal to one file, then reads all of that back with every check that Restore makes. */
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

    const { contents, close } = await sealAndRead(file, passphrase, now, (share) =>
      report(0.6 + 0.4 * share),
    ).catch((error: unknown) => {
      throw error instanceof Refusal ? new Refusal({ code: 'failedReadBack', cause: error.problem }) : error;
    });
    await close();
    if (BACKUP_TABLES.some((table) => contents[table].length !== counts[table]))
      throw refusal('incompleteReadBack');
    return { name, madeAt: now, size: await file.size(), counts, save: file.save, discard: file.discard };
  } catch (error) {
    await file.discard().catch(() => undefined);
    throw error;
  }
}

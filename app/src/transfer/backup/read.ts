import { problemOf, Refusal } from '@/domain/failure';
import type { Photo } from '@/domain/photos';
import { batchesOf, jsonBatchesOf, jsonObjectOf } from '@/journal/batches';
import { meter, PHOTO_WORK } from '@/journal/merge/contents';
import type { Contents, ReadPhoto, Report } from '@/journal/merge/contents';
import type { Driver, Row, SqlRunner } from '@/platform/database/driver';
import type { StandaloneDatabase } from '@/platform/database/standaloneDatabase';
import { collectRows } from './checkedRows';
import { APPLICATION_ID, BACKUP_VERSION, columnNamesOf, PAGE_BYTES, tablesIn } from './format';
import type { BackupTable } from './format';
import { keyOf } from './passphrase';
import { refusal } from './problems';

/** A backup that was read to its last page, and found whole. */
export interface Backup {
  madeAt: number;
  contents: Contents;
  readPhoto: ReadPhoto;
  close(): Promise<void>;
}

type Reading = Pick<SqlRunner, 'all'>;

export const PHOTOS_AT_ONCE = 2;

export const workOf = (table: BackupTable, rows: number): number =>
  rows * (table === 'photos' ? PHOTO_WORK : 1);

/** `rows` counts a table's rows. In a backup the last rowid does, without a page being decrypted twice. */
export async function workIn(database: Reading, version: number, rows = 'count(*)'): Promise<number> {
  const counts = tablesIn(version).map((table) => `(select ${workOf(table, 1)} * ${rows} from ${table})`);
  const [total] = await database.all<{ work: number }>(`select ${counts.join(' + ')} work`);
  return total!.work;
}

/** Each build of SQLCipher has its own words for a page that fails its HMAC. */
const refusingDamage = (driver: Driver): Reading => ({
  all: <T>(...query: Parameters<SqlRunner['all']>) =>
    driver.all<T>(...query).catch(() => Promise.reject(refusal('damagedBackup'))),
});

/** Encryption leaves no way to tell a wrong passphrase from a change to the file's first page. */
const orWrongPassphrase = (error: Error): Error =>
  /not a database/.test(error.message) ? refusal('wrongBackupPassphrase') : error;

/** Returns the file's version. */
async function checkHeader(driver: Driver, size: number): Promise<number> {
  const read = (name: string): Promise<unknown> =>
    driver.all(`pragma ${name}`).then(
      ([row]) => row?.[name],
      (error: Error) => {
        const isDamage = /malformed|corrupt|logic error/i.test(error.message);
        throw isDamage ? refusal('damagedBackup') : orWrongPassphrase(error);
      },
    );
  if ((await read('application_id')) !== APPLICATION_ID) throw refusal('notABackup');
  const version = Number(await read('user_version'));
  if (version > BACKUP_VERSION) throw refusal('backupTooNew');
  if (Number(await read('page_count')) * PAGE_BYTES !== size || version < 1) throw refusal('damagedBackup');
  return version;
}

async function* rowsIn(file: Reading, table: BackupTable, version: number): AsyncGenerator<Row[]> {
  const columns = columnNamesOf(table, version);
  if (table === 'photos') return yield* batchesOf(file, table, columns.join(), { size: PHOTOS_AT_ONCE });
  for await (const { json } of jsonBatchesOf(file, table, jsonObjectOf(columns))) yield JSON.parse(json);
}

async function readWhole(
  file: Reading,
  version: number,
  now: number,
  report: Report,
): Promise<Omit<Backup, 'close'>> {
  const [about] = await file.all('select madeAt from backup');
  if (typeof about?.madeAt !== 'number') throw refusal('damagedBackup');
  const { contents, adderFor } = collectRows(version, Math.max(now, about.madeAt));
  const advance = meter(await workIn(file, version, 'coalesce(max(rowid), 0)'), report);
  const photoPositions = new Map<unknown, number>();

  for (const table of tablesIn(version)) {
    const add = adderFor(table);
    let count = 0;
    for await (const rows of rowsIn(file, table, version)) {
      for (const row of rows) {
        count++;
        try {
          add(row);
        } catch (error) {
          throw new Refusal({ code: 'badRow', table, row: count, cause: problemOf(error) });
        }
        if (table === 'photos') photoPositions.set(row.id, row.position as number);
      }
      advance(workOf(table, rows.length));
    }
  }

  const readPhoto: ReadPhoto = async (id) =>
    (
      await file.all<Photo>('select thumbnail, image from photos where rowid = ?', [photoPositions.get(id)!])
    )[0]!;
  return { madeAt: about.madeAt, contents, readPhoto };
}

export async function readBackup(
  file: StandaloneDatabase,
  passphrase: string,
  now: number,
  report: Report,
): Promise<Backup> {
  const size = await file.size();
  const driver = await file.open(keyOf(passphrase)).catch((error: Error) => {
    throw orWrongPassphrase(error);
  });
  try {
    const version = await checkHeader(driver, size);
    return {
      ...(await readWhole(refusingDamage(driver), version, now, report)),
      close: () => driver.close(),
    };
  } catch (error) {
    await driver.close();
    throw error;
  }
}

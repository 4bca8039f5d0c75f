import { explain } from '@/domain/failure';
import type { Photo } from '@/domain/photos';
import { batchesOf, meter, PHOTO_WORK, ROWS_AT_ONCE } from '@/journal/merge/contents';
import type { Contents, ReadPhoto, Report } from '@/journal/merge/contents';
import type { Driver, Row, Sql } from '@/platform/database/driver';
import type { LooseDatabase } from '@/platform/database/looseDatabase';
import { collectRows } from './checkedRows';
import { APPLICATION_ID, BACKUP_VERSION, columnsOf, PAGE_BYTES, TABLE_NAMES } from './format';
import type { BackupTable } from './format';
import { keyOf } from './passphrase';
import { badRow, damaged, notABackup, tooNew, wrongPassphrase } from './refusals';

/** A backup that was read to its last page, and found whole. */
export interface Backup {
  madeAt: number;
  contents: Contents;
  readPhoto: ReadPhoto;
  close(): Promise<void>;
}

type Reading = Pick<Sql, 'all'>;

export const batchSizeOf = (table: BackupTable): number => (table === 'photos' ? 2 : ROWS_AT_ONCE);

export const workOf = (table: BackupTable, rows: number): number =>
  rows * (table === 'photos' ? PHOTO_WORK : 1);

export async function workIn(database: Reading): Promise<number> {
  const counts = TABLE_NAMES.map((table) => `(select ${workOf(table, 1)} * count(*) from ${table})`);
  const [total] = await database.all<{ work: number }>(`select ${counts.join(' + ')} work`);
  return total!.work;
}

/** Each build of SQLCipher has its own words for a page that fails its HMAC. */
const refusingDamage = (driver: Driver): Reading => ({
  all: <T>(...query: Parameters<Sql['all']>) =>
    driver.all<T>(...query).catch(() => Promise.reject(damaged())),
});

async function checkHeader(driver: Driver, size: number): Promise<void> {
  const read = (name: string): Promise<unknown> =>
    driver.all(`pragma ${name}`).then(
      ([row]) => row?.[name],
      (error: Error) => {
        if (/not a database/.test(error.message)) throw wrongPassphrase();
        throw /malformed|corrupt|logic error/i.test(error.message) ? damaged() : error;
      },
    );
  if ((await read('application_id')) !== APPLICATION_ID) throw notABackup();
  if (Number(await read('user_version')) > BACKUP_VERSION) throw tooNew();
  if (Number(await read('page_count')) * PAGE_BYTES !== size) throw damaged();
}

async function readWhole(file: Reading, now: number, report: Report): Promise<Omit<Backup, 'close'>> {
  const [about] = await file.all('select madeAt from backup');
  if (typeof about?.madeAt !== 'number') throw damaged();
  const { contents, add } = collectRows(Math.max(now, about.madeAt));
  const advance = meter(await workIn(file), report);
  const photoPositions = new Map<unknown, number>();

  for (const table of TABLE_NAMES) {
    const batches = batchesOf<Row & { position: number }>(file, table, columnsOf(table).join(), {
      size: batchSizeOf(table),
    });
    for await (const rows of batches) {
      for (const { position, ...row } of rows) {
        try {
          add(table, row);
        } catch (error) {
          throw badRow(table, position, explain(error));
        }
        if (table === 'photos') photoPositions.set(row.id, position);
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
  file: LooseDatabase,
  passphrase: string,
  now: number,
  report: Report,
): Promise<Backup> {
  const size = await file.size();
  const driver = await file.open(keyOf(passphrase)).catch((error: Error) => {
    throw /not a database/.test(error.message) ? wrongPassphrase() : error;
  });
  try {
    await checkHeader(driver, size);
    return { ...(await readWhole(refusingDamage(driver), now, report)), close: () => driver.close() };
  } catch (error) {
    await driver.close();
    throw error;
  }
}

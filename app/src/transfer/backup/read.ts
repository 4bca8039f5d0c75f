import { problemOf, Refusal } from '@/domain/failure';
import type { Photo } from '@/domain/photos';
import { meter, PHOTO_WORK } from '@/journal/merge/contents';
import { batchesOf, ROWS_AT_ONCE } from '@/journal/batches';
import type { Contents, ReadPhoto, Report } from '@/journal/merge/contents';
import type { Driver, Row, Sql } from '@/platform/database/driver';
import type { StandaloneDatabase } from '@/platform/database/standaloneDatabase';
import { collectRows } from './checkedRows';
import { APPLICATION_ID, BACKUP_VERSION, columnsOf, PAGE_BYTES, TABLE_NAMES } from './format';
import type { BackupTable } from './format';
import { keyOf } from './passphrase';
import { damaged, notABackup, tooNew, wrongPassphrase } from './refusals';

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

/** Returns the file's version. */
async function checkHeader(driver: Driver, size: number): Promise<number> {
  const read = (name: string): Promise<unknown> =>
    driver.all(`pragma ${name}`).then(
      ([row]) => row?.[name],
      (error: Error) => {
        if (/not a database/.test(error.message)) throw wrongPassphrase();
        throw /malformed|corrupt|logic error/i.test(error.message) ? damaged() : error;
      },
    );
  if ((await read('application_id')) !== APPLICATION_ID) throw notABackup();
  const version = Number(await read('user_version'));
  if (version > BACKUP_VERSION) throw tooNew();
  if (Number(await read('page_count')) * PAGE_BYTES !== size || version < 1) throw damaged();
  return version;
}

async function readWhole(
  file: Reading,
  version: number,
  now: number,
  report: Report,
): Promise<Omit<Backup, 'close'>> {
  const [about] = await file.all('select madeAt from backup');
  if (typeof about?.madeAt !== 'number') throw damaged();
  const { contents, add } = collectRows(version, Math.max(now, about.madeAt));
  const advance = meter(await workIn(file), report);
  const photoPositions = new Map<unknown, number>();

  for (const table of TABLE_NAMES) {
    const batches = batchesOf<Row & { position: number }>(file, table, columnsOf(table, version).join(), {
      size: batchSizeOf(table),
    });
    for await (const rows of batches) {
      for (const { position, ...row } of rows) {
        try {
          add(table, row);
        } catch (error) {
          throw new Refusal({ code: 'badRow', table, row: position, cause: problemOf(error) });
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
  file: StandaloneDatabase,
  passphrase: string,
  now: number,
  report: Report,
): Promise<Backup> {
  const size = await file.size();
  const driver = await file.open(keyOf(passphrase)).catch((error: Error) => {
    throw /not a database/.test(error.message) ? wrongPassphrase() : error;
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

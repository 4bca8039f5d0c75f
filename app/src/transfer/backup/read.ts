import { problemOf, Refusal } from '@/domain/failure';
import type { Photo } from '@/domain/photos';
import { batchesOf, jsonBatchesOf, jsonObjectOf, PHOTOS_AT_ONCE } from '@/journal/batches';
import { meter, PHOTO_WORK } from '@/journal/merge/contents';
import type { Contents, ReadPhotos, Report } from '@/journal/merge/contents';
import { readAhead } from '@/journal/overlap';
import type { Driver, Row, SqlRunner } from '@/platform/database/driver';
import type { StandaloneDatabase } from '@/platform/database/standaloneDatabase';
import { collectRows } from './checkedRows';
import { APPLICATION_ID, BACKUP_VERSION, columnNamesOf, columnsIn, PAGE_BYTES, tablesIn } from './format';
import type { BackupTable } from './format';
import { keyOf } from './passphrase';
import { refusal } from './problems';

/** A backup that was checked to its last page, and found whole. */
export interface Backup {
  madeAt: number;
  contents: Contents;
  readPhotos: ReadPhotos;
  close(): Promise<void>;
}

type Reading = Pick<SqlRunner, 'all'>;

/** `rows` counts a table's rows. In a backup the last rowid does, without a page being decrypted twice. */
export async function workIn(
  database: Reading,
  version: number,
  { rows = 'count(*)', photoWork = PHOTO_WORK } = {},
): Promise<number> {
  const counts = tablesIn(version).map(
    (table) => `(select ${table === 'photos' ? photoWork : 1} * ${rows} from ${table})`,
  );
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

/** Each picture as its size, which SQLite knows without reading it. Its last byte takes reading it all. */
function photosIn(file: Reading, version: number, readsPictures: boolean): AsyncGenerator<Row[]> {
  const columns = Object.entries(columnsIn('photos', version)).flatMap(([name, type]) =>
    type === 'blob'
      ? [
          `iif(typeof(${name}) = 'blob', length(${name}), null) ${name}`,
          ...(readsPictures ? [`substr(${name}, -1) ${name}End`] : []),
        ]
      : name,
  );
  return batchesOf(file, 'photos', columns.join(), readsPictures ? { size: PHOTOS_AT_ONCE } : {});
}

async function* rowsIn(file: Reading, table: BackupTable, version: number): AsyncGenerator<Row[]> {
  const row = jsonObjectOf(columnNamesOf(table, version));
  for await (const { json } of readAhead(jsonBatchesOf(file, table, row))) yield JSON.parse(json);
}

async function readWhole(
  file: Reading,
  version: number,
  now: number,
  report: Report,
  checksum: string | undefined,
): Promise<Omit<Backup, 'close'>> {
  const [about] = await file.all('select * from backup');
  if (typeof about?.madeAt !== 'number') throw refusal('damagedBackup');
  // Hashing takes a fifth as long as decrypting, and the stored checksum is under its own page's HMAC.
  const isAsMade = checksum !== undefined && checksum === about.checksum;
  const photoWork = isAsMade ? 1 : PHOTO_WORK;
  const { contents, adderFor } = collectRows(version, Math.max(now, about.madeAt));
  const advance = meter(await workIn(file, version, { rows: 'coalesce(max(rowid), 0)', photoWork }), report);
  const photoPositions = new Map<unknown, number>();

  for (const table of tablesIn(version)) {
    const add = adderFor(table);
    let count = 0;
    const isPhotos = table === 'photos';
    for await (const rows of isPhotos ? photosIn(file, version, !isAsMade) : rowsIn(file, table, version)) {
      for (const row of rows) {
        count++;
        try {
          add(row);
        } catch (error) {
          throw new Refusal({ code: 'badRow', table, row: count, cause: problemOf(error) });
        }
        if (isPhotos) photoPositions.set(row.id, row.position as number);
      }
      advance(rows.length * (isPhotos ? photoWork : 1));
    }
  }

  const readPhotos: ReadPhotos = async (ids) => {
    const photos = await file.all<Photo & { id: string }>(
      `select id, thumbnail, image from photos where rowid in (${ids.map(() => '?')})`,
      ids.map((id) => photoPositions.get(id)!),
    );
    return new Map(photos.map((photo) => [photo.id, photo]));
  };
  return { madeAt: about.madeAt, contents, readPhotos };
}

/** Checks every row. The pictures are decrypted too, unless `checksum` is the one that the file was made with. */
export async function readBackup(
  file: StandaloneDatabase,
  passphrase: string,
  now: number,
  report: Report,
  checksum?: string,
): Promise<Backup> {
  const size = await file.size();
  const driver = await file.open(keyOf(passphrase)).catch((error: Error) => {
    throw orWrongPassphrase(error);
  });
  try {
    const version = await checkHeader(driver, size);
    return {
      ...(await readWhole(refusingDamage(driver), version, now, report, checksum)),
      close: () => driver.close(),
    };
  } catch (error) {
    await driver.close();
    throw error;
  }
}

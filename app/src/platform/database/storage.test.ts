import { cpSync, readFileSync, statSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { device, discardDevice, newDevice } from '@test/support/device';
import { KEY, storageContract } from '@test/support/storageContract';
import { filesAt } from '../../../../scripts/files';
import { connect } from './connection';
import { nodeStorage } from './nodeStorage';
import { storage as phoneStorage } from './storage';

beforeEach(newDevice);
afterAll(discardDevice);

describe.each([
  ["Node's storage", () => nodeStorage(join(device.folder, 'node'))],
  ["the phone's storage", () => phoneStorage],
])('%s', (_, storage) => {
  test.each(Object.entries(storageContract))('%s', (_name, check) => check(storage()));

  test('writes nothing readable, and leaves no file once erased', async () => {
    const database = await connect(storage(), 'one', KEY);
    await database.exec("create table notes (body); insert into notes values ('a secret')");
    const files = filesAt(device.folder).map((file) => readFileSync(file));
    expect(files.length).toBeGreaterThan(1);
    expect(Buffer.concat(files).toString('latin1')).not.toMatch(/a secret|SQLite format/);
    await database.close();
    await storage().erase('one');
    expect(filesAt(device.folder)).toEqual([]);
  });

  test('files that were left in the middle of a large write are unreadable, and open as they were before it', async () => {
    const database = await connect(storage(), 'one', KEY);
    await database.exec(
      "create table notes (body); insert into notes values ('a secret'); pragma cache_size = 1",
    );
    const file = filesAt(device.folder).find((path) => path.endsWith('data.db'));
    await database.largeTransaction(async (sql) => {
      await sql.exec(
        "update notes set body = 'another secret'; insert into notes values (zeroblob(1000000))",
      );
      expect(statSync(file).size).toBeGreaterThan(900_000);
      cpSync(dirname(file), join(dirname(file), '../left'), { recursive: true });
    });
    await database.close();
    const files = filesAt(device.folder).map((path) => readFileSync(path));
    expect(Buffer.concat(files).toString('latin1')).not.toMatch(/secret|SQLite format/);

    const left = await connect(storage(), 'left', KEY);
    expect(await left.all('select body, journal_mode from notes, pragma_journal_mode')).toEqual([
      { body: 'a secret', journal_mode: 'wal' },
    ]);
    await left.close();
  });
});

test('a phone build without SQLCipher opens nothing', async () => {
  device.hasSqlCipher = false;
  await expect(phoneStorage.open('one', KEY)).rejects.toRefuse('cannot encrypt');
  expect(device.openDatabases.size).toBe(0);
});

test("the phone's storage is tested on SQLCipher itself", async () => {
  const driver = await phoneStorage.open('one', KEY);
  expect(await driver.all('pragma cipher_provider')).toEqual([{ cipher_provider: 'openssl' }]);
});

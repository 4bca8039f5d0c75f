import { readFileSync } from 'node:fs';
import { join } from 'node:path';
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

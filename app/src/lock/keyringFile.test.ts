import { createDecipheriv } from 'node:crypto';
import { cpSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { connect } from '@/platform/database/connection';
import type { Connection } from '@/platform/database/connection';
import { deviceOnFiles, journalOf } from '@test/lock/onFiles';
import type { Keyring } from './keyring';
import { PASSPHRASE_COST } from './passphrase';

const [PIN, DECOY] = ['48261937', '11112222'];

type Device = ReturnType<typeof deviceOnFiles>;

/** Runs SQL on the keyring, as only someone with the device's secret could. */
async function inKeyring<T>(device: Device, work: (sql: Connection) => Promise<T>) {
  const sql = await connect(device.storage, 'keyring', { hex: device.keystore.device.value! });
  return work(sql).finally(sql.close);
}

const documentOf = (device: Device) =>
  inKeyring(
    device,
    async (sql) => (await sql.all<{ document: string }>('select * from keyring'))[0]!.document,
  );

/** A copy of a device with two journals, as it lies on disk while the app is not running. */
async function atRest() {
  const running = deviceOnFiles(1);
  const lock = await running.launch();
  await lock.setUp(PIN, DECOY);
  await lock.lockNow();
  const device = deviceOnFiles(1);
  cpSync(running.root, device.root, { recursive: true });
  device.keystore.device.value = running.keystore.device.value;
  await documentOf(device);
  return device;
}

test('a PIN is stretched 100,000 times, and neither it nor a note is stored in the clear', async () => {
  const device = deviceOnFiles();
  const lock = await device.launch();
  await lock.setUp(PIN, DECOY);
  await journalOf(lock).exec("insert into notes values ('picnic')");
  const document = await documentOf(device);
  expect(JSON.parse(document).kdf).toEqual({
    iterations: 100_000,
    salt: expect.stringMatching(/^[0-9a-f]{64}$/),
  });
  expect(document).not.toMatch(new RegExp(`${PIN}|${DECOY}`));
  const stored = Buffer.concat(Object.values(device.files()));
  expect([PIN, DECOY, 'picnic', 'slots', 'SQLite'].filter((word) => stored.includes(word))).toEqual([]);
});

test('after a change of PIN, no log is left holding the old slot', async () => {
  const device = deviceOnFiles(1);
  const lock = await device.launch();
  await lock.setUp(PIN, '');
  await (await lock.confirm(PIN)).changePin('2468');
  expect(device.files()['keyring/data.db-wal']).toHaveLength(0);
});

/** Decrypts every page in the keyring's file and log, in use or not, as a thief with the device's secret would. */
function everyPageOf(device: Device): string {
  const [PAGE, RESERVED, LOG_HEAD, FRAME_HEAD] = [4096, 80, 32, 24];
  const { 'keyring/data.db': file, 'keyring/data.db-wal': log = Buffer.alloc(0) } = device.files();
  const pages: Buffer[] = [];
  for (let at = 0; at < file!.length; at += PAGE) pages.push(file!.subarray(at, at + PAGE));
  for (let at = LOG_HEAD + FRAME_HEAD; at < log.length; at += PAGE + FRAME_HEAD)
    pages.push(log.subarray(at, at + PAGE));
  const key = Buffer.from(device.keystore.device.value!, 'hex');
  const plain = pages.map((page) =>
    createDecipheriv('aes-256-cbc', key, page.subarray(-RESERVED, 16 - RESERVED))
      .setAutoPadding(false)
      .update(page.subarray(0, -RESERVED)),
  );
  return Buffer.concat(plain).toString('latin1');
}

test.each(['at once', 'at the next launch, if the app ended first'])(
  'a passphrase leaves no copy of the key under the PIN alone, %s',
  async (when) => {
    const running = deviceOnFiles(1);
    const { open } = running.storage;
    let ended = false;
    running.storage.open = async (...where) => {
      const driver = await open(...where);
      return {
        ...driver,
        exec: async (sql) => (ended && /checkpoint/.test(sql) ? undefined : driver.exec(sql)),
      };
    };
    const lock = await running.launch();
    await lock.setUp(PIN, DECOY);
    const owner = await lock.confirm(PIN);
    const underPinAlone: string = JSON.parse(await documentOf(running)).slots[0].pinWrapped;
    ended = when !== 'at once';
    await owner.setPassphrase('four unrelated words');

    const device = deviceOnFiles(1);
    cpSync(running.root, device.root, { recursive: true });
    device.keystore.device.value = running.keystore.device.value;
    expect(everyPageOf(device).includes(underPinAlone)).toBe(ended);
    if (ended) await device.launch();
    expect(everyPageOf(device)).toContain('memoryKiB');
    expect(everyPageOf(device)).not.toContain(underPinAlone.slice(40, 80));
  },
);

test.each([
  ['gone', null],
  ['another device’s', 'ab'.repeat(32)],
])('when the secret is %s, nothing is deleted until the owner starts over', async (_, secret) => {
  const device = await atRest();
  const before = device.files();
  device.keystore.device.value = secret;
  const lock = await device.launch();
  expect(lock.state().name).toBe('stranded');
  await expect(lock.setUp('2468', '')).rejects.toThrow();
  expect(device.files()).toEqual(before);

  await lock.startOver();
  expect([lock.state().name, await device.storage.list()]).toEqual(['firstRun', []]);
});

test('a keystore that cannot be read is an error with a retry', async () => {
  const device = await atRest();
  jest
    .spyOn(device.keystore.device, 'read')
    .mockRejectedValueOnce(new Error('User interaction is not allowed'));
  const lock = await device.launch();
  expect(lock.state().name).toBe('failed');
  await expect(lock.startOver()).rejects.toThrow();
  await lock.start();
  await lock.unlock(PIN);
  expect(lock.state().name).toBe('open');
});

test('a secret that the keystore silently drops stops First run before anything is written', async () => {
  const device = deviceOnFiles(1);
  device.keystore.device.write = async () => {};
  await expect((await device.launch()).setUp(PIN, '')).rejects.toRefuse('could not store');
  expect(device.files()).toEqual({});
});

test('a keyring from a newer version is refused and left untouched', async () => {
  const device = await atRest();
  await inKeyring(device, (sql) => sql.exec('pragma user_version = 3'));
  const before = device.files();
  const lock = await device.launch();
  expect(lock.state()).toMatchObject({
    name: 'failed',
    error: { problem: { code: 'keyringTooNew' } },
  });
  await expect(lock.setUp('2468', '')).rejects.toThrow();
  expect(device.files()).toMatchObject(before);
});

test('a keyring that is altered or cut anywhere is never taken for First run, or repaired', async () => {
  const device = await atRest();
  const path = join(device.root, 'keyring/data.db');
  const whole = readFileSync(path);
  const flipped = (at: number) => Buffer.from(whole.map((byte, index) => (index === at ? byte ^ 1 : byte)));
  const places = [0, 20, 100, 4095, 4096, 6000, whole.length - 1];
  for (const bytes of [...places.map(flipped), whole.subarray(0, 4096), whole.subarray(0, 100)]) {
    writeFileSync(path, bytes);
    expect(['failed', 'stranded']).toContain((await device.launch()).state().name);
    expect(readFileSync(path)).toEqual(bytes);
    expect(await device.storage.list()).toHaveLength(3);
  }
});

test.each<[string, (keyring: Keyring) => void]>([
  ['a slot pointed at another folder', ({ slots: [top, decoy] }) => (decoy!.folder = top!.folder)],
  ['an altered wrapped key', ({ slots: [, decoy] }) => (decoy!.pinWrapped = `${decoy!.pinWrapped}00`)],
  ['a changed count', ({ kdf }) => (kdf.iterations = 2)],
  ['a changed salt', ({ kdf }) => (kdf.salt = '00'.repeat(32))],
])('%s opens nothing', async (_, tamper) => {
  const device = await atRest();
  const keyring = JSON.parse(await documentOf(device));
  tamper(keyring);
  await inKeyring(device, (sql) =>
    sql.run([['update keyring set document = ?', [[JSON.stringify(keyring)]]]]),
  );
  await expect((await device.launch()).unlock(DECOY)).rejects.toRefuse('Wrong PIN');
});

test('a damaged journal says so, is left untouched, and its right PIN never counts as a miss', async () => {
  const device = await atRest();
  const path = join(device.root, JSON.parse(await documentOf(device)).slots[0].folder, 'data.db');
  const damaged = readFileSync(path).fill(0, 50, 60);
  writeFileSync(path, damaged);
  const lock = await device.launch();
  for (let tries = 0; tries < 6; tries++) await expect(lock.unlock(PIN)).rejects.toRefuse('not a database');
  expect(lock.state()).toMatchObject({ name: 'locked', waitSec: 0 });
  expect(readFileSync(path)).toEqual(damaged);
});

/** A device with a frozen keyring, and a list of the folders and keys that it then opens. */
function withFixture(version: number) {
  const device = deviceOnFiles();
  cpSync(`test/fixtures/keyring-${version}.db`, join(device.root, 'keyring/data.db'));
  device.keystore.device.value = '01'.repeat(32);
  device.keystore.biometric.value = '02'.repeat(32);
  const keys: unknown[] = [];
  device.openJournal = async (storage, folder, key) => (
    keys.push([folder, key]),
    connect(storage, folder, key)
  );
  return { device, keys };
}

test('the version 1 fixture opens whole', async () => {
  const { device, keys } = withFixture(1);
  const lock = await device.launch();
  expect(lock.state()).toEqual({ name: 'locked', triesBeforeErase: 3, biometrics: true, waitSec: 100 });
  device.pass(100);
  const protections = [];
  for (const enter of [lock.unlockByBiometrics, () => lock.unlock('1111'), () => lock.unlock('4826')]) {
    await enter();
    protections.push(Reflect.get(lock.state(), 'protection'));
    await lock.lockNow();
  }
  const decoy = { hasDecoy: false, failSafe: false, biometrics: true, passphrase: false, autoLockSec: 300 };
  expect(protections).toEqual([
    decoy,
    decoy,
    { hasDecoy: true, failSafe: true, biometrics: false, passphrase: false, autoLockSec: 0 },
  ]);
  const decoyKey = ['decoy', { hex: 'bb'.repeat(32) }];
  expect(keys).toEqual([decoyKey, decoyKey, ['top', { hex: 'aa'.repeat(32) }]]);
});

test('the version 2 fixture opens whole, with Argon2id at its real cost', async () => {
  const { device, keys } = withFixture(2);
  const lock = await device.launch();
  await lock.unlock('1111');
  await lock.lockNow();
  await lock.unlock('4826');
  expect(lock.state().name).toBe('passphrase');
  await lock.givePassphrase('four unrelated words');
  expect(keys).toEqual([
    ['decoy', { hex: 'bb'.repeat(32) }],
    ['top', { hex: 'aa'.repeat(32) }],
  ]);
  expect(JSON.parse(await documentOf(device)).slots[0].passphrase).toMatchObject(PASSPHRASE_COST);
});

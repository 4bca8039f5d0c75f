import { deviceOnFiles, journalOf } from '@test/lock/onFiles';

const [PIN, DECOY, WRONG] = ['4826', '1111', '0000'];

async function opened(decoyPin = '') {
  const device = deviceOnFiles(1);
  const lock = await device.launch();
  await lock.setUp(PIN, decoyPin);
  async function miss(times: number) {
    for (let left = times; left > 0; left--) {
      device.pass(lock.state().waitSec);
      await expect(lock.unlock(WRONG)).rejects.toRefuse('Wrong PIN');
    }
  }
  return { device, lock, miss };
}

describe('wrong PINs', () => {
  test('the wait is 30 s at the fifth, and doubles up to an hour', async () => {
    const { lock, miss } = await opened();
    await lock.lockNow();
    const waits = [];
    for (let count = 0; count < 13; count++) waits.push(await miss(1).then(() => lock.state().waitSec));
    expect(waits).toEqual([0, 0, 0, 0, 30, 60, 120, 240, 480, 960, 1920, 3600, 3600]);
  });

  test('neither a restart nor the wall clock changes the wait', async () => {
    const { device, lock, miss } = await opened();
    await lock.lockNow();
    await miss(5);
    device.pass(12);
    await lock.tick();
    device.time.wall += 86_400_000;
    await expect((await device.launch()).unlock(PIN)).rejects.toRefuse('Wait 18 s');
  });

  test('the time that saving the wait takes counts toward it', async () => {
    const { device, lock, miss } = await opened();
    await lock.lockNow();
    await miss(5);
    const saving = lock.tick();
    await Promise.resolve();
    device.pass(10);
    await saving;
    expect(lock.state().waitSec).toBe(20);
  });

  test('guesses sent together are counted one by one', async () => {
    const { lock } = await opened();
    await lock.lockNow();
    const results = await Promise.allSettled([...Array(5).fill(WRONG), PIN].map((pin) => lock.unlock(pin)));
    expect(results.at(-1)).toMatchObject({ reason: { problem: { code: 'mustWait', seconds: 30 } } });
  });

  test.each([
    ['the real PIN', PIN, 0],
    ['a decoy’s', DECOY, 30],
  ])('proving a PIN in Settings resets the waits only as its unlock would: %s', async (_, pin, wait) => {
    const { lock } = await opened(DECOY);
    await lock.lockNow();
    await lock.unlock(pin);
    for (let miss = 0; miss < 4; miss++) await expect(lock.confirm(WRONG)).rejects.toRefuse('Wrong PIN');
    await lock.confirm(pin);
    await expect(lock.confirm(WRONG)).rejects.toRefuse('Wrong PIN');
    expect(lock.state().waitSec).toBe(wait);
  });

  test('what cannot be a PIN is not counted', async () => {
    const { lock } = await opened();
    await lock.lockNow();
    for (const slip of ['', '482', '123456789', '48 26', 'abcd']) {
      await expect(lock.unlock(slip)).rejects.toRefuse('4 to 8 digits');
    }
    expect(lock.state().waitSec).toBe(0);
  });

  test('with the fail-safe on, it warns from the seventh and leaves nothing at the tenth', async () => {
    const { device, lock, miss } = await opened(DECOY);
    await (await lock.confirm(PIN)).setFailSafe(true);
    await lock.lockNow();
    await miss(6);
    for (const triesBeforeErase of [null, 3, 2]) {
      expect(lock.state()).toMatchObject({ triesBeforeErase });
      await miss(1);
    }
    device.pass(lock.state().waitSec);
    const sweeps = device.sweeps;
    await lock.unlock(WRONG);
    expect(lock.state()).toEqual({ name: 'firstRun', waitSec: 0 });
    expect([await device.storage.list(), device.keystore.device.value]).toEqual([[], null]);
    expect(device.sweeps).toBeGreaterThan(sweeps);
  });

  test('with it off, nothing warns', async () => {
    const { lock, miss } = await opened();
    await lock.lockNow();
    await miss(11);
    expect(lock.state()).toMatchObject({ name: 'locked', triesBeforeErase: null });
  });
});

describe('locking', () => {
  test('closes the database, and ends what a confirmed PIN allowed', async () => {
    const { lock } = await opened(DECOY);
    const journal = journalOf(lock);
    const owner = await lock.confirm(PIN);
    await lock.lockNow();
    await expect(journal.all('select * from notes')).rejects.toThrow('closed');
    await lock.unlock(DECOY);
    await expect(owner.erase()).rejects.toRefuse('locked');
  });

  test('a decoy’s Settings are the same as a lone journal’s', async () => {
    const [{ lock: lone }, { lock }] = [await opened(), await opened(DECOY)];
    await (await lock.confirm(PIN)).setFailSafe(true);
    await lock.setAutoLock(300);
    await lock.lockNow();
    await lock.unlock(DECOY);
    expect({ ...lock.state(), journal: null }).toEqual({ ...lone.state(), journal: null });
  });
});

describe('auto-lock', () => {
  test.each([
    ['59 s of 1 min', 60, 0, 59, 59, 'open'],
    ['1 min', 60, 0, 60, 60, 'locked'],
    ['a sleep that stopped the monotonic clock', 60, 0, 3600, 2, 'locked'],
    ['a wall clock held still', 60, 0, 5, 61, 'locked'],
    ['a wall clock set back', 300, 0, -1, 1, 'locked'],
    ['4 of 5 min', 300, 0, 240, 240, 'open'],
    ['no time at all, when immediate', 0, 0, 0, 0, 'locked'],
    ['a picker open for 119 s, when immediate', 0, 120, 119, 119, 'open'],
    ['a picker open for 2 min, when immediate', 0, 120, 120, 120, 'locked'],
  ] as const)('after %s', async (_, timeout, allowance, wall, monotonic, name) => {
    const { device, lock } = await opened();
    await lock.setAutoLock(timeout);
    lock.leave(allowance * 1000);
    device.time.wall += wall * 1000;
    device.time.monotonic += monotonic * 1000;
    lock.comeBack();
    expect(lock.state().name).toBe(name);
  });

  test('counts from the first report of leaving, and locks while still away', async () => {
    const { device, lock } = await opened();
    lock.leave(0);
    device.pass(40);
    lock.leave(0);
    device.pass(40);
    await lock.tick();
    expect(lock.state().name).toBe('locked');
  });

  test('when immediate, a journal that opens after the owner has left is never shown', async () => {
    const { lock } = await opened();
    await lock.setAutoLock(0);
    await lock.lockNow();
    const seen: string[] = [];
    lock.subscribe(() => seen.push(lock.state().name));
    const unlocking = lock.unlock(PIN);
    lock.leave(0);
    await unlocking;
    expect(seen).toEqual(['locked']);
  });
});

describe('left idle', () => {
  test.each([
    ['4 min 59 s', 299, 299, 'open'],
    ['5 min', 300, 300, 'locked'],
    ['a sleep that stopped the monotonic clock', 3600, 2, 'locked'],
    ['5 min with the wall clock set back', -3600, 300, 'locked'],
  ])('for %s, a touch finds it', async (_, wall, monotonic, name) => {
    const { device, lock } = await opened();
    device.pass(200);
    lock.noteUse();
    device.time.wall += wall * 1000;
    device.time.monotonic += monotonic * 1000;
    lock.noteUse();
    expect(lock.state().name).toBe(name);
  });
});

describe('a passphrase', () => {
  const PASSPHRASE = 'crème brûlée at noon';

  test('is the same however a keyboard composes it, and its misses lead to waits but never the fail-safe', async () => {
    const { device, lock: first } = await opened();
    await (await first.confirm(PIN)).setFailSafe(true);
    await (await first.confirm(PIN)).setPassphrase(PASSPHRASE);
    await first.stop();
    const lock = await device.launch();
    for (let miss = 0; miss < 11; miss++) {
      device.pass(lock.state().waitSec);
      // Giving the right PIN again must not start the waits afresh.
      await lock.lockNow();
      await lock.unlock(PIN);
      await expect(lock.givePassphrase('something else')).rejects.toRefuse('Wrong passphrase');
    }
    expect(lock.state()).toEqual({ name: 'passphrase', waitSec: 1920 });
    device.time.monotonic += 1920_000;
    await lock.givePassphrase(`${PASSPHRASE.normalize('NFD')} `);
    expect(lock.state()).toMatchObject({ name: 'open', waitSec: 0 });
  });

  test('cannot be set with a PIN that has since been changed, which would bring that PIN back', async () => {
    const { lock } = await opened();
    const owner = await lock.confirm(PIN);
    await owner.changePin('2468');
    await expect(owner.setPassphrase(PASSPHRASE)).rejects.toRefuse('no longer possible');
  });
});

test('a newly enrolled face turns biometric unlock off, and the PIN still opens', async () => {
  const { device, lock } = await opened();
  await (await lock.confirm(PIN)).enableBiometrics();
  await lock.lockNow();
  device.keystore.biometric.value = null;
  await expect(lock.unlockByBiometrics()).rejects.toRefuse('have changed');
  expect(lock.state()).toMatchObject({ name: 'locked', biometrics: false });
  await lock.unlock(PIN);
  expect(lock.state().name).toBe('open');
});

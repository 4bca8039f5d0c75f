import { createLock } from '@/lock/lock';
import type { Closable, LockParts } from '@/lock/parts';
import type { Secret } from '@/platform/keystore/secrets';

function memorySecret() {
  const secret = {
    value: null as string | null,
    read: async (): Promise<string | null> => secret.value,
    write: async (value: string) => void (secret.value = value),
    remove: async () => void (secret.value = null),
  } satisfies Secret & { value: unknown };
  return secret;
}

/** What outlives a launch of the app: its storage, a keystore and two clocks that move only when told. */
export function deviceWith<Journal extends Closable>(
  parts: Pick<LockParts<Journal>, 'storage' | 'createJournal' | 'openJournal' | 'iterations'>,
) {
  const time = { wall: Date.UTC(2026, 10, 18), monotonic: 0 };
  const device = {
    ...parts,
    time,
    sweeps: 0,
    passphraseCost: { memoryKiB: 8, passes: 1 } as LockParts<Journal>['passphraseCost'],
    createExample: (): Promise<Journal> => Promise.reject(new Error('This device has no example')),
    clock: { wallMs: () => time.wall, monotonicMs: () => time.monotonic },
    keystore: { device: memorySecret(), biometric: memorySecret() },
    sweepCache: async () => void device.sweeps++,
    pass(seconds: number) {
      time.wall += seconds * 1000;
      time.monotonic += seconds * 1000;
    },
    async launch() {
      time.monotonic = 0;
      const lock = createLock<Journal>(device);
      await lock.start();
      return lock;
    },
  };
  return device;
}

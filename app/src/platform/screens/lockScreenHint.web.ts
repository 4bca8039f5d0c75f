import type { LockScreenHint } from './lockScreenHint';

const NAME = 'locked';

/** A browser that blocks storage throws at any use of it, and the lock then says so. */
function inStorage<T>(act: (storage: Storage) => T): T | undefined {
  try {
    return act(localStorage);
  } catch {
    return undefined;
  }
}

/** A browser must load SQLite to read the keyring, and the PIN can be typed meanwhile. */
export const lockScreenHint: LockScreenHint = {
  read: () => inStorage((storage) => storage.getItem(NAME) !== null) ?? false,
  write: (expected) =>
    inStorage((storage) => (expected ? storage.setItem(NAME, '') : storage.removeItem(NAME))),
};

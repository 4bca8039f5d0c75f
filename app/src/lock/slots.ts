import { refuseIf } from '@/domain/failure';
import { randomId } from '@/platform/crypto/random';
import { keyFromPin, randomSecret, unwrap, wrap } from '@/platform/crypto/wrapping';
import type { KeyringStore } from './keyringStore';
import { withDiscarded } from './keyring';
import type { Keyring, Slot } from './keyring';
import type { Closable, LockParts } from './parts';
import { checkPin } from './pin';

/** The slot that a PIN unwraps. */
export interface Match {
  depth: number;
  folder: string;
  /** The journal's key, which is still wrapped if the slot has a passphrase. */
  contents: string;
}

/** A journal whose key is known. */
export interface Unwrapped {
  depth: number;
  folder: string;
  key: string;
}

interface Tried {
  pinKey: CryptoKey;
  match: Match | undefined;
}

/** What could never be a PIN is a slip and not a guess, so it is refused before anything is counted. */
export const requireWellFormed = (pin: string): void => refuseIf(checkPin(pin));

/** Stretches the PIN once and tries every slot, so that right, decoy and wrong take the same work. */
export async function tryPin({ kdf, slots }: Keyring, pin: string): Promise<Tried> {
  const pinKey = await keyFromPin(pin, kdf.salt, kdf.iterations);
  const matches = await Promise.all(
    slots.map(async ({ folder, pinWrapped }, depth) => {
      const contents = await unwrap(pinKey, pinWrapped, folder);
      return contents === null ? undefined : { depth, folder, contents };
    }),
  );
  return { pinKey, match: matches.find(Boolean) };
}

/** Makes an empty journal. It counts as discarded until its slot is saved, so a crash leaves no stray folder. */
export async function newJournal(
  parts: LockParts<Closable>,
  store: KeyringStore,
  pinKey: CryptoKey,
): Promise<{ slot: Slot; key: string }> {
  const folder = randomId();
  const key = randomSecret();
  await store.save(withDiscarded(store.current(), [folder]));
  await (await parts.createJournal(parts.storage, folder, { hex: key })).close();
  const pinWrapped = await wrap(pinKey, key, folder);
  return {
    key,
    slot: { folder, pinWrapped, passphrase: null, biometricWrapped: null, failSafe: false, autoLockSec: 60 },
  };
}

import { Refusal } from '@/domain/failure';
import { randomId } from '@/platform/crypto/random';
import { keyFromPin, randomSecret, unwrap, wrap } from '@/platform/crypto/wrapping';
import type { KeyringStore } from './keyringStore';
import { withDiscarded } from './keyring';
import type { Keyring, Slot } from './keyring';
import type { Closable, LockParts } from './parts';
import { checkPin } from './pin';

export const WRONG_PIN = 'Wrong PIN. Try again.';

/** A journal that a PIN or a face has unwrapped. */
export interface Unwrapped {
  depth: number;
  folder: string;
  key: string;
}

export interface Tried {
  pinKey: CryptoKey;
  match: Unwrapped | undefined;
}

/** What could never be a PIN is a slip and not a guess, so it is refused before anything is counted. */
export function requireWellFormed(pin: string): void {
  const problem = checkPin(pin);
  if (problem) throw new Refusal(problem);
}

/** Stretches the PIN once and tries every slot, so that right, decoy and wrong take the same work. */
export async function tryPin({ kdf, slots }: Keyring, pin: string): Promise<Tried> {
  const pinKey = await keyFromPin(pin, kdf.salt, kdf.iterations);
  const matches = await Promise.all(
    slots.map(async ({ folder, pinWrapped }, depth) => {
      const key = await unwrap(pinKey, pinWrapped, folder);
      return key === null ? undefined : { depth, folder, key };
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
  return { key, slot: { folder, pinWrapped, biometricWrapped: null, failSafe: false, autoLockSec: 60 } };
}

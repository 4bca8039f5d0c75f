import { Refusal } from '@/domain/failure';
import { keyFromSecret, randomSecret, wrap } from '@/platform/crypto/wrapping';
import type { KeyringStore } from './keyringStore';
import { withErased, withGuess, withSlotChanged, withSlotsAdded, withSlotsDropped } from './keyring';
import type { Slot } from './keyring';
import type { Closable, LockParts } from './parts';
import { newJournal, requireWellFormed, tryPin, WRONG_PIN } from './slots';
import type { Unwrapped } from './slots';

/** What only someone who has just given the open journal's PIN may do. Nothing here reaches a journal above. */
export interface Owner {
  changePin(pin: string): Promise<void>;
  setDecoy(pin: string): Promise<void>;
  /** Erases the journals beneath. */
  clearDecoy(): Promise<void>;
  setFailSafe(on: boolean): Promise<void>;
  enableBiometrics(): Promise<void>;
  /** Erases this journal and those beneath. */
  erase(): Promise<void>;
}

/**
 * Takes only the open journal's PIN. A miss counts toward the wait but never the fail-safe, or ten misses inside
 * a decoy would erase the journal above.
 */
export async function proveOwner(store: KeyringStore, depth: number, pin: string): Promise<Unwrapped> {
  requireWellFormed(pin);
  const before = store.afterWait();
  await store.save(withGuess(before));
  const { match } = await tryPin(before, pin);
  if (match?.depth !== depth) throw new Refusal(WRONG_PIN);
  await store.save(before);
  return match;
}

export function ownerOf(
  parts: LockParts<Closable>,
  store: KeyringStore,
  { depth, folder, key }: Unwrapped,
): Owner {
  const change = (slot: Partial<Slot>): Promise<void> =>
    store.save(withSlotChanged(store.current(), depth, slot));

  function requireNoDecoy(): void {
    if (store.current().slots[depth + 1]) throw new Refusal('Clear the decoy PIN first.');
  }

  /** In a decoy, "can't be used" would be a free guess at the PIN above, so there every new PIN counts as one. */
  async function keyForNewPin(pin: string): Promise<CryptoKey> {
    requireWellFormed(pin);
    if (depth > 0) await store.save(withGuess(store.afterWait()));
    const { pinKey, match } = await tryPin(store.current(), pin);
    if (match?.depth === depth) throw new Refusal('That is your current PIN. Choose a different one.');
    if (match) throw new Refusal('That PIN can’t be used. Choose a different one.');
    return pinKey;
  }

  return {
    changePin: async (pin) => change({ pinWrapped: await wrap(await keyForNewPin(pin), key, folder) }),

    async setDecoy(pin) {
      requireNoDecoy();
      const { slot } = await newJournal(parts, store, await keyForNewPin(pin));
      await store.save(withSlotsAdded(store.current(), [slot]));
    },

    clearDecoy: () => store.save(withSlotsDropped(store.current(), depth + 1)),

    setFailSafe: (failSafe) => change({ failSafe }),

    async enableBiometrics() {
      requireNoDecoy();
      if (store.current().slots[depth]?.biometricWrapped) return;
      const secret = randomSecret();
      await parts.keystore.biometric.write(secret).catch(() => {
        throw new Refusal('Not recognised, so it stays off. Try again.');
      });
      await change({ biometricWrapped: await wrap(await keyFromSecret(secret), key, folder) });
    },

    erase: () => store.save(withErased(store.current(), depth)),
  };
}

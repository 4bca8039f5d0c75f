import { Refusal } from '@/domain/failure';
import { keyFromSecret, randomSecret, wrap } from '@/platform/crypto/wrapping';
import type { Keeper } from './keeper';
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
export async function proveOwner(keeper: Keeper, depth: number, pin: string): Promise<Unwrapped> {
  requireWellFormed(pin);
  const before = keeper.afterWait();
  await keeper.save(withGuess(before));
  const { match } = await tryPin(before, pin);
  if (match?.depth !== depth) throw new Refusal(WRONG_PIN);
  await keeper.save(before);
  return match;
}

export function ownerOf(
  parts: LockParts<Closable>,
  keeper: Keeper,
  { depth, folder, key }: Unwrapped,
): Owner {
  const change = (slot: Partial<Slot>): Promise<void> =>
    keeper.save(withSlotChanged(keeper.current(), depth, slot));

  function requireNoDecoy(): void {
    if (keeper.current().slots[depth + 1]) throw new Refusal('Clear the decoy PIN first.');
  }

  /** In a decoy, "can't be used" would be a free guess at the PIN above, so there every new PIN counts as one. */
  async function keyForNewPin(pin: string): Promise<CryptoKey> {
    requireWellFormed(pin);
    if (depth > 0) await keeper.save(withGuess(keeper.afterWait()));
    const { pinKey, match } = await tryPin(keeper.current(), pin);
    if (match?.depth === depth) throw new Refusal('That is your current PIN. Choose a different one.');
    if (match) throw new Refusal('That PIN can’t be used. Choose a different one.');
    return pinKey;
  }

  return {
    changePin: async (pin) => change({ pinWrapped: await wrap(await keyForNewPin(pin), key, folder) }),

    async setDecoy(pin) {
      requireNoDecoy();
      const { slot } = await newJournal(parts, keeper, await keyForNewPin(pin));
      await keeper.save(withSlotsAdded(keeper.current(), [slot]));
    },

    clearDecoy: () => keeper.save(withSlotsDropped(keeper.current(), depth + 1)),

    setFailSafe: (failSafe) => change({ failSafe }),

    async enableBiometrics() {
      requireNoDecoy();
      if (keeper.current().slots[depth]?.biometricWrapped) return;
      const secret = randomSecret();
      await parts.keystore.biometric.write(secret).catch(() => {
        throw new Refusal('Not recognised, so it stays off. Try again.');
      });
      await change({ biometricWrapped: await wrap(await keyFromSecret(secret), key, folder) });
    },

    erase: () => keeper.save(withErased(keeper.current(), depth)),
  };
}

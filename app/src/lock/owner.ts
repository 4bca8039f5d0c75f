import { Refusal } from '@/domain/failure';
import { keyFromSecret, randomSecret, unwrap, wrap } from '@/platform/crypto/wrapping';
import type { KeyringStore } from './keyringStore';
import {
  withErased,
  withGuess,
  withOpened,
  withSlotChanged,
  withSlotsAdded,
  withSlotsDropped,
} from './keyring';
import type { Slot } from './keyring';
import type { Closable, LockParts } from './parts';
import { keyBehind, keyFromPassphrase, PASSPHRASE_COST } from './passphrase';
import { newJournal, requireWellFormed, tryPin } from './slots';
import type { Unwrapped } from './slots';

/** What only someone who has just given the open journal's PIN may do. Nothing here reaches a journal above. */
export interface Owner {
  changePin(pin: string): Promise<void>;
  /** Sets, changes or, with null, removes it. */
  setPassphrase(passphrase: string | null): Promise<void>;
  setDecoy(pin: string): Promise<void>;
  /** Erases the journals beneath. */
  clearDecoy(): Promise<void>;
  setFailSafe(on: boolean): Promise<void>;
  enableBiometrics(): Promise<void>;
  /** Erases this journal and those beneath. */
  erase(): Promise<void>;
}

interface Proof extends Unwrapped {
  pinKey: CryptoKey;
}

/**
 * Takes only the open journal's PIN. A miss counts toward the wait but never the fail-safe, or ten misses inside
 * a decoy would erase the journal above.
 */
export async function proveOwner(store: KeyringStore, depth: number, pin: string): Promise<Proof> {
  requireWellFormed(pin);
  const before = store.afterWait();
  await store.save(withGuess(before));
  const { pinKey, match } = await tryPin(before, pin);
  const unwrapped = match?.depth === depth && (await keyBehind(store, match));
  if (!unwrapped) throw new Refusal({ code: 'wrongPin' });
  await store.save(withOpened(before, depth));
  return { ...unwrapped, pinKey };
}

export function ownerOf(
  parts: LockParts<Closable>,
  store: KeyringStore,
  { depth, folder, key, pinKey }: Proof,
): Owner {
  const change = (slot: Partial<Slot>): Promise<void> =>
    store.save(withSlotChanged(store.current(), depth, slot));

  const ownSlot = (): Slot => store.current().slots[depth]!;

  const wrappedUnder = async (outer: CryptoKey, inner: CryptoKey | undefined): Promise<string> =>
    wrap(outer, inner ? await wrap(inner, key, folder) : key, folder);

  function requireNoDecoy(): void {
    if (store.current().slots[depth + 1]) throw new Refusal({ code: 'decoyInTheWay' });
  }

  /** In a decoy, "can't be used" would be a free guess at the PIN above, so there every new PIN counts as one. */
  async function keyForNewPin(pin: string): Promise<CryptoKey> {
    requireWellFormed(pin);
    if (depth > 0) await store.save(withGuess(store.afterWait()));
    const { pinKey: newKey, match } = await tryPin(store.current(), pin);
    if (match?.depth === depth) throw new Refusal({ code: 'isCurrentPin' });
    if (match) throw new Refusal({ code: 'pinTaken' });
    return newKey;
  }

  return {
    async changePin(pin) {
      await change({
        pinWrapped: await wrappedUnder(await keyForNewPin(pin), store.passphraseKeys.get(folder)),
      });
    },

    async setPassphrase(text) {
      // If the PIN has changed since it was proved, this would bring the old one back.
      if (!(await unwrap(pinKey, ownSlot().pinWrapped, folder)))
        throw new Refusal({ code: 'noLongerPossible' });
      const settings = { salt: randomSecret(), ...(parts.passphraseCost ?? PASSPHRASE_COST) };
      const passphraseKey = text === null ? undefined : await keyFromPassphrase(text, settings);
      // One write, so that a crash leaves either the old way in or the new.
      await change({
        pinWrapped: await wrappedUnder(pinKey, passphraseKey),
        passphrase: passphraseKey ? settings : null,
        biometricWrapped: null,
      });
      if (passphraseKey) store.passphraseKeys.set(folder, passphraseKey);
      else store.passphraseKeys.delete(folder);
    },

    async setDecoy(pin) {
      requireNoDecoy();
      const { slot } = await newJournal(parts, store, await keyForNewPin(pin));
      await store.save(withSlotsAdded(store.current(), [slot]));
    },

    clearDecoy: () => store.save(withSlotsDropped(store.current(), depth + 1)),

    setFailSafe: (failSafe) => change({ failSafe }),

    async enableBiometrics() {
      requireNoDecoy();
      // A face would walk past the passphrase.
      if (ownSlot().passphrase) throw new Refusal({ code: 'noLongerPossible' });
      if (ownSlot().biometricWrapped) return;
      const secret = randomSecret();
      await parts.keystore.biometric.write(secret).catch(() => {
        throw new Refusal({ code: 'biometricsStayOff' });
      });
      await change({ biometricWrapped: await wrap(await keyFromSecret(secret), key, folder) });
    },

    erase: () => store.save(withErased(store.current(), depth)),
  };
}

import { Refusal } from '@/domain/failure';
import { keyFromSecret, unwrap } from '@/platform/crypto/wrapping';
import type { KeyringStore } from './keyringStore';
import {
  failSafeDepth,
  withErased,
  withGuess,
  withMiss,
  withOpened,
  withSlotChanged,
  withSlotsAdded,
} from './keyring';
import type { Slot } from './keyring';
import type { Closable, LockParts } from './parts';
import { checkDecoyPin } from './pin';
import { newJournal, requireWellFormed, tryPin, WRONG_PIN } from './slots';
import type { Unwrapped } from './slots';

// The three ways to a journal's key: First run, the PIN, and a face or finger.

/**
 * First run. After a decoy was erased the journals above it are still there, so each PIN given here is a guess
 * at theirs: it is counted as one, and opens the journal that it matches.
 */
export async function enterByFirstRun(
  parts: LockParts<Closable>,
  store: KeyringStore,
  pin: string,
  decoyPin: string,
): Promise<Unwrapped> {
  requireWellFormed(pin);
  const problem = checkDecoyPin(decoyPin, pin);
  if (problem) throw new Refusal(problem);

  const before = store.afterWait();
  const survivors = before.slots.length;
  if (survivors > 0) await store.save(withGuess(decoyPin ? withGuess(before) : before));

  const own = await tryPin(before, pin);
  const keepsItsDecoy = own.match && own.match.depth < survivors - 1;
  const decoy = decoyPin && !keepsItsDecoy ? await tryPin(before, decoyPin) : undefined;
  if (decoy?.match) throw new Refusal('That decoy PIN can’t be used. Choose another.');

  const added: Slot[] = [];
  let entered = own.match;
  if (!entered) {
    const { slot, key } = await newJournal(parts, store, own.pinKey);
    added.push(slot);
    entered = { depth: survivors, folder: slot.folder, key };
  }
  if (decoy) added.push((await newJournal(parts, store, decoy.pinKey)).slot);
  await store.save(withOpened(withSlotsAdded(store.current(), added), entered.depth));
  return entered;
}

/** Null when this PIN set off the fail-safe. */
export async function enterByPin(store: KeyringStore, pin: string): Promise<Unwrapped | null> {
  requireWellFormed(pin);
  const before = store.afterWait();
  // Written down as wrong before it is checked, so that killing the app mid-check buys nothing.
  await store.save(withMiss(before));
  const { match } = await tryPin(before, pin);
  if (match) {
    await store.save(withOpened(before, match.depth));
    return match;
  }
  const depth = failSafeDepth(store.current());
  if (depth === null) throw new Refusal(WRONG_PIN);
  await store.save(withErased(store.current(), depth));
  return null;
}

export async function enterByBiometrics(
  { keystore }: LockParts<Closable>,
  store: KeyringStore,
): Promise<Unwrapped> {
  const before = store.afterWait();
  const depth = before.slots.length - 1;
  const slot = before.slots[depth];
  if (!slot?.biometricWrapped) throw new Refusal('Enter your PIN.');

  const secret = await keystore.biometric.read().catch(() => {
    throw new Refusal('Not recognised. Try again, or enter your PIN.');
  });
  const key = secret && (await unwrap(await keyFromSecret(secret), slot.biometricWrapped, slot.folder));
  if (!key) {
    await store.save(withSlotChanged(before, depth, { biometricWrapped: null }));
    throw new Refusal('This phone’s faces or fingerprints have changed. Enter your PIN.');
  }
  await store.save(withOpened(before, depth));
  return { depth, folder: slot.folder, key };
}

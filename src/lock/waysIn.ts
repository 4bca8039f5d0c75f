import { Refusal } from '@/domain/failure';
import { keyFromSecret, unwrap } from '@/platform/crypto/wrapping';
import type { Keeper } from './keeper';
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
  keeper: Keeper,
  pin: string,
  decoyPin: string,
): Promise<Unwrapped> {
  requireWellFormed(pin);
  const problem = checkDecoyPin(decoyPin, pin);
  if (problem) throw new Refusal(problem);

  const before = keeper.afterWait();
  const survivors = before.slots.length;
  if (survivors > 0) await keeper.save(withGuess(decoyPin ? withGuess(before) : before));

  const own = await tryPin(before, pin);
  const keepsItsDecoy = own.match && own.match.depth < survivors - 1;
  const decoy = decoyPin && !keepsItsDecoy ? await tryPin(before, decoyPin) : undefined;
  if (decoy?.match) throw new Refusal('That decoy PIN can’t be used. Choose another.');

  const added: Slot[] = [];
  let entered = own.match;
  if (!entered) {
    const { slot, key } = await newJournal(parts, keeper, own.pinKey);
    added.push(slot);
    entered = { depth: survivors, folder: slot.folder, key };
  }
  if (decoy) added.push((await newJournal(parts, keeper, decoy.pinKey)).slot);
  await keeper.save(withOpened(withSlotsAdded(keeper.current(), added), entered.depth));
  return entered;
}

/** Null when this PIN set off the fail-safe. */
export async function enterByPin(keeper: Keeper, pin: string): Promise<Unwrapped | null> {
  requireWellFormed(pin);
  const before = keeper.afterWait();
  // Written down as wrong before it is checked, so that killing the app mid-check buys nothing.
  await keeper.save(withMiss(before));
  const { match } = await tryPin(before, pin);
  if (match) {
    await keeper.save(withOpened(before, match.depth));
    return match;
  }
  const depth = failSafeDepth(keeper.current());
  if (depth === null) throw new Refusal(WRONG_PIN);
  await keeper.save(withErased(keeper.current(), depth));
  return null;
}

export async function enterByBiometrics(
  { keystore }: LockParts<Closable>,
  keeper: Keeper,
): Promise<Unwrapped> {
  const before = keeper.afterWait();
  const depth = before.slots.length - 1;
  const slot = before.slots[depth];
  if (!slot?.biometricWrapped) throw new Refusal('Enter your PIN.');

  const secret = await keystore.biometric.read().catch(() => {
    throw new Refusal('Not recognised. Try again, or enter your PIN.');
  });
  const key = secret && (await unwrap(await keyFromSecret(secret), slot.biometricWrapped, slot.folder));
  if (!key) {
    await keeper.save(withSlotChanged(before, depth, { biometricWrapped: null }));
    throw new Refusal('This phone’s faces or fingerprints have changed. Enter your PIN.');
  }
  await keeper.save(withOpened(before, depth));
  return { depth, folder: slot.folder, key };
}

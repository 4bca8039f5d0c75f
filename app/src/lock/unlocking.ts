import { Refusal, refuseIf } from '@/domain/failure';
import { keyFromSecret, unwrap } from '@/platform/crypto/wrapping';
import type { KeyringStore } from './keyringStore';
import {
  failSafeDepth,
  withErased,
  withGuess,
  withGuessTakenBack,
  withMiss,
  withOpened,
  withSlotChanged,
  withSlotsAdded,
} from './keyring';
import type { Keyring } from './keyring';
import type { Closable, LockParts } from './parts';
import { keyBehind, keyFromPassphrase } from './passphrase';
import { checkDecoyPin } from './pin';
import { newJournal, requireWellFormed, tryPin } from './slots';
import type { Match, Unwrapped } from './slots';

// The ways to a journal's key: First run or the PIN, each perhaps followed by a passphrase, and a face or finger.

/** A right PIN whose journal also takes a passphrase. Until that is given, no counter is reset and no decoy added. */
export interface PinAccepted {
  match: Match;
  /** Of the decoy PIN that First run was given. */
  decoyKey?: CryptoKey;
}

/** Makes the decoy, if one was asked for. Gives the keyring to save, with `own` and that decoy in it. */
async function addJournals(
  parts: LockParts<Closable>,
  store: KeyringStore,
  own: Keyring['slots'],
  decoyKey: CryptoKey | undefined,
): Promise<Keyring> {
  const decoy = decoyKey ? [(await newJournal(parts, store, decoyKey)).slot] : [];
  return withSlotsAdded(store.current(), [...own, ...decoy]);
}

/**
 * First run. After a decoy was erased the journals above it are still there, so each PIN given here is a guess
 * at theirs: it is counted as one, and opens the journal that it matches.
 */
export async function enterByFirstRun(
  parts: LockParts<Closable>,
  store: KeyringStore,
  pin: string,
  decoyPin: string,
): Promise<Unwrapped | PinAccepted> {
  requireWellFormed(pin);
  refuseIf(checkDecoyPin(decoyPin, pin));

  const before = store.afterWait();
  const survivors = before.slots.length;
  if (survivors > 0) await store.save(withGuess(decoyPin ? withGuess(before) : before));

  const own = await tryPin(before, pin);
  const keepsItsDecoy = own.match && own.match.depth < survivors - 1;
  const decoy = decoyPin && !keepsItsDecoy ? await tryPin(before, decoyPin) : undefined;
  if (decoy?.match) throw new Refusal({ code: 'decoyPinTaken' });

  if (!own.match) {
    const { slot, key } = await newJournal(parts, store, own.pinKey);
    await store.save(withOpened(await addJournals(parts, store, [slot], decoy?.pinKey), survivors));
    return { depth: survivors, folder: slot.folder, key };
  }
  const survivor = await keyBehind(store, own.match);
  if (!survivor) {
    // A right PIN is taken back, as on the Lock screen, or its own wait would hold up the passphrase.
    await store.save(decoyPin ? withGuess(before) : before);
    return { match: own.match, decoyKey: decoy?.pinKey };
  }
  await store.save(withOpened(await addJournals(parts, store, [], decoy?.pinKey), survivor.depth));
  return survivor;
}

/** Null when this PIN set off the fail-safe. */
export async function enterByPin(store: KeyringStore, pin: string): Promise<Unwrapped | PinAccepted | null> {
  requireWellFormed(pin);
  const before = store.afterWait();
  // Written down as wrong before it is checked, so that killing the app mid-check buys nothing.
  await store.save(withMiss(before));
  const { match } = await tryPin(before, pin);
  if (match) {
    const unwrapped = await keyBehind(store, match);
    await store.save(unwrapped ? withOpened(before, match.depth) : before);
    return unwrapped ?? { match };
  }
  const depth = failSafeDepth(store.current());
  if (depth === null) throw new Refusal({ code: 'wrongPin' });
  await store.save(withErased(store.current(), depth));
  return null;
}

/** A wrong passphrase counts toward the wait but never the fail-safe, since the PIN was right. */
export async function enterByPassphrase(
  parts: LockParts<Closable>,
  store: KeyringStore,
  { match: { depth, folder, contents }, decoyKey }: PinAccepted,
  passphrase: string,
): Promise<Unwrapped> {
  if (!passphrase.trim()) throw new Refusal({ code: 'wrongJournalPassphrase' });
  const before = store.afterWait();
  await store.save(withGuess(before));
  const passphraseKey = await keyFromPassphrase(passphrase, before.slots[depth]!.passphrase!);
  const key = await unwrap(passphraseKey, contents, folder);
  if (!key) throw new Refusal({ code: 'wrongJournalPassphrase' });
  const keyring = decoyKey ? await addJournals(parts, store, [], decoyKey) : store.current();
  await store.save(withOpened(withGuessTakenBack(keyring, before), depth));
  store.passphraseKeys.set(folder, passphraseKey);
  return { depth, folder, key };
}

export async function enterByBiometrics(
  { keystore }: LockParts<Closable>,
  store: KeyringStore,
): Promise<Unwrapped> {
  const before = store.afterWait();
  const depth = before.slots.length - 1;
  const slot = before.slots[depth];
  if (!slot?.biometricWrapped) throw new Refusal({ code: 'pinNeeded' });

  const secret = await keystore.biometric.read().catch(() => {
    throw new Refusal({ code: 'notRecognised' });
  });
  const key = secret && (await unwrap(await keyFromSecret(secret), slot.biometricWrapped, slot.folder));
  if (!key) {
    await store.save(withSlotChanged(before, depth, { biometricWrapped: null }));
    throw new Refusal({ code: 'biometricsChanged' });
  }
  await store.save(withOpened(before, depth));
  return { depth, folder: slot.folder, key };
}

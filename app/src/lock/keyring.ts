import type { Argon2Settings } from '@/platform/crypto/argon2';

// The keyring as a value, and every change to it as a pure function.

export type AutoLockSec = 0 | 60 | 300;

/** One journal's place in the keyring. */
export interface Slot {
  folder: string;
  /** The journal's key, wrapped under its passphrase if it has one, and then under its PIN. */
  pinWrapped: string;
  /** How its passphrase is stretched. */
  passphrase: Argon2Settings | null;
  /** The journal's key, wrapped under the biometric secret. */
  biometricWrapped: string | null;
  failSafe: boolean;
  autoLockSec: AutoLockSec;
}

export interface Keyring {
  kdf: { salt: string; iterations: number };
  /** The top journal first, then each one's decoy. A journal's index here is its depth. */
  slots: Slot[];
  /** Wrong PINs on the Lock screen since any journal opened. Drives the warning and the fail-safe. */
  missesInRow: number;
  /** Guesses of any kind since the top journal opened. Drives the wait. */
  guessesSinceTop: number;
  /** What was left of the wait when this was saved. */
  waitMs: number;
  /** First run shows, though journals above an erased one may survive. */
  firstRun: boolean;
  /** Folders that no slot owns, to be deleted. */
  discarded: string[];
}

export const FAIL_SAFE_AT = 10;
const WARN_FROM = 7;
const WAIT_FROM = 5;
const FIRST_WAIT_MS = 30_000;
const LONGEST_WAIT_MS = 3_600_000;

export const emptyKeyring = (kdf: Keyring['kdf']): Keyring => ({
  kdf,
  slots: [],
  missesInRow: 0,
  guessesSinceTop: 0,
  waitMs: 0,
  firstRun: true,
  discarded: [],
});

/** Counts a guess. Two made at once wait as long as they would have one after the other. */
export function withGuess(keyring: Keyring): Keyring {
  const guesses = keyring.guessesSinceTop + 1;
  const wait =
    guesses < WAIT_FROM ? 0 : Math.min(FIRST_WAIT_MS * 2 ** (guesses - WAIT_FROM), LONGEST_WAIT_MS);
  return { ...keyring, guessesSinceTop: guesses, waitMs: keyring.waitMs + wait };
}

/** Counts a guess on the Lock screen, the only kind that leads to the fail-safe. */
export const withMiss = (keyring: Keyring): Keyring => ({
  ...withGuess(keyring),
  missesInRow: keyring.missesInRow + 1,
});

/** Takes back the guess that was counted since `before`, and leaves the rest as it is now. */
export const withGuessTakenBack = (keyring: Keyring, before: Keyring): Keyring => ({
  ...keyring,
  guessesSinceTop: before.guessesSinceTop,
  waitMs: before.waitMs,
});

/** If a decoy reset the wait, four guesses and the decoy PIN could repeat for ever. */
export const withOpened = (keyring: Keyring, depth: number): Keyring => ({
  ...keyring,
  ...(depth === 0 && { guessesSinceTop: 0, waitMs: 0 }),
  missesInRow: 0,
  firstRun: false,
});

export const withSlotChanged = (keyring: Keyring, depth: number, change: Partial<Slot>): Keyring => ({
  ...keyring,
  slots: keyring.slots.map((slot, index) => (index === depth ? { ...slot, ...change } : slot)),
});

/** Adds journals beneath the rest, which lose biometric unlock: a face would walk past the decoy. */
export const withSlotsAdded = (keyring: Keyring, added: Slot[]): Keyring => ({
  ...keyring,
  slots: [...keyring.slots.map((slot) => ({ ...slot, biometricWrapped: null })), ...added],
  discarded: keyring.discarded.filter((folder) => !added.some((slot) => slot.folder === folder)),
});

export const withDiscarded = (keyring: Keyring, folders: string[]): Keyring => ({
  ...keyring,
  discarded: [...keyring.discarded, ...folders],
});

/** Drops the journal at `depth` and those beneath it. */
export const withSlotsDropped = (keyring: Keyring, depth: number): Keyring => ({
  ...withDiscarded(
    keyring,
    keyring.slots.slice(depth).map((slot) => slot.folder),
  ),
  slots: keyring.slots.slice(0, depth),
});

/** Drops them and shows First run. The counters go only with the top journal. */
export const withErased = (keyring: Keyring, depth: number): Keyring => ({
  ...withSlotsDropped(keyring, depth),
  ...(depth === 0 && { missesInRow: 0, guessesSinceTop: 0, waitMs: 0 }),
  firstRun: true,
});

/** The depth of the highest journal whose fail-safe is on, once that is due. */
export function failSafeDepth({ slots, missesInRow }: Keyring): number | null {
  const depth = slots.findIndex((slot) => slot.failSafe);
  return depth >= 0 && missesInRow >= FAIL_SAFE_AT ? depth : null;
}

/** How many more wrong PINs set off the fail-safe, or null while there is nothing to warn of. */
export const triesBeforeErase = ({ slots, missesInRow }: Keyring): number | null =>
  missesInRow >= WARN_FROM && slots.some((slot) => slot.failSafe)
    ? Math.max(1, FAIL_SAFE_AT - missesInRow)
    : null;

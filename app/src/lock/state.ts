import { triesBeforeErase } from './keyring';
import type { AutoLockSec, Keyring } from './keyring';

/** What Settings shows. It is the same at every depth, and tells nothing of a journal above. */
export interface LockSetup {
  hasDecoy: boolean;
  failSafe: boolean;
  biometrics: boolean;
  passphrase: boolean;
  autoLockSec: AutoLockSec;
}

export type Stage<Journal> =
  | { name: 'starting' }
  | { name: 'failed'; error: unknown }
  /** The files are here without the secret that opens them, as on a new phone. */
  | { name: 'stranded' }
  | { name: 'firstRun' }
  | { name: 'locked'; triesBeforeErase: number | null; biometrics: boolean }
  /** The PIN was right, and its journal has a passphrase. */
  | { name: 'passphrase' }
  /** The example journal has no protection. */
  | { name: 'open'; journal: Journal; protection: LockSetup | null };

export type LockState<Journal> = Stage<Journal> & { waitSec: number };

export function stageOf<Journal>(
  keyring: Keyring,
  open?: { depth: number; journal: Journal },
): Stage<Journal> {
  const { slots } = keyring;
  const slot = open && slots[open.depth];
  if (slot) {
    const protection = {
      hasDecoy: open.depth < slots.length - 1,
      failSafe: slot.failSafe,
      biometrics: slot.biometricWrapped !== null,
      passphrase: slot.passphrase !== null,
      autoLockSec: slot.autoLockSec,
    };
    return { name: 'open', journal: open.journal, protection };
  }
  if (keyring.firstRun) return { name: 'firstRun' };
  const biometrics = slots.some(({ biometricWrapped }) => biometricWrapped);
  return { name: 'locked', triesBeforeErase: triesBeforeErase(keyring), biometrics };
}

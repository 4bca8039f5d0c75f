import { randomSecret } from '@/platform/crypto/wrapping';
import { emptyKeyring } from './keyring';
import type { Keyring } from './keyring';
import { keyringFile } from './keyringFile';
import type { Closable, LockParts } from './parts';
import { Waiting } from './wait';

const ITERATIONS = 100_000;

/** Holds the keyring as it was last saved, and runs its wait down. */
export interface KeyringStore {
  /** The keys of the passphrases given since the launch, by journal folder. Without its PIN, one opens nothing. */
  passphraseKeys: Map<string, CryptoKey>;
  load(): Promise<void>;
  /** With what is left of the wait now. */
  current(): Keyring;
  /** The same, or a refusal while a wait runs. Every guess starts here. */
  afterWait(): Keyring;
  /** Takes effect only once it is on disk. */
  save(keyring: Keyring): Promise<void>;
  saveWait(): Promise<void>;
  /** Deletes what the keyring no longer holds a key to. What fails stays listed for the next launch. */
  tidy(): Promise<void>;
  destroy(): Promise<void>;
  close(): Promise<void>;
}

export function createKeyringStore(parts: LockParts<Closable>): KeyringStore {
  const { clock, storage, keystore, iterations = ITERATIONS } = parts;
  const file = keyringFile(storage, keystore);
  const fresh = (): Keyring => emptyKeyring({ salt: randomSecret(), iterations });
  let saved = fresh();
  let savedAt = 0;

  function adopt(keyring: Keyring, at = clock.monotonicMs()): void {
    saved = keyring;
    savedAt = at;
  }

  const current = (): Keyring => ({
    ...saved,
    waitMs: Math.max(0, saved.waitMs - (clock.monotonicMs() - savedAt)),
  });

  async function save(keyring: Keyring): Promise<void> {
    // Taken first, or each save would add its own length to the wait.
    const at = clock.monotonicMs();
    await file.save(keyring);
    adopt(keyring, at);
  }

  async function destroy(): Promise<void> {
    await file.destroy();
    adopt(fresh());
  }

  async function deleteDiscarded(): Promise<void> {
    if (saved.discarded.length === 0) return;
    if (saved.slots.length === 0) return destroy();
    for (const folder of saved.discarded) await storage.erase(folder);
    await save({ ...current(), discarded: [] });
  }

  return {
    passphraseKeys: new Map(),
    load: async () => adopt((await file.load()) ?? fresh()),
    current,
    afterWait() {
      const keyring = current();
      if (keyring.waitMs > 0) throw new Waiting(keyring.waitMs);
      return keyring;
    },
    save,
    async saveWait() {
      if (saved.waitMs > 0) await save(current());
    },
    tidy: () => deleteDiscarded().catch(() => undefined),
    destroy,
    close: file.close,
  };
}

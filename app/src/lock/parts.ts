import type { Argon2Settings } from '@/platform/crypto/argon2';
import type { DatabaseKey, Storage } from '@/platform/database/driver';
import type { Keystore } from '@/platform/keystore/secrets';

export interface Clock {
  /** Anyone can set it. */
  wallMs(): number;
  /** Nobody can set it, but it stops while a phone sleeps and restarts with the app. */
  monotonicMs(): number;
}

export interface Closable {
  close(): Promise<void>;
}

/** All that the lock knows of the world. */
export interface LockParts<Journal extends Closable> {
  clock: Clock;
  storage: Storage;
  keystore: Keystore;
  createJournal(storage: Storage, folder: string, key: DatabaseKey): Promise<Journal>;
  openJournal(storage: Storage, folder: string, key: DatabaseKey): Promise<Journal>;
  /** A made-up journal in memory. */
  createExample(): Promise<Journal>;
  sweepCache(): Promise<void>;
  /** PBKDF2's count for a new keyring. An existing one carries its own. */
  iterations?: number;
  /** Argon2id's cost for a new passphrase. */
  passphraseCost?: Omit<Argon2Settings, 'salt'>;
}

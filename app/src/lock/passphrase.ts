import { argon2id } from '@/platform/crypto/argon2';
import type { Argon2Settings } from '@/platform/crypto/argon2';
import { keyFromSecret, unwrap } from '@/platform/crypto/wrapping';
import type { KeyringStore } from './keyringStore';
import type { Match, Unwrapped } from './slots';

// A passphrase wraps a journal's key, and the PIN wraps the result. So a PIN finds its slot as it does without one.

/** The memory and passes that RFC 9106 recommends where memory is short. */
export const PASSPHRASE_COST = { memoryKiB: 64 * 1024, passes: 3 };

/** Keyboards differ in how they compose a letter, and add a space after a suggested word. */
export const keyFromPassphrase = async (passphrase: string, settings: Argon2Settings): Promise<CryptoKey> =>
  keyFromSecret(await argon2id(passphrase.normalize('NFKC').trim(), settings));

/** The journal's key, or null when that takes a passphrase that has not been given since the launch. */
export async function keyBehind(store: KeyringStore, match: Match): Promise<Unwrapped | null> {
  const { depth, folder, contents } = match;
  if (!store.current().slots[depth]?.passphrase) return { depth, folder, key: contents };
  const passphraseKey = store.passphraseKeys.get(folder);
  const key = passphraseKey && (await unwrap(passphraseKey, contents, folder));
  return key ? { depth, folder, key } : null;
}

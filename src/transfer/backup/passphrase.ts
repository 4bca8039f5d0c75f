import type { Problem } from '@/domain/checks';
import { characterCount } from '@/domain/text';
import { randomBytes } from '@/platform/crypto/random';
import type { DatabaseKey } from '@/platform/database/driver';

export const SHORTEST_PASSPHRASE = 12;

// Without i, l, o and u, which are misread when copied from paper.
const ALPHABET = '0123456789abcdefghjkmnpqrstvwxyz';

/** 100 random bits, in five groups of four. */
export const suggestPassphrase = (): string =>
  Array.from(randomBytes(20), (byte) => ALPHABET[byte % ALPHABET.length])
    .join('')
    .replace(/.{4}(?!$)/g, '$&-');

export function checkPassphrase(passphrase: string): Problem {
  if (characterCount(passphrase.trim().normalize()) < SHORTEST_PASSPHRASE)
    return `Use at least ${SHORTEST_PASSPHRASE} characters.`;
  if (/[\0-\x1f]/.test(passphrase)) return 'This holds a character that cannot be typed. Type it again.';
  // Some builds of SQLCipher take these as a raw key and others do not, so the file would not open everywhere.
  return /^(raw:|x')/i.test(passphrase) ? `Start with something other than “raw:” or “x'”.` : undefined;
}

/** Keyboards differ in how they encode an accent, and the same words must open the file on any of them. */
export const keyOf = (passphrase: string): DatabaseKey => ({ passphrase: passphrase.normalize('NFC') });

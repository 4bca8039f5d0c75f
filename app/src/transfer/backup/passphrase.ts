import type { MaybeProblem } from '@/domain/failure';
import { characterCount } from '@/domain/text';
import { randomBytes } from '@/platform/crypto/random';
import type { DatabaseKey } from '@/platform/database/driver';

export const SHORTEST_PASSPHRASE = 12;

// Without i, l, o and u, which are misread when copied from paper.
const ALPHABET = '0123456789abcdefghjkmnpqrstvwxyz';

const inGroups = (characters: string): string => characters.replace(/.{4}(?!$)/g, '$&-');

/** 100 random bits, in five groups of four. */
export const suggestPassphrase = (): string =>
  inGroups(Array.from(randomBytes(20), (byte) => ALPHABET[byte % ALPHABET.length]).join(''));

export function checkPassphrase(passphrase: string): MaybeProblem {
  if (characterCount(passphrase.trim().normalize()) < SHORTEST_PASSPHRASE)
    return { code: 'shortBackupPassphrase', least: SHORTEST_PASSPHRASE };
  if (passphrase !== passphrase.trim()) return { code: 'spaceAroundPassphrase' };
  if (/[\0-\x1f]/.test(passphrase)) return { code: 'untypablePassphrase' };
  // Some builds of SQLCipher take these as a raw key and others do not, so the file would not open everywhere.
  return /^(raw:|x')/i.test(passphrase) ? { code: 'passphraseLikeAKey' } : undefined;
}

/** Keyboards differ in how they encode an accent, and the same words must open the file on any of them. */
export const keyOf = (passphrase: string): DatabaseKey => ({ passphrase: passphrase.normalize('NFC') });

/**
 * What may be meant by a passphrase that was typed on another keyboard, pasted or copied from paper. One keyboard
 * curls quotes and the next does not, and a suggested one is as good in capitals or without its dashes.
 */
export function spellingsOf(typed: string): string[] {
  const trimmed = typed.trim();
  const straight = trimmed.replace(/[‘’]/g, "'").replace(/[“”]/g, '"');
  const curled = straight
    .replace(/(^|\s)'/g, '$1‘')
    .replace(/(^|\s)"/g, '$1“')
    .replaceAll("'", '’')
    .replaceAll('"', '”');
  const bare = trimmed.toLowerCase().replace(/[\s-]/g, '');
  const suggested = bare.length === 20 && [...bare].every((each) => ALPHABET.includes(each));
  return [...new Set([trimmed, straight, curled, ...(suggested ? [inGroups(bare)] : [])])].filter(Boolean);
}

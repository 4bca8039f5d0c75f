import { randomBytes, toHex } from './random';
import { webCrypto } from './webCrypto';

const NONCE_BYTES = 12;

const fromHex = (hex: string): Uint8Array<ArrayBuffer> =>
  Uint8Array.from(hex.match(/../g) ?? [], (pair) => parseInt(pair, 16));

const utf8 = (text: string): Uint8Array<ArrayBuffer> => new TextEncoder().encode(text);

/** 256 random bits as hex: a key or a salt. */
export const randomSecret = (): string => toHex(randomBytes(32));

/** An AES-GCM key from a secret that is already 256 random bits. */
export const keyFromSecret = (secret: string): Promise<CryptoKey> =>
  webCrypto.subtle.importKey('raw', fromHex(secret), 'AES-GCM', false, ['encrypt', 'decrypt']);

/** An AES-GCM key from a PIN, by PBKDF2-HMAC-SHA256. */
export async function keyFromPin(pin: string, salt: string, iterations: number): Promise<CryptoKey> {
  return webCrypto.subtle.deriveKey(
    { name: 'PBKDF2', hash: 'SHA-256', salt: fromHex(salt), iterations },
    await webCrypto.subtle.importKey('raw', utf8(pin), 'PBKDF2', false, ['deriveKey']),
    { name: 'AES-GCM', length: 256 },
    false,
    ['encrypt', 'decrypt'],
  );
}

/** Encrypts a secret, as hex of nonce, ciphertext and tag. It unwraps only under the same key and label. */
export async function wrap(key: CryptoKey, secret: string, label: string): Promise<string> {
  const iv = randomBytes(NONCE_BYTES);
  const algorithm = { name: 'AES-GCM', iv, additionalData: utf8(label) };
  return toHex(iv) + toHex(new Uint8Array(await webCrypto.subtle.encrypt(algorithm, key, fromHex(secret))));
}

/** The secret, or null when the key is wrong or anything was altered. */
export function unwrap(key: CryptoKey, wrapped: string, label: string): Promise<string | null> {
  const bytes = fromHex(wrapped);
  const algorithm = { name: 'AES-GCM', iv: bytes.slice(0, NONCE_BYTES), additionalData: utf8(label) };
  return webCrypto.subtle.decrypt(algorithm, key, bytes.slice(NONCE_BYTES)).then(
    (secret) => toHex(new Uint8Array(secret)),
    // quick-crypto reports a wrong key with a plain Error, so the error's name cannot be relied on.
    () => null,
  );
}

/** A key for one purpose, from a random secret that also serves another. */
export const keyFor = (purpose: string, secret: string): Promise<CryptoKey> =>
  keyFromPin(secret, toHex(utf8(purpose)), 1);

export const wrapText = (key: CryptoKey, text: string, label: string): Promise<string> =>
  wrap(key, toHex(utf8(text)), label);

export async function unwrapText(key: CryptoKey, wrapped: string, label: string): Promise<string | null> {
  const hex = await unwrap(key, wrapped, label);
  return hex === null ? null : new TextDecoder().decode(fromHex(hex));
}

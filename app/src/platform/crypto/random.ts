import { webCrypto } from './webCrypto';

export const randomBytes = (length: number): Uint8Array<ArrayBuffer> =>
  webCrypto.getRandomValues(new Uint8Array(length));

export const toHex = (bytes: Uint8Array): string =>
  Array.from(bytes, (byte) => byte.toString(16).padStart(2, '0')).join('');

/** 80 random bits: a record's id, or a folder's name. */
export const randomId = (): string => toHex(randomBytes(10));

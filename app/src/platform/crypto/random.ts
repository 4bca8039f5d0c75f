import { webCrypto } from './webCrypto';

export const randomBytes = (length: number): Uint8Array<ArrayBuffer> =>
  webCrypto.getRandomValues(new Uint8Array(length));

export const toHex = (bytes: Uint8Array): string =>
  Array.from(bytes, (byte) => byte.toString(16).padStart(2, '0')).join('');

const ID_BYTES = 10;
const IDS_AT_ONCE = 200;
const HEX = Array.from({ length: 256 }, (_, byte) => byte.toString(16).padStart(2, '0'));

// An import makes ids by the ten thousand, and on a phone each request for random bytes is a trip to native code.
let drawn = new Uint8Array(0);
let used = 0;

/** 80 random bits: a record's id, or a folder's name. */
export function randomId(): string {
  if (used === drawn.length) [drawn, used] = [randomBytes(ID_BYTES * IDS_AT_ONCE), 0];
  let id = '';
  for (const end = used + ID_BYTES; used < end; used++) id += HEX[drawn[used]!];
  return id;
}

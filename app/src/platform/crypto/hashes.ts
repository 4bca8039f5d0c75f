import { toHex } from './random';
import { webCrypto } from './webCrypto';

/** The first 64 bits of each text's SHA-256, in hex. */
export async function hashesOf(texts: string[]): Promise<string[]> {
  const encoder = new TextEncoder();
  const digests = await Promise.all(
    texts.map((text) => webCrypto.subtle.digest('SHA-256', encoder.encode(text))),
  );
  return digests.map((digest) => toHex(new Uint8Array(digest, 0, 8)));
}

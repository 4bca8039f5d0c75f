import { createHash } from 'node:crypto';

/** The first 64 bits of each text's SHA-256, in hex. WebCrypto would take five times as long over so many. */
export const hashesOf = async (texts: string[]): Promise<string[]> =>
  texts.map((text) => createHash('sha256').update(text).digest('hex').slice(0, 16));

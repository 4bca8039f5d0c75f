/** UTF-8 takes at most this many bytes for each of a text's units. */
const WIDEST = 3;

export async function hashesOf(texts: string[]): Promise<string[]> {
  // The package's index holds two dozen other hashes.
  const library = await import('hash-wasm/dist/sha256.umd.min.js');
  const hasher = await library.createSHA256();
  // A buffer for each text would cost more than its hash.
  const encoder = new TextEncoder();
  const bytes = new Uint8Array(WIDEST * texts.reduce((most, { length }) => Math.max(most, length), 0));
  return texts.map((text) => {
    const { written } = encoder.encodeInto(text, bytes);
    return hasher.init().update(bytes.subarray(0, written)).digest('hex').slice(0, 16);
  });
}

export async function hashesOf(texts: string[]): Promise<string[]> {
  // The package's index holds two dozen other hashes.
  const library = await import('hash-wasm/dist/sha256.umd.min.js');
  const hasher = await library.createSHA256();
  return texts.map((text) => hasher.init().update(text).digest('hex').slice(0, 16));
}

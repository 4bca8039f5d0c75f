export interface Argon2Settings {
  /** As hex. */
  salt: string;
  memoryKiB: number;
  passes: number;
}

/** 256 bits as hex, by Argon2id in one lane. */
export async function argon2id(
  password: string,
  { salt, memoryKiB, passes }: Argon2Settings,
): Promise<string> {
  // The package's index holds two dozen other hashes.
  const library = await import('hash-wasm/dist/argon2.umd.min.js');
  return library.argon2id({
    password,
    salt,
    memorySize: memoryKiB,
    iterations: passes,
    parallelism: 1,
    hashLength: 32,
  });
}

import { keyFor, unwrapText, wrapText } from '@/platform/crypto/wrapping';
import type { DatabaseKey } from '@/platform/database/driver';

/** One text that outlives a lock in memory, where only its own journal's key can read it. */
export interface Sealed {
  put(text: string): Promise<void>;
  read(): Promise<string | null>;
  clear(): void;
}

const byFolder = new Map<string, string>();

export function sealedFor(folder: string, key: DatabaseKey): Sealed {
  const sealingKey = (): Promise<CryptoKey> => keyFor('sealing', 'hex' in key ? key.hex : key.passphrase);
  return {
    put: async (text) => void byFolder.set(folder, await wrapText(await sealingKey(), text, folder)),
    async read() {
      const wrapped = byFolder.get(folder);
      return wrapped ? unwrapText(await sealingKey(), wrapped, folder) : null;
    },
    clear: () => void byFolder.delete(folder),
  };
}

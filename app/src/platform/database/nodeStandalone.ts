import { copyFile, mkdir, mkdtemp, open, rm, stat, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { NewStandaloneDatabase } from './standaloneDatabase';
import { openNodeDriver } from './nodeStorage';

/** Works in `root/cache`, and saves into `root` itself. */
export function nodeStandalone(root: string): NewStandaloneDatabase {
  return async (name) => {
    await mkdir(join(root, 'cache'), { recursive: true });
    const folder = await mkdtemp(join(root, 'cache', 'standalone-'));
    const file = join(folder, name);
    return {
      fill: (slices) => writeFile(file, slices),
      open: async (key) => openNodeDriver(file, key),
      size: async () => (await stat(file)).size,
      async read(start, length) {
        const handle = await open(file);
        const { buffer, bytesRead } = await handle
          .read(new Uint8Array(length), 0, length, start)
          .finally(() => handle.close());
        return buffer.subarray(0, bytesRead);
      },
      save: () => copyFile(file, join(root, name)).then(() => 'kept'),
      discard: () => rm(folder, { recursive: true, force: true }),
    };
  };
}

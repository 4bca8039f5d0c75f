import { randomId } from '../crypto/random';
import { download } from '../files/download.web';
import { STANDALONE_TYPE } from './standaloneDatabase';
import type { NewStandaloneDatabase } from './standaloneDatabase';
import { CACHE_FOLDER, found, root } from './storage.web';
import { openInWorker } from './workerDriver';

export const newStandaloneDatabase: NewStandaloneDatabase = async (name) => {
  const id = randomId();
  const cache = await (await root()).getDirectoryHandle(CACHE_FOLDER, { create: true });
  const folder = await cache.getDirectoryHandle(id, { create: true });
  const file = await folder.getFileHandle(name, { create: true });
  return {
    async fill(slices) {
      const stream = await file.createWritable();
      try {
        for await (const slice of slices) await stream.write(slice);
      } catch (error) {
        await stream.abort();
        throw error;
      }
      await stream.close();
    },
    open: (key) => openInWorker(`${CACHE_FOLDER}/${id}/${name}`, key),
    size: async () => (await file.getFile()).size,
    // The browser reads it from disk, so no part of it passes through the page.
    async save() {
      download(await file.getFile(), name, STANDALONE_TYPE);
      return 'unknown';
    },
    discard: async () => void (await found(() => cache.removeEntry(id, { recursive: true }))),
  };
};

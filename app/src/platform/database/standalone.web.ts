import { randomId } from '../crypto/random';
import { download } from '../files/download.web';
import { STANDALONE_TYPE } from './standaloneDatabase';
import type { NewStandaloneDatabase } from './standaloneDatabase';
import { CACHE_FOLDER, found, root } from './storage.web';
import { fillInWorker, openInWorker } from './workerDriver';

export const newStandaloneDatabase: NewStandaloneDatabase = async (name) => {
  const id = randomId();
  const cache = await (await root()).getDirectoryHandle(CACHE_FOLDER, { create: true });
  const folder = await cache.getDirectoryHandle(id, { create: true });
  const file = await folder.getFileHandle(name, { create: true });
  const path = `${CACHE_FOLDER}/${id}/${name}`;
  return {
    fill: (slices) => fillInWorker(path, slices),
    open: (key) => openInWorker(path, key),
    size: async () => (await file.getFile()).size,
    read: async (start, length) =>
      new Uint8Array(await (await file.getFile()).slice(start, start + length).arrayBuffer()),
    // The browser reads it from disk, so no part of it passes through the page.
    async save() {
      download(await file.getFile(), name, STANDALONE_TYPE);
      return 'unknown';
    },
    discard: async () => void (await found(() => cache.removeEntry(id, { recursive: true }))),
  };
};

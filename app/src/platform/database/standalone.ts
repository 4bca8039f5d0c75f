import { cacheFile } from '../files/cacheFile';
import { saveCachedFile } from '../files/saveFile';
import { STANDALONE_TYPE } from './standaloneDatabase';
import type { NewStandaloneDatabase } from './standaloneDatabase';
import { openPhoneDriver } from './storage';

export const newStandaloneDatabase: NewStandaloneDatabase = async (name) => {
  const file = cacheFile(name);
  const folder = file.parentDirectory;
  return {
    async fill(slices) {
      file.create({ overwrite: true });
      const handle = file.open();
      try {
        for await (const slice of slices) {
          handle.writeBytes(slice);
          // Reading and writing both block here, so let the screen draw between slices.
          await new Promise((resume) => setTimeout(resume));
        }
      } finally {
        handle.close();
      }
    },
    open: (key) => openPhoneDriver(folder, name, key),
    size: async () => file.size,
    save: (to) => saveCachedFile(file, STANDALONE_TYPE, to),
    async discard() {
      if (folder.exists) folder.delete();
    },
  };
};

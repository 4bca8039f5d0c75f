import { FileMode } from 'expo-file-system';
import { cacheFile } from '../files/cacheFile';
import { saveCachedFile } from '../files/saveFile';
import { STANDALONE_TYPE } from './standaloneDatabase';
import type { NewStandaloneDatabase } from './standaloneDatabase';
import { openPhoneDriver } from './storage';

/** Between slices, since reading and writing a file both block here. */
const letScreenDraw = (): Promise<void> => new Promise((resume) => setTimeout(resume));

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
          await letScreenDraw();
        }
      } finally {
        handle.close();
      }
    },
    open: (key) => openPhoneDriver(folder, name, key),
    size: async () => file.size,
    async read(start, length) {
      await letScreenDraw();
      const handle = file.open(FileMode.ReadOnly);
      try {
        handle.offset = start;
        return handle.readBytes(length);
      } finally {
        handle.close();
      }
    },
    save: (to) => saveCachedFile(file, STANDALONE_TYPE, to),
    async discard() {
      if (folder.exists) folder.delete();
    },
  };
};

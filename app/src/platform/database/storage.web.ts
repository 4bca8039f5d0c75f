import { Refusal } from '@/domain/failure';
import { DATABASE_FILE } from './driver';
import type { Driver, Storage } from './driver';
import { askToKeepStorage } from './eviction.web';
import { openInWorker, prepareWorker } from './workerDriver';

/** Long enough for the page before a reload to let go. */
const TAB_WAIT_MS = 2000;

/** Holds files in passing, and is no database's folder. */
export const CACHE_FOLDER = 'cache';

let claim: Promise<void> | undefined;

/** Two tabs would each hold their own cache of one journal, so the first keeps the storage until it closes. */
function claimStorage(): Promise<void> {
  claim ??= new Promise<void>((resolve, reject) => {
    const hold = (): Promise<never> => {
      resolve();
      askToKeepStorage();
      return new Promise(() => undefined);
    };
    navigator.locks.request('storage', { signal: AbortSignal.timeout(TAB_WAIT_MS) }, hold).catch(() => {
      claim = undefined;
      reject(new Refusal({ code: 'openInAnotherTab' }));
    });
  });
  return claim;
}

const hasAllThatItTakes = (): boolean =>
  [
    navigator.storage?.getDirectory,
    navigator.locks,
    window.AbortSignal?.timeout,
    window.indexedDB,
    window.Worker,
    window.WebAssembly,
  ].every(Boolean);

export async function root(): Promise<FileSystemDirectoryHandle> {
  if (!window.isSecureContext) throw new Refusal({ code: 'insecurePage' });
  if (!hasAllThatItTakes()) throw new Refusal({ code: 'noBrowserStorage' });
  prepareWorker();
  await claimStorage();
  // A private window has the function, and refuses.
  return navigator.storage.getDirectory().catch(() => {
    throw new Refusal({ code: 'noBrowserStorage' });
  });
}

/** False when what `work` looked for is not there. */
export async function found(work: () => Promise<unknown>): Promise<boolean> {
  try {
    await work();
    return true;
  } catch (error) {
    if (error instanceof DOMException && error.name === 'NotFoundError') return false;
    throw error;
  }
}

/** Gone when it is closed. It touches no file, and so needs no key. */
export const openInMemory = (): Promise<Driver> => openInWorker();

export const storage: Storage = {
  async open(folder, key) {
    await root();
    return openInWorker(`${folder}/${DATABASE_FILE}`, key);
  },
  async exists(folder) {
    const directory = await root();
    return found(async () => (await directory.getDirectoryHandle(folder)).getFileHandle(DATABASE_FILE));
  },
  async list() {
    const folders: string[] = [];
    for await (const name of (await root()).keys()) if (name !== CACHE_FOLDER) folders.push(name);
    return folders;
  },
  async erase(folder) {
    const directory = await root();
    await found(() => directory.removeEntry(folder, { recursive: true }));
  },
};

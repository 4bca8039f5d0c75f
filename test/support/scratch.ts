import { existsSync, mkdtempSync, statfsSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const MEMORY = '/dev/shm';

function memoryHasRoom() {
  if (!existsSync(MEMORY)) return false;
  const { bavail, bsize } = statfsSync(MEMORY);
  return bavail * bsize > 2 ** 30;
}

// Each commit waits until it is flushed, which takes no time on a file system in memory.
const root = memoryHasRoom() ? MEMORY : tmpdir();

/** A new folder for a test's databases. The caller removes it. */
export const makeScratchFolder = (prefix: string) => mkdtempSync(join(root, prefix));

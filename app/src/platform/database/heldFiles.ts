import { fileAt } from './fileAt';

const SUFFIXES = ['', '-journal', '-wal'];
const PAUSE_MS = 50;
const LONGEST_WAIT_MS = 30_000;

/** The DOM's types leave out what only a worker has. */
type InWorker = FileSystemFileHandle & { createSyncAccessHandle(): Promise<{ close(): void }> };

async function isHeld(path: string): Promise<boolean> {
  try {
    const file = (await fileAt(path)) as InWorker;
    (await file.createSyncAccessHandle()).close();
    return false;
  } catch (error) {
    // Safari names it otherwise. Any other error is left for the opening to report.
    return ['NoModificationAllowedError', 'InvalidStateError'].includes((error as Error).name);
  }
}

/** After a reload, the last page's worker holds a database's files until the statement that it was running ends. */
export async function untilFree(path: string): Promise<void> {
  const deadline = performance.now() + LONGEST_WAIT_MS;
  const anyHeld = async (): Promise<boolean> =>
    (await Promise.all(SUFFIXES.map((suffix) => isHeld(path + suffix)))).includes(true);
  while ((await anyHeld()) && performance.now() < deadline)
    await new Promise((resume) => setTimeout(resume, PAUSE_MS));
}

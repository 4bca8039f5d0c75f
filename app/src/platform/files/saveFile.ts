import type { File } from 'expo-file-system';
import { shareFile } from '../sharing/shareFile';
import { cacheFile } from './cacheFile';
import type { Destination, FileToSave, SaveOutcome } from './fileToSave';
import { saveToFolder } from './saveToFolder';

/** Where this device can save, the best first. Android's share sheet has no way to keep a file on the phone. */
export const DESTINATIONS: readonly Destination[] = ['folder', 'share'];

export async function saveCachedFile(
  file: File,
  type: string,
  to: Destination = 'folder',
): Promise<SaveOutcome> {
  if (to === 'folder') return saveToFolder(file);
  await shareFile(file, type);
  return 'unknown';
}

export async function saveFile({ name, type, bytes }: FileToSave, to?: Destination): Promise<SaveOutcome> {
  const file = cacheFile(name, bytes);
  try {
    return await saveCachedFile(file, type, to);
  } finally {
    if (to !== 'share' && file.exists) file.delete();
  }
}

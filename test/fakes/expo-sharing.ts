import { readFileSync } from 'node:fs';
import { basename } from 'node:path';
import { fileURLToPath } from 'node:url';
import { device } from '../support/device';

export const isAvailableAsync = async () => device.hasShareSheet;

/** As in the library, it takes only a file that the app can read, and says nothing of what became of it. */
export async function shareAsync(url: string, { mimeType }: { mimeType?: string } = {}) {
  const path = fileURLToPath(url);
  if (!path.startsWith(device.folder)) throw new Error('Not allowed to read file under given URL.');
  device.shared.push({ name: basename(path), type: mimeType, bytes: readFileSync(path) });
}

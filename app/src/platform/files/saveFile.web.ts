import { download } from './download.web';
import type { Destination, FileToSave, SaveOutcome } from './fileToSave';

export const DESTINATIONS: readonly Destination[] = ['download'];

export async function saveFile({ name, type, bytes }: FileToSave, _to?: Destination): Promise<SaveOutcome> {
  download(bytes as Uint8Array<ArrayBuffer>, name, type);
  return 'unknown';
}

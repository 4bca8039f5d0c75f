import { download } from './download.web';
import type { FileToSave } from './fileToSave';

/** Downloads a file. A browser does not say whether the owner kept it. */
export async function saveFile({ name, type, bytes }: FileToSave): Promise<void> {
  download(bytes as Uint8Array<ArrayBuffer>, name, type);
}

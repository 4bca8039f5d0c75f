import type { FileToSave } from './fileToSave';
import { cacheFile, share } from './shareSheet';

/** Offers a file in the share sheet. Neither system says whether the owner kept it. */
export async function saveFile({ name, type, bytes }: FileToSave): Promise<void> {
  const file = cacheFile(name);
  file.write(bytes);
  await share(file, type);
}

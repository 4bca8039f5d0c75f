import { chooseFiles } from './chooseFiles.web';
import type { PickedFile } from './pickedFile';

/** Opens the browser's file chooser, which it allows only straight after a press. Null when the owner backs out. */
export async function pickFile(): Promise<PickedFile | null> {
  const [file] = await chooseFiles();
  if (!file) return null;
  return {
    name: file.name,
    size: file.size,
    read: async (start, length) => new Uint8Array(await file.slice(start, start + length).arrayBuffer()),
    close: () => undefined,
  };
}

import { getDocumentAsync } from 'expo-document-picker';
import { File, FileMode, type FileHandle } from 'expo-file-system';
import { Platform } from 'react-native';
import { duringSystemScreen } from '../systemScreens/systemScreens';
import type { PickedFile } from './pickedFile';

type Access = Pick<PickedFile, 'read' | 'close'>;

function sliceOf(handle: FileHandle, start: number, length: number): Uint8Array<ArrayBuffer> {
  handle.offset = start;
  return handle.readBytes(length);
}

/** iOS hands over a plain copy. Deleted while open, it stays readable, and not even a crash leaves it behind. */
function openCopy(file: File): Access {
  try {
    const handle = file.open(FileMode.ReadOnly);
    return { read: async (start, length) => sliceOf(handle, start, length), close: () => handle.close() };
  } finally {
    file.delete();
  }
}

/** Android lends the original, and may close a descriptor that is kept, so each read opens its own. */
function openOriginal(file: File): Access {
  return {
    async read(start, length) {
      const handle = file.open(FileMode.ReadOnly);
      try {
        return sliceOf(handle, start, length);
      } finally {
        handle.close();
      }
    },
    close: () => undefined,
  };
}

/** Opens the system's file chooser. Null when the owner backs out. */
export async function pickFile(): Promise<PickedFile | null> {
  // Any type, because apps label CSV and vCard files in too many ways for a filter to be safe.
  const { assets } = await duringSystemScreen(() =>
    getDocumentAsync({ type: '*/*', copyToCacheDirectory: false }),
  );
  const asset = assets?.[0];
  if (!asset) return null;
  const file = new File(asset.uri);
  const size = asset.size ?? file.size;
  return { name: asset.name, size, ...(Platform.OS === 'ios' ? openCopy(file) : openOriginal(file)) };
}

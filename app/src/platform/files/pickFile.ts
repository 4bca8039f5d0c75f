import { getDocumentAsync } from 'expo-document-picker';
import { File, FileMode } from 'expo-file-system';
import { copyAsync } from 'expo-file-system/legacy';
import { Platform } from 'react-native';
import { duringSystemScreen } from '../systemScreens/systemScreens';
import { cacheFile } from './cacheFile';
import type { PickedFile } from './pickedFile';

/** Deleted while open, a copy stays readable, and not even a crash leaves it behind. */
function open(copy: File, name: string): PickedFile {
  const { size } = copy;
  const handle = copy.open(FileMode.ReadOnly);
  return {
    name,
    size,
    async read(start, length) {
      handle.offset = start;
      return handle.readBytes(length);
    },
    close: () => handle.close(),
  };
}

/** Opens the system's file chooser. Null when the owner backs out. */
export async function pickFile(): Promise<PickedFile | null> {
  // Any type, because apps label CSV and vCard files in too many ways for a filter to be safe. The picker's own
  // copying would freeze the screen.
  const { assets } = await duringSystemScreen(() =>
    getDocumentAsync({ type: '*/*', copyToCacheDirectory: false }),
  );
  const asset = assets?.[0];
  if (!asset) return null;
  // iOS hands over a copy. Android lends the original, which from a cloud drive cannot seek and has no size.
  const copy = Platform.OS === 'ios' ? new File(asset.uri) : cacheFile('picked');
  try {
    // File.copy takes a source with no size for an empty one.
    if (Platform.OS === 'android') await copyAsync({ from: asset.uri, to: copy.uri });
    return open(copy, asset.name);
  } finally {
    if (copy.exists) copy.delete();
  }
}

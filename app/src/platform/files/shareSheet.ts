import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { randomId } from '@/platform/crypto/random';
import { duringSystemScreen } from '../systemScreens/systemScreens';

/** A place in the cache, which is swept at each lock and launch. Its own folder lets a name be used twice. */
export function cacheFile(name: string): File {
  const folder = new Directory(Paths.cache, randomId());
  folder.create();
  return new File(folder, name);
}

/** Leaves the file in place: on Android the chosen app may still be reading it once the sheet has closed. */
export const share = (file: File, mimeType: string): Promise<void> =>
  duringSystemScreen(() => shareAsync(file.uri, { mimeType }));

import { Directory, File, Paths } from 'expo-file-system';
import { randomId } from '../crypto/random';

/** A place in the cache, which is swept at each lock and launch. Its own folder lets a name be used twice. */
export function cacheFile(name: string, bytes?: Uint8Array): File {
  const folder = new Directory(Paths.cache, randomId());
  folder.create();
  const file = new File(folder, name);
  if (bytes) file.write(bytes);
  return file;
}

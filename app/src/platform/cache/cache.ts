import { Directory, Paths } from 'expo-file-system';
import { isNeededByPick, rescueInterruptedPick } from '../photos/pickPhotos';

/** Deletes what pickers, shared charts and exports left in the app's cache folder. */
export async function sweepCache(): Promise<void> {
  await rescueInterruptedPick();
  for (const entry of new Directory(Paths.cache).list()) {
    try {
      if (!isNeededByPick(entry.name)) entry.delete();
    } catch {
      // The system keeps a few entries of its own here, and they must not shield the rest.
    }
  }
}

import { photoApps, pickResult } from '../support/photoApps';

export const requestCameraPermissionsAsync = async () => ({ granted: photoApps().allowed.camera });

export const requestMediaLibraryPermissionsAsync = async () => ({ granted: photoApps().allowed.library });

/** On Android a pick that never settles leaves the picker "open", and each later one is cancelled unseen. */
async function launch(most: number) {
  const apps = photoApps();
  if (apps.isOpen && process.env.EXPO_OS === 'android') return pickResult([]);
  apps.isOpen = true;
  const picks = await apps.picks;
  apps.isOpen = false;
  return pickResult(picks.slice(0, most));
}

// Android's older chooser ignores selectionLimit, and so does this.
export const launchImageLibraryAsync = () => launch(Infinity);

export async function launchCameraAsync() {
  if (!photoApps().allowed.camera) throw new Error('Missing camera or camera roll permission');
  return launch(1);
}

export async function getPendingResultAsync() {
  const { pending } = photoApps();
  photoApps().pending = null;
  return pending;
}

import { photoApps, pickResult } from '../support/photoApps';

export const requestCameraPermissionsAsync = async () => ({ granted: photoApps().allowed.camera });

export const requestMediaLibraryPermissionsAsync = async () => ({ granted: photoApps().allowed.library });

// Android's older chooser ignores selectionLimit, and so does this.
export const launchImageLibraryAsync = async () => pickResult(await photoApps().picks);

export async function launchCameraAsync() {
  if (!photoApps().allowed.camera) throw new Error('Missing camera or camera roll permission');
  return pickResult((await photoApps().picks).slice(0, 1));
}

export async function getPendingResultAsync() {
  const { pending } = photoApps();
  photoApps().pending = null;
  return pending;
}

import { randomUUID } from 'node:crypto';
import { File, Paths } from '../fakes/expo-file-system';
import { device } from './device';

interface PhotoApps {
  allowed: { library: boolean; camera: boolean };
  /** The files that the owner picks next. None is backing out. */
  picks: Uint8Array[] | Promise<Uint8Array[]>;
  isOpen?: boolean;
  /** What Android kept of a pick during which it destroyed the app's window. A kill keeps nothing. */
  pending: ReturnType<typeof pickResult> | null;
}

const byDevice: Record<string, PhotoApps> = {};

/** The photo library and camera of this test's device. */
export const photoApps = () =>
  (byDevice[device.folder] ??= { allowed: { library: true, camera: true }, picks: [], pending: null });

/** The picker's result: plain copies in the cache, with all their metadata. */
export function pickResult(files: Uint8Array[]) {
  const assets = files.map((bytes) => {
    const copy = new File(Paths.cache, 'ImagePicker', `${randomUUID()}.jpeg`);
    copy.create({ intermediates: true });
    copy.write(bytes);
    return { uri: copy.uri };
  });
  return assets.length ? { canceled: false, assets } : { canceled: true, assets: null };
}

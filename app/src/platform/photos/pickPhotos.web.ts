import { chooseFiles } from '../files/chooseFiles.web';
import { prepareEach } from './picked';
import type { Picked, PickRequest } from './picked';
import { preparePhoto } from './preparePhoto.web';

/** Only a phone's browser can send a file chooser straight to the camera. */
export const hasCamera = (): boolean => 'capture' in HTMLInputElement.prototype;

// expo-image-picker's web half never lets go of the files it opens, and decodes each before its size is known.
export async function pickPhotos({ source, room, onChosen }: PickRequest): Promise<Picked> {
  const how = source === 'camera' ? { capture: 'environment' } : { multiple: true };
  const files = await chooseFiles({ accept: 'image/*', ...how });
  onChosen?.();
  return prepareEach(files, room, preparePhoto);
}

import { Directory, File, Paths } from 'expo-file-system';
import * as Picker from 'expo-image-picker';
import { MOST_PHOTOS } from '@/domain/photos';
import { duringSystemScreen } from '../systemScreens/systemScreens';
import { awaitPicker, pendingResult } from './awaitPicker';
import { holdPick, prepareEach } from './picked';
import type { Picked, PickRequest } from './picked';
import { preparePhoto } from './preparePhoto';

export const hasCamera = (): boolean => true;

// Android may end the app while its picker is open. This file then says whose pick the result is.
const ticketFile = (): File => new File(Paths.cache, 'ticket');

const WORKING_ENTRIES = ['ticket', 'ImagePicker', 'ImageManipulator'];

let underWay = 0;

/** Spares the picker's files from sweeps for as long as the work takes, and then deletes them itself. */
async function whileSpared<T>(work: () => Promise<T>): Promise<T> {
  underWay++;
  try {
    return await work();
  } finally {
    if (--underWay === 0)
      for (const entry of [ticketFile(), new Directory(Paths.cache, 'ImagePicker')])
        if (entry.exists) entry.delete();
  }
}

/** A long visit to the camera ends in a lock, whose sweep must not take the photo. */
export const isNeededByPick = (cacheEntry: string): boolean =>
  underWay > 0 && WORKING_ENTRIES.includes(cacheEntry);

async function prepareAssets(assets: Picker.ImagePickerAsset[], room: number): Promise<Picked> {
  const copies = assets.map(({ uri }) => new File(uri));
  const picked = await prepareEach(copies, room, preparePhoto);
  for (const copy of copies) if (copy.exists) copy.delete();
  return picked;
}

/** Null when access is refused. */
async function launch({ source, room }: PickRequest): Promise<Picker.ImagePickerResult | null> {
  const camera = source === 'camera';
  const ask = camera ? Picker.requestCameraPermissionsAsync : Picker.requestMediaLibraryPermissionsAsync;
  if (!(await ask()).granted) return null;
  if (!camera) {
    const many = { allowsMultipleSelection: room > 1, selectionLimit: room, orderedSelection: true };
    return awaitPicker(() => Picker.launchImageLibraryAsync({ mediaTypes: 'images', ...many }));
  }
  return awaitPicker(() => Picker.launchCameraAsync({ mediaTypes: 'images' })).catch(
    (error: { code?: string }) => {
      // Before Android 10 the camera also asks for storage, as it opens.
      if (error.code === 'ERR_USER_REJECTED_PERMISSIONS') return null;
      throw error;
    },
  );
}

/** Opens the library or the camera, and prepares what the owner picks. */
export const pickPhotos = (request: PickRequest): Promise<Picked> =>
  whileSpared(async () => {
    ticketFile().write(request.ticket);
    const result = await duringSystemScreen(() => launch(request));
    if (!result) return { photos: [], problems: [], denied: request.source };
    request.onChosen?.();
    return prepareAssets(result.assets ?? [], request.room);
  });

/** Takes into memory a pick that outlived the app, before the sweep of the cache deletes the camera's file. */
export async function rescueInterruptedPick(): Promise<void> {
  try {
    if (underWay > 0 || !ticketFile().exists) return;
    const ticket = await ticketFile().text();
    const assets = (await pendingResult())?.assets;
    if (assets)
      holdPick(ticket, Promise.resolve(await whileSpared(() => prepareAssets(assets, MOST_PHOTOS))));
  } catch {
    // The draft says that its photo was lost, and the sweep must go on.
  }
}

import { File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import type { ImageRef } from 'expo-image-manipulator';
import { refuseIf, Refusal } from '@/domain/failure';
import { checkPhotoSize, fitWithin, inBothSizes, JPEG_QUALITY } from '@/domain/photos';
import type { Photo } from '@/domain/photos';
import { randomId } from '@/platform/crypto/random';

function discard(file: File): void {
  if (file.exists) file.delete();
}

/** Both systems turn a picture upright as they load it, and keep only its pixels. */
async function render(source: string | ImageRef, side?: number): Promise<ImageRef> {
  const context = ImageManipulator.manipulate(source);
  try {
    if (side && typeof source !== 'string') context.resize(fitWithin(source, side));
    return await context.renderAsync();
  } finally {
    context.release();
  }
}

async function jpegOf(original: ImageRef, side: number): Promise<Uint8Array> {
  const scaled = await render(original, side);
  const { uri } = await scaled
    .saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })
    .finally(() => scaled.release());
  const file = new File(uri);
  return file.bytes().finally(() => discard(file));
}

async function photoOf(file: File): Promise<Photo> {
  refuseIf(checkPhotoSize(file.size));
  const original = await render(file.uri).catch(() => {
    throw new Refusal({ code: 'notAPicture' });
  });
  try {
    return await inBothSizes((side) => jpegOf(original, side));
  } finally {
    original.release();
  }
}

/**
 * Downscales a picture, turns it upright and drops its metadata. Refuses what is no picture, or too large.
 * A file is taken to be a plain copy in the cache, and is deleted.
 */
export async function preparePhoto(source: Uint8Array | File): Promise<Photo> {
  const file = source instanceof File ? source : new File(Paths.cache, randomId());
  try {
    if (!(source instanceof File)) file.write(source);
    return await photoOf(file);
  } finally {
    discard(file);
  }
}

import { refuseIf, Refusal } from '@/domain/failure';
import { checkPhotoSize, fitWithin, inBothSizes, JPEG_QUALITY } from '@/domain/photos';
import type { Photo } from '@/domain/photos';

async function jpegOf(original: ImageBitmap, side: number): Promise<Uint8Array> {
  const { width, height } = fitWithin(original, side);
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d')!;
  // A JPEG has no transparency, and would show it as black.
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(original, 0, 0, width, height);
  const jpeg = await canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY });
  return new Uint8Array(await jpeg.arrayBuffer());
}

/** Downscales a picture, turns it upright and drops its metadata. Refuses what is no picture, or too large. */
export async function preparePhoto(source: Uint8Array<ArrayBuffer> | Blob): Promise<Photo> {
  const file = source instanceof Blob ? source : new Blob([source]);
  refuseIf(checkPhotoSize(file.size));
  const original = await createImageBitmap(file).catch(() => {
    throw new Refusal({ code: 'notAPicture' });
  });
  try {
    return await inBothSizes((side) => jpegOf(original, side));
  } finally {
    original.close();
  }
}

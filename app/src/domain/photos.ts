import type { MaybeProblem } from './failure';

export interface PhotoProblems {
  notAPicture: object;
  photoTooLarge: { megabytes: number };
  photosLeftOut: { most: number };
}

declare module './failure' {
  interface ProblemValues extends PhotoProblems {}
}

/** Two JPEGs, upright and without metadata. */
export interface Photo {
  image: Uint8Array;
  thumbnail: Uint8Array;
}

export interface Size {
  width: number;
  height: number;
}

export const MOST_PHOTOS = 10;
const MOST_MEGABYTES = 50;

/** The longer side of each, in pixels. */
const PHOTO_SIDES: Record<keyof Photo, number> = { image: 1600, thumbnail: 320 };
export const JPEG_QUALITY = 0.8;

export const checkPhotoSize = (bytes: number): MaybeProblem =>
  bytes > MOST_MEGABYTES * 2 ** 20 ? { code: 'photoTooLarge', megabytes: MOST_MEGABYTES } : undefined;

/** The same shape with no side over `most`. A small picture is never enlarged. */
export function fitWithin({ width, height }: Size, most: number): Size {
  const scale = Math.min(1, most / Math.max(width, height));
  return { width: Math.max(1, Math.round(width * scale)), height: Math.max(1, Math.round(height * scale)) };
}

/** One size after the other, so that a phone holds one scaled copy at a time. */
export const inBothSizes = async (jpegAt: (side: number) => Promise<Uint8Array>): Promise<Photo> => ({
  image: await jpegAt(PHOTO_SIDES.image),
  thumbnail: await jpegAt(PHOTO_SIDES.thumbnail),
});
